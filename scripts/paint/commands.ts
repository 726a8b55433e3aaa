import type { Model } from '@/analysis/model';
import { getErrorCode } from '@/domain/common/errors';
import type { Box } from '@/domain/common/geometry';
import { getPaintOverall, type PaintDetection } from '@/domain/paint/paint';

import { analyzePhotoFile } from './analyzePhotoFile';
import { readLabelledPhotos, type LabelledPhoto } from './dataset';
import {
  isUndamagedCar,
  measureRealMetrics,
  measureSimulatedMetrics,
  type PhotoResult,
} from './metrics';
import type { CheckCommands } from '../common/checkCommands';
import { loadModel } from '../common/loadModel';

/** The split that training/paint/generate_simulated_set.py writes. */
const SIMULATED_SPLIT = 'simulated';
/** The part of a whole-car photo that usually shows body panels. */
const CLOSE_UP_CROP: Box = { x: 0.3, y: 0.35, w: 0.4, h: 0.4 };

async function analyzePhotos(
  photos: readonly LabelledPhoto[],
  model: Model,
  crop?: Box,
): Promise<PhotoResult[]> {
  const results: PhotoResult[] = [];
  for (const photo of photos) {
    try {
      const { findings } = await analyzePhotoFile(photo.filePath, model, crop);
      results.push({ ...photo, isRejected: false, findings });
    } catch (error) {
      if (getErrorCode(error) !== 'CAR_NOT_FOUND') throw error;
      results.push({ ...photo, isRejected: true, findings: [] });
    }
  }
  return results;
}

/** JSON omits undefined, so each detection prints only the fields of its kind. */
function omitNullFields({ depthClass, agingScore, ...detection }: PaintDetection) {
  return { ...detection, depthClass: depthClass ?? undefined, agingScore: agingScore ?? undefined };
}

export const paintCommands: CheckCommands = {
  async analyzeFile(filePath, model) {
    const { findings, suggestions, agingScore } = await analyzePhotoFile(filePath, model);
    return {
      overall: getPaintOverall(findings.length),
      findings: findings.map(omitNullFields),
      suggestions: suggestions.map(omitNullFields),
      agingScore,
    };
  },

  async evaluateDataset({ datasetDirectory, modelDirectory, fold = 'test' }) {
    const photos = readLabelledPhotos(datasetDirectory, fold);
    const model = await loadModel('paint', modelDirectory);
    const results = await analyzePhotos(photos, model);
    if (fold === SIMULATED_SPLIT) return measureSimulatedMetrics(results);

    const undamaged = results.filter(isUndamagedCar);
    const closeUps = undamaged.filter(({ isCloseUpCrop }) => isCloseUpCrop);
    const wholeCars = undamaged.filter(({ isCloseUpCrop }) => !isCloseUpCrop);
    const croppedCars = await analyzePhotos(wholeCars, model, CLOSE_UP_CROP);
    return measureRealMetrics(results, [...closeUps, ...croppedCars]);
  },
};
