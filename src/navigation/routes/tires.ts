import type { DraftKey } from '@/domain/capture/draft';
import type { TirePosition } from '@/domain/tire/tire';
import type { ManualMeasurement } from '@/domain/tire/tireReading';

export interface MeasureParams {
  vehicleId: string;
  /** The tires to measure, in order. */
  positions: TirePosition[];
  destination: { draftKey: DraftKey } | { reportId: string };
  /** A gauge measurement whose typed values are corrected. It keeps its date. */
  correctedMeasurement?: ManualMeasurement;
}

export type TireRoutes = {
  Measure: MeasureParams;
  Tires: { vehicleId: string };
  TireSet: { vehicleId: string; setId: string };
  /** Edits the change `changeId`, or else records a new one. */
  TireChange: { vehicleId: string; changeId?: string };
};
