import { FULL_BOX } from '@/domain/common/geometry';
import { MIN_AGING_FINDING_SCORE } from '@/domain/paint/paint';

import { scoreAgedArea, scorePhotoAging } from '../agingScore';
import { MIN_SCORE_BY_KIND } from '../candidates';
import { createCandidate } from './builders';

const NEAR_MISS = createCandidate({ kind: 'aging', score: MIN_SCORE_BY_KIND.aging - 0.0001 });

describe('scoreAgedArea', () => {
  it('returns MIN_AGING_FINDING_SCORE for the smallest area', () => {
    expect(scoreAgedArea([{ x: 0, y: 0, w: 0.001, h: 0.001 }])).toBe(MIN_AGING_FINDING_SCORE);
  });

  it('returns 100 for a wholly aged photo', () => {
    expect(scoreAgedArea([FULL_BOX])).toBe(100);
  });

  it('rises with a second aged area', () => {
    const box = { x: 0, y: 0, w: 0.3, h: 0.3 };
    expect(scoreAgedArea([box, { ...box, x: 0.5 }])).toBeGreaterThan(scoreAgedArea([box]));
  });
});

describe('scorePhotoAging', () => {
  it('returns 0 without an aging candidate', () => {
    expect(scorePhotoAging([createCandidate()], [])).toBe(0);
  });

  it('stays below MIN_AGING_FINDING_SCORE without an aging finding', () => {
    expect(scorePhotoAging([NEAR_MISS], [])).toBe(MIN_AGING_FINDING_SCORE - 1);
  });

  it('ignores an aging candidate that lies on a scratch', () => {
    expect(scorePhotoAging([NEAR_MISS], [createCandidate()])).toBe(0);
  });
});
