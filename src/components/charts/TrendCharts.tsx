import { max } from 'd3-array';

import { convertDepth, MM_PER_DEPTH_UNIT } from '@/domain/common/units';
import { SEVERITIES } from '@/domain/engine/engine';
import type { Trends } from '@/domain/reports/trends';
import { LEGAL_LIMIT_MM, NEW_TIRE_DEPTH_MM, TIRE_POSITIONS } from '@/domain/tire/tire';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { describeSeverity } from '@/i18n/engineText';
import { colors } from '@/theme/tokens';
import { POSITION_COLORS } from '@/theme/tones';

import { createValueTicks } from './chartGeometry';
import { TrendCard } from './TrendCard';

interface TrendProps {
  vehicleId: string;
  trends: Trends;
}

export function TireTrend({ vehicleId, trends: { tire: points } }: TrendProps) {
  const { t, depthUnit, formatDepth } = useLocalizer();
  const { alertThresholdMm } = useSettings();

  const series = TIRE_POSITIONS.map((position) => ({
    name: t(`tire.shortPositions.${position}`),
    color: POSITION_COLORS[position],
    points: points.filter((point) => point.position === position),
  })).filter((entry) => entry.points.length > 0);
  const maxDepthMm = Math.max(NEW_TIRE_DEPTH_MM, max(points, (point) => point.value) ?? 0);

  return (
    <TrendCard
      type="tire"
      vehicleId={vehicleId}
      height={210}
      axisWidth={depthUnit === 'mm' ? 54 : 72}
      series={series}
      valueTicks={createValueTicks(convertDepth(maxDepthMm, depthUnit)).map((value) => ({
        value: value * MM_PER_DEPTH_UNIT[depthUnit],
        label: t(`formats.depth.${depthUnit}`, { value }),
      }))}
      referenceLines={[
        {
          name: t('trends.alertLine', { depth: formatDepth(alertThresholdMm) }),
          value: alertThresholdMm,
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

export function EngineTrend({ vehicleId, trends: { engine: points } }: TrendProps) {
  const localizer = useLocalizer();
  const describeValue = (value: number) => describeSeverity(localizer, SEVERITIES[value]);
  return (
    <TrendCard
      type="engine"
      vehicleId={vehicleId}
      height={140}
      axisWidth={58}
      series={[{ name: localizer.t('trends.charts.engine'), color: colors.attention, points }]}
      valueTicks={SEVERITIES.map((_, value) => ({ value, label: describeValue(value).text }))}
      formatValue={(value) => describeValue(value).text}
    />
  );
}

export function PaintTrend({ vehicleId, trends: { paint: points } }: TrendProps) {
  const { t } = useLocalizer();
  const formatCount = (count: number) => t('paint.findingCount', { count });
  const ticks = createValueTicks(max(points, (point) => point.value) ?? 0);
  return (
    <TrendCard
      type="paint"
      vehicleId={vehicleId}
      height={150}
      axisWidth={30}
      series={[{ name: t('trends.charts.paint'), color: colors.fair, points }]}
      valueTicks={ticks.map((value) => ({ value, label: String(value) }))}
      formatValue={formatCount}
    />
  );
}
