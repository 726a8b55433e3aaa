import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { getChecklistProgress } from '@/domain/inspection/checklist';
import type { InspectionDetail, InspectionStepType } from '@/domain/inspection/inspection';
import type { StatusText } from '@/theme/tones';

import { describeCondition, describeStatus } from './conditionText';
import { joinDetails, type Localizer } from './localizer';
import type { VerdictText } from './reportText';

export function summarizeInspection(localizer: Localizer, detail: InspectionDetail): VerdictText {
  const { formatDate, formatOdometer } = localizer;
  const { vehicle, inspection, condition } = detail;
  return {
    headline: describeCondition(localizer, condition),
    status: describeStatus(localizer, condition.status),
    subtitle: joinDetails(
      vehicle.nickname,
      formatDate(inspection.createdAt),
      formatOdometer(inspection),
    ),
  };
}

export function describeStepName({ t }: Localizer, type: InspectionStepType): string {
  return t(type === 'checklist' ? 'checklist.title' : `checks.${type}`);
}

/** Returns the open problem, their number, or how many items are fine. */
export function describeChecklistResult(
  localizer: Localizer,
  { vehicle, condition }: VehicleOverview,
): StatusText {
  const { t } = localizer;
  const { answers, defects } = condition.checklist;
  if (answers.length === 0) return describeStatus(localizer, 'unchecked');
  if (defects.length > 0) {
    const text =
      defects.length === 1
        ? t(`checklistItems.${defects[0].subject.item}`)
        : t('checklist.problemCount', { problemCount: defects.length });
    return { text, tone: 'attention' };
  }
  const { totalCount } = getChecklistProgress(vehicle, answers);
  const fineCount = answers.filter(({ outcome }) => outcome === 'fine').length;
  return {
    text: t('checklist.fineCount', { fineCount, totalCount }),
    tone: fineCount === totalCount ? 'ok' : 'partial',
  };
}
