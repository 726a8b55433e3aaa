import type { Photo, PhotoSubject } from './photo';
import type { CheckType, PhotoCheckType } from '../common/check';
import type { MeasurementTime } from '../common/sequence';
import { ROAD_POSITIONS, type TirePosition } from '../tire/tire';
import type { ManualMeasurement } from '../tire/tireReading';

/** Where the content of a capture goes. */
export type CaptureTarget =
  | { kind: 'newReport' }
  | { kind: 'inspectionStep'; inspectionId: string }
  | { kind: 'retake'; reportId: string };

export interface DraftKey {
  vehicleId: string;
  type: PhotoCheckType;
  target: CaptureTarget;
}

/** A photo check that has not been analyzed. A tire position has a photo or a measurement. */
export interface Draft extends DraftKey {
  photos: Photo[];
  measurements: ManualMeasurement[];
  /** The odometer field as typed. */
  odometerText: string;
  /** Set while photos are on their way in. Android can restart the app during a library pick. */
  pendingImport: PhotoSubject | null;
}

export function createEmptyDraft({ vehicleId, type, target }: DraftKey): Draft {
  const content = { photos: [], measurements: [], odometerText: '', pendingImport: null };
  return { vehicleId, type, target, ...content };
}

function getTargetId(target: CaptureTarget): string | null {
  switch (target.kind) {
    case 'newReport':
      return null;
    case 'inspectionStep':
      return target.inspectionId;
    case 'retake':
      return target.reportId;
  }
}

export function hasDraftKey(draft: DraftKey, key: DraftKey): boolean {
  return (
    draft.vehicleId === key.vehicleId &&
    draft.type === key.type &&
    getTargetId(draft.target) === getTargetId(key.target)
  );
}

/** A coin photo is part of its measurement, and not an item of its own. */
export function countDraftItems(draft: Draft): number {
  return draft.photos.filter((photo) => photo.type !== 'coin').length + draft.measurements.length;
}

export function isDraftEmpty({
  photos,
  measurements,
  odometerText,
  pendingImport,
}: Draft): boolean {
  return photos.length + measurements.length === 0 && odometerText === '' && !pendingImport;
}

/** Returns the most recently started draft of a check that has something to continue. */
export function findResumableDraft(
  drafts: readonly Draft[],
  vehicleId: string,
  type: CheckType,
): Draft | undefined {
  return drafts.findLast(
    (draft) =>
      draft.vehicleId === vehicleId &&
      draft.type === type &&
      (countDraftItems(draft) > 0 || draft.pendingImport !== null),
  );
}

export type CaptureItem = Photo | ManualMeasurement;

export function getItemTime(item: CaptureItem): MeasurementTime {
  const measuredAt = 'capturedAt' in item ? item.capturedAt : item.measuredAt;
  return { measuredAt, sequence: item.sequence };
}

/** Returns null for a paint photo. */
export function findItemPosition(item: CaptureItem): TirePosition | null {
  if ('position' in item) return item.position;
  return item.type === 'paint' ? null : item.tirePosition;
}

export function findTireItems(draft: Draft, position: TirePosition) {
  const photo = draft.photos
    .filter((candidate) => candidate.type === 'tire')
    .find(({ tirePosition }) => tirePosition === position);
  const measurement = draft.measurements.find((entry) => entry.position === position);
  return { photo, measurement, isFilled: Boolean(photo ?? measurement) };
}

/** Returns the first empty road position other than `position`, or `position` when none is left. */
export function getNextPosition(draft: Draft, position: TirePosition): TirePosition {
  const isEmpty = (other: TirePosition) =>
    other !== position && !findTireItems(draft, other).isFilled;
  return ROAD_POSITIONS.find(isEmpty) ?? position;
}
