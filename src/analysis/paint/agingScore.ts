import { max, sum } from 'd3-array';

import type { Box } from '@/domain/common/geometry';
import { clamp } from '@/domain/common/numbers';
import { MIN_AGING_FINDING_SCORE } from '@/domain/paint/paint';

import { computeArea, hasOverlap } from './boxOverlap';
import { MIN_SCORE_BY_KIND } from './candidates';
import type { Candidate } from './modelOutput';

const MAX_AGING_SCORE = 100;
/** Aged paint over this fraction of a photo scores `MAX_AGING_SCORE`. */
const FULL_AGING_COVERAGE = 0.6;
/** Nine in ten undamaged validation photos have no aging candidate above this score. */
const CLEAN_PAINT_SCORE = 0.2;

function isAging({ kind }: Candidate): boolean {
  return kind === 'aging';
}

/** Returns 40–100, rising with the fraction of the photo that the aged `boxes` cover. */
export function scoreAgedArea(boxes: readonly Box[]): number {
  const extent = Math.sqrt(clamp(sum(boxes, computeArea) / FULL_AGING_COVERAGE, 0, 1));
  return Math.round(MIN_AGING_FINDING_SCORE + (MAX_AGING_SCORE - MIN_AGING_FINDING_SCORE) * extent);
}

/**
 * Returns a photo's aging score: 40–100 when `selected` contains aging, and otherwise 0–39 by how
 * close the best aging candidate came to its threshold.
 */
export function scorePhotoAging(
  candidates: readonly Candidate[],
  selected: readonly Candidate[],
): number {
  const agedBoxes = selected.filter(isAging).map(({ box }) => box);
  if (agedBoxes.length > 0) return scoreAgedArea(agedBoxes);

  // Any damage raises the aging output around it, which is no evidence of aged paint.
  const unexplained = candidates
    .filter(isAging)
    .filter(({ box }) => selected.every((finding) => !hasOverlap(finding.box, box)));
  const bestScore = max(unexplained, ({ score }) => score) ?? 0;
  const evidence = (bestScore - CLEAN_PAINT_SCORE) / (MIN_SCORE_BY_KIND.aging - CLEAN_PAINT_SCORE);
  return Math.round((MIN_AGING_FINDING_SCORE - 1) * clamp(evidence, 0, 1));
}
