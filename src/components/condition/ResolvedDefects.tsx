import { useState } from 'react';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { isSameSubject } from '@/domain/condition/defect';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeSubject } from '@/i18n/defectText';
import { joinDetails } from '@/i18n/localizer';
import { conditionApi } from '@/store/conditionApi';
import { colors } from '@/theme/tokens';

import { ListCard } from '../common/Card';
import { Icon, IconTile } from '../common/Icon';
import { ListRow } from '../common/ListRow';

/** The closed defects, folded away. Each opens its evidence, where it can be undone. */
export function ResolvedDefects({
  overview: { vehicle, condition },
}: {
  overview: VehicleOverview;
}) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data = [] } = conditionApi.useListResolvedDefectsQuery(vehicle.id);
  const resolvedDefects = data.filter(
    ({ subject }) => !condition.defects.some((defect) => isSameSubject(defect.subject, subject)),
  );
  if (resolvedDefects.length === 0) return null;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile name="checkmark-done-outline" />}
        title={joinDetails(t('condition.resolved'), String(resolvedDefects.length))}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={colors.textMuted}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        resolvedDefects.map((resolved) => {
          const { title, kind } = describeSubject(localizer, resolved);
          const { id, subject, outcome, resolvedAt } = resolved.resolution;
          return (
            <ListRow
              key={id}
              title={joinDetails(title, kind)}
              subtitle={t(`defect.outcomeOn.${outcome}`, { date: formatDate(resolvedAt) })}
              onPress={() => navigation.navigate('Defect', { vehicleId: vehicle.id, subject })}
            />
          );
        })}
    </ListCard>
  );
}
