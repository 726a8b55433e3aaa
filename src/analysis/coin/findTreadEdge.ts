import { cross, greatest, mean, median, range } from 'd3-array';

import type { RgbaImage } from '@/analysis/image/types';
import { yieldToEventLoop } from '@/analysis/scheduling';
import type { Point } from '@/domain/common/geometry';
import { fromRimSpace, getChordPoint, type Chord, type CoinRim } from '@/domain/tire/coinGeometry';

import { sampleColor, sampleSegment, type Color } from './colors';
import { findPeakIndices, interpolatePeak } from './peaks';

/** Returns how far `color` differs from rubber in the way that metal does: 0 for rubber, about 1. */
type MetalScorer = (color: Color) => number;

/** Lengths are in rim space, where the coin's radius is 1. */
const RUBBER_POINTS = cross(range(-0.6, 0.61, 0.1), range(1.05, 1.4, 0.08), (x, y) => ({ x, y }));
const METAL_POINTS = cross(range(-0.8, 0.81, 0.1), range(-0.2, 0.31, 0.1), (x, y) => ({ x, y }));
const CHROMA_WEIGHT = 1.5;
/** The least difference, in color levels, between a coin and the rubber in front of it. */
const MIN_METAL_CONTRAST = 12;

const MAP_CELLS_PER_RADIUS = 28;
const MAP_SIDE = 2 * MAP_CELLS_PER_RADIUS + 1;
const CHORD_ANGLES_RAD = range(-0.8, 0.81, 0.08);
const OFFSET_STEP = 0.035;
const CHORD_OFFSETS = range(-0.15, 1, OFFSET_STEP);
/** Positions along a chord, in fractions of its half length. */
const CHORD_POSITIONS = range(-0.9, 0.91, 0.12);
/** The weight of "the segment below the chord is rubber" relative to "the chord is a step". */
const SEGMENT_WEIGHT = 0.5;

const CROSSING_POSITIONS = range(-0.9, 0.91, 0.06);
const CROSSING_REACH = 0.1;
const CROSSING_SAMPLE_COUNT = 21;
/** A step leads to rubber when one of this many samples after it is rubber. */
const RUBBER_SAMPLE_COUNT = 3;
const MIN_STEP = 0.12;
const LINE_TOLERANCE = 0.014;
const MIN_INLIER_FRACTION = 0.45;

function getHalfLength(offset: number): number {
  return Math.sqrt(1 - offset ** 2);
}

function createMetalScorer(image: RgbaImage, rim: CoinRim): MetalScorer | null {
  const samplePoints = (points: Point[]) =>
    points.map((point) => sampleColor(image, fromRimSpace(rim, point)));
  const rubberColors = samplePoints(RUBBER_POINTS);
  const [rubberRed, rubberGreen, rubberBlue] = (['red', 'green', 'blue'] as const).map(
    (channel) => median(rubberColors, (color) => color[channel]) ?? 0,
  );

  /** Metal is lighter than rubber or has another hue. A darker gray is a groove. */
  function computeContrast(color: Color): number {
    const red = color.red - rubberRed;
    const blue = color.blue - rubberBlue;
    const lightness = (red + color.green - rubberGreen + blue) / 3;
    return Math.max(0, lightness) + (CHROMA_WEIGHT * Math.abs(red - blue)) / 2;
  }
  const metalContrast = median(samplePoints(METAL_POINTS), computeContrast) ?? 0;
  if (metalContrast < MIN_METAL_CONTRAST) return null;
  return (color) => computeContrast(color) / metalContrast;
}

/** Returns the metal score, at most 1, on a grid that spans -1 to 1 in rim space. */
function createMetalMap(image: RgbaImage, rim: CoinRim, scoreMetal: MetalScorer): number[][] {
  return range(MAP_SIDE).map((row) => {
    const y = row / MAP_CELLS_PER_RADIUS - 1;
    const ends: [Point, Point] = [fromRimSpace(rim, { x: -1, y }), fromRimSpace(rim, { x: 1, y })];
    return sampleSegment(image, ends, MAP_SIDE).map((color) => Math.min(1, scoreMetal(color)));
  });
}

/** Scores each chord at `angleRad` by the step across it, and by the rubber below it. */
function scoreChords(metalMap: number[][], angleRad: number) {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const metalMeans = CHORD_OFFSETS.map((offset) => {
    const halfLength = getHalfLength(offset);
    let sum = 0;
    for (const position of CHORD_POSITIONS) {
      const x = position * halfLength * cos - offset * sin;
      const y = position * halfLength * sin + offset * cos;
      const row = metalMap[Math.round((y + 1) * MAP_CELLS_PER_RADIUS)];
      sum += row[Math.round((x + 1) * MAP_CELLS_PER_RADIUS)];
    }
    return sum / CHORD_POSITIONS.length;
  });

  let rubberArea = 0;
  return range(CHORD_OFFSETS.length - 2, 0, -1).map((index) => {
    const offset = CHORD_OFFSETS[index];
    const halfLength = getHalfLength(offset);
    rubberArea += (1 - 2 * metalMeans[index + 1]) * 2 * halfLength * OFFSET_STEP;
    const step = metalMeans[index - 1] - metalMeans[index + 1];
    return { angleRad, offset, score: step * Math.sqrt(halfLength) + SEGMENT_WEIGHT * rubberArea };
  });
}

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
function fitLine(points: readonly Point[]) {
  const halfCount = Math.floor(points.length / 2);
  const lines = cross(points.slice(0, halfCount), points.slice(halfCount), (left, right) => {
    const slope = (right.y - left.y) / (right.x - left.x);
    const intercept = left.y - slope * left.x;
    const inliers = points.filter(
      ({ x, y }) => Math.abs(intercept + slope * x - y) < LINE_TOLERANCE,
    );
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
export async function findTreadEdge(image: RgbaImage, rim: CoinRim): Promise<Chord | null> {
  const scoreMetal = createMetalScorer(image, rim);
  if (!scoreMetal) return null;
  const metalMap = createMetalMap(image, rim, scoreMetal);
  await yieldToEventLoop();

  const chords = CHORD_ANGLES_RAD.flatMap((angleRad) => scoreChords(metalMap, angleRad));
  const chord = chords.reduce((best, other) => (other.score > best.score ? other : best));
  await yieldToEventLoop();

  const line = fitLine(findCrossings(image, rim, chord, scoreMetal));
  if (!line) return null;
  const tiltRad = Math.atan(line.slope);
  return {
    angleRad: chord.angleRad + tiltRad,
    offset: (chord.offset + line.intercept) * Math.cos(tiltRad),
  };
}
