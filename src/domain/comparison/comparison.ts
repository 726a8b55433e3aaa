import { min } from 'd3-array';

import { convertOdometer } from '../common/units';
import { getIncompleteChecks, type VehicleOverview } from '../condition/computeCondition';
import type { Defect } from '../condition/defect';
import { ENGINE_ISSUES } from '../engine/engine';
import type { Vehicle } from '../garage/vehicle';
import { getChecklistProgress } from '../inspection/checklist';
import { computeCost, type OverviewWithNotes } from '../price/cost';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

/** One urgent fault is worse than every lesser fault together. */
const URGENT_ENGINE_WEIGHT = ENGINE_ISSUES.length;

export const COMPARISON_ROWS = [
  'price',
  'odometer',
  'engine',
  'paint',
  'tire',
  'wornTires',
  'checklist',
] as const;
export type ComparisonRow = (typeof COMPARISON_ROWS)[number];

export type ComparisonVerdict =
  { kind: 'leastWork'; leader: VehicleOverview } | { kind: 'close' } | { kind: 'incomplete' };

/** Selects the most recently added candidates, or any vehicles when there are too few of those. */
export function getInitialSelection(vehicles: readonly Vehicle[]): string[] {
  const candidates = vehicles.filter((vehicle) => vehicle.purpose === 'evaluating');
  const selection = candidates.length >= MIN_COMPARED_COUNT ? candidates : vehicles;
  return selection.slice(-MAX_COMPARED_COUNT).map((vehicle) => vehicle.id);
}

function countUrgent(defects: readonly Defect[]): number {
  return defects.filter((defect) => defect.status === 'urgent').length;
}

/** Fewer urgent defects decide. Otherwise neither the mechanical nor all defects may be more. */
function needsLessWork(first: readonly Defect[], second: readonly Defect[]): boolean {
  if (countUrgent(first) !== countUrgent(second)) return countUrgent(first) < countUrgent(second);
  const countMechanical = (defects: readonly Defect[]) =>
    defects.filter((defect) => defect.type !== 'paint').length;
  const differences = [
    countMechanical(first) - countMechanical(second),
    first.length - second.length,
  ];
  return Math.max(...differences) <= 0 && Math.min(...differences) < 0;
}

function getChecklistFraction({ vehicle, condition }: VehicleOverview): number {
  const { answeredCount, totalCount } = getChecklistProgress(vehicle, condition.checklist.answers);
  return answeredCount / totalCount;
}

/** Returns true when another of `overviews` has more of its checklist answered. */
export function isChecklistBehind(
  overview: VehicleOverview,
  overviews: readonly VehicleOverview[],
): boolean {
  return overviews.some((other) => getChecklistFraction(other) > getChecklistFraction(overview));
}

/** Only the leader must be fully checked: a missing check can only add work to the others. */
export function compareVehicles(overviews: readonly VehicleOverview[]): ComparisonVerdict {
  const completeOverviews = overviews.filter(
    (overview) =>
      getIncompleteChecks(overview.condition).length === 0 &&
      !isChecklistBehind(overview, overviews),
  );
  const leader = completeOverviews.find((overview) =>
    overviews.every(
      (other) =>
        other === overview || needsLessWork(overview.condition.defects, other.condition.defects),
    ),
  );
  if (leader) return { kind: 'leastWork', leader };
  return { kind: completeOverviews.length === overviews.length ? 'close' : 'incomplete' };
}

function listRoadTires({ condition }: VehicleOverview) {
  return condition.tire.tires.filter(({ position }) => position !== 'spare');
}

export function countWornTires(overview: VehicleOverview): number {
  return listRoadTires(overview).filter(({ defects }) =>
    defects.some(({ type }) => type === 'tread'),
  ).length;
}

/** A lower `value` is better. One that is not final can only get worse with more checks or quotes. */
interface Score {
  value: number;
  isFinal: boolean;
}

function getScore(row: ComparisonRow, overview: OverviewWithNotes): Score | null {
  const { vehicle, condition, notes } = overview;
  if (row === 'price') {
    const { total, unquotedCount } = computeCost(overview, notes);
    return total === null ? null : { value: total, isFinal: unquotedCount === 0 };
  }
  if (row === 'odometer') {
    const odometerKm = convertOdometer(vehicle, 'km');
    return odometerKm === null ? null : { value: odometerKm, isFinal: true };
  }
  if (row === 'checklist') {
    const fraction = getChecklistFraction(overview);
    const value = condition.checklist.defects.length;
    return fraction === 0 ? null : { value, isFinal: fraction === 1 };
  }

  const type = row === 'wornTires' ? 'tire' : row;
  if (!condition[type].source) return null;
  const isFinal = !getIncompleteChecks(condition).includes(type);
  switch (row) {
    case 'engine':
      return {
        value:
          condition.engine.defects.length +
          URGENT_ENGINE_WEIGHT * countUrgent(condition.engine.defects),
        isFinal,
      };
    case 'paint':
      return { value: condition.paint.defects.length, isFinal };
    case 'wornTires':
      return { value: countWornTires(overview), isFinal };
    case 'tire': {
      const lowestDepthMm = min(listRoadTires(overview), ({ reading }) => reading?.minMm);
      return lowestDepthMm === undefined ? null : { value: -lowestDepthMm, isFinal };
    }
  }
}

/** Returns the vehicles whose value in `row` is final and beats another. Currencies never mix. */
export function findBestInRow(
  row: ComparisonRow,
  overviews: readonly OverviewWithNotes[],
): OverviewWithNotes[] {
  const entries = overviews.flatMap((overview) => {
    const score = getScore(row, overview);
    return score ? [{ overview, ...score }] : [];
  });
  const currencies = new Set(entries.map(({ overview }) => overview.vehicle.currency));
  if (row === 'price' && currencies.size > 1) return [];
  const bestValue = min(entries, ({ value }) => value);
  const bestEntries = entries.filter(({ value }) => value === bestValue);
  if (bestEntries.length === entries.length) return [];
  return bestEntries.filter(({ isFinal }) => isFinal).map(({ overview }) => overview);
}
