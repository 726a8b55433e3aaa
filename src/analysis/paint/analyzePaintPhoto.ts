import type { DecodeOptions, RgbaImage } from '@/analysis/image/types';
import type { Model } from '@/analysis/model';
import { yieldToEventLoop } from '@/analysis/scheduling';
import { CodedError } from '@/domain/common/errors';
import { FULL_BOX, type Size } from '@/domain/common/geometry';
import type { PaintDetection } from '@/domain/paint/paint';

import { scoreAgedArea, scorePhotoAging } from './agingScore';
import { selectCandidates } from './candidates';
import { parseModelOutput, type Candidate } from './modelOutput';
import { classifyScratchDepth } from './scratchDepth';

export const PAINT_MODEL_VERSION = 'paint-1.1';

const MODEL_INPUT_SIZE: Size = { width: 384, height: 384 };
/** Rejects about 1% of the cars in the validation split. */
const MIN_CAR_PROBABILITY = 0.4;

export interface PaintAnalysis {
  /** Ordered by descending confidence. */
  findings: PaintDetection[];
  /** 0–100; at least `MIN_AGING_FINDING_SCORE` exactly when `findings` contains aging. */
  agingScore: number;
}

/** Stretches a photo of any size to the model's square, so that boxes map back unchanged. */
export function getPaintDecodeOptions(_photoSize: Size): DecodeOptions {
  return { crop: FULL_BOX, size: MODEL_INPUT_SIZE };
}

function createDetection({ kind, box, score }: Candidate, image: RgbaImage): PaintDetection {
  return {
    kind,
    box,
    confidence: score,
    depthClass: kind === 'scratch' ? classifyScratchDepth(image, box) : null,
    agingScore: kind === 'aging' ? scoreAgedArea([box]) : null,
  };
}

/** Finds the damage in `image`, decoded with `getPaintDecodeOptions`. Rejects with `CAR_NOT_FOUND`. */
export async function analyzePaintPhoto(image: RgbaImage, model: Model): Promise<PaintAnalysis> {
  const { carProbability, candidates } = parseModelOutput(await model.run(image.data));
  if (carProbability < MIN_CAR_PROBABILITY) {
    throw new CodedError(
      'CAR_NOT_FOUND',
      `carProbability must be at least ${MIN_CAR_PROBABILITY}, received ${carProbability}`,
    );
  }

  const selected = selectCandidates(candidates);
  const findings: PaintDetection[] = [];
  for (const candidate of selected) {
    await yieldToEventLoop();
    findings.push(createDetection(candidate, image));
  }
  return { findings, agingScore: scorePhotoAging(candidates, selected) };
}
