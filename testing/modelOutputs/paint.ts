import { getMinSuggestionScore } from '@/analysis/paint/candidates';
import type { Box } from '@/domain/common/geometry';
import { DAMAGE_KINDS, type DamageKind } from '@/domain/paint/paint';

const getFindingScore = () => 0.95;
const getSuggestionScore = (kind: DamageKind) => getMinSuggestionScore(kind) + 0.01;

interface Detection {
  kind: DamageKind;
  box?: Box;
}

interface PaintOutputOptions {
  carProbability?: number;
  findings?: Detection[];
  suggestions?: Detection[];
}

function encodeCandidates(
  detections: Detection[],
  getScore: (kind: DamageKind) => number,
  defaultY: number,
): number[] {
  return detections.flatMap(({ kind, box }, index) => {
    const { x, y, w, h } = box ?? { x: 0.05 + index * 0.18, y: defaultY, w: 0.15, h: 0.2 };
    return [DAMAGE_KINDS.indexOf(kind), getScore(kind), x, y, x + w, y + h];
  });
}

/** The default boxes of up to five findings and two suggestions do not overlap. */
export function createPaintOutput({
  carProbability = 1,
  findings = [],
  suggestions = [],
}: PaintOutputOptions = {}): Float32Array {
  return Float32Array.of(
    carProbability,
    ...encodeCandidates(findings, getFindingScore, 0.4),
    ...encodeCandidates(suggestions, getSuggestionScore, 0.7),
  );
}
