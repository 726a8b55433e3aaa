import { BYTES_PER_PIXEL, type RgbaImage } from '@/analysis/image/types';
import { yieldToEventLoop } from '@/analysis/scheduling';

import type { WeightedPoint } from './fitEllipse';

/** A point of locally maximal contrast, with the unit normal of its contour. */
export interface EdgePoint extends WeightedPoint {
  normalX: number;
  normalY: number;
}

interface Gradients {
  x: Float32Array;
  y: Float32Array;
  magnitudes: Float32Array;
}

/** Averaging blocks of this side hides the rubber's grain and the coin's lettering. */
const BLOCK_SIDE_PX = 3;
const CHANNEL_COUNT = 3;
/** The sum of the Sobel kernel's positive taps. */
const SOBEL_GAIN = 4;
/** Contrasts are steps in color levels (0–255). A stronger step than the full one counts no more. */
const MIN_CONTRAST = 8;
const FULL_CONTRAST = 50;
const CONTRAST_EXPONENT = 0.75;
const MAX_POINT_COUNT = 1800;

/** Returns the mean of one channel in each block of the square `image`. */
function downsampleChannel({ data, width }: RgbaImage, channel: number, side: number) {
  const means = new Float32Array(side * side);
  const rowStep = width * BYTES_PER_PIXEL;
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      let offset = (row * rowStep + column * BYTES_PER_PIXEL) * BLOCK_SIDE_PX + channel;
      let sum = 0;
      for (let blockRow = 0; blockRow < BLOCK_SIDE_PX; blockRow++, offset += rowStep) {
        sum += data[offset] + data[offset + BYTES_PER_PIXEL] + data[offset + 2 * BYTES_PER_PIXEL];
      }
      means[row * side + column] = sum / (BLOCK_SIDE_PX * BLOCK_SIDE_PX);
    }
  }
  return means;
}

/** Writes the Sobel gradient of `values` wherever it exceeds the one that `gradients` holds. */
function mergeGradients(gradients: Gradients, values: Float32Array, side: number): void {
  for (let row = 1; row < side - 1; row++) {
    for (let index = row * side + 1; index < (row + 1) * side - 1; index++) {
      const falling = values[index + side + 1] - values[index - side - 1];
      const rising = values[index - side + 1] - values[index + side - 1];
      const x = (falling + rising + 2 * (values[index + 1] - values[index - 1])) / SOBEL_GAIN;
      const y = (falling - rising + 2 * (values[index + side] - values[index - side])) / SOBEL_GAIN;
      const magnitude = Math.sqrt(x * x + y * y);
      if (magnitude <= gradients.magnitudes[index]) continue;
      gradients.x[index] = x;
      gradients.y[index] = y;
      gradients.magnitudes[index] = magnitude;
    }
  }
}

function suppressNonMaxima({ x, y, magnitudes }: Gradients, side: number): EdgePoint[] {
  const points: EdgePoint[] = [];
  for (let index = 0; index < magnitudes.length; index++) {
    const magnitude = magnitudes[index];
    if (magnitude < MIN_CONTRAST) continue;
    const normalX = x[index] / magnitude;
    const normalY = y[index] / magnitude;
    const step = Math.round(normalY) * side + Math.round(normalX);
    if (magnitude < magnitudes[index - step] || magnitude <= magnitudes[index + step]) continue;
    points.push({
      x: ((index % side) + 0.5) / side,
      y: (Math.floor(index / side) + 0.5) / side,
      weight: Math.min(1, magnitude / FULL_CONTRAST) ** CONTRAST_EXPONENT,
      normalX,
      normalY,
    });
  }
  return points;
}

/** Returns the strongest edge points of the square `image`, in fractions of its side. */
export async function findEdgePoints(image: RgbaImage): Promise<EdgePoint[]> {
  const side = Math.floor(image.width / BLOCK_SIDE_PX);
  const gradients = {
    x: new Float32Array(side * side),
    y: new Float32Array(side * side),
    magnitudes: new Float32Array(side * side),
  };
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    mergeGradients(gradients, downsampleChannel(image, channel, side), side);
    await yieldToEventLoop();
  }
  const points = suppressNonMaxima(gradients, side);
  await yieldToEventLoop();
  return points.sort((first, second) => second.weight - first.weight).slice(0, MAX_POINT_COUNT);
}
