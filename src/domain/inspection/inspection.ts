import { millisecondsInDay } from 'date-fns/constants';

import { getChecklistProgress } from './checklist';
import { CHECK_TYPES, type CheckType } from '../common/check';
import type { Sequenced } from '../common/sequence';
import type { OdometerReading } from '../common/units';
import type { VehicleOverview } from '../condition/computeCondition';
import type { AssessedReport } from '../reports/report';

/** Long enough for a second visit to a seller. */
export const MAX_INSPECTION_DAYS = 7;

export const INSPECTION_STEP_TYPES = [...CHECK_TYPES, 'checklist'] as const;
export type InspectionStepType = (typeof INSPECTION_STEP_TYPES)[number];

export interface Inspection extends OdometerReading, Sequenced {
  id: string;
  vehicleId: string;
  createdAt: number;
  completedAt: number | null;
  skippedChecks: InspectionStepType[];
}

/** `condition` follows from the inspection's own results and the damage that was known by then. */
export interface InspectionDetail extends VehicleOverview {
  inspection: Inspection;
  /** Newest first. */
  reports: AssessedReport[];
}

export interface InspectionStep {
  type: InspectionStepType;
  state: 'pending' | 'skipped' | 'done';
  /** The latest complete report of a check, or else its latest attempt. */
  report: AssessedReport | null;
}

function getCheckStep(detail: InspectionDetail, type: CheckType): InspectionStep {
  const reports = detail.reports.filter((report) => report.type === type);
  const completeReport = reports.find((report) => report.status === 'complete');
  if (completeReport) return { type, state: 'done', report: completeReport };
  return {
    type,
    state: detail.inspection.skippedChecks.includes(type) ? 'skipped' : 'pending',
    report: reports.at(0) ?? null,
  };
}

/** Skipping the checklist skips only the items that have no answer. */
function getChecklistState(detail: InspectionDetail): InspectionStep['state'] {
  const { answers } = detail.condition.checklist;
  const { answeredCount, totalCount } = getChecklistProgress(detail.vehicle, answers);
  if (answeredCount === totalCount) return 'done';
  if (!detail.inspection.skippedChecks.includes('checklist')) return 'pending';
  return answeredCount > 0 ? 'done' : 'skipped';
}

export function getInspectionSteps(detail: InspectionDetail): InspectionStep[] {
  return [
    ...detail.condition.applicableChecks.map((type) => getCheckStep(detail, type)),
    { type: 'checklist', state: getChecklistState(detail), report: null },
  ];
}

/** An expired inspection takes no new check, which would get its outdated odometer reading. */
export function isInspectionExpired({ createdAt }: Pick<Inspection, 'createdAt'>, now: number) {
  return Math.abs(now - createdAt) > MAX_INSPECTION_DAYS * millisecondsInDay;
}
