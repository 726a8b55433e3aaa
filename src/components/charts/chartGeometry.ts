import { extent, group, least, nice, ticks } from 'd3-array';

import type { Size } from '@/domain/common/geometry';
import type { TrendPoint } from '@/domain/reports/trends';
import type { DatePattern } from '@/i18n/localizer';

const DAY_MS = 24 * 60 * 60 * 1000;
const MARGIN = { top: 10, right: 12, bottom: 28 };
/** Keeps the first marker clear of the value axis. */
const POINT_INSET = 10;
const MAX_TAP_DISTANCE = 36;
const MIN_TICK_SPACING = 90;
/** The distance between markers that would cover each other. It is about 0.1 mm of tread. */
const DODGE_STEP = { x: 5, y: -2.5 };

function getDatePattern(spanMs: number): DatePattern {
  if (spanMs < DAY_MS) return 'time';
  return spanMs < 180 * DAY_MS ? 'dayAndMonth' : 'shortMonthAndYear';
}

type Interval = [start: number, end: number];

/** A domain of zero length maps to the middle of the range: `NaN` in a path would crash the app. */
function createLinearScale([from, to]: Interval, [start, end]: Interval) {
  return (value: number) =>
    start + (end - start) * (to === from ? 0.5 : (value - from) / (to - from));
}

interface ChartLayout {
  size: Size;
  maxValue: number;
  axisWidth: number;
  /** Free space above the plot. */
  topInset?: number;
}

/** Lays `points` out on a linear time axis and a value axis from 0 to `maxValue`. */
export function createChartGeometry(
  points: readonly TrendPoint[],
  { size, maxValue, axisWidth, topInset = 0 }: ChartLayout,
) {
  const plot = {
    left: axisWidth,
    right: size.width - MARGIN.right,
    top: MARGIN.top + topInset,
    bottom: size.height - MARGIN.bottom,
  };
  const [startAt = 0, endAt = 0] = extent(points, (point) => point.createdAt);
  const getX = createLinearScale([startAt, endAt], [plot.left + POINT_INSET, plot.right]);
  const getY = createLinearScale([0, maxValue], [plot.bottom, plot.top]);
  const intervalCount = Math.max(1, Math.floor((plot.right - plot.left) / MIN_TICK_SPACING));

  const getKey = ({ reportId, value }: TrendPoint) => `${reportId} ${value}`;
  const equalPointsByKey = group(points, getKey);

  /** Spreads the equal points of one report around their true position. */
  function getVertex(point: TrendPoint): [number, number] {
    const equalPoints = equalPointsByKey.get(getKey(point)) ?? [point];
    const stepCount = equalPoints.indexOf(point) - (equalPoints.length - 1) / 2;
    return [
      getX(point.createdAt) + stepCount * DODGE_STEP.x,
      getY(point.value) + stepCount * DODGE_STEP.y,
    ];
  }

  /** Returns evenly spaced ticks, of which only the last with a given label remains. */
  function listTimeTicks(formatDate: (timestamp: number, pattern: DatePattern) => string) {
    const timeTicks = Array.from({ length: intervalCount + 1 }, (_, index) => {
      const timestamp = startAt + ((endAt - startAt) * index) / intervalCount;
      return { timestamp, label: formatDate(timestamp, getDatePattern(endAt - startAt)) };
    });
    return timeTicks.filter(({ label }, index) => label !== timeTicks.at(index + 1)?.label);
  }

  function findPointNear(x: number, y: number): TrendPoint | undefined {
    const getDistance = (point: TrendPoint) =>
      Math.hypot(getX(point.createdAt) - x, getY(point.value) - y);
    const nearbyPoints = points.filter((point) => getDistance(point) <= MAX_TAP_DISTANCE);
    return least(nearbyPoints, getDistance);
  }

  return { plot, getX, getY, getVertex, listTimeTicks, findPointNear };
}

export type ChartGeometry = ReturnType<typeof createChartGeometry>;

/** Returns round integer ticks from 0 to at least `maxValue`. */
export function createValueTicks(maxValue: number): number[] {
  const tickCount = 4;
  return ticks(...nice(0, Math.max(maxValue, tickCount), tickCount), tickCount);
}
