import fc from 'fast-check';

import { assertProperty } from '../../../../testing/assertProperty';
import { convertDepth, convertOdometer } from '../units';

describe('convertDepth', () => {
  it.each([
    [2.4, '32nds', 3],
    [1.6, '32nds', 2],
    [2, '32nds', 2.5],
    [0, '32nds', 0],
    [2.44, 'mm', 2.4],
  ])('converts %d mm to %s as %d', (depthMm, unit, expected) => {
    expect(convertDepth(depthMm, unit)).toBe(expected);
  });

  it('returns the nearest half of a 32nd', () => {
    assertProperty(
      fc.property(fc.integer({ min: 0, max: 200 }), (tenths) => {
        const depth = convertDepth(tenths / 10, '32nds');
        return depth % 0.5 === 0 && Math.abs(depth - (tenths / 254) * 32) <= 0.25;
      }),
    );
  });
});

describe('convertOdometer', () => {
  it.each([
    [10_000, 'mi', 'km', 16_093],
    [16_093, 'km', 'mi', 10_000],
    [0, 'km', 'km', 0],
    [null, 'km', 'mi', null],
  ])('converts %s %s to %s as %s', (odometer, odoUnit, unit, expected) => {
    expect(convertOdometer({ odometer, odoUnit }, unit)).toBe(expected);
  });
});
