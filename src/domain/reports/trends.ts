import { subMonths } from 'date-fns/subMonths';

import type { TirePosition } from '../tire/tire';

export const TREND_PERIODS = ['halfYear', 'year', 'all'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const MONTHS_BY_PERIOD = { halfYear: 6, year: 12 };
const MIN_REPORT_COUNT = 2;

export interface TrendPoint {
  reportId: string;
  createdAt: number;
  value: number;
}

/** Each list is oldest first. */
export interface Trends {
  /** `value` is the minimum depth in millimeters. */
  tire: (TrendPoint & { position: TirePosition })[];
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
