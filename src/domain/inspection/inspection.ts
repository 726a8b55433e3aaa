import { CHECK_TYPES, type CheckType } from '../common/check';
import type { Sequenced } from '../common/sequence';
import type { OdometerReading } from '../common/units';
import type { VehicleOverview } from '../condition/computeCondition';
import type { AssessedReport } from '../reports/report';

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
  type: CheckType;
  state: 'pending' | 'skipped' | 'done';
  /** The latest complete report of the step, or else its latest attempt. */
  report: AssessedReport | null;
}

export function getInspectionSteps(detail: InspectionDetail): InspectionStep[] {
  return detail.condition.applicableChecks.map((type) => {
    const reports = detail.reports.filter((report) => report.type === type);
    const completeReport = reports.find((report) => report.status === 'complete');
    if (completeReport) return { type, state: 'done', report: completeReport };
    return {
      type,
      state: detail.inspection.skippedChecks.includes(type) ? 'skipped' : 'pending',
      report: reports.at(0) ?? null,
    };
  });
}
