import { groups } from 'd3-array';

import { ROAD_POSITIONS, TIRE_POSITIONS, type TirePosition } from './tire';
import { convertDistance, type DistanceUnit } from '../common/units';

export const TIRE_CHANGE_KINDS = ['rotation', 'replacement', 'swap'] as const;
export type TireChangeKind = (typeof TIRE_CHANGE_KINDS)[number];

type RoadPosition = (typeof ROAD_POSITIONS)[number];

export const ROTATION_PATTERNS = ['frontToRear', 'forwardCross', 'rearwardCross', 'cross'] as const;
export type RotationPattern = (typeof ROTATION_PATTERNS)[number];

/** Maps each position to the position that its tire moves to. */
export const ROTATION_DESTINATIONS: Record<RotationPattern, Record<RoadPosition, RoadPosition>> = {
  frontToRear: { FL: 'RL', FR: 'RR', RL: 'FL', RR: 'FR' },
  forwardCross: { FL: 'RL', FR: 'RR', RL: 'FR', RR: 'FL' },
  rearwardCross: { FL: 'RR', FR: 'RL', RL: 'FL', RR: 'FR' },
  cross: { FL: 'RR', FR: 'RL', RL: 'FR', RR: 'FL' },
};

export type TireChange =
  | { kind: 'rotation'; pattern: RotationPattern }
  | { kind: 'replacement'; positions: TirePosition[] }
  | { kind: 'swap' };

export interface TireMove {
  tireId: string;
  /** Null when the tire goes into storage. */
  position: TirePosition | null;
}

/** The mounts of one change share `mountedAt`. A displaced tire without a mount is discarded. */
export interface TireMount extends TireMove {
  changeKind: TireChangeKind;
  mountedAt: number;
  odometer: number;
  odoUnit: DistanceUnit;
}

/** One tire at one position. A bound is infinite before the first change or after the last. */
export interface MountPeriod {
  tireId: string;
  position: TirePosition;
  startAt: number;
  endAt: number;
  startKm: number;
  endKm: number;
}

function sortByMountTime(mounts: readonly TireMount[]): TireMount[] {
  return [...mounts].sort((first, second) => first.mountedAt - second.mountedAt);
}

/** Returns one mount of each change, newest first. */
export function listTireChanges(mounts: readonly TireMount[]): TireMount[] {
  return groups(sortByMountTime(mounts), (mount) => mount.mountedAt)
    .map(([, changeMounts]) => changeMounts[0])
    .reverse();
}

/** Returns the periods in order of their start. Every position has a tire at every time. */
export function getMountPeriods(mounts: readonly TireMount[]): MountPeriod[] {
  const openEnd = { endAt: Infinity, endKm: Infinity };
  const periods = TIRE_POSITIONS.map((position) => ({
    tireId: `original-${position}`,
    position,
    startAt: -Infinity,
    startKm: -Infinity,
    ...openEnd,
  }));

  for (const { tireId, position, mountedAt, odometer, odoUnit } of sortByMountTime(mounts)) {
    if (position === null) continue;
    const odometerKm = convertDistance(odometer, odoUnit, 'km');
    const displacedPeriod = getPeriodAt(periods, position, mountedAt);
    displacedPeriod.endAt = mountedAt;
    displacedPeriod.endKm = odometerKm;
    periods.push({ tireId, position, startAt: mountedAt, startKm: odometerKm, ...openEnd });
  }
  return periods;
}

/** Returns the period that holds `position` at `timestamp`; by default, the current one. */
export function getPeriodAt(
  periods: readonly MountPeriod[],
  position: TirePosition,
  timestamp = Infinity,
): MountPeriod {
  const match = periods.findLast(
    (period) => period.position === position && period.startAt <= timestamp,
  );
  if (!match) throw new RangeError(`periods has no entry for ${position} at ${timestamp}`);
  return match;
}

/** Maps each position to the stored tire that was last mounted there. */
export function getStoredTires(mounts: readonly TireMount[]): Map<TirePosition, string> {
  const lastPositions = new Map(
    sortByMountTime(mounts).map((mount) => [mount.tireId, mount.position]),
  );
  const lastPeriods = new Map(getMountPeriods(mounts).map((period) => [period.tireId, period]));
  return new Map(
    [...lastPeriods.values()]
      .filter((period) => lastPositions.get(period.tireId) === null)
      .map((period) => [period.position, period.tireId]),
  );
}

export function planTireMoves(
  change: TireChange,
  mounts: readonly TireMount[],
  generateId: () => string,
): TireMove[] {
  const periods = getMountPeriods(mounts);
  switch (change.kind) {
    case 'rotation':
      return ROAD_POSITIONS.map((position) => ({
        tireId: getPeriodAt(periods, position).tireId,
        position: ROTATION_DESTINATIONS[change.pattern][position],
      }));
    case 'replacement':
      return change.positions.map((position) => ({ tireId: generateId(), position }));
    case 'swap': {
      const storedTires = getStoredTires(mounts);
      return ROAD_POSITIONS.flatMap((position) => [
        { tireId: getPeriodAt(periods, position).tireId, position: null },
        { tireId: storedTires.get(position) ?? generateId(), position },
      ]);
    }
  }
}

/** Returns the `mountedAt` of a change just before a check; null when a later change exists. */
export function getTimeBeforeCheck(mounts: readonly TireMount[], checkedAt: number | undefined) {
  if (checkedAt === undefined) return null;
  const mountedAt = checkedAt - 1;
  return mounts.every((mount) => mount.mountedAt < mountedAt) ? mountedAt : null;
}
