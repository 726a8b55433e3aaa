import { sort } from 'd3-array';

import { computeChecklistCondition, type ChecklistCondition } from './checklistCondition';
import type { Defect } from './defect';
import { computeEngineCondition, type EngineCondition } from './engineCondition';
import type { VehicleHistory } from './history';
import { computePaintCondition, type PaintCondition } from './paintCondition';
import { combineStatuses, getStatusRank, type ConditionStatus } from './status';
import { computeTiresCondition, type TiresCondition } from './tireCondition';
import type { CheckType } from '../common/check';
import { getApplicableChecks, type Vehicle } from '../garage/vehicle';
import type { Settings } from '../settings/settings';

export interface VehicleCondition {
  status: ConditionStatus;
  /** The checks that count towards `status`: an electric vehicle has no engine check. */
  applicableChecks: CheckType[];
  engine: EngineCondition;
  paint: PaintCondition;
  tire: TiresCondition;
  checklist: ChecklistCondition;
  /** The open defects, worst first. */
  defects: Defect[];
}

export interface VehicleOverview {
  vehicle: Vehicle;
  condition: VehicleCondition;
}

/** The only source of a vehicle's status, for every screen, export and notification. */
export function computeCondition(
  history: VehicleHistory,
  { alertThresholdMm }: Pick<Settings, 'alertThresholdMm'>,
  now: number,
): VehicleCondition {
  const context = { now, alertThresholdMm, odometerEntries: history.odometerEntries };
  const applicableChecks = getApplicableChecks(history.vehicle);
  const engineReports = applicableChecks.includes('engine') ? history.engineReports : [];
  const checks = {
    engine: computeEngineCondition({ ...history, engineReports }, context),
    paint: computePaintCondition(history, context),
    tire: computeTiresCondition(history, context),
  };
  const checklist = computeChecklistCondition(history);
  // Among equal statuses, what bears on safety comes first.
  const defects = sort(
    [checks.tire, checks.engine, checklist, checks.paint].flatMap<Defect>((part) => part.defects),
    (defect) => -getStatusRank(defect.status),
  );
  const statuses = [...applicableChecks.map((type) => checks[type]), ...checklist.defects].map(
    (part) => part.status,
  );
  return { ...checks, checklist, defects, applicableChecks, status: combineStatuses(statuses) };
}

/** Returns the checks that have an unchecked, outdated or uncertain part. */
export function getIncompleteChecks(condition: VehicleCondition): CheckType[] {
  const partsByCheck = {
    engine: [condition.engine],
    paint: condition.paint.panels,
    tire: condition.tire.tires.filter((tire) => tire.position !== 'spare'),
  };
  return condition.applicableChecks.filter((type) =>
    partsByCheck[type].some(
      ({ source, status }) => source === null || status === 'outdated' || status === 'uncertain',
    ),
  );
}
