import { ROAD_POSITIONS, TIRE_POSITIONS, type RoadPosition, type TirePosition } from './tire';
import { sortBySequence, type Sequenced } from '../common/sequence';
import { convertDistance, type DistanceUnit } from '../common/units';

export const ROTATION_PATTERNS = ['frontToRear', 'forwardCross', 'rearwardCross', 'cross'] as const;
export type RotationPattern = (typeof ROTATION_PATTERNS)[number];

/** Maps each position to the position that its tire moves to. */
export const ROTATION_DESTINATIONS: Record<RotationPattern, Record<RoadPosition, RoadPosition>> = {
  frontToRear: { FL: 'RL', FR: 'RR', RL: 'FL', RR: 'FR' },
  forwardCross: { FL: 'RL', FR: 'RR', RL: 'FR', RR: 'FL' },
  rearwardCross: { FL: 'RR', FR: 'RL', RL: 'FL', RR: 'FR' },
  cross: { FL: 'RR', FR: 'RL', RL: 'FR', RR: 'FL' },
};

export type TireChangeAction =
  | { kind: 'rotation'; pattern: RotationPattern }
  | { kind: 'replacement'; positions: TirePosition[] }
  /** Fits the set `setId`, each tire where it last was. The tires on the car go into storage. */
  | { kind: 'swap'; setId: string };

/** Only the action is stored, so a change can be inserted, edited or deleted at any date. */
export interface TireChange extends Sequenced {
  id: string;
  action: TireChangeAction;
  changedAt: number;
  odometer: number;
  odoUnit: DistanceUnit;
}

interface TireMount {
  tireId: string;
  /** Null for the spare, which belongs to no set. */
  setId: string | null;
  position: TirePosition;
}

/** One tire at one position. A bound is infinite before the first change or after the last. */
export interface MountPeriod extends TireMount {
  startSequence: number;
  endSequence: number;
  startKm: number;
  endKm: number;
}

const OPEN_END = { endSequence: Infinity, endKm: Infinity };

/** Returns the id of the set that was on the vehicle before any change. */
export function getOriginalSetId(vehicleId: string): string {
  return `${vehicleId}-original`;
}

/** A tire is identified by the set or change that brought it, and by its first position. */
function createTireId(originId: string, position: TirePosition): string {
  return `${originId}-${position}`;
}

/** Returns the period that holds `position` at `sequence`; by default, the current one. */
export function getPeriodAt(
  periods: readonly MountPeriod[],
  position: TirePosition,
  sequence = Infinity,
): MountPeriod {
  const match = periods.findLast(
    (period) => period.position === position && period.startSequence <= sequence,
  );
  if (!match) throw new RangeError(`periods has no entry for ${position} at ${sequence}`);
  return match;
}

function planMounts({ id, action }: TireChange, periods: readonly MountPeriod[]): TireMount[] {
  switch (action.kind) {
    case 'rotation':
      return ROAD_POSITIONS.map((position) => {
        const { tireId, setId } = getPeriodAt(periods, position);
        return { tireId, setId, position: ROTATION_DESTINATIONS[action.pattern][position] };
      });
    case 'replacement':
      return action.positions.map((position) => {
        const { setId } = getPeriodAt(periods, position);
        return { tireId: createTireId(id, position), setId, position };
      });
    case 'swap':
      return ROAD_POSITIONS.map((position) => {
        const { setId } = action;
        const lastPeriod = periods.findLast(
          (period) => period.setId === setId && period.position === position,
        );
        return { tireId: lastPeriod?.tireId ?? createTireId(setId, position), setId, position };
      });
  }
}

/** Replays `changes`. The periods are in order of their start, and leave no position empty. */
export function getMountPeriods(vehicleId: string, changes: readonly TireChange[]): MountPeriod[] {
  const originalSetId = getOriginalSetId(vehicleId);
  const periods: MountPeriod[] = TIRE_POSITIONS.map((position) => ({
    tireId: createTireId(originalSetId, position),
    setId: position === 'spare' ? null : originalSetId,
    position,
    startSequence: -Infinity,
    startKm: -Infinity,
    ...OPEN_END,
  }));

  for (const change of sortBySequence(changes)) {
    const odometerKm = convertDistance(change.odometer, change.odoUnit, 'km');
    for (const mount of planMounts(change, periods)) {
      const displacedPeriod = getPeriodAt(periods, mount.position);
      displacedPeriod.endSequence = change.sequence;
      displacedPeriod.endKm = odometerKm;
      periods.push({ ...mount, startSequence: change.sequence, startKm: odometerKm, ...OPEN_END });
    }
  }
  return periods;
}

/** Returns true when `measurement` was taken on the tire of one of `periods`. */
export function isWithinPeriods(
  { position, sequence }: Sequenced & { position: TirePosition },
  periods: readonly MountPeriod[],
): boolean {
  return periods.some(
    (period) =>
      period.position === position &&
      period.startSequence <= sequence &&
      sequence < period.endSequence,
  );
}

/** Returns the position now of the tire that held `position` at `sequence`; null once it is off. */
export function findCurrentPosition(
  periods: readonly MountPeriod[],
  position: TirePosition,
  sequence: number,
): TirePosition | null {
  const { tireId } = getPeriodAt(periods, position, sequence);
  return TIRE_POSITIONS.find((other) => getPeriodAt(periods, other).tireId === tireId) ?? null;
}
