import type { DefectResolution } from './defect';
import type { StoredImage } from '../capture/photo';
import type { OdometerEntry } from '../garage/odometer';
import type { Vehicle } from '../garage/vehicle';
import type { ChecklistAnswer } from '../inspection/checklist';
import type { PaintFinding } from '../paint/paint';
import type { EngineReport, PaintPhoto, Report } from '../reports/report';
import type { StoredMeasurement } from '../tire/tireReading';
import type { TireHistory } from '../tire/tireSets';

export interface PaintEvidence {
  paintPhotos: PaintPhoto[];
  /** The photo of each finding is in `paintPhotos`. */
  paintFindings: PaintFinding[];
}

export interface TireEvidence {
  tireMeasurements: StoredMeasurement[];
  tirePhotos: StoredImage[];
}

/** The results of checks, in any order. */
export interface Evidence extends PaintEvidence, TireEvidence {
  engineReports: EngineReport[];
}

/** The input of `computeCondition`. It may omit the evidence that later evidence supersedes. */
export interface VehicleHistory extends Evidence {
  vehicle: Pick<Vehicle, 'powertrain'>;
  tireHistory: TireHistory;
  checklistAnswers: ChecklistAnswer[];
  resolutions: readonly DefectResolution[];
  odometerEntries: OdometerEntry[];
}

/** A result counts once it is stored, also while its report is analyzed again after a retake. */
export function collectEvidence(reports: readonly Report[]): Evidence {
  const paintReports = reports.filter((report) => report.type === 'paint');
  const tireReports = reports.filter((report) => report.type === 'tire');
  return {
    engineReports: reports
      .filter((report) => report.type === 'engine')
      .filter((report) => report.engineFindings.length > 0),
    paintPhotos: paintReports.flatMap((report) => report.photos),
    paintFindings: paintReports.flatMap((report) => report.paintFindings),
    tireMeasurements: tireReports.flatMap((report) => report.tireReadings),
    tirePhotos: tireReports.flatMap((report) => [...report.photos, ...report.coinPhotos]),
  };
}
