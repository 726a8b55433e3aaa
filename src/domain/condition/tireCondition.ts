import { sort } from 'd3-array';

import {
  findResolution,
  getResolvedSequence,
  type DefectResolution,
  type TireAgeDefect,
  type TreadDefect,
} from './defect';
import type { TireEvidence } from './history';
import {
  assessPart,
  combineParts,
  UNCHECKED_PART,
  type AgeContext,
  type CheckCondition,
  type PartCondition,
} from './partCondition';
import { combineStatuses, isDefectStatus } from './status';
import { sortBySequence } from '../common/sequence';
import { ROAD_POSITIONS, TIRE_POSITIONS, type TirePosition } from '../tire/tire';
import { getPeriodAt, isWithinPeriods, type MountPeriod } from '../tire/tireChanges';
import { getEvidenceMediaId, type TireReading } from '../tire/tireReading';
import { createTireReading, listReachedAgeLimits, type TireHistory } from '../tire/tireSets';

export interface TireCondition extends PartCondition {
  tireId: string;
  position: TirePosition;
  /** The tire's latest reading, wherever it was mounted then. */
  reading: TireReading | null;
  defects: (TreadDefect | TireAgeDefect)[];
}

export interface TiresCondition extends CheckCondition {
  /** The mounted tires, in the order of `TIRE_POSITIONS`. */
  tires: TireCondition[];
  /** The reading of the tire that decides `status`. */
  decidingReading: TireReading | null;
  /** Lowest tread first. */
  defects: (TreadDefect | TireAgeDefect)[];
}

export type TireConditionInput = TireEvidence & {
  tireHistory: TireHistory;
  resolutions: readonly DefectResolution[];
};

export interface TireContext extends AgeContext {
  alertThresholdMm: number;
}

/** `readings` belong to the tire of `period`, oldest first. */
function findTreadDefect(
  { tireId, position }: MountPeriod,
  readings: readonly TireReading[],
  { resolutions, tirePhotos }: TireConditionInput,
): TreadDefect | null {
  const subject = { type: 'tire', tireId, cause: 'depth' } as const;
  const resolvedSequence = getResolvedSequence(resolutions, subject);
  const clearIndex = readings.findLastIndex((reading) => !isDefectStatus(reading.status));
  const sightings = readings
    .slice(clearIndex + 1)
    .filter(({ sequence }) => sequence > resolvedSequence);
  const reading = sightings.at(-1);
  if (!reading || !isDefectStatus(reading.status)) return null;
  return {
    type: 'tread',
    subject,
    status: reading.status,
    position,
    reading,
    photo: tirePhotos.find(({ id }) => id === getEvidenceMediaId(reading)) ?? null,
    firstSeenAt: sightings[0].measuredAt,
    lastSeenAt: reading.measuredAt,
    reportId: reading.reportId,
  };
}

/** A tire that was inspected at the first age limit becomes a defect again at the second. */
function findAgeDefect(
  { tireId, position }: MountPeriod,
  { tireHistory, resolutions }: TireConditionInput,
  now: number,
): TireAgeDefect | null {
  const tire = tireHistory.tires.find(({ id }) => id === tireId);
  if (!tire) return null;
  const subject = { type: 'tire', tireId, cause: 'age' } as const;
  const resolvedAt = findResolution(resolutions, subject)?.resolvedAt ?? -Infinity;
  const limits = listReachedAgeLimits(tire, now).filter(({ reachedAt }) => reachedAt > resolvedAt);
  const limit = limits.at(-1);
  if (!limit) return null;
  return {
    type: 'tireAge',
    subject,
    status: 'attention',
    position,
    tire,
    advice: limit.advice,
    firstSeenAt: limits[0].reachedAt,
    lastSeenAt: limit.reachedAt,
    reportId: null,
  };
}

/** Assesses the tire of `period`, which can be mounted or in storage. */
export function assessTire(
  period: MountPeriod,
  history: TireConditionInput,
  context: TireContext,
): TireCondition {
  const { tireId, position } = period;
  const { tireHistory, tireMeasurements } = history;
  const tirePeriods = tireHistory.periods.filter((other) => other.tireId === tireId);
  const readings = sortBySequence(tireMeasurements)
    .filter((measurement) => isWithinPeriods(measurement, tirePeriods))
    .map((measurement) => createTireReading(measurement, tireHistory, context.alertThresholdMm));
  const reading = readings.at(-1) ?? null;
  const treadDefect = findTreadDefect(period, readings, history);
  const ageDefect = findAgeDefect(period, history, context.now);

  // Once a worn reading is resolved, the tire's depth is unknown.
  const treadStatus = treadDefect?.status ?? (reading?.status === 'ok' ? 'ok' : 'uncertain');
  const tread = reading ? assessPart(treadStatus, reading, context) : UNCHECKED_PART;
  return {
    ...tread,
    status: ageDefect ? combineStatuses([tread.status, ageDefect.status]) : tread.status,
    tireId,
    position,
    reading,
    defects: [treadDefect, ageDefect].filter((defect) => defect !== null),
  };
}

/** The spare is optional and does not wear, so only a doubt or a defect of it counts. */
function getCountedParts(tire: TireCondition): PartCondition[] {
  if (tire.position !== 'spare') return [tire];
  if (tire.status === 'unchecked') return [];
  const isWithoutFinding = tire.status === 'ok' || tire.status === 'outdated';
  return [isWithoutFinding ? { status: 'ok', source: tire.source, dueAt: null } : tire];
}

export function computeTiresCondition(
  history: TireConditionInput,
  context: TireContext,
): TiresCondition {
  const tires = TIRE_POSITIONS.map((position) =>
    assessTire(getPeriodAt(history.tireHistory.periods, position), history, context),
  );
  const lowestFirst = sort(
    tires,
    (tire) => tire.position === 'spare' && tire.defects.length === 0,
    (tire) => tire.reading?.minMm,
  );
  const checkedCount = tires.filter((tire) => tire.reading && tire.position !== 'spare').length;
  const coverage = { unit: 'tire', checkedCount, totalCount: ROAD_POSITIONS.length } as const;
  const check = combineParts(lowestFirst.flatMap(getCountedParts), coverage);
  return {
    ...check,
    tires,
    decidingReading: tires.find(({ source }) => source === check.source)?.reading ?? null,
    defects: lowestFirst.flatMap((tire) => tire.defects),
  };
}
