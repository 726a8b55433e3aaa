import type { TreadEstimate } from '@/domain/tire/tire';

/** The interval defaults to 0.5 mm on each side of the lowest depth. */
export function createTireOutput({
  treadProbability = 1,
  leftMm = 6,
  centerMm = leftMm,
  rightMm = centerMm,
  lowerBoundMm = Math.min(leftMm, centerMm, rightMm) - 0.5,
  upperBoundMm = Math.min(leftMm, centerMm, rightMm) + 0.5,
}: Partial<TreadEstimate & { treadProbability: number }> = {}): Float32Array {
  return Float32Array.of(treadProbability, leftMm, centerMm, rightMm, lowerBoundMm, upperBoundMm);
}
