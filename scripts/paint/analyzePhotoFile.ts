import type { Model } from '@/analysis/model';
import {
  analyzePaintPhoto,
  getPaintDecodeOptions,
  type PaintAnalysis,
} from '@/analysis/paint/analyzePaintPhoto';
import type { Box } from '@/domain/common/geometry';

import { sharpImageDecoder } from '../common/sharpImageDecoder';

/** Runs the app's analysis on the image at the path or in the bytes `source`, or on its `crop`. */
export async function analyzePhotoFile(
  source: string | Uint8Array,
  model: Model,
  crop?: Box,
): Promise<PaintAnalysis> {
  const options = getPaintDecodeOptions(await sharpImageDecoder.readSize(source));
  const image = await sharpImageDecoder.decodePixels(source, {
    size: options.size,
    crop: crop ?? options.crop,
  });
  return analyzePaintPhoto(image, model);
}
