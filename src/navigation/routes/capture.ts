import type { Draft, DraftKey } from '@/domain/capture/draft';
import type { PhotoSubject } from '@/domain/capture/photo';
import type { PhotoCheckType } from '@/domain/common/check';
import type { BodyArea } from '@/domain/paint/bodyAreas';
import type { TirePosition } from '@/domain/tire/tire';

export interface CaptureParams {
  vehicleId: string;
  /** Set for a step of a full inspection. The report takes the odometer of its stored row. */
  inspection?: { id: string };
  /** Set when the photos are retakes for an existing report. */
  amendedReportId?: string;
  initialArea?: BodyArea;
  initialPosition?: TirePosition;
  /** Set when a check tile reopens a draft, so the screen behind is not that of its target. */
  isResumed?: boolean;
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

export function getSubjectParams(subject: PhotoSubject): Partial<CaptureParams> {
  return subject.type === 'paint'
    ? { initialArea: { zone: subject.zone, panel: subject.panel } }
    : { initialPosition: subject.tirePosition };
}

/** Returns the params for which `getDraftKey` gives the key of `draft`. */
export function getResumeParams(draft: Draft): CaptureParams {
  const { vehicleId, target } = draft;
  const params = { vehicleId, isResumed: true };
  switch (target.kind) {
    case 'newReport':
      return params;
    case 'inspectionStep':
      return { ...params, inspection: { id: target.inspectionId } };
    case 'retake': {
      const subject = draft.photos.at(0) ?? draft.pendingImport;
      const subjectParams = subject
        ? getSubjectParams(subject)
        : { initialPosition: draft.measurements.at(0)?.position };
      return { ...params, ...subjectParams, amendedReportId: target.reportId };
    }
  }
}
