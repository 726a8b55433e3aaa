import { pairs, sum } from 'd3-array';

import { LEGAL_LIMIT_MM, toTenths, type MeasurementMethod, type TirePosition } from './tire';
import { getPeriodAt, isWithinPeriods, type MountPeriod } from './tireChanges';
import type { MeasurementTime } from '../common/sequence';

/** A photo gives depth to about 1 mm, so two readings of one tire can differ by twice that. */
const MAX_MEASUREMENT_GAIN_MM = 2;
/** Over a shorter distance or a smaller loss, measurement error dominates the wear rate. */
const MIN_DISTANCE_KM = 2000;
const MIN_LOSS_MM = 0.5;
/** A longer estimate is shown as "more than" this. */
export const MAX_ESTIMATE_KM = 80_000;

export interface DepthSample extends MeasurementTime {
  position: TirePosition;
  minMm: number;
  measurementMethod: MeasurementMethod;
  /** That of the sample's report. */
  modelVersion: string;
  odometerKm: number | null;
}

export interface TireWear {
  /** 0 only at the legal limit or below; null when the history gives no wear rate. */
  estReplaceKm: number | null;
  /** The same tire's reading before this one. */
  previousSample: DepthSample | null;
}

/** Returns the part of `fromKm`–`toKm` that `periods` spent on the road. A spare does not roll. */
export function computeRolledDistanceKm(
  periods: readonly MountPeriod[],
  fromKm: number,
  toKm: number,
): number {
  return sum(
    periods.filter((period) => period.position !== 'spare'),
    (period) => Math.max(0, Math.min(period.endKm, toKm) - Math.max(period.startKm, fromKm)),
  );
}

/** A depth gain beyond measurement error means a new tire, whose wear would look too slow. */
function dropSamplesBeforeUnrecordedChange(samples: readonly DepthSample[]): DepthSample[] {
  const gainsTenths = pairs(
    samples,
    (older, newer) => toTenths(newer.minMm) - toTenths(older.minMm),
  );
  const gainIndex = gainsTenths.findLastIndex((gain) => gain > toTenths(MAX_MEASUREMENT_GAIN_MM));
  return samples.slice(gainIndex + 1);
}

/** Prefers measured depths. Two model versions read one tread differently, so they never mix. */
function selectComparableSamples<Sample extends DepthSample>(samples: readonly Sample[]): Sample[] {
  const isPhoto = (sample: Sample) => sample.measurementMethod === 'photo';
  const measuredSamples = samples.filter((sample) => !isPhoto(sample));
  if (measuredSamples.length >= 2) return measuredSamples;
  const modelVersion = samples.findLast(isPhoto)?.modelVersion;
  return samples.filter((sample) => !isPhoto(sample) || sample.modelVersion === modelVersion);
}

/** `samples` and `periods` belong to one tire, oldest first. */
function estimateReplacementKm(
  minMm: number,
  samples: readonly DepthSample[],
  periods: readonly MountPeriod[],
): number | null {
  const remainingTenths = toTenths(minMm) - toTenths(LEGAL_LIMIT_MM);
  if (remainingTenths <= 0) return 0;

  const points = selectComparableSamples(
    dropSamplesBeforeUnrecordedChange(samples).flatMap(({ odometerKm, ...sample }) =>
      odometerKm === null ? [] : [{ ...sample, odometerKm }],
    ),
  );
  if (points.length < 2) return null;
  const first = points[0];
  const latest = points[points.length - 1];

  const lostTenths = toTenths(first.minMm) - toTenths(latest.minMm);
  const distanceKm = computeRolledDistanceKm(periods, first.odometerKm, latest.odometerKm);
  if (lostTenths < toTenths(MIN_LOSS_MM) || distanceKm < MIN_DISTANCE_KM) return null;
  return Math.round((remainingTenths * distanceKm) / lostTenths);
}

/** Follows the physical tire of `sample` through `history`, the vehicle's samples oldest first. */
export function computeTireWear(
  sample: DepthSample,
  history: readonly DepthSample[],
  periods: readonly MountPeriod[],
): TireWear {
  const { tireId } = getPeriodAt(periods, sample.position, sample.sequence);
  const tirePeriods = periods.filter((period) => period.tireId === tireId);
  const earlierSamples = history.filter(
    (other) => other.sequence < sample.sequence && isWithinPeriods(other, tirePeriods),
  );
  return {
    estReplaceKm: estimateReplacementKm(sample.minMm, [...earlierSamples, sample], tirePeriods),
    previousSample: earlierSamples.at(-1) ?? null,
  };
}
