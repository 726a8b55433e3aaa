import { mean, sum } from 'd3-array';

import { yieldToEventLoop } from '@/analysis/scheduling';
import type { Rectangle } from '@/domain/geometry';

import type { RgbaImage } from './types';

export type PhotoQualityIssue = 'blurry' | 'dark';

const BYTES_PER_PIXEL = 4;
const TILES_PER_SIDE = 6;
const SAMPLE_STRIDE_PX = 3;
const FINE_RADIUS_PX = 1;
const COARSE_RADIUS_PX = 4;
/** Only the sharpest and the brightest tiles count, because smooth or black surfaces are normal. */
const SCORED_TILE_COUNT = 4;

// docs/models.md gives the rates at which these thresholds flag sharp, blurred and darkened photos.
const MIN_BRIGHTNESS = 32;
const SHARP_LAPLACIAN_VARIANCE = 20;
const MIN_FINE_TO_COARSE_RATIO = 0.03;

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

async function measureTiles(image: RgbaImage): Promise<TileStatistics[]> {
  const width = Math.floor((image.width - 2 * COARSE_RADIUS_PX) / TILES_PER_SIDE);
  const height = Math.floor((image.height - 2 * COARSE_RADIUS_PX) / TILES_PER_SIDE);
  const tiles: TileStatistics[] = [];
  for (let row = 0; row < TILES_PER_SIDE; row++) {
    if (row % 2 === 0) await yieldToEventLoop();
    for (let column = 0; column < TILES_PER_SIDE; column++) {
      const left = COARSE_RADIUS_PX + column * width;
      const top = COARSE_RADIUS_PX + row * height;
      tiles.push(measureTile(image, { left, top, width, height }));
    }
  }
  return tiles;
}

function selectHighestTiles(tiles: TileStatistics[], key: keyof TileStatistics): TileStatistics[] {
  return [...tiles].sort((a, b) => b[key] - a[key]).slice(0, SCORED_TILE_COUNT);
}

function isDark(tiles: TileStatistics[]): boolean {
  return (
    (mean(selectHighestTiles(tiles, 'brightness'), (tile) => tile.brightness) ?? 0) < MIN_BRIGHTNESS
  );
}

function isBlurry(tiles: TileStatistics[]): boolean {
  const sharpestTiles = selectHighestTiles(tiles, 'fineVariance');
  const fine = sum(sharpestTiles, (tile) => tile.fineVariance) / SCORED_TILE_COUNT;
  const coarse = sum(sharpestTiles, (tile) => tile.coarseVariance) / SCORED_TILE_COUNT;
  return fine < SHARP_LAPLACIAN_VARIANCE && fine < MIN_FINE_TO_COARSE_RATIO * coarse;
}

/** Darkness takes precedence, because a dark photo also lacks detail. */
export async function findPhotoQualityIssue(image: RgbaImage): Promise<PhotoQualityIssue | null> {
  const tiles = await measureTiles(image);
  if (isDark(tiles)) return 'dark';
  return isBlurry(tiles) ? 'blurry' : null;
}
