import {
  getInspectionOverview,
  getInspectionSteps,
  type InspectionDetail,
} from '@/domain/inspection/inspection';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useShareFile } from '@/hooks/useShareFile';
import { summarizeInspection } from '@/i18n/inspectionText';
import { taskApi } from '@/store/taskApi';
import { TONE_COLORS } from '@/theme/tones';

import { StepRow } from './StepRow';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { DisclaimerBar } from '../common/DisclaimerBar';
import { StackHeader } from '../common/Headers';
import { Column, TwoColumns } from '../common/Layout';
import { Screen } from '../common/Screen';
import { CarSideView } from '../garage/CarSideView';
import { SellerQuestions } from '../garage/SellerQuestions';
import { Verdict } from '../reports/Verdict';

export function InspectionSummary({ detail }: { detail: InspectionDetail }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const shareFile = useShareFile();
  const [createInspectionPdf] = taskApi.useCreateInspectionPdfMutation();
  const verdict = summarizeInspection(localizer, detail);

  async function sharePdf() {
    shareFile(await createInspectionPdf(detail).unwrap(), 'pdf');
  }

  return (
    <Screen
      header={<StackHeader title={t('inspection.summaryTitle')} />}
      footer={<Button label={t('inspection.sharePdf')} icon="share-outline" onPress={sharePdf} />}
      bottomBar={<DisclaimerBar />}
    >
      <TwoColumns
        first={
          <>
            <Verdict {...verdict} />
            <Column align="center">
              <CarSideView width="64%" color={TONE_COLORS[verdict.status.tone]} />
            </Column>
          </>
        }
        second={
          <>
            <ListCard>
              {getInspectionSteps(detail).map((step) => (
                // A step is pending again when its report is deleted after the inspection.
                <StepRow
                  key={step.type}
                  step={step.state === 'pending' ? { ...step, state: 'skipped' } : step}
                />
              ))}
            </ListCard>
            <SellerQuestions overview={getInspectionOverview(detail)} />
          </>
        }
      />
    </Screen>
  );
}
