import { max, range } from 'd3-array';

import type { RgbaImage } from '@/analysis/image/types';
import { computeMedian } from '@/analysis/median';
import type { Point } from '@/domain/common/geometry';
import { fromRimSpace, toRimSpace, type Chord, type CoinRim } from '@/domain/tire/coinGeometry';

import { computeColorDistance, sampleSegment } from './colors';
import { fitEllipse } from './fitEllipse';
import { findPeakIndices, interpolatePeak } from './peaks';

const RAY_COUNT = 90;
/** Lengths are in radii. Each ray crosses the approximate rim between these two. */
const RAY_START = 0.9;
const RAY_END = 1.14;
const RAY_SAMPLE_COUNT = 25;
const MIN_CONTRAST = 8;
/** The coin's raised border has an inner contour too, so the outermost strong step is taken. */
const MIN_RELATIVE_CONTRAST = 0.4;
const CHORD_CLEARANCE = 0.04;
const TOLERANCES = [0.08, 0.06, 0.04, 0.035, 0.035];
/** Low points count more: they border the hidden part, and the top includes the coin's side. */
const HEIGHT_WEIGHT_EXPONENT = 1.5;
const CIRCLE_WEIGHT = 1.5;

function findOutlinePoint(image: RgbaImage, rim: CoinRim, direction: Point): Point[] {
  const getRayPoint = (radius: number) =>
    fromRimSpace(rim, { x: radius * direction.x, y: radius * direction.y });
  const ray: [Point, Point] = [getRayPoint(RAY_START), getRayPoint(RAY_END)];
  const colors = sampleSegment(image, ray, RAY_SAMPLE_COUNT);
  // `contrasts[index]` is centered on `colors[index + 1]`.
  const contrasts = colors
    .slice(2)
    .map((color, index) => computeColorDistance(color, colors[index]));
  const minContrast = Math.max(MIN_CONTRAST, MIN_RELATIVE_CONTRAST * (max(contrasts) ?? 0));
  return findPeakIndices(contrasts)
    .filter((index) => contrasts[index] >= minContrast)
    .slice(-1)
    .map((index) => (interpolatePeak(contrasts, index) + 1) / (RAY_SAMPLE_COUNT - 1))
    .map((fraction) => getRayPoint(RAY_START + fraction * (RAY_END - RAY_START)));
}

function measureRimRadius(rim: CoinRim, point: Point): number {
  const { x, y } = toRimSpace(rim, point);
  return Math.hypot(x, y);
}

/** Fits `approximateRim` to the coin's outline above `chord`, to a fraction of a pixel. */
export function refineRim(image: RgbaImage, approximateRim: CoinRim, chord: Chord): CoinRim | null {
  const points = range(0, 2 * Math.PI, (2 * Math.PI) / RAY_COUNT)
    .filter((angleRad) => Math.sin(angleRad - chord.angleRad) < chord.offset - CHORD_CLEARANCE)
    .flatMap((angleRad) =>
      findOutlinePoint(image, approximateRim, { x: Math.cos(angleRad), y: Math.sin(angleRad) }),
    );

  const heightWeights = points.map((point) =>
    Math.exp(HEIGHT_WEIGHT_EXPONENT * toRimSpace(approximateRim, point).y),
  );

  let rim = approximateRim;
  for (const tolerance of TOLERANCES) {
    const radii = points.map((point) => measureRimRadius(rim, point));
    const medianRadius = computeMedian(radii);
    const weightedPoints = points.map(({ x, y }, index) => ({
      x,
      y,
      weight: heightWeights[index] * (1 - ((radii[index] - medianRadius) / tolerance) ** 2),
    }));
    const fittedRim = fitEllipse(weightedPoints, rim, CIRCLE_WEIGHT);
    if (!fittedRim) return null;
    rim = fittedRim;
  }
  return rim;
}
