import type { Model } from '@/analysis/model';
import { analyzeTirePhoto, getTireDecodeOptions } from '@/analysis/tire/analyzeTirePhoto';
import {
  assessTread,
  createTreadProfile,
  DEFAULT_ALERT_THRESHOLD_MM,
  orientDepths,
  roundDepth,
  type TireSafety,
  type TreadAssessment,
  type TreadProfile,
} from '@/domain/tire/tire';

import { sharpImageDecoder } from '../common/sharpImageDecoder';

export interface TireFileResult {
  overall: TreadAssessment['status'];
  reading: TreadProfile & { safety: TireSafety; lowerBoundMm: number; upperBoundMm: number };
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
  const bounds = {
    lowerBoundMm: roundDepth(estimate.lowerBoundMm),
    upperBoundMm: roundDepth(estimate.upperBoundMm),
  };
  const { safety, status } = assessTread({ ...profile, ...bounds }, DEFAULT_ALERT_THRESHOLD_MM);
  return { overall: status, reading: { ...profile, safety, ...bounds } };
}
