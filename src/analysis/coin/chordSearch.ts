import { range } from 'd3-array';

import type { RgbaImage } from '@/analysis/image/types';
import { yieldToEventLoop } from '@/analysis/scheduling';
import type { Point } from '@/domain/common/geometry';
import { fromRimSpace, type Chord, type CoinRim } from '@/domain/tire/coinGeometry';

import { sampleSegment } from './colors';
import type { MetalScorer } from './metalScore';

const MAP_CELLS_PER_RADIUS = 28;
const MAP_SIDE = 2 * MAP_CELLS_PER_RADIUS + 1;
const CHORD_ANGLES_RAD = range(-0.8, 0.81, 0.08);
const OFFSET_STEP = 0.035;
const CHORD_OFFSETS = range(-0.15, 1, OFFSET_STEP);
/** Positions along a chord, in fractions of its half length. */
const CHORD_POSITIONS = range(-0.9, 0.91, 0.12);

/** Weights relative to the step across a chord: rubber below it, no outline below it, its tilt. */
const SEGMENT_WEIGHT = 0.5;
const GAP_WEIGHT = 1;
const TILT_WEIGHT = 0.3;
/** From this value of `measureOutline`, a sector of the rim is more likely visible than hidden. */
const VISIBLE_OUTLINE = 0.35;

export function getHalfLength(offset: number): number {
  return Math.sqrt(1 - offset ** 2);
}

/** Returns the metal score, at most 1, on a grid that spans -1 to 1 in rim space. */
function createMetalMap(image: RgbaImage, rim: CoinRim, scoreMetal: MetalScorer): number[][] {
  return range(MAP_SIDE).map((row) => {
    const y = row / MAP_CELLS_PER_RADIUS - 1;
    const ends: [Point, Point] = [fromRimSpace(rim, { x: -1, y }), fromRimSpace(rim, { x: 1, y })];
    return sampleSegment(image, ends, MAP_SIDE).map((color) => Math.min(1, scoreMetal(color)));
  });
}

/** Scores each chord at `angleRad` by the step across it, and by what lies below it. */
function scoreChords(metalMap: number[][], outline: number[], angleRad: number) {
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

  const sectorRad = (2 * Math.PI) / outline.length;
  const sectorOffsets = outline.map((_, sector) => Math.sin((sector + 0.5) * sectorRad - angleRad));

  let rubberArea = 0;
  return range(CHORD_OFFSETS.length - 2, 0, -1).map((index) => {
    const offset = CHORD_OFFSETS[index];
    const halfLength = getHalfLength(offset);
    rubberArea += (1 - 2 * metalMeans[index + 1]) * 2 * halfLength * OFFSET_STEP;
    const step = metalMeans[index - 1] - metalMeans[index + 1];
    let gapRad = 0;
    for (let sector = 0; sector < outline.length; sector++) {
      if (sectorOffsets[sector] > offset) gapRad += (VISIBLE_OUTLINE - outline[sector]) * sectorRad;
    }
    const score =
      step * Math.sqrt(halfLength) +
      SEGMENT_WEIGHT * rubberArea +
      GAP_WEIGHT * gapRad -
      TILT_WEIGHT * angleRad ** 2;
    return { angleRad, offset, score };
  });
}

/** Returns the chord that best separates the coin's face from the rubber, to about 0.03 radii. */
export async function searchChord(
  image: RgbaImage,
  rim: CoinRim,
  outline: number[],
  scoreMetal: MetalScorer,
): Promise<Chord> {
  const metalMap = createMetalMap(image, rim, scoreMetal);
  await yieldToEventLoop();
  return CHORD_ANGLES_RAD.flatMap((angleRad) => scoreChords(metalMap, outline, angleRad)).reduce(
    (best, other) => (other.score > best.score ? other : best),
  );
}
