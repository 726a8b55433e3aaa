import { max } from 'd3-array';
import { addDays } from 'date-fns/addDays';

import { findWorst, OVERALL_STATUSES, type OverallStatus } from './status';
import type { CheckType } from '../common/check';
import { getApplicableChecks, type Vehicle } from '../garage/vehicle';
import { BODY_ZONES } from '../paint/paint';
import { getCheckedZones, type Report } from '../reports/report';
import {
  countRoadTires,
  getTireOverall,
  isUncertain,
  ROAD_POSITIONS,
  type TireReading,
} from '../tire/tire';

const RECHECK_INTERVAL_DAYS: Record<OverallStatus, number> = { ok: 90, attention: 30, urgent: 30 };

/** A vehicle with the latest complete result of each check. */
export interface VehicleOverview {
  vehicle: Vehicle;
  engineReport: Report | null;
  paintReport: Report | null;
  /** The latest reading of each mounted tire, at the position that the tire has now. */
  tireReadings: TireReading[];
}

export function getCheckStatus(overview: VehicleOverview, type: CheckType): OverallStatus | null {
  if (type === 'tire') return getTireOverall(overview.tireReadings);
  return overview[`${type}Report`]?.overall ?? null;
}

export function getCheckedAt(overview: VehicleOverview, type: CheckType): number | undefined {
  if (type === 'tire') return max(overview.tireReadings, (reading) => reading.measuredAt);
  return overview[`${type}Report`]?.createdAt;
}

export function getWorstCheckStatus(overview: VehicleOverview): OverallStatus | null {
  const checks = getApplicableChecks(overview.vehicle);
  const statuses = checks.map((type) => getCheckStatus(overview, type));
  return findWorst(OVERALL_STATUSES, statuses);
}

/** A vehicle is ok only when every applicable check is complete and leaves no road tire in doubt. */
export function getVehicleStatus(
  overview: VehicleOverview,
): OverallStatus | 'partial' | 'unchecked' {
  const worstStatus = getWorstCheckStatus(overview);
  if (worstStatus !== 'ok') return worstStatus ?? 'unchecked';
  const isComplete =
    getIncompleteChecks(overview).length === 0 && !overview.tireReadings.some(isUncertain);
  return isComplete ? 'ok' : 'partial';
}

/** Returns how many of a check's engines, body zones or road tires have a current result. */
export function getCheckCoverage(overview: VehicleOverview, type: CheckType) {
  const { engineReport, paintReport, tireReadings } = overview;
  switch (type) {
    case 'engine':
      return { checkedCount: engineReport ? 1 : 0, totalCount: 1 };
    case 'paint':
      return {
        checkedCount: paintReport ? getCheckedZones(paintReport).length : 0,
        totalCount: BODY_ZONES.length,
      };
    case 'tire':
      return { checkedCount: countRoadTires(tireReadings), totalCount: ROAD_POSITIONS.length };
  }
}

export function isCheckComplete(overview: VehicleOverview, type: CheckType): boolean {
  const { checkedCount, totalCount } = getCheckCoverage(overview, type);
  return checkedCount === totalCount;
}

export function getIncompleteChecks(overview: VehicleOverview): CheckType[] {
  return getApplicableChecks(overview.vehicle).filter((type) => !isCheckComplete(overview, type));
}

/** Counts from the latest check, by the worst current result. Null when no reminder applies. */
export function getRecheckAt(overview: VehicleOverview): number | null {
  const status = getWorstCheckStatus(overview);
  const checks = getApplicableChecks(overview.vehicle);
  const checkedAt = max(checks, (type) => getCheckedAt(overview, type));
  if (overview.vehicle.purpose !== 'owned' || !status || checkedAt === undefined) return null;
  return addDays(checkedAt, RECHECK_INTERVAL_DAYS[status]).getTime();
}
