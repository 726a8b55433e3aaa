import { pairs, sum } from 'd3-array';

import { LEGAL_LIMIT_MM, toTenths, type TirePosition } from './tire';
import { getPeriodAt, type MountPeriod } from './tireMounts';

/** A photo gives depth to about 1 mm, so two readings of one tire can differ by twice that. */
const MAX_MEASUREMENT_GAIN_MM = 2;

export interface DepthSample {
  position: TirePosition;
  measuredAt: number;
  minMm: number;
  odometerKm: number | null;
}

export interface TireWear {
  /** 0 below the legal limit; null when the history gives no wear rate. */
  estReplaceKm: number | null;
  /** The same tire's reading before this one. */
  previousSample: DepthSample | null;
}

/** Returns the part of `fromKm`–`toKm` that `periods` spent on the road. A spare does not roll. */
function computeRolledDistanceKm(periods: readonly MountPeriod[], fromKm: number, toKm: number) {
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

/** `samples` and `periods` belong to one tire, oldest first. */
function estimateReplacementKm(
  minMm: number,
  samples: readonly DepthSample[],
  periods: readonly MountPeriod[],
): number | null {
  const remainingTenths = toTenths(minMm) - toTenths(LEGAL_LIMIT_MM);
  if (remainingTenths < 0) return 0;

  const points = dropSamplesBeforeUnrecordedChange(samples).flatMap((sample) =>
    sample.odometerKm === null ? [] : [{ km: sample.odometerKm, tenths: toTenths(sample.minMm) }],
  );
  if (points.length < 2) return null;
  const first = points[0];
  const latest = points[points.length - 1];

  const lostTenths = first.tenths - latest.tenths;
  const distanceKm = computeRolledDistanceKm(periods, first.km, latest.km);
  if (lostTenths <= 0 || distanceKm <= 0) return null;
  return Math.round((remainingTenths * distanceKm) / lostTenths);
}

/** Follows the physical tire of `sample` through `history`, the vehicle's samples oldest first. */
export function computeTireWear(
  sample: DepthSample,
  history: readonly DepthSample[],
  periods: readonly MountPeriod[],
): TireWear {
  const { tireId } = getPeriodAt(periods, sample.position, sample.measuredAt);
  const tirePeriods = periods.filter((period) => period.tireId === tireId);
  const earlierSamples = history.filter(
    ({ position, measuredAt }) =>
      measuredAt < sample.measuredAt &&
      getPeriodAt(periods, position, measuredAt).tireId === tireId,
  );
  return {
    estReplaceKm: estimateReplacementKm(sample.minMm, [...earlierSamples, sample], tirePeriods),
    previousSample: earlierSamples.at(-1) ?? null,
  };
}
