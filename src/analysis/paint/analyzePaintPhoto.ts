import type { DecodeOptions, PhotoSource, RgbaImage } from '@/analysis/image/types';
import type { Model } from '@/analysis/model';
import { yieldToEventLoop } from '@/analysis/scheduling';
import { CodedError } from '@/domain/common/errors';
import { FULL_BOX, type Box, type Size } from '@/domain/common/geometry';
import type { PaintDetection } from '@/domain/paint/paint';

import { scoreAgedArea, scorePhotoAging } from './agingScore';
import { computeArea } from './boxOverlap';
import { selectCandidates, selectSuggestions } from './candidates';
import { findContentBox } from './contentBox';
import { parseModelOutput, type Candidate } from './modelOutput';
import { mapBoxFromRegion } from './regions';
import { decodeScratchCrop } from './scratchCrop';
import { classifyScratchDepth } from './scratchDepth';

export const PAINT_MODEL_VERSION = 'paint-2.0';

const MODEL_INPUT_SIZE: Size = { width: 384, height: 384 };
/** Rejects under 1% of the cars in the validation split. */
const MIN_CAR_PROBABILITY = 0.25;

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

/** Returns the model's candidates for `image`. Rejects with `CAR_NOT_FOUND`. */
async function detectCandidates(image: RgbaImage, model: Model): Promise<Candidate[]> {
  const { carProbability, candidates } = parseModelOutput(await model.run(image.data));
  if (carProbability < MIN_CAR_PROBABILITY) {
    throw new CodedError(
      'CAR_NOT_FOUND',
      `carProbability must be at least ${MIN_CAR_PROBABILITY}, received ${carProbability}`,
    );
  }
  return candidates;
}

/** Converts `candidates`, whose boxes are in fractions of `contentBox`, to detections on `photo`. */
async function createDetections(
  candidates: readonly Candidate[],
  contentBox: Box,
  photo: PhotoSource,
): Promise<PaintDetection[]> {
  const detections = candidates.map(({ kind, box, score }): PaintDetection => ({
    kind,
    box: mapBoxFromRegion(box, contentBox),
    confidence: score,
    depthClass: null,
    agingScore: kind === 'aging' ? scoreAgedArea([box]) : null,
  }));
  const scratches = detections.filter(({ kind }) => kind === 'scratch');
  if (scratches.length === 0) return detections;

  const scratchBoxes = scratches.map(({ box }) => box);
  const crop = await decodeScratchCrop(photo, scratchBoxes, contentBox);
  for (const scratch of scratches) {
    await yieldToEventLoop();
    scratch.depthClass = classifyScratchDepth(crop, scratch.box);
  }
  return detections;
}

/**
 * Finds the damage in `photo`, of which `image` is the decode with `getPaintDecodeOptions`. Of a
 * screenshot, the model sees only the picture between the bars. Rejects with `CAR_NOT_FOUND`.
 */
export async function analyzePaintPhoto(
  image: RgbaImage,
  model: Model,
  photo: PhotoSource,
): Promise<PaintAnalysis> {
  const contentBox = findContentBox(image);
  const hasBars = computeArea(contentBox) < 1;
  const content = hasBars
    ? await photo.decodeRegion({ crop: contentBox, size: MODEL_INPUT_SIZE })
    : image;
  const candidates = await detectCandidates(content, model);
  const selected = selectCandidates(candidates);
  const suggested = selectSuggestions(candidates, selected);
  const detections = await createDetections([...selected, ...suggested], contentBox, photo);
  return {
    findings: detections.slice(0, selected.length),
    suggestions: detections.slice(selected.length),
    agingScore: scorePhotoAging(candidates, selected),
  };
}
