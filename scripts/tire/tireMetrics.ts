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

/** The report reads OK, and does not ask for a measurement. */
function isShownAsOk({ result }: Prediction): boolean {
  return result?.overall === 'ok';
}

function isInsideInterval({ result, measurement: { minMm } }: MeasuredPrediction): boolean {
  if (!result) return false;
  return result.reading.lowerBoundMm <= minMm && minMm <= result.reading.upperBoundMm;
}

function computeIntervalWidthMm({ result }: Prediction): number {
  return result ? result.reading.upperBoundMm - result.reading.lowerBoundMm : NaN;
}

function computeErrorMm({ result, measurement }: MeasuredPrediction): number {
  const estimateMm = result
    ? (result.reading.innerMm + result.reading.centerMm + result.reading.outerMm) / 3
    : MEDIAN_DEPTH_MM;
  return estimateMm - measurement.meanMm;
}

/** Resamples whole groups, because the errors within one photo session are correlated. */
function measureByGroup(
  predictions: MeasuredPrediction[],
  computeStatistic: (predictions: MeasuredPrediction[]) => number | undefined,
): Metric {
  const members = groups(predictions, ({ groupId }) => groupId).map(([, group]) => group);
  const metric = measureStatistic(members, (sample) => computeStatistic(sample.flat()) ?? NaN);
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
  const rawTreads = predictions.filter(
    ({ isTread, isNormalized, isFromWeb }) => isTread && !isNormalized && !isFromWeb,
  );
  const webBald = predictions.filter(
    ({ isFromWeb, wearClass }) => isFromWeb && wearClass === 'bald',
  );
  const rawBald = rawTreads.filter(({ wearClass }) => wearClass === 'bald');
  const rawNew = rawTreads.filter(({ wearClass }) => wearClass === 'new');
  const rawRejection = measureRate(rawTreads.map(isRejected));
  const normalizedRejection = measureRate(normalizedTreads.map(isRejected));

  return {
    mae_mm: measureByGroup(measured, (sample) => mean(sample.map(computeErrorMm), Math.abs)),
    absolute_bias_mm: measureByGroup(measured, (sample) =>
      Math.abs(mean(sample, computeErrorMm) ?? NaN),
    ),
    worn_as_ok_rate: measureRate(worn.map(isShownAsOk)),
    deep_as_ok_rate: measureRate(deep.map(isShownAsOk)),
    unsafe_recall: measureRate(unsafe.map(raisesAlert)),
    unsafe_as_ok_rate: measureRate(unsafe.map(isShownAsOk)),
    worn_as_good_rate: measureRate(worn.map(isShownAsGood)),
    alert_false_positive_rate: measureRate(deep.map(raisesAlert)),
    interval_coverage: measureRate(accepted.map(isInsideInterval)),
    interval_width_mm: measureByGroup(accepted, (sample) => mean(sample, computeIntervalWidthMm)),
    raw_bald_recall: measureRate(rawBald.map(raisesAlert)),
    raw_new_recall: measureRate(rawNew.map(isShownAsGood)),
    web_bald_recall: measureRate(webBald.map(raisesAlert)),
    non_tread_rejection_rate: measureRate(nonTreads.map(isRejected)),
    tread_rejection_rate:
      rawRejection.value > normalizedRejection.value ? rawRejection : normalizedRejection,
  };
}
