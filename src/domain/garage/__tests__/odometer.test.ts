import { addDays } from 'date-fns/addDays';

import { TIMESTAMP } from '../../../../testing/builders';
import { computeDistanceSinceKm, findOdometerProblem } from '../odometer';

describe('findOdometerProblem', () => {
  it.each([
    [79_999, 'km', 0, 'lower'],
    [49_000, 'mi', 0, 'lower'],
    [49_710, 'mi', 0, null],
    [null, 'km', 0, null],
    [82_000, 'km', 0, null],
    [82_001, 'km', 0, 'implausibleGain'],
    [85_000, 'km', 10, null],
    [850_000, 'km', 365, 'implausibleGain'],
  ])('rates %s %s, %d days after 80,000 km, as %s', (odometer, odoUnit, dayCount, expected) => {
    const previous = { odometer: 80_000, odoUnit: 'km', odometerAt: TIMESTAMP };
    expect(
      findOdometerProblem({ odometer, odoUnit }, previous, addDays(TIMESTAMP, dayCount).getTime()),
    ).toBe(expected);
  });
});

describe('computeDistanceSinceKm', () => {
  const entries = [1000, 21_000, 15_000].map((odometer, index) => ({
    sourceId: `entry-${index}`,
    sequence: index * 100,
    odometer,
    odoUnit: 'km',
  }));

  it("counts from the report's own entry to the highest later one", () => {
    expect(computeDistanceSinceKm({ reportId: 'entry-0', sequence: 0 }, entries)).toBe(20_000);
  });

  it('interpolates for a report without an entry', () => {
    expect(computeDistanceSinceKm({ reportId: 'other', sequence: 75 }, entries)).toBe(5000);
  });

  it('returns 0 without a later entry', () => {
    expect(computeDistanceSinceKm({ reportId: 'other', sequence: 300 }, entries)).toBe(0);
  });
});
