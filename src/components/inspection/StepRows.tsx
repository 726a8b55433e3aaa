import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { getChecklistProgress } from '@/domain/inspection/checklist';
import type { InspectionStepType } from '@/domain/inspection/inspection';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeChecklistResult, describeStepName } from '@/i18n/inspectionText';
import { colors } from '@/theme/tokens';

import { AppText } from '../common/AppText';
import { CHECK_ICONS, IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/Status';

const STEP_ICONS = { ...CHECK_ICONS, checklist: 'clipboard-outline' } as const;

interface PendingStepRowProps {
  type: InspectionStepType;
  /** Replaces the hint on what the step takes. */
  subtitle?: string;
  actionLabel?: string;
  isCurrent?: boolean;
  onPress?: () => void;
}

/** A step that has no result yet. */
export function PendingStepRow(props: PendingStepRowProps) {
  const localizer = useLocalizer();
  const { type, subtitle, actionLabel, isCurrent, onPress } = props;
  const color = isCurrent ? colors.accent : undefined;
  return (
    <ListRow
      leading={<IconTile name={STEP_ICONS[type]} color={color} />}
      title={describeStepName(localizer, type)}
      titleColor={color}
      subtitle={subtitle ?? localizer.t(`inspection.stepHints.${type}`)}
      trailing={
        actionLabel ? (
          <AppText variant="smallStrong" color={colors.accent}>
            {actionLabel}
          </AppText>
        ) : undefined
      }
      trailingLabel={actionLabel}
      onPress={onPress}
    />
  );
}

export function ChecklistRow({
  overview,
  onPress,
}: {
  overview: VehicleOverview;
  onPress: () => void;
}) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const progress = getChecklistProgress(overview.vehicle, overview.condition.checklist.answers);
  const result = describeChecklistResult(localizer, overview);
  return (
    <ListRow
      leading={<IconTile name={STEP_ICONS.checklist} />}
      title={t('checklist.title')}
      subtitle={t('checklist.progress', { ...progress })}
      trailing={<StatusBadge {...result} />}
      trailingLabel={result.text}
      onPress={onPress}
    />
  );
}
