import { least, max, min, sort } from 'd3-array';

import { ROAD_POSITIONS } from './tire';
import { getPeriodAt, type MountPeriod, type TireChange } from './tireChanges';
import {
  getAlertThresholdMm,
  getManufacturedAt,
  listSets,
  type NumberedSet,
  type Tire,
  type TireAgeLimit,
  type TireHistory,
} from './tireSets';
import { computeRolledDistanceKm } from './tireWear';
import type { ConditionStatus } from '../condition/status';
import {
  assessTire,
  type TireCondition,
  type TireConditionInput,
  type TireContext,
} from '../condition/tireCondition';
import type { Vehicle } from '../garage/vehicle';

export interface TireState extends TireCondition {
  /** The status without the tire's age. */
  treadStatus: ConditionStatus;
  manufactureDate: Tire | null;
}

export interface SetOverview {
  set: NumberedSet;
  /** In the order of `ROAD_POSITIONS`; in storage, each where it last was. */
  tires: TireState[];
  /** Null while the set is on the vehicle. */
  storedAt: number | null;
  alertThresholdMm: number;
  /** That of the tire that has rolled furthest. */
  distanceKm: number;
  /** True when that tire was on the vehicle before its first odometer entry. */
  isDistancePartial: boolean;
}

export interface TireOverview {
  vehicle: Vehicle;
  history: TireHistory;
  /** The mounted set first, then the most recently stored. */
  sets: SetOverview[];
  spare: TireState;
  /** Newest first. */
  changes: TireChange[];
}

/** Returns the latest period at each road position of `setId`; none if it was never mounted. */
export function listLastPeriods(periods: readonly MountPeriod[], setId: string): MountPeriod[] {
  return ROAD_POSITIONS.flatMap(
    (position) =>
      periods.findLast((period) => period.setId === setId && period.position === position) ?? [],
  );
}

export function assessTireState(
  period: MountPeriod,
  input: TireConditionInput,
  context: TireContext,
): TireState {
  const { tireHistory } = input;
  const inputWithoutAges = { ...input, tireHistory: { ...tireHistory, tires: [] } };
  return {
    ...assessTire(period, input, context),
    treadStatus: assessTire(period, inputWithoutAges, context).status,
    manufactureDate: tireHistory.tires.find(({ id }) => id === period.tireId) ?? null,
  };
}

/** `odometerValuesKm` holds at least the vehicle's first and highest entry. */
export function listSetOverviews(
  input: TireConditionInput & { changes: readonly TireChange[]; odometerValuesKm: number[] },
  context: TireContext,
): SetOverview[] {
  const { tireHistory, changes, odometerValuesKm } = input;
  const { periods } = tireHistory;
  const [firstKm, lastKm] = [min(odometerValuesKm) ?? 0, max(odometerValuesKm) ?? 0];
  const mountedSetId = getPeriodAt(periods, 'FL').setId;

  const overviews = listSets(tireHistory).flatMap((set) => {
    const lastPeriods = listLastPeriods(periods, set.id);
    if (lastPeriods.length === 0) return [];
    const periodsByTire = lastPeriods.map(({ tireId }) =>
      periods.filter((period) => period.tireId === tireId),
    );
    const removal = changes.find(({ sequence }) => sequence === lastPeriods[0].endSequence);
    return {
      set,
      tires: lastPeriods.map((period) => assessTireState(period, input, context)),
      storedAt: set.id === mountedSetId ? null : (removal?.changedAt ?? null),
      alertThresholdMm: getAlertThresholdMm(set, context.alertThresholdMm),
      distanceKm: max(periodsByTire, (own) => computeRolledDistanceKm(own, firstKm, lastKm)) ?? 0,
      isDistancePartial: periodsByTire.some((own) => own[0].startKm === -Infinity),
    };
  });
  return sort(
    overviews,
    ({ storedAt }) => storedAt !== null,
    ({ storedAt }) => -(storedAt ?? 0),
  );
}

/** Returns the oldest date among `tires`, and the advice of their most pressing age defect. */
export function findOldestTire(
  tires: readonly TireState[],
): { tire: Tire; advice: TireAgeLimit['advice'] | null } | null {
  const ageDefect = least(
    tires.flatMap(({ defects }) => defects).filter((defect) => defect.type === 'tireAge'),
    ({ tire }) => getManufacturedAt(tire),
  );
  if (ageDefect) return ageDefect;
  const dates = tires.flatMap(({ manufactureDate }) => manufactureDate ?? []);
  const tire = least(dates, (date) => getManufacturedAt(date));
  return tire ? { tire, advice: null } : null;
}
