import { mean, range } from 'd3-array';

import { measureRate, measureStatistic } from '../metrics';

describe('measureRate', () => {
  it.each([
    [50, 100, 0.4038, 0.5962],
    [0, 10, 0, 0.2775],
    [10, 10, 0.7225, 1],
  ])('gives %d of %d the Wilson interval %d to %d', (successCount, sampleCount, lower, upper) => {
    expect(measureRate(range(sampleCount).map((index) => index < successCount))).toEqual({
      value: successCount / sampleCount,
      sampleCount,
      interval: [expect.closeTo(lower, 4), expect.closeTo(upper, 4)],
    });
  });

  it('has no value without samples', () => {
    expect(measureRate([]).value).toBeNaN();
  });
});

describe('measureStatistic', () => {
  const samples = range(400).map((index) => index % 2);

  it('computes the value from all samples', () => {
    expect(measureStatistic(samples, mean)).toMatchObject({ value: 0.5, sampleCount: 400 });
  });

  it('gives a mean an interval of about 1.96 standard errors', () => {
    expect(measureStatistic(samples, mean).interval).toEqual([
      expect.closeTo(0.451, 2),
      expect.closeTo(0.549, 2),
    ]);
  });

  it('gives the same interval on every call', () => {
    expect(measureStatistic(range(50), mean)).toEqual(measureStatistic(range(50), mean));
  });
});
