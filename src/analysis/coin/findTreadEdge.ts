import { cross, greatest, mean, range } from 'd3-array';

import type { RgbaImage } from '@/analysis/image/types';
import { yieldToEventLoop } from '@/analysis/scheduling';
import type { Point } from '@/domain/common/geometry';
import { getChordPoint, type Chord, type CoinRim } from '@/domain/tire/coinGeometry';

import { getHalfLength, searchChord } from './chordSearch';
import { sampleSegment } from './colors';
import { createMetalScorer, type MetalScorer } from './metalScore';
import { findPeakIndices, interpolatePeak } from './peaks';

/** Positions are fractions of the chord's half length, and other lengths are in radii. */
const CROSSING_POSITIONS = range(-0.9, 0.91, 0.06);
const CROSSING_REACH = 0.1;
const CROSSING_SAMPLE_COUNT = 21;
/** A step leads to rubber when one of this many samples after it is rubber. */
const RUBBER_SAMPLE_COUNT = 3;
const MIN_STEP = 0.12;
const SHARP_EDGE_TOLERANCE = 0.014;
const RAGGED_EDGE_TOLERANCE = 0.03;
const MIN_INLIER_FRACTION = 0.4;

/** Returns where metal turns to rubber near `chord`: x along the chord, and y below it. */
function findCrossings(image: RgbaImage, rim: CoinRim, chord: Chord, scoreMetal: MetalScorer) {
  return CROSSING_POSITIONS.flatMap((position): Point[] => {
    const x = position * getHalfLength(chord.offset);
    const getPoint = (y: number) => getChordPoint(rim, { ...chord, offset: chord.offset + y }, x);
    const ends: [Point, Point] = [getPoint(-CROSSING_REACH), getPoint(CROSSING_REACH)];
    const scores = sampleSegment(image, ends, CROSSING_SAMPLE_COUNT).map(scoreMetal);
    // `steps[index]` is centered on `scores[index + 1]`. Only a step down to rubber counts fully.
    const steps = scores
      .slice(2)
      .map(
        (score, index) =>
          (scores[index] - score) /
          (1 + Math.min(...scores.slice(index + 2, index + 2 + RUBBER_SAMPLE_COUNT))),
      );
    const peakIndex = greatest(findPeakIndices(steps), (index) => steps[index]);
    if (peakIndex === undefined || steps[peakIndex] < MIN_STEP) return [];
    const fraction = (interpolatePeak(steps, peakIndex) + 1) / (CROSSING_SAMPLE_COUNT - 1);
    return [{ x, y: (2 * fraction - 1) * CROSSING_REACH }];
  });
}

/** Returns the line through most `points`, which ignores the notches that slots cut in the edge. */
function fitLine(points: readonly Point[], tolerance: number) {
  const halfCount = Math.floor(points.length / 2);
  const lines = cross(points.slice(0, halfCount), points.slice(halfCount), (left, right) => {
    const slope = (right.y - left.y) / (right.x - left.x);
    const intercept = left.y - slope * left.x;
    const inliers = points.filter(({ x, y }) => Math.abs(intercept + slope * x - y) < tolerance);
    return { slope, inliers };
  });
  const best = greatest(lines, ({ inliers }) => inliers.length);
  if (!best || best.inliers.length < MIN_INLIER_FRACTION * CROSSING_POSITIONS.length) return null;

  const meanX = mean(best.inliers, ({ x }) => x) ?? 0;
  const meanY = mean(best.inliers, ({ y }) => y) ?? 0;
  const covariance = mean(best.inliers, ({ x, y }) => (x - meanX) * (y - meanY)) ?? 0;
  const slope = covariance / (mean(best.inliers, ({ x }) => (x - meanX) ** 2) ?? 1);
  return { slope, intercept: meanY - slope * meanX };
}

/** Returns the chord of `rim` below which the tread hides the coin, or null if there is none. */
export async function findTreadEdge(
  image: RgbaImage,
  rim: CoinRim,
  outline: number[],
): Promise<Chord | null> {
  const scoreMetal = createMetalScorer(image, rim);
  if (!scoreMetal) return null;
  const chord = await searchChord(image, rim, outline, scoreMetal);
  await yieldToEventLoop();

  const crossings = findCrossings(image, rim, chord, scoreMetal);
  const line =
    fitLine(crossings, SHARP_EDGE_TOLERANCE) ?? fitLine(crossings, RAGGED_EDGE_TOLERANCE);
  if (!line) return null;
  const tiltRad = Math.atan(line.slope);
  return {
    angleRad: chord.angleRad + tiltRad,
    offset: (chord.offset + line.intercept) * Math.cos(tiltRad),
  };
}
