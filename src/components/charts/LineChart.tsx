import { groups } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Path } from 'react-native-svg';

import type { Size } from '@/domain/common/geometry';
import type { TrendPoint } from '@/domain/reports/trends';
import { useMeasuredLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

import { createChartGeometry, type ChartGeometry } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { Figure } from '../common/Figure';
import { Icon, type IconName } from '../common/Icon';

const LABEL_GAP = 8;
const EVENT_ICON_SIZE = 16;
export const DOTTED_PATTERN = '1 4';
/** Above this many points, markers would merge into a band. */
const MAX_MARKER_COUNT = 40;

export interface ChartSeries {
  id: string;
  name: string;
  color: string;
  isDotted?: boolean;
  /** By default a marker has the line's color. */
  getMarkerColor?: (value: number) => string;
  points: readonly TrendPoint[];
}

/** Something that happened between two points, drawn as a vertical line under its icon. */
export interface ChartEvent {
  id: string;
  name: string;
  icon: IconName;
  occurredAt: number;
}

export interface LineChartProps {
  height: number;
  series: readonly ChartSeries[];
  /** Ascending from 0; the last one is the top of the chart. */
  valueTicks: readonly { value: number; label: string }[];
  axisWidth: number;
  referenceLines?: readonly { name: string; value: number; color: string }[];
  events?: readonly ChartEvent[];
  formatValue: (value: number) => string;
  onSelectPoint: (point: TrendPoint) => void;
}

function SeriesLine({ series, geometry }: { series: ChartSeries; geometry: ChartGeometry }) {
  const { points, color, isDotted, getMarkerColor = () => color } = series;
  const markedPoints = points.length <= MAX_MARKER_COUNT ? points : [];
  // Very short segments with round caps draw all markers of one color as one native node.
  const createMarkerPath = (colorPoints: TrendPoint[]) =>
    colorPoints.map((point) => `M${geometry.getVertex(point).join(' ')}h0.01`).join('');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={points
          .map((point, index) => `${index ? 'L' : 'M'}${geometry.getVertex(point).join()}`)
          .join('')}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={isDotted ? DOTTED_PATTERN : undefined}
      />
      {groups(markedPoints, ({ value }) => getMarkerColor(value)).map(([stroke, colorPoints]) => (
        <Path
          key={stroke}
          d={createMarkerPath(colorPoints)}
          stroke={stroke}
          strokeWidth={isDotted ? 5 : 8}
        />
      ))}
    </G>
  );
}

function Plot({ size, ...props }: LineChartProps & { size: Size }) {
  const { series, valueTicks, axisWidth, referenceLines = [], events = [], onSelectPoint } = props;
  const { formatDate } = useLocalizer();
  const maxValue = valueTicks[valueTicks.length - 1].value;
  const points = series.flatMap((entry) => entry.points);
  const topInset = events.length > 0 ? EVENT_ICON_SIZE : 0;
  const geometry = createChartGeometry(points, { size, maxValue, axisWidth, topInset });
  const { plot, getX, getY } = geometry;
  const timeTicks = geometry.listTimeTicks(formatDate);

  const getRule = (value: number) => ({
    x1: plot.left,
    x2: plot.right,
    y1: getY(value),
    y2: getY(value),
  });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => {
      const point = geometry.findPointNear(x, y);
      if (point) onSelectPoint(point);
    });

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false}>
        <Svg width={size.width} height={size.height}>
          {valueTicks.map(({ value }) => (
            <Line key={value} {...getRule(value)} stroke={colors.control} />
          ))}
          {referenceLines.map(({ name, value, color }) => (
            <Line
              key={name}
              {...getRule(value)}
              stroke={color}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          ))}
          {events.map(({ id, occurredAt }) => (
            <Path
              key={id}
              d={`M${getX(occurredAt)} ${plot.top - LABEL_GAP / 2}V${plot.bottom}`}
              stroke={colors.controlBorder}
            />
          ))}
          {series.map((entry) => (
            <SeriesLine key={entry.id} series={entry} geometry={geometry} />
          ))}
        </Svg>
        {events.map(({ id, icon, occurredAt }) => (
          <View key={id} style={[styles.event, { left: getX(occurredAt) - EVENT_ICON_SIZE / 2 }]}>
            <Icon name={icon} size={EVENT_ICON_SIZE} color={colors.textSecondary} />
          </View>
        ))}
        {valueTicks.map(({ value, label }) => (
          <ChartLabel
            key={value}
            text={label}
            align="right"
            x={plot.left - LABEL_GAP}
            y={getY(value)}
          />
        ))}
        {timeTicks.map(({ timestamp, label }, index) => {
          const isLast = index === timeTicks.length - 1;
          return (
            <ChartLabel
              key={index}
              text={label}
              align={isLast ? 'right' : 'center'}
              x={isLast ? size.width : getX(timestamp)}
              y={size.height - LABEL_GAP}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

export function LineChart(props: LineChartProps) {
  const { t, formatDate, joinList } = useLocalizer();
  const [layout, handleLayout] = useMeasuredLayout();
  const summaries = props.series.map(({ name, points }) => {
    const first = points[0];
    const last = points[points.length - 1];
    return t('trends.seriesSummary', {
      name,
      firstValue: props.formatValue(first.value),
      firstDate: formatDate(first.createdAt),
      lastValue: props.formatValue(last.value),
      lastDate: formatDate(last.createdAt),
    });
  });

  return (
    <Figure label={joinList(summaries)} onLayout={handleLayout} style={{ height: props.height }}>
      {layout && <Plot {...props} size={layout} />}
    </Figure>
  );
}

const styles = StyleSheet.create({
  event: { position: 'absolute', top: 2, pointerEvents: 'none' },
});
