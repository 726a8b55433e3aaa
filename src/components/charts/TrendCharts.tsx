import { max } from 'd3-array';

import { SEVERITIES } from '@/domain/engine/engine';
import type { Trends } from '@/domain/reports/trends';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeSeverity } from '@/i18n/engineText';
import { colors } from '@/theme/tokens';
import { TONE_FILLS } from '@/theme/tones';

import { createValueTicks } from './chartGeometry';
import { TrendCard } from './TrendCard';

interface TrendProps {
  vehicleId: string;
  trends: Trends;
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
      series={[
        {
          id: 'engine',
          name: localizer.t('trends.charts.engine'),
          color: colors.textMuted,
          getMarkerColor: (value) => TONE_FILLS[describeValue(value).tone],
          points,
        },
      ]}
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
      series={[{ id: 'paint', name: t('trends.charts.paint'), color: colors.fair, points }]}
      valueTicks={ticks.map((value) => ({ value, label: String(value) }))}
      formatValue={formatCount}
    />
  );
}
