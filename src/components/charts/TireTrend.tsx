import { max } from 'd3-array';

import { convertDepth, MM_PER_DEPTH_UNIT } from '@/domain/common/units';
import { groupByTire, type Trends } from '@/domain/reports/trends';
import { LEGAL_LIMIT_MM, NEW_TIRE_DEPTH_MM } from '@/domain/tire/tire';
import { getThresholdAt, listSets } from '@/domain/tire/tireSets';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { joinDetails } from '@/i18n/localizer';
import { describeTireChange, getSetName } from '@/i18n/tireSetText';
import { colors } from '@/theme/tokens';
import { POSITION_COLORS } from '@/theme/tones';

import { createValueTicks } from './chartGeometry';
import { TrendCard } from './TrendCard';
import { CHANGE_ICONS } from '../tire/changes/changeIcons';

export function TireTrend({ vehicleId, trends }: { vehicleId: string; trends: Trends }) {
  const localizer = useLocalizer();
  const { t, depthUnit, formatDepth } = localizer;
  const { tire: points, tireHistory, tireChanges } = trends;
  const settings = useSettings();
  const thresholdMm = getThresholdAt(tireHistory, { position: 'FL' }, settings.alertThresholdMm);
  const sets = listSets(tireHistory);

  const series = groupByTire(points, tireHistory.periods).map((line) => {
    const set = sets.find(({ id }) => id === line.setId);
    const whereabouts = {
      mounted: null,
      stored: set && getSetName(localizer, set),
      replaced: t('trends.replaced'),
    }[line.state];
    return {
      id: line.tireId,
      name: joinDetails(t(`tire.shortPositions.${line.position}`), whereabouts),
      color: POSITION_COLORS[line.position],
      isDotted: line.state !== 'mounted',
      points: line.points,
    };
  });
  const maxDepthMm = Math.max(NEW_TIRE_DEPTH_MM, max(points, (point) => point.value) ?? 0);

  return (
    <TrendCard
      type="tire"
      vehicleId={vehicleId}
      height={230}
      axisWidth={depthUnit === 'mm' ? 54 : 72}
      series={series}
      events={tireChanges.map(({ id, action, changedAt }) => ({
        id,
        name: describeTireChange(localizer, action, sets),
        icon: CHANGE_ICONS[action.kind],
        occurredAt: changedAt,
      }))}
      valueTicks={createValueTicks(convertDepth(maxDepthMm, depthUnit)).map((value) => ({
        value: value * MM_PER_DEPTH_UNIT[depthUnit],
        label: t(`formats.depth.${depthUnit}`, { value }),
      }))}
      referenceLines={[
        {
          name: t('trends.alertLine', { depth: formatDepth(thresholdMm) }),
          value: thresholdMm,
          color: colors.attention,
        },
        {
          name: t('trends.limitLine', { depth: formatDepth(LEGAL_LIMIT_MM) }),
          value: LEGAL_LIMIT_MM,
          color: colors.urgentFill,
        },
      ]}
      formatValue={formatDepth}
    />
  );
}
