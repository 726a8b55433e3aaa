import { cross, range } from 'd3-array';

import type { RgbaImage } from '@/analysis/image/types';
import { computeMedian } from '@/analysis/median';
import type { Point } from '@/domain/common/geometry';
import { fromRimSpace, type CoinRim } from '@/domain/tire/coinGeometry';

import { sampleColor, type Color } from './colors';

/** Maps a color to 0 for the rubber in front of the coin, and to about 1 for the coin's face. */
export type MetalScorer = (color: Color) => number;

/** Points in rim space, where the coin's radius is 1. */
const RUBBER_POINTS = cross(range(-0.6, 0.61, 0.1), range(1.05, 1.4, 0.08), (x, y) => ({ x, y }));
const METAL_POINTS = cross(range(-0.8, 0.81, 0.1), range(-0.2, 0.31, 0.1), (x, y) => ({ x, y }));
const CHROMA_WEIGHT = 0.75;
/** The least difference, in color levels, between a coin and the rubber in front of it. */
const MIN_METAL_CONTRAST = 12;

/** Returns null when the inside of `rim` looks like the rubber below it. */
export function createMetalScorer(image: RgbaImage, rim: CoinRim): MetalScorer | null {
  const samplePoints = (points: Point[]) =>
    points.map((point) => sampleColor(image, fromRimSpace(rim, point)));
  const rubberColors = samplePoints(RUBBER_POINTS);
  const [rubberRed, rubberGreen, rubberBlue] = (['red', 'green', 'blue'] as const).map((channel) =>
    computeMedian(rubberColors.map((color) => color[channel])),
  );

  const metalColors = samplePoints(METAL_POINTS);
  const computeLightness = ({ red, green, blue }: Color) =>
    (red - rubberRed + green - rubberGreen + blue - rubberBlue) / 3;
  // Beside a light coin, a dark gray is a groove. A polished coin can be darker than the rubber.
  const isCoinLight = computeMedian(metalColors.map(computeLightness)) > MIN_METAL_CONTRAST;

  function computeContrast(color: Color): number {
    const lightness = computeLightness(color);
    const chroma = Math.abs(color.red - rubberRed - (color.blue - rubberBlue));
    return Math.max(lightness, isCoinLight ? 0 : -lightness) + CHROMA_WEIGHT * chroma;
  }
  const metalContrast = computeMedian(metalColors.map(computeContrast));
  if (metalContrast < MIN_METAL_CONTRAST) return null;
  return (color) => computeContrast(color) / metalContrast;
}
