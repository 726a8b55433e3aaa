import type { CheckType } from '@/domain/common/check';
import { getInspectionSteps, type InspectionDetail } from '@/domain/inspection/inspection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { summarizeInspection } from '@/i18n/inspectionText';
import { CAPTURE_ROUTES } from '@/navigation/routes';
import { inspectionApi } from '@/store/inspectionApi';
import { spacing } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';

import { StepRow } from './StepRow';
import { AppText, Paragraph } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, CardTitle, ListCard } from '../common/Card';
import { StackHeader } from '../common/Headers';
import { Column, TwoColumns } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { CarSideView } from '../garage/CarSideView';

export function InspectionProgress({ detail }: { detail: InspectionDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { status, subtitle } = summarizeInspection(localizer, detail);
  const navigation = useAppNavigation();
  const [updateInspection] = inspectionApi.useUpdateInspectionMutation();
  const { id, vehicleId, odometer, odoUnit, skippedChecks } = detail.inspection;
  const steps = getInspectionSteps(detail);
  const currentStep = steps.find((step) => step.state === 'pending');
  const doneCount = steps.filter((step) => step.state === 'done').length;

  const startCheck = (type: CheckType) =>
    navigation.navigate(CAPTURE_ROUTES[type], {
      vehicleId,
      inspection: { id, reading: { odometer, odoUnit } },
    });
  const skipCheck = (type: CheckType) =>
    updateInspection({ id, skippedChecks: [...skippedChecks, type] }).unwrap();
  const finishInspection = () => updateInspection({ id, completedAt: Date.now() }).unwrap();

  const footer = currentStep ? (
    <>
      <Button
        label={t(`vehicle.startCheck.${currentStep.type}`)}
        disabled={currentStep.report?.status === 'analysing'}
        onPress={() => startCheck(currentStep.type)}
      />
      <Button
        label={t('inspection.skip')}
        variant="outline"
        locksTaps
        onPress={() => skipCheck(currentStep.type)}
      />
    </>
  ) : (
    <Button label={t('inspection.finish')} onPress={finishInspection} />
  );
  return (
    <Screen header={<StackHeader title={t('inspection.title')} />} footer={footer}>
      <TwoColumns
        isCentered
        first={
          <>
            <Column gap={spacing.xs} align="center">
              <CarSideView width="64%" color={TONE_COLORS[status.tone]} />
              <Paragraph align="center">{subtitle}</Paragraph>
            </Column>
            <Card aria-live="polite">
              <AppText variant="bodyStrong">
                {t('inspection.progress', { doneCount, total: steps.length })}
              </AppText>
              <ProgressBar fraction={doneCount / steps.length} />
            </Card>
          </>
        }
        second={
          <>
            <ListCard>
              {steps.map((step) => (
                <StepRow
                  key={step.type}
                  step={step}
                  isCurrent={step === currentStep}
                  onStart={() => startCheck(step.type)}
                />
              ))}
            </ListCard>
            {currentStep && (
              <Card>
                <CardTitle
                  icon="bulb-outline"
                  title={t('inspection.nextStep', { check: t(`checks.${currentStep.type}`) })}
                />
                <Paragraph>{t(`inspection.preparations.${currentStep.type}`)}</Paragraph>
              </Card>
            )}
          </>
        }
      />
    </Screen>
  );
}
