import type { InspectionDetail } from '@/domain/inspection/inspection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeStatus } from '@/i18n/conditionText';
import { joinDetails } from '@/i18n/localizer';
import { colors } from '@/theme/tokens';

import { IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/Status';

export function InspectionRow({
  detail,
  subtitle,
}: {
  detail: InspectionDetail;
  subtitle: string;
}) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { id: inspectionId, completedAt } = detail.inspection;
  const status = describeStatus(localizer, detail.condition.status);
  return (
    <ListRow
      leading={<IconTile name="scan-outline" color={colors.accent} />}
      title={t('inspection.title')}
      subtitle={joinDetails(subtitle, completedAt === null && t('inspection.unfinished'))}
      trailing={<StatusBadge {...status} />}
      trailingLabel={status.text}
      onPress={() => navigation.navigate('Inspection', { inspectionId })}
    />
  );
}
