import { getCenterSquare } from '@/analysis/image/centerSquare';
import type { DecodeOptions, RgbaImage } from '@/analysis/image/types';
import type { Model } from '@/analysis/model';
import { CodedError } from '@/domain/common/errors';
import { FULL_BOX, type Box, type Size } from '@/domain/common/geometry';
import type { TreadEstimate } from '@/domain/tire/tire';

export const TIRE_MODEL_VERSION = 'tire-2.1';

const INPUT_SIZE: Size = { width: 448, height: 448 };
const MIN_TREAD_PROBABILITY = 0.5;

/**
 * `guideFrame` is the camera's guide in photo coordinates, or null for an imported photo. The center
 * square of a portrait frame keeps its whole width, and so the whole tread, without distortion.
 */
export function getTireDecodeOptions(photoSize: Size, guideFrame: Box | null): DecodeOptions {
  return { crop: getCenterSquare(photoSize, guideFrame ?? FULL_BOX), size: INPUT_SIZE };
}

/** The input is the RGBA pixels, then one byte that bypasses the graph's contrast normalization. */
function createModelInput(image: RgbaImage, isNormalized: boolean): Uint8Array {
  const input = new Uint8Array(image.data.length + 1);
  input.set(image.data);
  input[image.data.length] = isNormalized ? 1 : 0;
  return input;
}

/**
 * Estimates tread depth in `image`, which was decoded with `getTireDecodeOptions`. `isNormalized`
 * marks an image whose contrast is already normalized. Rejects with `TREAD_NOT_FOUND`.
 */
export async function analyzeTirePhoto(
  image: RgbaImage,
  model: Model,
  options = { isNormalized: false },
): Promise<TreadEstimate> {
  const output = await model.run(createModelInput(image, options.isNormalized));
  const [treadProbability, leftMm, centerMm, rightMm, lowerBoundMm, upperBoundMm] = output;
  if (treadProbability < MIN_TREAD_PROBABILITY) {
    throw new CodedError(
      'TREAD_NOT_FOUND',
      `treadProbability must be at least ${MIN_TREAD_PROBABILITY}, received ${treadProbability}`,
    );
  }
  return { leftMm, centerMm, rightMm, lowerBoundMm, upperBoundMm };
}
