import type { CheckType } from '../common/check';
import type { OdometerReading } from '../common/units';
import type { VehicleOverview } from '../condition/vehicleOverview';
import { getApplicableChecks, type Vehicle } from '../garage/vehicle';
import type { Report } from '../reports/report';
import { TIRE_POSITIONS } from '../tire/tire';

export interface Inspection extends OdometerReading {
  id: string;
  vehicleId: string;
  createdAt: number;
  completedAt: number | null;
  skippedChecks: CheckType[];
}

export interface InspectionDetail {
  inspection: Inspection;
  vehicle: Vehicle;
  /** Newest first. */
  reports: Report[];
}

export interface InspectionStep {
  type: CheckType;
  state: 'pending' | 'skipped' | 'done';
  /** The latest complete report of the step, or else its latest attempt. */
  report: Report | null;
}

function findCompleteReport(reports: readonly Report[], type: CheckType): Report | null {
  return reports.find((report) => report.type === type && report.status === 'complete') ?? null;
}

export function getInspectionSteps(detail: InspectionDetail): InspectionStep[] {
  return getApplicableChecks(detail.vehicle).map((type) => {
    const completeReport = findCompleteReport(detail.reports, type);
    if (completeReport) return { type, state: 'done', report: completeReport };
    return {
      type,
      state: detail.inspection.skippedChecks.includes(type) ? 'skipped' : 'pending',
      report: detail.reports.find((report) => report.type === type) ?? null,
    };
  });
}

/** Returns the vehicle's state according to the inspection's own reports. */
export function getInspectionOverview({ vehicle, reports }: InspectionDetail): VehicleOverview {
  const readings = reports.flatMap((report) => report.tireReadings);
  return {
    vehicle,
    engineReport: findCompleteReport(reports, 'engine'),
    paintReport: findCompleteReport(reports, 'paint'),
    tireReadings: TIRE_POSITIONS.flatMap(
      (position) => readings.find((reading) => reading.position === position) ?? [],
    ),
  };
}
