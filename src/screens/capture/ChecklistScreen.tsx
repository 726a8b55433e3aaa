import { useTranslation } from 'react-i18next';

import { Paragraph } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StackHeader } from '@/components/common/Headers';
import { Column, Grid } from '@/components/common/Layout';
import { ProgressBar } from '@/components/common/ProgressBar';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ChecklistItemCard } from '@/components/inspection/ChecklistItemCard';
import { getChecklistItems } from '@/domain/inspection/checklist';
import type { InspectionDetail } from '@/domain/inspection/inspection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';
import { inspectionApi } from '@/store/inspectionApi';
import { spacing } from '@/theme/tokens';

function Checklist({ detail: { inspection, vehicle, condition } }: { detail: InspectionDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [skipStep] = inspectionApi.useSkipInspectionStepMutation();
  const { answers } = condition.checklist;
  const items = getChecklistItems(vehicle, answers);

  async function finishChecklist() {
    await skipStep({ inspectionId: inspection.id, type: 'checklist' }).unwrap();
    navigation.goBack();
  }

  const header = (
    <Column gap={spacing.xs} style={{ paddingBottom: spacing.cardGap }}>
      <StackHeader title={t('checklist.title')} />
      <ProgressBar fraction={answers.length / items.length} />
      <Paragraph aria-live="polite">
        {t('checklist.progress', { answeredCount: answers.length, totalCount: items.length })}
      </Paragraph>
    </Column>
  );
  return (
    <Screen
      header={header}
      footer={<Button label={t('checklist.finish')} locksTaps onPress={finishChecklist} />}
    >
      <Grid>
        {items.map((item) => (
          <ChecklistItemCard
            key={item}
            inspection={inspection}
            item={item}
            answer={answers.find((answer) => answer.item === item)}
          />
        ))}
      </Grid>
    </Screen>
  );
}

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { t } = useTranslation();
  const query = inspectionApi.useGetInspectionDetailQuery(route.params.inspectionId);
  return (
    <QueryScreen query={query} title={t('checklist.title')}>
      {(detail) => <Checklist detail={detail} />}
    </QueryScreen>
  );
}
