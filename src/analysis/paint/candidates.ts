import { sort } from 'd3-array';

import type { DamageKind } from '@/domain/paint/paint';

import { computeContainment, computeIou, encloseBoxes, hasOverlap } from './boxOverlap';
import type { Candidate } from './modelOutput';

/** Chosen on the validation split. */
export const MIN_SCORE_BY_KIND: Record<DamageKind, number> = {
  scratch: 0.43,
  dent: 0.43,
  chip: 0.44,
  aging: 0.42,
};
/** A suggestion's threshold, as a fraction of a finding's. Chosen on the validation split. */
const SUGGESTION_THRESHOLD_RATIO = 0.68;
export const MAX_FINDINGS_PER_PHOTO = 10;
export const MAX_SUGGESTIONS_PER_PHOTO = 2;
const MAX_SAME_KIND_CONTAINMENT = 0.5;
const MAX_OTHER_KIND_IOU = 0.7;

export function getMinSuggestionScore(kind: DamageKind): number {
  return SUGGESTION_THRESHOLD_RATIO * MIN_SCORE_BY_KIND[kind];
}

function isSameDamage(first: Candidate, second: Candidate): boolean {
  if (first.kind === second.kind) {
    return computeContainment(first.box, second.box) > MAX_SAME_KIND_CONTAINMENT;
  }
  // A dent deforms the panel, so the paint on it can be damaged as well.
  if (first.kind === 'dent' || second.kind === 'dent') return false;
  return computeIou(first.box, second.box) > MAX_OTHER_KIND_IOU;
}

function removeDuplicates(ranked: readonly Candidate[]): Candidate[] {
  const distinct: Candidate[] = [];
  for (const candidate of ranked) {
    if (!distinct.some((better) => isSameDamage(better, candidate))) distinct.push(candidate);
  }
  return distinct;
}

/** Joins overlapping boxes of one kind, such as the two ends of a long scratch. */
function mergeFragments(ranked: readonly Candidate[]): Candidate[] {
  const merged: Candidate[] = [];
  for (const fragment of ranked) {
    const better = merged.find(
      ({ kind, box }) => kind === fragment.kind && hasOverlap(box, fragment.box),
    );
    if (better) better.box = encloseBoxes(better.box, fragment.box);
    else merged.push({ ...fragment });
  }
  return merged;
}

function sortByScore(candidates: readonly Candidate[]): Candidate[] {
  return sort(candidates, ({ score }) => -score);
}

/** Returns one candidate for each damage that reaches its kind's threshold, best first. */
export function selectCandidates(candidates: readonly Candidate[]): Candidate[] {
  const ranked = sortByScore(
    candidates.filter(({ kind, score }) => score >= MIN_SCORE_BY_KIND[kind]),
  );
  return mergeFragments(removeDuplicates(ranked)).slice(0, MAX_FINDINGS_PER_PHOTO);
}

/** Returns the best weaker candidates that overlap neither `selected` nor each other, best first. */
export function selectSuggestions(
  candidates: readonly Candidate[],
  selected: readonly Candidate[],
): Candidate[] {
  const suggestions: Candidate[] = [];
  for (const candidate of sortByScore(candidates)) {
    const isOnMarkedArea = [...selected, ...suggestions].some(({ box }) =>
      hasOverlap(box, candidate.box),
    );
    const isStrongEnough = candidate.score >= getMinSuggestionScore(candidate.kind);
    if (isStrongEnough && !isOnMarkedArea) suggestions.push(candidate);
  }
  return suggestions.slice(0, MAX_SUGGESTIONS_PER_PHOTO);
}
