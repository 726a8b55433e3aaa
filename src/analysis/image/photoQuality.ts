import { cross, descending, range, sort, sum } from 'd3-array';

import { computeMedian } from '@/analysis/median';
import { yieldToEventLoop } from '@/analysis/scheduling';
import type { PhotoQualityIssue } from '@/domain/capture/photo';
import type { Point, Rectangle } from '@/domain/common/geometry';

import { BYTES_PER_PIXEL, type RgbaImage } from './types';

const TILES_PER_SIDE = 6;
const TILES_PER_BLOCK = 12;
const SAMPLE_STRIDE_PX = 3;
const FINE_RADIUS_PX = 1;
const COARSE_RADIUS_PX = 8;
/** Only the sharpest and the brightest tiles count, because smooth or black surfaces are normal. */
const SCORED_TILE_COUNT = 4;

const MIN_BRIGHTNESS = 40;
/** From this fine variance a photo is sharp, whatever it shows. */
const SHARP_VARIANCE = 80;
/** Below this coarse variance a surface is featureless, and blur cannot be told from smoothness. */
const FEATURELESS_VARIANCE = 2;
/** Sensor noise and 8-bit rounding survive blur, and add up to this much to both variances. */
const MAX_NOISE_VARIANCE = 15;
const ROUNDING_VARIANCE = 1;
/** The factor by which noise alone puts the highest tiles above the median tile. */
const NOISE_PEAK_FACTOR = 1.4;
/** Unlike the variance itself, this ratio does not depend on the contrast of the subject. */
const MIN_FINE_TO_COARSE_RATIO = 0.006;

const PERPENDICULAR_DIRECTIONS: Point[][] = [
  [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ],
  [
    { x: 1, y: 1 },
    { x: 1, y: -1 },
  ],
];
const MAX_MOTION_VARIANCE = 10;
const MAX_ALONG_TO_ACROSS_RATIO = 0.35;
/** A straight edge or groove also has no fine detail along it, but then no coarse detail either. */
const MAX_MOTION_FINE_TO_COARSE_RATIO = 0.015;

interface TileStatistics {
  /** The mean of each pixel's largest channel (0–255). */
  brightness: number;
  fineVariance: number;
  coarseVariance: number;
}

/** Returns the Laplacian of the channel at `byteOffset`, from its neighbors `radiusPx` away. */
function computeLaplacian(
  { data, width }: RgbaImage,
  byteOffset: number,
  radiusPx: number,
): number {
  const columnStep = radiusPx * BYTES_PER_PIXEL;
  const rowStep = columnStep * width;
  const horizontalSum = data[byteOffset - columnStep] + data[byteOffset + columnStep];
  const verticalSum = data[byteOffset - rowStep] + data[byteOffset + rowStep];
  return horizontalSum + verticalSum - 4 * data[byteOffset];
}

function measureTile(image: RgbaImage, tile: Rectangle): TileStatistics {
  const { data, width } = image;
  let sampleCount = 0;
  let brightnessSum = 0;
  let fineSquareSum = 0;
  let coarseSquareSum = 0;
  for (let y = tile.top; y < tile.top + tile.height; y += SAMPLE_STRIDE_PX) {
    for (let x = tile.left; x < tile.left + tile.width; x += SAMPLE_STRIDE_PX) {
      const greenOffset = (y * width + x) * BYTES_PER_PIXEL + 1;
      const fine = computeLaplacian(image, greenOffset, FINE_RADIUS_PX);
      const coarse = computeLaplacian(image, greenOffset, COARSE_RADIUS_PX);
      sampleCount += 1;
      brightnessSum += Math.max(data[greenOffset - 1], data[greenOffset], data[greenOffset + 1]);
      fineSquareSum += fine * fine;
      coarseSquareSum += coarse * coarse;
    }
  }
  // A Laplacian has zero mean, so its variance is its mean square.
  return {
    brightness: brightnessSum / sampleCount,
    fineVariance: fineSquareSum / sampleCount,
    coarseVariance: coarseSquareSum / sampleCount,
  };
}

function listTiles(image: RgbaImage): Rectangle[] {
  const width = Math.floor((image.width - 2 * COARSE_RADIUS_PX) / TILES_PER_SIDE);
  const height = Math.floor((image.height - 2 * COARSE_RADIUS_PX) / TILES_PER_SIDE);
  return cross(range(TILES_PER_SIDE), range(TILES_PER_SIDE), (row, column) => ({
    left: COARSE_RADIUS_PX + column * width,
    top: COARSE_RADIUS_PX + row * height,
    width,
    height,
  }));
}

async function measureTiles(image: RgbaImage): Promise<TileStatistics[]> {
  const tiles: TileStatistics[] = [];
  for (const tile of listTiles(image)) {
    if (tiles.length % TILES_PER_BLOCK === 0) await yieldToEventLoop();
    tiles.push(measureTile(image, tile));
  }
  return tiles;
}

function averageHighest(tileValues: number[]): number {
  return sum(sort(tileValues, descending).slice(0, SCORED_TILE_COUNT)) / SCORED_TILE_COUNT;
}

function averageHighestTiles(tiles: TileStatistics[], key: keyof TileStatistics): number {
  return averageHighest(tiles.map((tile) => tile[key]));
}

function isDark(tiles: TileStatistics[]): boolean {
  return averageHighestTiles(tiles, 'brightness') < MIN_BRIGHTNESS;
}

function estimateNoiseVariance(tiles: TileStatistics[]): number {
  const medianVariance = computeMedian(tiles.map((tile) => tile.fineVariance));
  return Math.min(NOISE_PEAK_FACTOR * medianVariance + ROUNDING_VARIANCE, MAX_NOISE_VARIANCE);
}

function isOutOfFocus(tiles: TileStatistics[]): boolean {
  const noiseVariance = estimateNoiseVariance(tiles);
  const fineVariance = averageHighestTiles(tiles, 'fineVariance') - noiseVariance;
  const coarseVariance = averageHighestTiles(tiles, 'coarseVariance') - noiseVariance;
  if (fineVariance >= SHARP_VARIANCE || coarseVariance < FEATURELESS_VARIANCE) return false;
  return fineVariance / coarseVariance < MIN_FINE_TO_COARSE_RATIO;
}

/** Returns the variance of the second difference along `direction`, in the most detailed tiles. */
function measureDetail(image: RgbaImage, direction: Point, radiusPx: number): number {
  const { data, width } = image;
  const step = (direction.y * width + direction.x) * radiusPx * BYTES_PER_PIXEL;
  const variances = listTiles(image).map((tile) => {
    let sampleCount = 0;
    let squareSum = 0;
    for (let y = tile.top; y < tile.top + tile.height; y += SAMPLE_STRIDE_PX) {
      for (let x = tile.left; x < tile.left + tile.width; x += SAMPLE_STRIDE_PX) {
        const greenOffset = (y * width + x) * BYTES_PER_PIXEL + 1;
        const difference =
          data[greenOffset - step] + data[greenOffset + step] - 2 * data[greenOffset];
        sampleCount += 1;
        squareSum += difference * difference;
      }
    }
    return squareSum / sampleCount;
  });
  return averageHighest(variances) / (direction.x ** 2 + direction.y ** 2);
}

/** Camera shake erases the fine detail along one direction, and leaves it across that direction. */
async function hasMotionBlur(image: RgbaImage): Promise<boolean> {
  for (const directions of PERPENDICULAR_DIRECTIONS) {
    await yieldToEventLoop();
    const [along, across] = sort(
      directions.map((direction) => ({
        direction,
        variance: measureDetail(image, direction, FINE_RADIUS_PX),
      })),
      ({ variance }) => variance,
    );
    if (
      along.variance < MAX_MOTION_VARIANCE &&
      along.variance < MAX_ALONG_TO_ACROSS_RATIO * across.variance &&
      along.variance <
        MAX_MOTION_FINE_TO_COARSE_RATIO * measureDetail(image, along.direction, COARSE_RADIUS_PX)
    ) {
      return true;
    }
  }
  return false;
}

/** Darkness takes precedence, because a dark photo also lacks detail. */
export async function findPhotoQualityIssue(image: RgbaImage): Promise<PhotoQualityIssue | null> {
  const tiles = await measureTiles(image);
  if (isDark(tiles)) return 'dark';
  return isOutOfFocus(tiles) || (await hasMotionBlur(image)) ? 'blurry' : null;
}
