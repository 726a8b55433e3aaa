import { range } from 'd3-array';

/** Returns the indices of the local maxima of `values`, in ascending order, without its ends. */
export function findPeakIndices(values: ArrayLike<number>): number[] {
  return range(1, values.length - 1).filter(
    (index) => values[index] > values[index - 1] && values[index] >= values[index + 1],
  );
}

/** Returns the fractional index of the vertex of the parabola through a peak and its neighbors. */
export function interpolatePeak(values: ArrayLike<number>, peakIndex: number): number {
  const before = values[peakIndex - 1];
  const after = values[peakIndex + 1];
  return peakIndex + (before - after) / (2 * (before + after - 2 * values[peakIndex]));
}
