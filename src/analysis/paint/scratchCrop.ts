import type { PhotoSource, RgbaImage } from '@/analysis/image/types';
import { toPixelRectangle, type Box } from '@/domain/common/geometry';

import { encloseBoxes } from './boxOverlap';
import { expandBox } from './regions';

/** Resolves a hairline scratch, yet averages out sensor noise and metallic flakes. */
const MAX_PHOTO_SIDE_PX = 1536;
/** Bounds the time that reading the crop's pixels takes. */
const MAX_CROP_PIXEL_COUNT = 640 * 640;
/** Distance from a scratch to the paint that it is compared with, in fractions of the content. */
const PAINT_DISTANCE = 0.01;
const MIN_PAINT_DISTANCE_PX = 3;

export interface ScratchCrop {
  image: RgbaImage;
  /** The part of the photo that `image` shows. */
  region: Box;
  /** Distance from a scratch pixel to the paint that it is compared with. */
  paintDistancePx: number;
}

/**
 * Decodes the part of `photo` that holds all `scratchBoxes`, once, because each decode reads the
 * whole file. The model's input is too coarse: it blends a thin scratch with the paint around it.
 */
export async function decodeScratchCrop(
  photo: PhotoSource,
  scratchBoxes: readonly Box[],
  contentBox: Box,
): Promise<ScratchCrop> {
  const region = expandBox(scratchBoxes.reduce(encloseBoxes), PAINT_DISTANCE);
  const { width, height } = toPixelRectangle(region, photo);
  const contentSidePx = Math.max(contentBox.w * photo.width, contentBox.h * photo.height);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PX / contentSidePx,
    Math.sqrt(MAX_CROP_PIXEL_COUNT / (width * height)),
  );
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const paintDistancePx = Math.round(PAINT_DISTANCE * contentSidePx * scale);
  return {
    image: await photo.decodeRegion({ crop: region, size }),
    region,
    paintDistancePx: Math.max(paintDistancePx, MIN_PAINT_DISTANCE_PX),
  };
}
