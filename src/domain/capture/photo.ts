import { CodedError } from '../common/errors';
import type { Box, Size } from '../common/geometry';
import type { Sequenced } from '../common/sequence';
import type { BodyArea } from '../paint/bodyAreas';
import type { PhotoSide, TirePosition } from '../tire/tire';

const MAX_PIXEL_COUNT = 250_000_000;
const MAX_IMPORT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export const PHOTO_QUALITY_ISSUES = ['blurry', 'dark'] as const;
export type PhotoQualityIssue = (typeof PHOTO_QUALITY_ISSUES)[number];

/** Front tires are photographed from the front of the car, rear tires from behind it. */
export const DEFAULT_INNER_SIDES: Record<TirePosition, PhotoSide> = {
  FL: 'left',
  FR: 'right',
  RL: 'right',
  RR: 'left',
  spare: 'left',
};

export interface PaintSubject extends BodyArea {
  type: 'paint';
}

export interface TireSubject {
  type: 'tire';
  tirePosition: TirePosition;
  innerSide: PhotoSide;
}

/** A coin standing in a groove. No model analyzes it. */
export interface CoinSubject {
  type: 'coin';
  tirePosition: TirePosition;
}

export type PhotoSubject = PaintSubject | TireSubject | CoinSubject;

/** `width` and `height` are those of the upright image. */
export interface StoredImage extends Size {
  id: string;
  /** Relative to the document directory. */
  localUri: string;
}

interface CapturedImage extends StoredImage, Sequenced {
  capturedAt: number;
  /** The camera's guide frame; null for a paint photo or an imported one. */
  guideFrame: Box | null;
  /** The problem that the user accepted with "Use anyway". */
  qualityIssue: PhotoQualityIssue | null;
  /** Identifies a duplicate import. Null for a photo from the camera or of format 1. */
  contentHash: string | null;
}

export type Photo<Subject extends PhotoSubject = PhotoSubject> = CapturedImage & Subject;

export function assertPhotoSize({ width, height }: Size): void {
  if (width * height > MAX_PIXEL_COUNT) {
    throw new CodedError(
      'PHOTO_TOO_LARGE',
      `pixel count must be at most ${MAX_PIXEL_COUNT}, received ${width}×${height}`,
    );
  }
}

/** Returns true when the photo may no longer show the car as it is, so that its date is in doubt. */
export function isOldImport({ capturedAt }: Photo, now: number): boolean {
  return now - capturedAt > MAX_IMPORT_AGE_MS;
}
