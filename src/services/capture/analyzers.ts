import pLimit from 'p-limit';

import type { DecodeOptions, PhotoSource, RgbaImage } from '@/analysis/image/types';
import type { Model } from '@/analysis/model';
import type { ModelName } from '@/analysis/modelNames';
import {
  analyzePaintPhoto,
  getPaintDecodeOptions,
  type PaintAnalysis,
} from '@/analysis/paint/analyzePaintPhoto';
import { analyzeTirePhoto, getTireDecodeOptions } from '@/analysis/tire/analyzeTirePhoto';
import type { PaintSubject, Photo, TireSubject } from '@/domain/capture/photo';
import type { PhotoCheckType } from '@/domain/common/check';
import { getErrorCode, requiresNewCapture } from '@/domain/common/errors';
import type { TreadEstimate } from '@/domain/tire/tire';

import { logError } from '../diagnostics/errorLog';
import type { Services } from '../services';
import { resolveMediaUri } from '../storage/mediaFiles';

/** When imports outpace the model, further photos wait without their pixels. */
const MAX_QUEUED_IMAGE_COUNT = 8;

/** A photo that a model analyzes. */
export type ModelPhoto = Photo<PaintSubject | TireSubject>;

/** `image` saves a second decode when the caller already has the pixels. */
export type PhotoAnalyzer<Result> = (photo: ModelPhoto, image?: RgbaImage) => Promise<Result>;

/** Caches models and per-photo results, so that work done during capture is not repeated. */
export interface Analyzers {
  getModel: (modelName: ModelName) => Promise<Model>;
  analyzePaint: PhotoAnalyzer<PaintAnalysis>;
  analyzeTire: PhotoAnalyzer<TreadEstimate>;
  /** Calls the analyzer for the photo's type. */
  analyzePhoto: PhotoAnalyzer<unknown>;
}

export function getDecodeOptions(photo: ModelPhoto): DecodeOptions {
  return photo.type === 'tire'
    ? getTireDecodeOptions(photo, photo.guideFrame)
    : getPaintDecodeOptions(photo);
}

function createPhotoSource(services: Services, { localUri, width, height }: Photo): PhotoSource {
  const decodeRegion = async (options: DecodeOptions) => {
    const uri = await resolveMediaUri(services.fileStorage, localUri);
    return services.imageDecoder.decodePixels(uri, options);
  };
  return { width, height, decodeRegion };
}

export function decodePhoto(services: Services, photo: ModelPhoto): Promise<RgbaImage> {
  return createPhotoSource(services, photo).decodeRegion(getDecodeOptions(photo));
}

/** Creates a cache of promises that evicts a failure when another attempt can succeed. */
function createPromiseCache<Value>() {
  const promises = new Map<string, Promise<Value>>();
  return (key: string, computeValue: () => Promise<Value>): Promise<Value> => {
    const promise = promises.get(key) ?? computeValue();
    promises.set(key, promise);
    promise.catch((error: unknown) => {
      logError('run analyzer', error);
      if (!requiresNewCapture(getErrorCode(error))) promises.delete(key);
    });
    return promise;
  };
}

export function createAnalyzers(services: Services): Analyzers {
  const getCachedModel = createPromiseCache<Model>();
  const getModel = (modelName: ModelName) =>
    getCachedModel(modelName, () => services.modelRuntime.loadModel(modelName));
  // One photo at a time keeps memory independent of the photo count.
  const enqueue = pLimit(1);

  function createPhotoAnalyzer<Result>(
    type: PhotoCheckType,
    analyzeImage: (image: RgbaImage, model: Model, source: PhotoSource) => Promise<Result>,
  ): PhotoAnalyzer<Result> {
    const getCachedResult = createPromiseCache<Result>();
    return (photo, image) => {
      const queuedImage = enqueue.pendingCount < MAX_QUEUED_IMAGE_COUNT ? image : undefined;
      return getCachedResult(photo.id, () =>
        enqueue(async () =>
          analyzeImage(
            queuedImage ?? (await decodePhoto(services, photo)),
            await getModel(type),
            createPhotoSource(services, photo),
          ),
        ),
      );
    };
  }

  const analyzePaint = createPhotoAnalyzer('paint', analyzePaintPhoto);
  const analyzeTire = createPhotoAnalyzer('tire', (image, model) => analyzeTirePhoto(image, model));
  return {
    getModel,
    analyzePaint,
    analyzeTire,
    analyzePhoto: (photo, image) =>
      photo.type === 'paint' ? analyzePaint(photo, image) : analyzeTire(photo, image),
  };
}
