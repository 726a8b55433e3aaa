import { FULL_BOX } from '@/domain/common/geometry';

import { computeContainment, computeIou } from '../boxOverlap';

const TOP_LEFT_QUARTER = { x: 0, y: 0, w: 0.5, h: 0.5 };

describe('computeIou', () => {
  it('divides the shared area by the combined area', () => {
    expect(computeIou(TOP_LEFT_QUARTER, { ...TOP_LEFT_QUARTER, x: 0.25 })).toBeCloseTo(1 / 3);
  });

  it('returns 0 for boxes that are apart on both axes', () => {
    expect(computeIou(TOP_LEFT_QUARTER, { x: 0.7, y: 0.7, w: 0.2, h: 0.2 })).toBe(0);
  });
});

describe('computeContainment', () => {
  it('returns 1 when one box lies inside the other', () => {
    expect(computeContainment(FULL_BOX, TOP_LEFT_QUARTER)).toBe(1);
  });
});
