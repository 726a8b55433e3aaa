import fc from 'fast-check';

import { assertProperty } from '../../../../testing/assertProperty';
import {
  assessTread,
  createTreadProfile,
  getTireSafety,
  getUniformity,
  orientDepths,
  TIRE_SAFETY_LEVELS,
} from '../tire';

const anyDepthMm = fc.double({ min: 0, max: 20, noNaN: true });
const anyThresholdMm = fc.integer({ min: 20, max: 40 }).map((tenths) => tenths / 10);
const anyDepths = fc.record({ innerMm: anyDepthMm, centerMm: anyDepthMm, outerMm: anyDepthMm });

function getSafetyRank(minMm, alertThresholdMm) {
  return TIRE_SAFETY_LEVELS.indexOf(getTireSafety({ minMm, alertThresholdMm }));
}

describe('getTireSafety', () => {
  it.each([
    [4, 3, 'good'],
    [3.9, 3, 'fair'],
    [3, 3, 'fair'],
    [2.9, 3, 'replace soon'],
    [1.6, 3, 'replace soon'],
    [1.5, 3, 'unsafe'],
    [0, 3, 'unsafe'],
    [4, 4, 'good'],
    [3.9, 4, 'replace soon'],
    [2, 2, 'fair'],
    [1.9, 2, 'replace soon'],
    [3.3, 1.1 + 2.2, 'fair'],
    [NaN, 3, 'unsafe'],
  ])('rates %d mm with a threshold of %d mm as %s', (minMm, alertThresholdMm, expected) => {
    expect(getTireSafety({ minMm, alertThresholdMm })).toBe(expected);
  });

  it('never rates a shallower tire better', () => {
    assertProperty(
      fc.property(
        anyDepthMm,
        anyDepthMm,
        anyThresholdMm,
        (depthMm, extraMm, thresholdMm) =>
          getSafetyRank(depthMm, thresholdMm) >= getSafetyRank(depthMm + extraMm, thresholdMm),
      ),
    );
  });
});

describe('getUniformity', () => {
  it.each([
    [5, 5.9, 5.5, 'even'],
    [5, 6, 5.5, 'inner wear'],
    [5.5, 6, 5, 'outer wear'],
    [6, 5, 6, 'center wear'],
    [5, 6, 5, 'edge wear'],
    [3, 6, 5, 'edge wear'],
    [3, 6, 5.1, 'inner wear'],
    [3.1, 4.1, 4.1, 'inner wear'],
  ])('names %d / %d / %d mm %s', (innerMm, centerMm, outerMm, expected) => {
    expect(getUniformity({ innerMm, centerMm, outerMm })).toBe(expected);
  });

  it.each([
    [2.4, 3.1, 'inner wear'],
    [2.4, 3, 'even'],
    [2.9, 3.6, 'inner wear'],
    [3, 3.7, 'even'],
  ])(
    'limits the spread to 0.7 mm only below 3 mm: %d against %d mm is %s',
    (innerMm, otherMm, expected) => {
      expect(getUniformity({ innerMm, centerMm: otherMm, outerMm: otherMm })).toBe(expected);
    },
  );

  it.each([
    [4, 4, 6, 'inner wear'],
    [6, 4, 4, 'outer wear'],
    [2, 2.8, 2, 'inner wear'],
  ])('resolves the tie in %d / %d / %d mm to %s', (innerMm, centerMm, outerMm, expected) => {
    expect(getUniformity({ innerMm, centerMm, outerMm })).toBe(expected);
  });
});

describe('createTreadProfile', () => {
  it('rounds each depth to 0.1 mm', () => {
    expect(createTreadProfile({ innerMm: 2.44, centerMm: 3.06, outerMm: 2.96 })).toEqual({
      innerMm: 2.4,
      centerMm: 3.1,
      outerMm: 3,
      minMm: 2.4,
      uniformity: 'inner wear',
    });
  });

  it('gives the same profile for the depths that it displays', () => {
    assertProperty(
      fc.property(anyDepths, (depths) => {
        const profile = createTreadProfile(depths);
        expect(createTreadProfile(profile)).toEqual(profile);
      }),
    );
  });
});

describe('orientDepths', () => {
  it.each([
    ['left', 2, 6],
    ['right', 6, 2],
  ])('takes the inner depth from the %s', (innerSide, innerMm, outerMm) => {
    expect(orientDepths({ leftMm: 2, centerMm: 4, rightMm: 6 }, innerSide)).toEqual({
      innerMm,
      centerMm: 4,
      outerMm,
    });
  });
});

describe('assessTread', () => {
  it.each([
    [3.5, null, 'ok'],
    [3.5, 3, 'ok'],
    [4.5, 2.9, 'uncertain'],
    [2.9, 2, 'attention'],
    [1.5, 1, 'urgent'],
  ])('rates %d mm with a lower bound of %s as %s', (minMm, lowerBoundMm, expected) => {
    expect(assessTread({ minMm, lowerBoundMm }, 3).status).toBe(expected);
  });
});
