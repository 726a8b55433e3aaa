import type { DecodeOptions, RgbaImage } from '@/analysis/image/types';
import type { Model } from '@/analysis/model';
import { yieldToEventLoop } from '@/analysis/scheduling';
import { CodedError } from '@/domain/common/errors';
import { FULL_BOX, type Size } from '@/domain/common/geometry';
import type { PaintDetection } from '@/domain/paint/paint';

import { scoreAgedArea, scorePhotoAging } from './agingScore';
import { selectCandidates, selectSuggestions } from './candidates';
import { parseModelOutput, type Candidate } from './modelOutput';
import { classifyScratchDepth } from './scratchDepth';

export const PAINT_MODEL_VERSION = 'paint-1.1';

const MODEL_INPUT_SIZE: Size = { width: 384, height: 384 };
/** Rejects about 1% of the cars in the validation split. */
const MIN_CAR_PROBABILITY = 0.4;

export interface PaintAnalysis {
  /** Ordered by descending confidence. */
  findings: PaintDetection[];
  /** Weaker detections for the user to judge, best first. None overlaps a finding or another. */
  suggestions: PaintDetection[];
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

async function createDetections(candidates: readonly Candidate[], image: RgbaImage) {
  const detections: PaintDetection[] = [];
  for (const candidate of candidates) {
    await yieldToEventLoop();
    detections.push(createDetection(candidate, image));
  }
  return detections;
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
  return {
    findings: await createDetections(selected, image),
    suggestions: await createDetections(selectSuggestions(candidates, selected), image),
    agingScore: scorePhotoAging(candidates, selected),
  };
}
