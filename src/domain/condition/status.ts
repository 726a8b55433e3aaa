/** Ordered from best to worst. */
export const OVERALL_STATUSES = ['ok', 'attention', 'urgent'] as const;
export type OverallStatus = (typeof OVERALL_STATUSES)[number];

/** Returns the element of `values` that is last in `scale`, or null when `values` has none. */
export function findWorst<Level>(
  scale: readonly Level[],
  values: readonly (Level | null)[],
): Level | null {
  return scale.findLast((level) => values.includes(level)) ?? null;
}
