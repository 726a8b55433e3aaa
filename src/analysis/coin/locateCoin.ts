import { getCenterSquare } from '@/analysis/image/centerSquare';
import type { DecodeOptions, RgbaImage } from '@/analysis/image/types';
import { yieldToEventLoop } from '@/analysis/scheduling';
import { CodedError } from '@/domain/common/errors';
import { FULL_BOX, type Box, type Point, type Size } from '@/domain/common/geometry';
import { clamp } from '@/domain/common/numbers';
import { getChordPoint, type CoinMarks } from '@/domain/tire/coinGeometry';

import { findEdgePoints, type EdgePoint } from './edgePoints';
import { findOuterRim, findRimCandidates, measureOutline, type RimCandidate } from './findRim';
import { findTreadEdge } from './findTreadEdge';
import { refineRim } from './refineRim';

const INPUT_SIZE: Size = { width: 384, height: 384 };
/** The distance in radii from the edge's middle to each of its points, clear of the rim's handles. */
const EDGE_HALF_LENGTH = 1.4;
/** The edge is shortened, by at most this factor, to keep its points this far inside the image. */
const MIN_EDGE_FRACTION = 0.3;
const EDGE_INSET = 0.06;

/** Selects the center square of `crop`, or of the whole photo when `crop` is null. */
export function getCoinDecodeOptions(photoSize: Size, crop: Box | null): DecodeOptions {
  return { crop: getCenterSquare(photoSize, crop ?? FULL_BOX), size: INPUT_SIZE };
}

/** Moves `end` toward `middle` until it lies inside the image, so that it can be dragged. */
function shortenToImage(middle: Point, end: Point): Point {
  const fraction = Math.min(
    ...(['x', 'y'] as const).map((axis) => {
      const limited = clamp(end[axis], EDGE_INSET, 1 - EDGE_INSET);
      return limited === end[axis] ? 1 : (limited - middle[axis]) / (end[axis] - middle[axis]);
    }),
  );
  const kept = clamp(fraction, MIN_EDGE_FRACTION, 1);
  return { x: middle.x + kept * (end.x - middle.x), y: middle.y + kept * (end.y - middle.y) };
}

/** Returns null when no edge of a tread crosses `candidate`, which is then no coin in a groove. */
async function findMarks(
  image: RgbaImage,
  points: readonly EdgePoint[],
  candidate: RimCandidate,
): Promise<CoinMarks | null> {
  const approximateRim = findOuterRim(points, candidate);
  await yieldToEventLoop();
  const chord = await findTreadEdge(image, approximateRim, measureOutline(points, approximateRim));
  if (!chord) return null;
  await yieldToEventLoop();
  const rim = refineRim(image, approximateRim, chord);

  const getEdgePoint = (along: number) => getChordPoint(approximateRim, chord, along);
  const [left, right] = [-EDGE_HALF_LENGTH, EDGE_HALF_LENGTH].map((along) =>
    shortenToImage(getEdgePoint(0), getEdgePoint(along)),
  );
  return rim && { rim, edge: [left, right] };
}

/**
 * Finds the coin's rim and the tread's edge in `image`, which was decoded with
 * `getCoinDecodeOptions`. Rejects with `COIN_NOT_FOUND`.
 */
export async function locateCoin(image: RgbaImage): Promise<CoinMarks> {
  const points = await findEdgePoints(image);
  await yieldToEventLoop();
  const candidates = await findRimCandidates(points);
  for (const candidate of candidates) {
    await yieldToEventLoop();
    const marks = await findMarks(image, points, candidate);
    if (marks) return marks;
  }
  throw new CodedError(
    'COIN_NOT_FOUND',
    `no tread edge crosses any of ${candidates.length} rim candidates`,
  );
}
