import { line } from 'd3-shape';
import { View } from 'react-native';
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

const LABEL_GAP = 8;
/** Above this many points, markers would merge into a band. */
const MAX_MARKER_COUNT = 40;

export interface ChartSeries {
  name: string;
  color: string;
  points: readonly TrendPoint[];
}

export interface LineChartProps {
  height: number;
  series: readonly ChartSeries[];
  /** Ascending from 0; the last one is the top of the chart. */
  valueTicks: readonly { value: number; label: string }[];
  axisWidth: number;
  referenceLines?: readonly { name: string; value: number; color: string }[];
  formatValue: (value: number) => string;
  onSelectPoint: (point: TrendPoint) => void;
}

function SeriesLine({ series, geometry }: { series: ChartSeries; geometry: ChartGeometry }) {
  const vertices = series.points.map((point): [number, number] => [
    geometry.getX(point.createdAt),
    geometry.getY(point.value),
  ]);
  // Very short segments with round caps draw all markers as one native node.
  const markerPath = vertices.map(([x, y]) => `M${x} ${y}h0.01`).join('');
  return (
    <G fill="none" stroke={series.color} strokeLinecap="round" strokeLinejoin="round">
      <Path d={line()(vertices) ?? ''} strokeWidth={2} />
      {vertices.length <= MAX_MARKER_COUNT && <Path d={markerPath} strokeWidth={8} />}
    </G>
  );
}

function Plot({ size, ...props }: LineChartProps & { size: Size }) {
  const { series, valueTicks, axisWidth, referenceLines = [], onSelectPoint } = props;
  const { formatDate } = useLocalizer();
  const maxValue = valueTicks[valueTicks.length - 1].value;
  const points = series.flatMap((entry) => entry.points);
  const geometry = createChartGeometry(points, { size, maxValue, axisWidth });
  const { plot, getX, getY, timeTicks } = geometry;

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
          {series.map((entry) => (
            <SeriesLine key={entry.name} series={entry} geometry={geometry} />
          ))}
        </Svg>
        {valueTicks.map(({ value, label }) => (
          <ChartLabel
            key={value}
            text={label}
            align="right"
            x={plot.left - LABEL_GAP}
            y={getY(value)}
          />
        ))}
        {timeTicks.map((timestamp, index) => {
          const isLast = index === timeTicks.length - 1;
          return (
            <ChartLabel
              key={index}
              text={formatDate(timestamp, geometry.datePattern)}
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
