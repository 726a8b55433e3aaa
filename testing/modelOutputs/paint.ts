import type { Box } from '@/domain/common/geometry';
import { DAMAGE_KINDS, type DamageKind } from '@/domain/paint/paint';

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
