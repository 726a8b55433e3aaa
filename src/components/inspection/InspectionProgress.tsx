import { StyleSheet } from 'react-native';

import {
  getInspectionSteps,
  MAX_INSPECTION_DAYS,
  type InspectionDetail,
  type InspectionStep,
} from '@/domain/inspection/inspection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useInspectionSteps } from '@/hooks/useInspectionSteps';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeStepName, summarizeInspection } from '@/i18n/inspectionText';
import { inspectionApi } from '@/store/inspectionApi';
import { spacing } from '@/theme/tokens';

import { InspectionActions } from './InspectionActions';
import { StepList } from './StepList';
import { AppText, Caption, Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, CardTitle } from '../common/Card';
import { StackHeader } from '../common/Headers';
import { Column, Row, TwoColumns } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { Notice } from '../common/Status';
import { VehiclePicture } from '../garage/VehiclePicture';

function StepButtons({ detail, step }: { detail: InspectionDetail; step: InspectionStep }) {
  const { t } = useLocalizer();
  const { isStepStarted, openStep } = useInspectionSteps(detail);
  const [skipStep] = inspectionApi.useSkipInspectionStepMutation();
  const { type, report } = step;
  const startLabel = t(type === 'checklist' ? 'checklist.start' : `vehicle.startCheck.${type}`);
  return (
    <>
      <Button
        label={isStepStarted(type) ? t('condition.continueDraft') : startLabel}
        disabled={report?.status === 'analysing'}
        onPress={() => openStep(type)}
      />
      <Button
        label={t('inspection.skip')}
        variant="outline"
        locksTaps
        onPress={() => skipStep({ inspectionId: detail.inspection.id, type }).unwrap()}
      />
    </>
  );
}

function ClosingButtons({ detail }: { detail: InspectionDetail }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const { isExpired } = useInspectionSteps(detail);
  const [updateInspection] = inspectionApi.useUpdateInspectionMutation();
  const { id, vehicleId } = detail.inspection;
  return (
    <>
      {isExpired && (
        <Button
          label={t('inspection.restart')}
          icon="refresh"
          onPress={() => navigation.replace('InspectionStart', { vehicleId })}
        />
      )}
      <Button
        label={t('inspection.finish')}
        variant={isExpired ? 'outline' : 'primary'}
        locksTaps
        onPress={() => updateInspection({ id, completedAt: Date.now() }).unwrap()}
      />
    </>
  );
}

export function InspectionProgress({ detail }: { detail: InspectionDetail }) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { isExpired } = useInspectionSteps(detail);
  const steps = getInspectionSteps(detail);
  const currentStep = isExpired ? undefined : steps.find((step) => step.state === 'pending');
  const doneCount = steps.filter((step) => step.state === 'done').length;

  return (
    <Screen
      header={<StackHeader title={t('inspection.title')} />}
      footer={
        currentStep ? (
          <StepButtons detail={detail} step={currentStep} />
        ) : (
          <ClosingButtons detail={detail} />
        )
      }
    >
      <TwoColumns
        first={
          <>
            {isExpired && (
              <Notice
                tone="outdated"
                title={t('inspection.expiredTitle', {
                  date: formatDate(detail.inspection.createdAt),
                })}
                text={t('inspection.expiredMessage', { dayCount: MAX_INSPECTION_DAYS })}
              />
            )}
            <Card>
              <Row gap={spacing.cardGap}>
                <VehiclePicture overview={detail} style={styles.picture} />
                <Column fill gap={2}>
                  <AppText aria-live="polite" variant="bodyStrong">
                    {t('inspection.progress', { doneCount, total: steps.length })}
                  </AppText>
                  <Caption>{summarizeInspection(localizer, detail).subtitle}</Caption>
                </Column>
              </Row>
              <ProgressBar fraction={doneCount / steps.length} />
            </Card>
            {currentStep && (
              <Card>
                <CardTitle
                  icon="bulb-outline"
                  title={t('inspection.nextStep', {
                    check: describeStepName(localizer, currentStep.type),
                  })}
                />
                <Paragraph>{t(`inspection.preparations.${currentStep.type}`)}</Paragraph>
              </Card>
            )}
          </>
        }
        second={
          <>
            <StepList detail={detail} currentType={currentStep?.type} />
            <InspectionActions detail={detail} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '30%' },
});
