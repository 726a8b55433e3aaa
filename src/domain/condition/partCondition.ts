import { greatest, min } from 'd3-array';
import { addDays } from 'date-fns/addDays';

import { combineStatuses, getStatusRank, type CheckedStatus, type ConditionStatus } from './status';
import type { MeasurementTime } from '../common/sequence';
import { computeDistanceSinceKm, type OdometerEntry } from '../garage/odometer';

const MAX_RESULT_AGE_DAYS = 180;
const MAX_RESULT_DISTANCE_KM = 10_000;
const ROUTINE_INTERVAL_DAYS = 90;
/** For a result that is uncertain or worse. */
const FOLLOW_UP_INTERVAL_DAYS = 30;

/** Where and when a part got its result. */
export interface ResultSource extends MeasurementTime {
  reportId: string;
}

/** What decides whether a result is still current. */
export interface AgeContext {
  now: number;
  odometerEntries: readonly OdometerEntry[];
}

/** The engine, one panel or one tire. */
export interface PartCondition {
  status: ConditionStatus;
  source: ResultSource | null;
  dueAt: number | null;
}

export interface Coverage {
  unit: 'engine' | 'zone' | 'panel' | 'tire';
  checkedCount: number;
  totalCount: number;
}

/** `source` is that of the part that decides `status`. */
export interface CheckCondition extends PartCondition {
  coverage: Coverage;
}

export const UNCHECKED_PART: PartCondition = { status: 'unchecked', source: null, dueAt: null };

export function isOutdated(source: ResultSource, { now, odometerEntries }: AgeContext): boolean {
  return (
    now > addDays(source.measuredAt, MAX_RESULT_AGE_DAYS).getTime() ||
    computeDistanceSinceKm(source, odometerEntries) > MAX_RESULT_DISTANCE_KM
  );
}

/** Only an `ok` result becomes outdated: a defect or a doubt never expires. */
export function assessPart(
  resultStatus: CheckedStatus,
  { reportId, measuredAt, sequence }: ResultSource,
  context: AgeContext,
): PartCondition {
  const source = { reportId, measuredAt, sequence };
  const isOk = resultStatus === 'ok';
  const intervalDays = isOk ? ROUTINE_INTERVAL_DAYS : FOLLOW_UP_INTERVAL_DAYS;
  const dueAt = addDays(measuredAt, intervalDays).getTime();
  return isOk && isOutdated(source, context)
    ? { status: 'outdated', source, dueAt: Math.min(dueAt, context.now) }
    : { status: resultStatus, source, dueAt };
}

/** Of several parts with the worst status, the first in `parts` supplies the source. */
export function combineParts(parts: readonly PartCondition[], coverage: Coverage): CheckCondition {
  const decidingPart = greatest(
    parts.filter((part) => part.source !== null),
    (part) => getStatusRank(part.status),
  );
  return {
    status: combineStatuses(parts.map((part) => part.status)),
    source: decidingPart?.source ?? null,
    dueAt: min(parts, (part) => part.dueAt) ?? null,
    coverage,
  };
}
