import type {
  AssessedReport,
  EngineReport,
  PaintPhoto,
  PaintReport,
  Recording,
  TireReport,
} from './report';
import type { ChangeSummary } from './reportChanges';
import type { RepairQuestion } from '../condition/repairQuestions';
import type { DatedOdometer } from '../garage/odometer';
import type { Vehicle } from '../garage/vehicle';
import type { TirePosition } from '../tire/tire';
import type { TireWear } from '../tire/tireWear';

export type WearByPosition = Partial<Record<TirePosition, TireWear>>;

interface CommonDetail {
  vehicle: Vehicle;
  /** The vehicle's odometer before the report, with which a correction is compared. */
  previousOdometer: DatedOdometer;
  /** Null when no earlier check is comparable. */
  changeSummary: ChangeSummary | null;
}

export interface EngineReportDetail extends CommonDetail {
  type: 'engine';
  report: AssessedReport<EngineReport>;
  recording: Recording | null;
}

export interface PaintReportDetail extends CommonDetail {
  type: 'paint';
  report: AssessedReport<PaintReport>;
  /** The latest photo of each panel before this report. */
  earlierPhotos: PaintPhoto[];
  repairQuestions: RepairQuestion[];
}

export interface TireReportDetail extends CommonDetail {
  type: 'tire';
  report: AssessedReport<TireReport>;
  tireWear: WearByPosition;
}

/** Everything that the report screen and the exports show. */
export type ReportDetail = EngineReportDetail | PaintReportDetail | TireReportDetail;
