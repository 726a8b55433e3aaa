import type { DamageKind } from '@/domain/paint';

import { computeContainment, computeIou } from './boxOverlap';
import type { Candidate } from './modelOutput';

/** Chosen on the validation split. */
export const MIN_SCORE_BY_KIND: Record<DamageKind, number> = {
  scratch: 0.35,
  dent: 0.35,
  chip: 0.35,
  aging: 0.35,
};
export const MAX_FINDINGS_PER_PHOTO = 10;
const MAX_SAME_KIND_CONTAINMENT = 0.5;
const MAX_OTHER_KIND_IOU = 0.4;

function isSameDamage(first: Candidate, second: Candidate): boolean {
  return first.kind === second.kind
    ? computeContainment(first.box, second.box) > MAX_SAME_KIND_CONTAINMENT
    : computeIou(first.box, second.box) > MAX_OTHER_KIND_IOU;
}

/** Returns the best candidate for each damage that reaches its kind's threshold, best first. */
export function selectCandidates(candidates: readonly Candidate[]): Candidate[] {
  const ranked = candidates
    .filter(({ kind, score }) => score >= MIN_SCORE_BY_KIND[kind])
    .sort((first, second) => second.score - first.score);
  const selected: Candidate[] = [];
  for (const candidate of ranked) {
    if (!selected.some((better) => isSameDamage(better, candidate))) selected.push(candidate);
  }
  return selected.slice(0, MAX_FINDINGS_PER_PHOTO);
}
