import { createTireChanges } from '../../../../testing/histories';
import { getMountPeriods } from '../tireChanges';
import { computeTireWear } from '../tireWear';

const PHOTO = { measurementMethod: 'photo', modelVersion: 'tire-2' };

function createSample(odometerKm, minMm, overrides = {}) {
  return {
    position: 'FL',
    sequence: odometerKm,
    odometerKm,
    minMm,
    measurementMethod: 'gauge',
    ...overrides,
  };
}

function computeLatestWear(history, changes = []) {
  return computeTireWear(
    history.at(-1),
    history,
    getMountPeriods('car', createTireChanges(changes)),
  );
}

describe('computeTireWear', () => {
  it('extrapolates the wear rate to 1.6 mm', () => {
    expect(computeLatestWear([createSample(0, 4), createSample(5000, 3.5)]).estReplaceKm).toBe(
      19_000,
    );
  });

  it('takes the rate from the first and the latest sample', () => {
    const history = [createSample(0, 4), createSample(4900, 3.9), createSample(5000, 3.5)];
    expect(computeLatestWear(history).estReplaceKm).toBe(19_000);
  });

  it('applies the known rate to a latest depth that has no odometer', () => {
    const history = [
      createSample(0, 4),
      createSample(5000, 3.5),
      createSample(null, 2, { sequence: 9000 }),
    ];
    expect(computeLatestWear(history).estReplaceKm).toBe(4000);
  });

  it.each([
    ['one sample', [createSample(0, 4)]],
    ['no wear', [createSample(0, 4), createSample(5000, 4)]],
    ['a depth gain', [createSample(0, 4), createSample(5000, 4.2)]],
    ['a loss of 0.1 mm', [createSample(0, 6.1), createSample(12_000, 6)]],
    ['a photo 10 km after a gauge', [createSample(0, 8), createSample(10, 6.6, PHOTO)]],
    ['1,999 km', [createSample(0, 5), createSample(1999, 4)]],
    [
      'two model versions',
      [createSample(0, 5, { ...PHOTO, modelVersion: 'tire-1' }), createSample(5000, 4, PHOTO)],
    ],
    ['no distance', [createSample(0, 4), createSample(0, 3.5, { sequence: 1 })]],
    ['a lower odometer', [createSample(5000, 4), createSample(100, 3.5, { sequence: 6000 })]],
    ['one odometer', [createSample(null, 4, { sequence: 0 }), createSample(5000, 3.5)]],
  ])('gives no estimate from %s', (_description, history) => {
    expect(computeLatestWear(history).estReplaceKm).toBeNull();
  });

  it('takes the rate from measured depths when there are two', () => {
    const history = [createSample(0, 5.5, PHOTO), createSample(1000, 4), createSample(6000, 3.5)];
    expect(computeLatestWear(history).estReplaceKm).toBe(19_000);
  });

  it.each([1.5, 1.6])('gives 0 km at %d mm without any history', (minMm) => {
    expect(computeLatestWear([createSample(0, minMm)]).estReplaceKm).toBe(0);
  });

  it.each([
    ['FL', 4.9, 55_000],
    ['RL', 3.5, 12_667],
  ])('follows the tire that a rotation moved to %s', (position, minMm, expectedKm) => {
    const history = [
      createSample(0, 5),
      createSample(0, 5.5, { position: 'RL' }),
      createSample(10_000, minMm, { position }),
    ];
    const changes = [[10_000, { kind: 'rotation', pattern: 'frontToRear' }]];
    expect(computeLatestWear(history, changes).estReplaceKm).toBe(expectedKm);
  });

  it('starts a new history after a replacement', () => {
    const changes = [[1000, { kind: 'replacement', positions: ['FL'] }]];
    expect(computeLatestWear([createSample(0, 6), createSample(5000, 5)], changes)).toEqual({
      estReplaceKm: null,
      previousSample: null,
    });
  });

  it('starts a new rate after a depth gain that only a new tire explains', () => {
    const history = [createSample(0, 3.1), createSample(1000, 8), createSample(51_000, 3)];
    expect(computeLatestWear(history).estReplaceKm).toBe(14_000);
  });

  describe('with a seasonal set mounted from 4,000 to 14,000 km', () => {
    const changes = [
      [4000, { kind: 'swap', setId: 'winter' }],
      [14_000, { kind: 'swap', setId: 'car-original' }],
    ];
    const history = [createSample(0, 6.6), createSample(9000, 4), createSample(20_000, 5.6)];

    it('excludes the distance during storage', () => {
      expect(computeLatestWear(history, changes).estReplaceKm).toBe(40_000);
    });

    it('takes the previous sample from the same set', () => {
      expect(computeLatestWear(history, changes).previousSample).toBe(history[0]);
    });
  });

  it('gives no estimate for a spare', () => {
    const history = [
      createSample(0, 6, { position: 'spare' }),
      createSample(5000, 5.8, { position: 'spare' }),
    ];
    expect(computeLatestWear(history).estReplaceKm).toBeNull();
  });
});
