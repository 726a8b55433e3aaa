import { createTireReading } from '../../../../testing/builders';
import {
  assessMeasurement,
  countRoadTires,
  findLowestReading,
  getTreadAdvice,
} from '../tireReading';

describe('assessMeasurement', () => {
  it('rates a deep tread on a blurry photo as uncertain', () => {
    const measurement = {
      ...createTireReading({ minMm: 7, lowerBoundMm: 6 }),
      qualityIssue: 'blurry',
    };
    expect(assessMeasurement(measurement, 3).status).toBe('uncertain');
  });
});

describe('getTreadAdvice', () => {
  it.each([
    [1.5, undefined, 'unsafe'],
    [2.4, 1.5, 'measureFirst'],
    [2.4, 1.6, 'replace soon'],
    [4, 2.9, 'uncertain'],
    [4, 3, null],
  ])('maps %d mm with a lower bound of %s to %s', (minMm, lowerBoundMm, expected) => {
    expect(getTreadAdvice(createTireReading({ minMm, lowerBoundMm }))).toBe(expected);
  });
});

describe('findLowestReading', () => {
  it('compares depths numerically', () => {
    const readings = [10, 2, 5].map((minMm) => createTireReading({ minMm }));
    expect(findLowestReading(readings)).toBe(readings[1]);
  });
});

describe('countRoadTires', () => {
  it('excludes the spare', () => {
    expect(countRoadTires(['FL', 'spare'].map((position) => createTireReading({ position })))).toBe(
      1,
    );
  });
});
