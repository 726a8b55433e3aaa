import { ROAD_POSITIONS, TIRE_POSITIONS, type ManualMethod, type TirePosition } from './tire';
import { findCurrentPosition, type MountPeriod } from './tireChanges';
import { needsMeasuring, type ManualMeasurement } from './tireReading';
import type { CoinSubject, Photo } from '../capture/photo';
import { sortBySequence } from '../common/sequence';
import type { TireReport } from '../reports/report';

/** A measurement with the photos that its `coinMarks` refer to. */
export interface MeasurementEntry {
  measurement: ManualMeasurement;
  photos?: Photo<CoinSubject>[];
}

export interface MeasuringTool {
  method: ManualMethod;
  /** That of the coin last used. */
  diameterMm: number | null;
}

export function getLastTool(measurements: readonly ManualMeasurement[]): MeasuringTool {
  const sortedMeasurements = sortBySequence(measurements);
  const coinMeasurement = sortedMeasurements.findLast(
    (measurement) => measurement.measurementMethod === 'coin',
  );
  return {
    method: sortedMeasurements.at(-1)?.measurementMethod ?? 'coin',
    diameterMm: coinMeasurement?.coinMarks.at(0)?.geometry.diameterMm ?? null,
  };
}

/**
 * Returns `first`, then the other tires that `report` leaves in doubt, each where it is mounted
 * now. The unchecked road tires follow only when `first` is one of them.
 */
export function listPositionsToMeasure(
  report: TireReport,
  first: TirePosition,
  periods: readonly MountPeriod[],
): TirePosition[] {
  const findReading = (position: TirePosition) =>
    report.tireReadings.find((reading) => reading.position === position);
  const isPending = (position: TirePosition) => {
    const reading = findReading(position);
    if (reading) return needsMeasuring(reading);
    const hasFailedPhoto = report.photos.some((photo) => photo.tirePosition === position);
    return (
      hasFailedPhoto || (!findReading(first) && ROAD_POSITIONS.some((road) => road === position))
    );
  };
  const followTire = (position: TirePosition) =>
    findCurrentPosition(periods, position, findReading(position)?.sequence ?? report.sequence) ??
    position;
  return [...new Set([first, ...TIRE_POSITIONS.filter(isPending)].map(followTire))];
}
