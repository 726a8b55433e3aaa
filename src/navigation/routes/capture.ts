import type { DraftKey } from '@/domain/capture/draft';
import type { PhotoCheckType } from '@/domain/common/check';
import type { OdometerReading } from '@/domain/common/units';
import type { BodyArea } from '@/domain/paint/bodyAreas';
import type { TirePosition } from '@/domain/tire/tire';

export interface CaptureParams {
  vehicleId: string;
  /** Set for a step of a full inspection, which supplies the odometer reading. */
  inspection?: { id: string; reading: OdometerReading };
  /** Set when the photos are retakes for an existing report. */
  amendedReportId?: string;
  initialArea?: BodyArea;
  initialPosition?: TirePosition;
}

export type CaptureRoutes = {
  EngineCapture: CaptureParams;
  PaintCapture: CaptureParams;
  TireCapture: CaptureParams;
};

export const CAPTURE_ROUTES = {
  engine: 'EngineCapture',
  paint: 'PaintCapture',
  tire: 'TireCapture',
} as const;

export function getDraftKey(
  { vehicleId, inspection, amendedReportId }: CaptureParams,
  type: PhotoCheckType,
): DraftKey {
  if (amendedReportId) {
    return { vehicleId, type, target: { kind: 'retake', reportId: amendedReportId } };
  }
  if (inspection) {
    return { vehicleId, type, target: { kind: 'inspectionStep', inspectionId: inspection.id } };
  }
  return { vehicleId, type, target: { kind: 'newReport' } };
}
