import fc from 'fast-check';

import { assertProperty } from '../../../../testing/assertProperty';
import { createTireMounts } from '../../../../testing/createTireMounts';
import { TIRE_POSITIONS } from '../tire';
import {
  getMountPeriods,
  getPeriodAt,
  getStoredTires,
  getTimeBeforeCheck,
  listTireChanges,
  ROTATION_PATTERNS,
} from '../tireMounts';

const SWAP = { kind: 'swap' };
const ROTATION = { kind: 'rotation', pattern: 'frontToRear' };

const anyChange = fc.oneof(
  fc.constant(SWAP),
  fc.constantFrom(...ROTATION_PATTERNS).map((pattern) => ({ kind: 'rotation', pattern })),
  fc
    .subarray([...TIRE_POSITIONS], { minLength: 1 })
    .map((positions) => ({ kind: 'replacement', positions })),
);

/** Returns the tire at each of `TIRE_POSITIONS`, naming an original tire by its first position. */
function listMountedTires(mounts, timestamp) {
  const periods = getMountPeriods(mounts);
  return TIRE_POSITIONS.map((position) =>
    getPeriodAt(periods, position, timestamp).tireId.replace('original-', ''),
  );
}

describe('planTireMoves', () => {
  it.each([
    ['frontToRear', ['RL', 'RR', 'FL', 'FR', 'spare']],
    ['forwardCross', ['RR', 'RL', 'FL', 'FR', 'spare']],
    ['rearwardCross', ['RL', 'RR', 'FR', 'FL', 'spare']],
    ['cross', ['RR', 'RL', 'FR', 'FL', 'spare']],
  ])('rotates in the %s pattern', (pattern, expected) => {
    expect(listMountedTires(createTireMounts([[100, { kind: 'rotation', pattern }]]))).toEqual(
      expected,
    );
  });

  it('replaces only the chosen positions', () => {
    const mounts = createTireMounts([[100, { kind: 'replacement', positions: ['FL', 'FR'] }]]);
    expect(listMountedTires(mounts)).toEqual(['new-1', 'new-2', 'RL', 'RR', 'spare']);
  });

  it('mounts a second set on the first swap', () => {
    expect(listMountedTires(createTireMounts([[100, SWAP]]))).toEqual([
      'new-1',
      'new-2',
      'new-3',
      'new-4',
      'spare',
    ]);
  });

  it('returns each stored tire to the position that it had last', () => {
    const mounts = createTireMounts([
      [100, ROTATION],
      [200, SWAP],
      [300, SWAP],
    ]);
    expect(listMountedTires(mounts)).toEqual(['RL', 'RR', 'FL', 'FR', 'spare']);
  });

  it('keeps five distinct tires, or nine with a stored set, after any changes', () => {
    assertProperty(
      fc.property(fc.array(anyChange), (changes) => {
        const mounts = createTireMounts(changes.map((change, index) => [index, change]));
        const tires = [...listMountedTires(mounts), ...getStoredTires(mounts).values()];
        const distinctTires = new Set(tires.map((id) => id.replace('original-', '')));
        return distinctTires.size === (changes.includes(SWAP) ? 9 : 5);
      }),
    );
  });
});

describe('getPeriodAt', () => {
  it.each([
    [99, 'FL'],
    [100, 'RL'],
  ])('at time %d finds the tire from %s in front', (timestamp, expected) => {
    expect(listMountedTires(createTireMounts([[100, ROTATION]]), timestamp)[0]).toBe(expected);
  });
});

describe('getMountPeriods', () => {
  it('converts miles to kilometers', () => {
    const mounts = createTireMounts([[1000, SWAP]]).map((mount) => ({ ...mount, odoUnit: 'mi' }));
    expect(getPeriodAt(getMountPeriods(mounts), 'FL').startKm).toBeCloseTo(1609.344);
  });
});

describe('listTireChanges', () => {
  it('lists each change once, newest first', () => {
    const changes = listTireChanges(
      createTireMounts([
        [100, ROTATION],
        [200, SWAP],
      ]),
    );
    expect(changes.map(({ changeKind }) => changeKind)).toEqual(['swap', 'rotation']);
  });
});

describe('getTimeBeforeCheck', () => {
  it.each([
    [500, 499],
    [101, null],
    [50, null],
    [undefined, null],
  ])('maps a check at %s to %s when the last change was at 100', (checkedAt, expected) => {
    expect(getTimeBeforeCheck(createTireMounts([[100, SWAP]]), checkedAt)).toBe(expected);
  });
});
