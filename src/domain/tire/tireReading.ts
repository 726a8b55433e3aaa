import { least } from 'd3-array';

import { computeCoinDepth, type CoinGeometry } from './coinGeometry';
import {
  assessTread,
  LEGAL_LIMIT_MM,
  roundDepth,
  toTenths,
  createTreadProfile,
  type TreadDepths,
  type TirePosition,
  type TreadAssessment,
  type TreadProfile,
  type TreadZone,
} from './tire';
import type { PhotoQualityIssue } from '../capture/photo';
import type { MeasurementTime } from '../common/sequence';

interface DepthMeasurement extends MeasurementTime {
  position: TirePosition;
  minMm: number;
  /** Null when only one groove was measured. */
  profile: TreadProfile | null;
}

export interface PhotoMeasurement extends DepthMeasurement {
  measurementMethod: 'photo';
  profile: TreadProfile;
  mediaId: string;
  /** The 80% interval of `minMm`. */
  lowerBoundMm: number;
  upperBoundMm: number;
  qualityIssue: PhotoQualityIssue | null;
}

export interface CoinMark {
  mediaId: string;
  /** Null when only one groove was measured. */
  zone: TreadZone | null;
  geometry: CoinGeometry;
}

export type ManualMeasurement = DepthMeasurement &
  ({ measurementMethod: 'gauge' } | { measurementMethod: 'coin'; coinMarks: CoinMark[] });

/** A measurement as a report holds it. A manual one keeps the photo estimate that it corrects. */
export type StoredMeasurement = { id: string; reportId: string } & (
  PhotoMeasurement | (ManualMeasurement & { photoEstimate: PhotoMeasurement | null })
);

/** A measurement judged by the alert threshold of its tire. */
export type TireReading = StoredMeasurement & TreadAssessment & { alertThresholdMm: number };

export function assessMeasurement(
  measurement: StoredMeasurement,
  alertThresholdMm: number,
): TireReading {
  const photo = measurement.measurementMethod === 'photo' ? measurement : null;
  const lowerBoundMm = photo?.lowerBoundMm ?? null;
  const { safety, status } = assessTread(
    { minMm: measurement.minMm, lowerBoundMm },
    alertThresholdMm,
  );
  return {
    ...measurement,
    alertThresholdMm,
    safety,
    status: status === 'ok' && photo?.qualityIssue ? 'uncertain' : status,
  };
}

/** Ordered from most to least pressing. */
export const TREAD_ADVICE = ['unsafe', 'measureFirst', 'replace soon', 'uncertain'] as const;

/** Returns null when the tire needs nothing. */
export function getTreadAdvice(reading: TireReading): (typeof TREAD_ADVICE)[number] | null {
  if (reading.safety === 'unsafe') return 'unsafe';
  const mayBeUnsafe =
    reading.measurementMethod === 'photo' &&
    toTenths(reading.lowerBoundMm) < toTenths(LEGAL_LIMIT_MM);
  if (mayBeUnsafe) return 'measureFirst';
  if (reading.safety === 'replace soon') return 'replace soon';
  return reading.status === 'uncertain' ? 'uncertain' : null;
}

/** Returns the id of the photo that shows `measurement`; null for a gauge. */
export function getEvidenceMediaId(measurement: StoredMeasurement): string | null {
  switch (measurement.measurementMethod) {
    case 'photo':
      return measurement.mediaId;
    case 'coin':
      return measurement.coinMarks.at(0)?.mediaId ?? null;
    case 'gauge':
      return null;
  }
}

export function findLowestReading(readings: readonly TireReading[]): TireReading | undefined {
  return least(readings, (reading) => reading.minMm);
}

export function countRoadTires(readings: readonly TireReading[]): number {
  return readings.filter((reading) => reading.position !== 'spare').length;
}

/** `depths` is a number when one groove was measured. */
function createDepths(depths: number | TreadDepths): Pick<DepthMeasurement, 'minMm' | 'profile'> {
  if (typeof depths === 'number') return { minMm: roundDepth(depths), profile: null };
  const profile = createTreadProfile(depths);
  return { minMm: profile.minMm, profile };
}

export function createGaugeMeasurement(
  position: TirePosition,
  depths: number | TreadDepths,
  { measuredAt, sequence }: MeasurementTime,
): ManualMeasurement {
  return { measuredAt, sequence, measurementMethod: 'gauge', position, ...createDepths(depths) };
}

/** `coinMarks` has one entry, or three in the order of `TREAD_ZONES`. */
export function createCoinMeasurement(
  position: TirePosition,
  coinMarks: CoinMark[],
  time: MeasurementTime,
): ManualMeasurement {
  const [innerMm, centerMm, outerMm] = coinMarks.map(
    ({ geometry }) => computeCoinDepth(geometry).depthMm,
  );
  const depths = createDepths(coinMarks.length === 1 ? innerMm : { innerMm, centerMm, outerMm });
  return { ...time, measurementMethod: 'coin', position, coinMarks, ...depths };
}

/** Returns the margin of the coin photo that gave the lowest depth; null for another method. */
export function getCoinMarginMm(measurement: StoredMeasurement): number | null {
  if (measurement.measurementMethod !== 'coin') return null;
  const depths = measurement.coinMarks.map(({ geometry }) => computeCoinDepth(geometry));
  return least(depths, ({ depthMm }) => depthMm)?.marginMm ?? null;
}

/** Returns true when `reading` comes from a photo that does not show that the tire is ok. */
export function needsMeasuring(reading: TireReading): boolean {
  return reading.measurementMethod === 'photo' && reading.status !== 'ok';
}
