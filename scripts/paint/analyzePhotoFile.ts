import type { PhotoSource } from '@/analysis/image/types';
import type { Model } from '@/analysis/model';
import {
  analyzePaintPhoto,
  getPaintDecodeOptions,
  type PaintAnalysis,
} from '@/analysis/paint/analyzePaintPhoto';

import { sharpImageDecoder } from '../common/sharpImageDecoder';

/** Runs the app's analysis on the image at the path or in the bytes `source`. */
export async function analyzePhotoFile(
  source: string | Uint8Array,
  model: Model,
): Promise<PaintAnalysis> {
  const photo: PhotoSource = {
    ...(await sharpImageDecoder.readSize(source)),
    decodeRegion: (options) => sharpImageDecoder.decodePixels(source, options),
  };
  return analyzePaintPhoto(await photo.decodeRegion(getPaintDecodeOptions(photo)), model, photo);
}
