import { quantileSorted, sort } from 'd3-array';

/**
 * Returns 0 for no `values`. d3's `median` and `quantile` return undefined under Hermes, whose
 * `Float64Array.from` reads a generator as empty (facebook/hermes#1881).
 */
export function computeMedian(values: readonly number[]): number {
  return quantileSorted(sort(values), 0.5) ?? 0;
}
