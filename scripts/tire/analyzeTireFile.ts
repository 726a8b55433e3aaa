import type { Model } from '@/analysis/model';
import { analyzeTirePhoto, getTireDecodeOptions } from '@/analysis/tire/analyzeTirePhoto';
import {
  createTreadProfile,
  DEFAULT_ALERT_THRESHOLD_MM,
  getTireSafety,
  orientDepths,
  type TireSafety,
  type TreadProfile,
} from '@/domain/tire/tire';

import { sharpImageDecoder } from '../common/sharpImageDecoder';

export interface TireFileResult {
  reading: TreadProfile & { safety: TireSafety };
  lowerBoundMm: number;
  upperBoundMm: number;
}

/** Analyzes `filePath` as an imported photo whose left is the inner side. */
export async function analyzeTireFile(
  filePath: string,
  model: Model,
  options: { isNormalized: boolean },
): Promise<TireFileResult> {
  const decodeOptions = getTireDecodeOptions(await sharpImageDecoder.readSize(filePath), null);
  const image = await sharpImageDecoder.decodePixels(filePath, decodeOptions);
  const estimate = await analyzeTirePhoto(image, model, options);
  const profile = createTreadProfile(orientDepths(estimate, 'left'));
  const safety = getTireSafety({ ...profile, alertThresholdMm: DEFAULT_ALERT_THRESHOLD_MM });
  const { lowerBoundMm, upperBoundMm } = estimate;
  return { reading: { ...profile, safety }, lowerBoundMm, upperBoundMm };
}
