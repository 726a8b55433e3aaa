import { max } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';

import { findLatest, sortBySequence, type Sequenced } from '../common/sequence';
import {
  convertDistance,
  convertOdometer,
  type DistanceUnit,
  type OdometerReading,
} from '../common/units';

const MAX_BASE_GAIN_KM = 2000;
const MAX_DAILY_GAIN_KM = 300;

/** A value typed in the vehicle's form, or for a report, an inspection or a tire change. */
export interface OdometerEntry extends Sequenced {
  /** The id of the row that holds the value. */
  sourceId: string;
  odometer: number;
  odoUnit: DistanceUnit;
  enteredAt: number;
}

export interface DatedOdometer extends OdometerReading {
  odometerAt: number | null;
}

export type OdometerProblem = 'lower' | 'implausibleGain';

function getKm({ odometer, odoUnit }: OdometerEntry): number {
  return convertDistance(odometer, odoUnit, 'km');
}

/** Returns the latest of `entries` in `odoUnit`. */
export function getLatestOdometer(
  entries: readonly OdometerEntry[],
  odoUnit: DistanceUnit,
): DatedOdometer {
  const entry = findLatest(entries);
  return {
    odometer: entry ? convertOdometer(entry, odoUnit) : null,
    odoUnit,
    odometerAt: entry?.enteredAt ?? null,
  };
}

/** Returns why `reading`, taken at `readAt`, needs the user's confirmation; null when it does not. */
export function findOdometerProblem(
  reading: OdometerReading,
  previous: DatedOdometer,
  readAt: number,
): OdometerProblem | null {
  const odometer = convertOdometer(reading, previous.odoUnit);
  if (odometer === null || previous.odometer === null || previous.odometerAt === null) return null;
  // Compared in the unit of `reading`, a converted value is never lower through rounding.
  const isUnchanged = reading.odometer === convertOdometer(previous, reading.odoUnit);
  if (odometer < previous.odometer && !isUnchanged) return 'lower';

  const gainKm = convertDistance(odometer - previous.odometer, previous.odoUnit, 'km');
  const dayCount = Math.max(0, readAt - previous.odometerAt) / millisecondsInDay;
  return gainKm > MAX_BASE_GAIN_KM + MAX_DAILY_GAIN_KM * dayCount ? 'implausibleGain' : null;
}

/** Interpolates between the entries around `sequence`, for a check that has no entry of its own. */
function estimateKmAt(sequence: number, entries: readonly OdometerEntry[]): number | undefined {
  const sortedEntries = sortBySequence(entries);
  const before = sortedEntries.findLast((entry) => entry.sequence <= sequence);
  const after = sortedEntries.find((entry) => entry.sequence > sequence);
  if (!before || !after) return after && getKm(after);
  const fraction = (sequence - before.sequence) / (after.sequence - before.sequence);
  return getKm(before) + fraction * (getKm(after) - getKm(before));
}

/** Returns the distance to the highest later entry, so that a lower one never renews a result. */
export function computeDistanceSinceKm(
  { reportId, sequence }: Sequenced & { reportId: string },
  entries: readonly OdometerEntry[],
): number {
  const ownEntry = entries.find((entry) => entry.sourceId === reportId);
  const startKm = ownEntry ? getKm(ownEntry) : estimateKmAt(sequence, entries);
  const endKm = max(
    entries.filter((entry) => entry.sequence > sequence),
    getKm,
  );
  return startKm === undefined || endKm === undefined ? 0 : Math.max(0, endKm - startKm);
}
