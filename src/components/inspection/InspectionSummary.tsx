import { useState } from 'react';

import type { InspectionDetail } from '@/domain/inspection/inspection';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeMissingParts } from '@/i18n/conditionText';
import { summarizeInspection } from '@/i18n/inspectionText';
import { getMapContent, listMapPins } from '@/theme/conditionMap';

import { InspectionActions } from './InspectionActions';
import { StepList } from './StepList';
import { Button } from '../common/Button';
import { DisclaimerBar } from '../common/DisclaimerBar';
import { StackHeader } from '../common/Headers';
import { TwoColumns } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Notice } from '../common/Status';
import { ConditionMapCard } from '../condition/ConditionMapCard';
import { DefectList } from '../condition/DefectList';
import { SellerQuestionsCard } from '../garage/SellerQuestionsCard';
import { Verdict } from '../reports/Verdict';
import { ConditionShareSheet } from '../sharing/ConditionShareSheet';

export function InspectionSummary({ detail }: { detail: InspectionDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isSharing, setIsSharing] = useState(false);
  const { vehicle, condition } = detail;
  const missingParts = describeMissingParts(localizer, condition);
  const verdict = summarizeInspection(localizer, detail);

  return (
    <Screen
      header={<StackHeader title={t('inspection.summaryTitle')} />}
      footer={
        <Button
          label={t('conditionReport.share')}
          icon="share-outline"
          onPress={() => setIsSharing(true)}
        />
      }
      bottomBar={<DisclaimerBar />}
    >
      <TwoColumns
        first={
          <>
            <Verdict {...verdict} />
            <ConditionMapCard vehicleId={vehicle.id} content={getMapContent(condition)} />
            {missingParts && <Notice tone="partial" text={missingParts} />}
          </>
        }
        second={
          <>
            {condition.defects.length > 0 && (
              <DefectList
                vehicleId={vehicle.id}
                defects={condition.defects}
                pins={listMapPins(condition.paint.defects)}
              />
            )}
            <StepList detail={detail} />
            <SellerQuestionsCard vehicleIds={[vehicle.id]} />
            <InspectionActions detail={detail} />
          </>
        }
      />
      {isSharing && <ConditionShareSheet request={detail} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
