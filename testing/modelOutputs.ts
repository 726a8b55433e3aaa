import { ENGINE_ISSUES, type EngineIssue } from '@/domain/engine';
import type { Box } from '@/domain/geometry';
import { DAMAGE_KINDS, type DamageKind } from '@/domain/paint';
import type { TreadEstimate } from '@/domain/tire';

export function createEngineOutput({
  engineProbability = 1,
  ...probabilities
}: Partial<Record<EngineIssue | 'engineProbability', number>> = {}): Float32Array {
  const faultProbabilities = ENGINE_ISSUES.map((issue) => probabilities[issue] ?? 0.05);
  return Float32Array.of(engineProbability, ...faultProbabilities);
}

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

/** The default boxes of up to five findings do not overlap. */
export function createPaintOutput({
  carProbability = 1,
  findings = [],
}: { carProbability?: number; findings?: { kind: DamageKind; box?: Box }[] } = {}): Float32Array {
  const candidates = findings.flatMap(({ kind, box }, index) => {
    const { x, y, w, h } = box ?? { x: 0.05 + index * 0.18, y: 0.4, w: 0.15, h: 0.2 };
    return [DAMAGE_KINDS.indexOf(kind), 0.95, x, y, x + w, y + h];
  });
  return Float32Array.of(carProbability, ...candidates);
}
