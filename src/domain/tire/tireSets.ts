import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';

import type { TirePosition } from './tire';
import { getPeriodAt, type MountPeriod } from './tireChanges';
import { assessMeasurement, type StoredMeasurement, type TireReading } from './tireReading';

export const TIRE_SEASONS = ['summer', 'allSeason', 'winter'] as const;
export type TireSeason = (typeof TIRE_SEASONS)[number];

export const WINTER_ALERT_THRESHOLD_MM = 4;
const AGE_LIMITS = [
  { advice: 'inspect', ageYears: 6 },
  { advice: 'replace', ageYears: 10 },
] as const;

export interface TireSet {
  id: string;
  name: string | null;
  season: TireSeason | null;
  size: string | null;
}

export interface NumberedSet extends TireSet {
  /** Counts from 1, and names a set that has no name or season. */
  number: number;
}

/** The DOT date code of the tire `id`. */
export interface Tire {
  id: string;
  manufactureYear: number;
  manufactureWeek: number;
}

/** A set or tire is in `sets` or `tires` only once the user has entered something about it. */
export interface TireHistory {
  periods: MountPeriod[];
  sets: TireSet[];
  tires: Tire[];
}

export interface TireAgeLimit {
  advice: (typeof AGE_LIMITS)[number]['advice'];
  reachedAt: number;
}

/** Returns the sets in order of their first mounting, then those whose swap has been deleted. */
export function listSets({ periods, sets }: TireHistory): NumberedSet[] {
  const ids = new Set([
    ...periods.flatMap(({ setId }) => setId ?? []),
    ...sets.map(({ id }) => id),
  ]);
  return [...ids].map((id, index) => {
    const { name = null, season = null, size = null } = sets.find((set) => set.id === id) ?? {};
    return { id, name, season, size, number: index + 1 };
  });
}

/** The id is not random, so that two phones that record the same swap agree on its set. */
export function createSetId(vehicleId: string, sets: readonly TireSet[]): string {
  for (let number = 2; ; number++) {
    const id = `${vehicleId}-set-${number}`;
    if (sets.every((set) => set.id !== id)) return id;
  }
}

export function getManufacturedAt({ manufactureYear, manufactureWeek }: Omit<Tire, 'id'>): number {
  return addWeeks(new Date(manufactureYear, 0, 1), manufactureWeek - 1).getTime();
}

/** Returns the age limits that `tire` has reached by `now`, earliest first. */
export function listReachedAgeLimits(tire: Tire, now: number): TireAgeLimit[] {
  return AGE_LIMITS.map(({ advice, ageYears }) => ({
    advice,
    reachedAt: addYears(getManufacturedAt(tire), ageYears).getTime(),
  })).filter((limit) => limit.reachedAt <= now);
}

export function getAlertThresholdMm(set: TireSet | undefined, defaultThresholdMm: number): number {
  return set?.season === 'winter' ? WINTER_ALERT_THRESHOLD_MM : defaultThresholdMm;
}

/** Returns the threshold of the set that holds `position` at `sequence`; by default, now. */
export function getThresholdAt(
  { periods, sets }: TireHistory,
  { position, sequence }: { position: TirePosition; sequence?: number },
  defaultThresholdMm: number,
): number {
  const { setId } = getPeriodAt(periods, position, sequence);
  const set = sets.find(({ id }) => id === setId);
  return getAlertThresholdMm(set, defaultThresholdMm);
}

/** Judges `measurement` by the threshold of the set that was on the vehicle when it was taken. */
export function createTireReading(
  measurement: StoredMeasurement,
  history: TireHistory,
  defaultThresholdMm: number,
): TireReading {
  return assessMeasurement(measurement, getThresholdAt(history, measurement, defaultThresholdMm));
}
