import { CodedError } from '../common/errors';
import type { Box, Size } from '../common/geometry';
import type { BodyZone } from '../paint/paint';
import type { PhotoSide, TirePosition } from '../tire/tire';

const MAX_PIXEL_COUNT = 250_000_000;

/** Front tires are photographed from the front of the car, rear tires from behind it. */
export const DEFAULT_INNER_SIDES: Record<TirePosition, PhotoSide> = {
  FL: 'left',
  FR: 'right',
  RL: 'right',
  RR: 'left',
  spare: 'left',
};

/** What a photo shows: a paint photo has `zone`, a tire photo the other two fields. */
export interface PhotoSubject {
  zone: BodyZone | null;
  tirePosition: TirePosition | null;
  innerSide: PhotoSide | null;
}

/** `width` and `height` are those of the upright photo. */
export interface Photo extends PhotoSubject, Size {
  id: string;
  /** Relative to the document directory. */
  localUri: string;
  capturedAt: number;
  /** The camera's guide frame; null for a paint photo or an imported one. */
  guideFrame: Box | null;
}

export function assertPhotoSize({ width, height }: Size): void {
  if (width * height > MAX_PIXEL_COUNT) {
    throw new CodedError(
      'PHOTO_TOO_LARGE',
      `pixel count must be at most ${MAX_PIXEL_COUNT}, received ${width}×${height}`,
    );
  }
}
