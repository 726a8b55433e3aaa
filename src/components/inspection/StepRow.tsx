import { useTranslation } from 'react-i18next';

import type { InspectionStep } from '@/domain/inspection/inspection';
import { colors } from '@/theme/tokens';

import { CHECK_ICONS, IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/Status';
import { ReportRow } from '../reports/ReportRow';

interface StepRowProps {
  step: InspectionStep;
  isCurrent?: boolean;
  onStart?: () => void;
}

export function StepRow({ step: { type, state, report }, isCurrent, onStart }: StepRowProps) {
  const { t } = useTranslation();
  if (report) return <ReportRow report={report} subtitle={t(`checks.${type}`)} />;
  return (
    <ListRow
      leading={<IconTile name={CHECK_ICONS[type]} color={isCurrent ? colors.accent : undefined} />}
      title={t(`checks.${type}`)}
      titleColor={isCurrent ? colors.accent : undefined}
      subtitle={t(state === 'skipped' ? 'inspection.skipped' : `inspection.stepHints.${type}`)}
      trailing={state === 'skipped' && <StatusBadge text={t('status.unchecked')} tone="neutral" />}
      onPress={onStart}
    />
  );
}
