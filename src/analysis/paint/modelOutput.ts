import type { Box } from '@/domain/common/geometry';
import { DAMAGE_KINDS, type DamageKind } from '@/domain/paint/paint';

const VALUES_PER_CANDIDATE = 6;

export interface Candidate {
  kind: DamageKind;
  box: Box;
  score: number;
}

export interface PaintModelOutput {
  carProbability: number;
  candidates: Candidate[];
}

/**
 * Parses the tensor that training/paint/inference.py defines: the car probability, then for each
 * candidate its kind index, score, left, top, right and bottom.
 */
export function parseModelOutput(output: Float32Array): PaintModelOutput {
  const candidates: Candidate[] = [];
  for (let offset = 1; offset < output.length; offset += VALUES_PER_CANDIDATE) {
    const [kindIndex, score, left, top, right, bottom] = output.subarray(offset);
    const box = { x: left, y: top, w: right - left, h: bottom - top };
    candidates.push({ kind: DAMAGE_KINDS[kindIndex], box, score });
  }
  return { carProbability: output[0], candidates };
}
