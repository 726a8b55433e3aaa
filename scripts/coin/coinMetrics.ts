import { mean } from 'd3-array';

import { measureRate, measureStatistic, type Metric } from '../common/metrics';

const OVERESTIMATE_LIMIT_MM = 0.5;
/** Keeps an error of exactly a limit within it, in floating point. */
const EPSILON_MM = 1e-6;

export interface CoinPrediction {
  trueDepthMm: number;
  /** Null when the photo was rejected. */
  result: { depthMm: number; marginMm: number } | null;
}

/** Every metric but `located_rate` covers only the photos that gave a depth. */
export function computeCoinMetrics(predictions: CoinPrediction[]): Record<string, Metric> {
  const located = predictions.flatMap(({ result, trueDepthMm }) =>
    result ? [{ errorMm: result.depthMm - trueDepthMm, marginMm: result.marginMm }] : [],
  );
  const errorsMm = located.map(({ errorMm }) => errorMm);
  return {
    located_rate: measureRate(predictions.map(({ result }) => result !== null)),
    mae_mm: measureStatistic(errorsMm, (sample) => mean(sample, Math.abs) ?? NaN),
    bias_mm: measureStatistic(errorsMm, (sample) => mean(sample) ?? NaN),
    overestimate_rate: measureRate(
      errorsMm.map((errorMm) => errorMm > OVERESTIMATE_LIMIT_MM + EPSILON_MM),
    ),
    margin_coverage: measureRate(
      located.map(({ errorMm, marginMm }) => Math.abs(errorMm) <= marginMm + EPSILON_MM),
    ),
  };
}
