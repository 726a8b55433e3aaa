export type DefectStatus = 'attention' | 'urgent';
/** What the findings alone say, before coverage, age and certainty are considered. */
export type OverallStatus = 'ok' | DefectStatus;

/** Ordered from best to worst. */
export const CHECKED_STATUSES = [
  'ok',
  'partial',
  'outdated',
  'uncertain',
  'attention',
  'urgent',
] as const;
export type CheckedStatus = (typeof CHECKED_STATUSES)[number];
export type ConditionStatus = CheckedStatus | 'unchecked';

/** Returns the element of `values` that is last in `scale`, or null when `values` has none. */
export function findWorst<Level>(
  scale: readonly Level[],
  values: readonly (Level | null)[],
): Level | null {
  return scale.findLast((level) => values.includes(level)) ?? null;
}

export function isDefectStatus(status: ConditionStatus): status is DefectStatus {
  return status === 'attention' || status === 'urgent';
}

/** Returns a rank that is higher for a worse status, and -1 for `unchecked`. */
export function getStatusRank(status: ConditionStatus): number {
  return status === 'unchecked' ? -1 : CHECKED_STATUSES.indexOf(status);
}

/** Returns the status of a whole. An unchecked part makes it `partial` at best. */
export function combineStatuses(statuses: readonly ConditionStatus[]): ConditionStatus {
  const worstStatus = findWorst<ConditionStatus>(CHECKED_STATUSES, statuses) ?? 'unchecked';
  return worstStatus === 'ok' && statuses.includes('unchecked') ? 'partial' : worstStatus;
}
