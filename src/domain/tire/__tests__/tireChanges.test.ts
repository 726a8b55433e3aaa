import fc from 'fast-check';

import { assertProperty } from '../../../../testing/assertProperty';
import { createTireChanges } from '../../../../testing/histories';
import { TIRE_POSITIONS } from '../tire';
import { getMountPeriods, getPeriodAt, ROTATION_PATTERNS } from '../tireChanges';

const SWAP = { kind: 'swap', setId: 'winter' };
const SWAP_BACK = { kind: 'swap', setId: 'car-original' };
const ROTATION = { kind: 'rotation', pattern: 'frontToRear' };

const anyChange = fc.oneof(
  fc.constantFrom(SWAP, SWAP_BACK),
  fc.constantFrom(...ROTATION_PATTERNS).map((pattern) => ({ kind: 'rotation', pattern })),
  fc
    .subarray([...TIRE_POSITIONS], { minLength: 1 })
    .map((positions) => ({ kind: 'replacement', positions })),
);

/** Returns the tire at each of `TIRE_POSITIONS`, naming an original tire by its first position. */
function listMountedTires(changes, timestamp) {
  const periods = getMountPeriods('car', changes);
  return TIRE_POSITIONS.map((position) =>
    getPeriodAt(periods, position, timestamp).tireId.replace('car-original-', ''),
  );
}

describe('getMountPeriods', () => {
  it.each([
    ['frontToRear', ['RL', 'RR', 'FL', 'FR', 'spare']],
    ['forwardCross', ['RR', 'RL', 'FL', 'FR', 'spare']],
    ['rearwardCross', ['RL', 'RR', 'FR', 'FL', 'spare']],
    ['cross', ['RR', 'RL', 'FR', 'FL', 'spare']],
  ])('rotates in the %s pattern', (pattern, expected) => {
    expect(listMountedTires(createTireChanges([[100, { kind: 'rotation', pattern }]]))).toEqual(
      expected,
    );
  });

  it('replaces only the chosen positions', () => {
    const changes = createTireChanges([[100, { kind: 'replacement', positions: ['FL', 'FR'] }]]);
    expect(listMountedTires(changes)).toEqual(['change1-FL', 'change1-FR', 'RL', 'RR', 'spare']);
  });

  it('mounts a second set on the first swap', () => {
    expect(listMountedTires(createTireChanges([[100, SWAP]]))).toEqual([
      'winter-FL',
      'winter-FR',
      'winter-RL',
      'winter-RR',
      'spare',
    ]);
  });

  it('returns each stored tire to the position that it had last', () => {
    const changes = createTireChanges([
      [100, ROTATION],
      [200, SWAP],
      [300, SWAP_BACK],
    ]);
    expect(listMountedTires(changes)).toEqual(['RL', 'RR', 'FL', 'FR', 'spare']);
  });

  it('applies a change that was recorded later at its own sequence', () => {
    const changes = createTireChanges([
      [200, ROTATION],
      [100, { kind: 'replacement', positions: ['FL'] }],
    ]);
    expect(listMountedTires(changes)).toEqual(['RL', 'RR', 'change2-FL', 'FR', 'spare']);
  });

  it('converts miles to kilometers', () => {
    const changes = createTireChanges([[1000, SWAP]]).map((change) => ({
      ...change,
      odoUnit: 'mi',
    }));
    expect(getPeriodAt(getMountPeriods('car', changes), 'FL').startKm).toBeCloseTo(1609.344);
  });

  it('keeps five distinct tires on the car after any changes', () => {
    assertProperty(
      fc.property(fc.array(anyChange), (actions) => {
        const changes = createTireChanges(actions.map((action, index) => [index, action]));
        return new Set(listMountedTires(changes)).size === 5;
      }),
    );
  });
});

describe('getPeriodAt', () => {
  it.each([
    [99, 'FL'],
    [100, 'RL'],
  ])('at time %d finds the tire from %s in front', (timestamp, expected) => {
    expect(listMountedTires(createTireChanges([[100, ROTATION]]), timestamp)[0]).toBe(expected);
  });
});
