import type { Model } from '@/analysis/model';
import { getErrorCode } from '@/domain/common/errors';
import { getPaintOverall, type PaintDetection } from '@/domain/paint/paint';

import { analyzePhotoFile } from './analyzePhotoFile';
import { readLabelledPhotos, type LabelledPhoto } from './dataset';
import {
  hasVisibleDamage,
  isUndamagedCar,
  measureRealMetrics,
  measureSimulatedMetrics,
  type PhotoResult,
} from './metrics';
import {
  createCloseUp,
  createScreenshot,
  createSidewaysPhoto,
  keepOriginal,
  type VariantFactory,
} from './photoVariants';
import type { CheckCommands } from '../common/checkCommands';
import { loadModel } from '../common/loadModel';

/** The split that training/paint/generate_simulated_set.py writes. */
const SIMULATED_SPLIT = 'simulated';

async function analyzePhotos(
  photos: readonly LabelledPhoto[],
  model: Model,
  createVariant: VariantFactory,
): Promise<PhotoResult[]> {
  const results: PhotoResult[] = [];
  for (const photo of photos) {
    const { source, mapBox } = await createVariant(photo.filePath);
    const labels = photo.labels.map((label) => ({ ...label, box: mapBox(label.box) }));
    try {
      const { findings, suggestions } = await analyzePhotoFile(source, model);
      results.push({ ...photo, labels, isRejected: false, findings, suggestions });
    } catch (error) {
      if (getErrorCode(error) !== 'CAR_NOT_FOUND') throw error;
      results.push({ ...photo, labels, isRejected: true, findings: [], suggestions: [] });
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
    const results = await analyzePhotos(photos, model, keepOriginal);
    if (fold === SIMULATED_SPLIT) return measureSimulatedMetrics(results);

    const undamaged = results.filter(isUndamagedCar);
    const closeUps = undamaged.filter(({ isCloseUpCrop }) => isCloseUpCrop);
    const wholeCars = undamaged.filter(({ isCloseUpCrop }) => !isCloseUpCrop);
    const croppedCars = await analyzePhotos(wholeCars, model, createCloseUp);
    const damaged = photos.filter(hasVisibleDamage);
    return measureRealMetrics(results, {
      closeUps: [...closeUps, ...croppedCars],
      sideways: await analyzePhotos(damaged, model, createSidewaysPhoto),
      screenshots: await analyzePhotos(damaged, model, createScreenshot),
    });
  },
};
