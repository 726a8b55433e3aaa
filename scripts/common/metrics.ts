import { mean, quantile } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';

const RESAMPLE_COUNT = 1000;
const RESAMPLE_SEED = 0.5;
const Z_SCORE_95 = 1.96;

export interface Metric {
  value: number;
  sampleCount: number;
  /** The 95% confidence interval. */
  interval: [number, number];
}

/** Returns the fraction of true `outcomes`, with its Wilson score interval. */
export function measureRate(outcomes: readonly boolean[]): Metric {
  const sampleCount = outcomes.length;
  const value = mean(outcomes, Number) ?? NaN;
  const weight = Z_SCORE_95 ** 2 / sampleCount;
  const center = (value + weight / 2) / (1 + weight);
  const radius = Math.sqrt(weight * value * (1 - value) + weight ** 2 / 4) / (1 + weight);
  return { value, sampleCount, interval: [center - radius, center + radius] };
}

/** Returns `computeStatistic(samples)`, with a seeded percentile bootstrap interval. */
export function measureStatistic<Sample>(
  samples: readonly Sample[],
  computeStatistic: (samples: readonly Sample[]) => number,
): Metric {
  const drawIndex = randomInt.source(randomLcg(RESAMPLE_SEED))(samples.length);
  const estimates = Array.from({ length: RESAMPLE_COUNT }, () =>
    computeStatistic(samples.map(() => samples[drawIndex()])),
  );
  return {
    value: computeStatistic(samples),
    sampleCount: samples.length,
    interval: [quantile(estimates, 0.025) ?? NaN, quantile(estimates, 0.975) ?? NaN],
  };
}
