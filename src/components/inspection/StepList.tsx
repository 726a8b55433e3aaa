import {
  getInspectionSteps,
  type InspectionDetail,
  type InspectionStep,
  type InspectionStepType,
} from '@/domain/inspection/inspection';
import { useInspectionSteps } from '@/hooks/useInspectionSteps';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeStepName } from '@/i18n/inspectionText';

import { ChecklistRow, PendingStepRow } from './StepRows';
import { ListCard } from '../common/Card';
import { ReportRow } from '../reports/ReportRow';

interface StepListProps {
  detail: InspectionDetail;
  currentType?: InspectionStepType;
}

/** Shows each step's result, and offers every step that can still be done or continued. */
export function StepList({ detail, currentType }: StepListProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { isExpired, isStepStarted, openStep } = useInspectionSteps(detail);

  function renderResult({ type, report }: InspectionStep) {
    if (type === 'checklist' && isStepStarted(type)) {
      return <ChecklistRow key={type} overview={detail} onPress={() => openStep(type)} />;
    }
    return (
      report && (
        <ReportRow key={report.id} report={report} subtitle={describeStepName(localizer, type)} />
      )
    );
  }

  function renderAction({ type, state, report }: InspectionStep) {
    const row = { type, isCurrent: type === currentType, onPress: () => openStep(type) };
    if (isStepStarted(type)) {
      const text = {
        subtitle: t('inspection.draftKept'),
        actionLabel: t('condition.continueDraft'),
      };
      return type !== 'checklist' && <PendingStepRow key={type} {...row} {...text} />;
    }
    if (state === 'done' || report?.status === 'analysing') return null;
    if (isExpired) {
      return <PendingStepRow key={type} type={type} subtitle={t('status.unchecked')} />;
    }
    if (state === 'pending' && detail.inspection.completedAt === null) {
      return <PendingStepRow key={type} {...row} />;
    }
    const subtitle = t(state === 'skipped' ? 'inspection.skipped' : 'status.unchecked');
    return (
      <PendingStepRow key={type} {...row} subtitle={subtitle} actionLabel={t('inspection.doNow')} />
    );
  }

  return (
    <ListCard>
      {getInspectionSteps(detail).flatMap((step) => [renderResult(step), renderAction(step)])}
    </ListCard>
  );
}
