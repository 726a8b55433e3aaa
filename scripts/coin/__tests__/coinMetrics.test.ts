import { computeCoinMetrics } from '../coinMetrics';

function createPrediction(depthMm: number | null) {
  return { trueDepthMm: 3.9, result: depthMm === null ? null : { depthMm, marginMm: 0.5 } };
}

describe('computeCoinMetrics', () => {
  const metrics = computeCoinMetrics([4.4, 4.5, 3.8, null].map(createPrediction));

  it('counts a rejected photo as not located', () => {
    expect(metrics.located_rate.value).toBe(0.75);
  });

  it('averages the absolute errors of the located photos', () => {
    expect(metrics.mae_mm.value).toBeCloseTo(0.4);
  });

  it('counts only errors above 0.5 mm as overestimates', () => {
    expect(metrics.overestimate_rate.value).toBeCloseTo(1 / 3);
  });
});
