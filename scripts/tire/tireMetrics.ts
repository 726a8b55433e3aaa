import { groups, mean } from 'd3-array';

import { DEFAULT_ALERT_THRESHOLD_MM, LEGAL_LIMIT_MM, needsReplacement } from '@/domain/tire/tire';

import type { Measurement, Prediction } from './predictDataset';
import { measureRate, measureStatistic, type Metric } from '../common/metrics';

/** The estimate that a rejected photo counts as: the median of the measured depths. */
const MEDIAN_DEPTH_MM = 3.4;
/** An alert counts as false from this depth. */
const DEEP_TREAD_MM = 5;

type MeasuredPrediction = Prediction & { measurement: Measurement };

function isMeasured(prediction: Prediction): prediction is MeasuredPrediction {
  return prediction.measurement !== null;
}

function isRejected({ result }: Prediction): boolean {
  return result === null;
}

function isShownAsGood({ result }: Prediction): boolean {
  return result?.reading.safety === 'good';
}

function raisesAlert({ result }: Prediction): boolean {
  return result !== null && needsReplacement(result.reading.safety);
}

function isInsideInterval({ result, measurement: { minMm } }: MeasuredPrediction): boolean {
  return result !== null && result.lowerBoundMm <= minMm && minMm <= result.upperBoundMm;
}

function computeAbsoluteErrorMm({ result, measurement }: MeasuredPrediction): number {
  const estimateMm = result
    ? (result.reading.innerMm + result.reading.centerMm + result.reading.outerMm) / 3
    : MEDIAN_DEPTH_MM;
  return Math.abs(estimateMm - measurement.meanMm);
}

/** Resamples whole groups, because the errors within one photo session are correlated. */
function measureMeanAbsoluteError(predictions: MeasuredPrediction[]): Metric {
  const errorsByGroup = groups(predictions, ({ groupId }) => groupId).map(([, members]) =>
    members.map(computeAbsoluteErrorMm),
  );
  const metric = measureStatistic(errorsByGroup, (sample) => mean(sample.flat()) ?? NaN);
  return { ...metric, sampleCount: predictions.length };
}

export function computeTireMetrics(predictions: Prediction[]): Record<string, Metric> {
  const measured = predictions.filter(isMeasured);
  const unsafe = measured.filter(({ measurement }) => measurement.minMm < LEGAL_LIMIT_MM);
  const worn = measured.filter(({ measurement }) => measurement.minMm < DEFAULT_ALERT_THRESHOLD_MM);
  const deep = measured.filter(({ measurement }) => measurement.minMm >= DEEP_TREAD_MM);
  const accepted = measured.filter((prediction) => !isRejected(prediction));

  const nonTreads = predictions.filter(({ isTread }) => !isTread);
  const normalizedTreads = predictions.filter(
    ({ isTread, isNormalized }) => isTread && isNormalized,
  );
  const rawTreads = predictions.filter(({ isTread, isNormalized }) => isTread && !isNormalized);
  const rawBald = rawTreads.filter(({ wearClass }) => wearClass === 'bald');
  const rawNew = rawTreads.filter(({ wearClass }) => wearClass === 'new');
  const rawRejection = measureRate(rawTreads.map(isRejected));
  const normalizedRejection = measureRate(normalizedTreads.map(isRejected));

  return {
    mae_mm: measureMeanAbsoluteError(measured),
    unsafe_recall: measureRate(unsafe.map(raisesAlert)),
    unsafe_as_good_rate: measureRate(unsafe.map(isShownAsGood)),
    worn_as_good_rate: measureRate(worn.map(isShownAsGood)),
    alert_false_positive_rate: measureRate(deep.map(raisesAlert)),
    deep_as_good_rate: measureRate(deep.map(isShownAsGood)),
    interval_coverage: measureRate(accepted.map(isInsideInterval)),
    raw_bald_recall: measureRate(rawBald.map(raisesAlert)),
    raw_new_recall: measureRate(rawNew.map(isShownAsGood)),
    non_tread_rejection_rate: measureRate(nonTreads.map(isRejected)),
    tread_rejection_rate:
      rawRejection.value > normalizedRejection.value ? rawRejection : normalizedRejection,
  };
}
