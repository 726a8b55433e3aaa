import { groups, sort } from 'd3-array';
import { subMonths } from 'date-fns/subMonths';

import { TIRE_POSITIONS, type TirePosition } from '../tire/tire';
import type { MountPeriod, TireChange } from '../tire/tireChanges';
import { listLastPeriods } from '../tire/tireOverview';
import type { TireHistory } from '../tire/tireSets';

export const TREND_PERIODS = ['halfYear', 'year', 'all'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const MONTHS_BY_PERIOD = { halfYear: 6, year: 12 };
const MIN_REPORT_COUNT = 2;

export interface TrendPoint {
  reportId: string;
  createdAt: number;
  value: number;
}

export interface TirePoint extends TrendPoint {
  tireId: string;
}

const TIRE_STATES = ['mounted', 'stored', 'replaced'] as const;

/** The readings of one physical tire, with the position that it has or last had. */
export interface TireLine extends Pick<MountPeriod, 'tireId' | 'setId'> {
  position: TirePosition;
  state: (typeof TIRE_STATES)[number];
  points: TirePoint[];
}

/** Each list is oldest first. */
export interface Trends {
  /** `value` is the minimum depth in millimeters. */
  tire: TirePoint[];
  tireHistory: TireHistory;
  /** Those between the first and the last of `tire`. */
  tireChanges: TireChange[];
  /** `value` is the index of the highest severity in `SEVERITIES`. */
  engine: TrendPoint[];
  /** `value` is the count of findings that are not dismissed. */
  paint: TrendPoint[];
}

export function getPeriodStart(period: TrendPeriod, now: number): number {
  return period === 'all' ? 0 : subMonths(now, MONTHS_BY_PERIOD[period]).getTime();
}

export function hasTrend(points: readonly TrendPoint[]): boolean {
  return new Set(points.map((point) => point.reportId)).size >= MIN_REPORT_COUNT;
}

function getTireState(period: MountPeriod, periods: readonly MountPeriod[]): TireLine['state'] {
  if (period.endSequence === Infinity) return 'mounted';
  const isStored = period.setId !== null && listLastPeriods(periods, period.setId).includes(period);
  return isStored ? 'stored' : 'replaced';
}

/** Returns one line for each physical tire, the mounted ones first. */
export function groupByTire(
  points: readonly TirePoint[],
  periods: readonly MountPeriod[],
): TireLine[] {
  const lines = groups(points, ({ tireId }) => tireId).flatMap(([tireId, tirePoints]) => {
    const period = periods.findLast((candidate) => candidate.tireId === tireId);
    if (!period) return [];
    const { position, setId } = period;
    return { tireId, setId, position, state: getTireState(period, periods), points: tirePoints };
  });
  return sort(
    lines,
    ({ state }) => TIRE_STATES.indexOf(state),
    ({ position }) => TIRE_POSITIONS.indexOf(position),
  );
}
