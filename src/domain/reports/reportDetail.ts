import type { Recording, Report } from './report';
import type { ChangeSummary } from './reportChanges';
import type { Vehicle } from '../garage/vehicle';
import type { TirePosition } from '../tire/tire';
import type { TireWear } from '../tire/tireWear';

export type WearByPosition = Partial<Record<TirePosition, TireWear>>;

/** Everything that the report screen and the exports show. */
export interface ReportDetail {
  report: Report;
  vehicle: Vehicle;
  recording: Recording | null;
  tireWear: WearByPosition;
  /** Null when no earlier check is comparable. */
  changeSummary: ChangeSummary | null;
}
