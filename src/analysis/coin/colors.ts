import { BYTES_PER_PIXEL, type RgbaImage } from '@/analysis/image/types';
import type { Point } from '@/domain/common/geometry';
import { clamp } from '@/domain/common/numbers';

export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** Interpolates the square `image` bilinearly at `point`, in fractions of its side. */
export function sampleColor({ data, width }: RgbaImage, point: Point): Color {
  const x = clamp(point.x * width - 0.5, 0, width - 2);
  const y = clamp(point.y * width - 0.5, 0, width - 2);
  const column = x | 0;
  const row = y | 0;
  const topLeft = (row * width + column) * BYTES_PER_PIXEL;
  const rowStep = width * BYTES_PER_PIXEL;

  function interpolateChannel(top: number): number {
    const bottom = top + rowStep;
    const upper = data[top] + (x - column) * (data[top + BYTES_PER_PIXEL] - data[top]);
    const lower = data[bottom] + (x - column) * (data[bottom + BYTES_PER_PIXEL] - data[bottom]);
    return upper + (y - row) * (lower - upper);
  }
  return {
    red: interpolateChannel(topLeft),
    green: interpolateChannel(topLeft + 1),
    blue: interpolateChannel(topLeft + 2),
  };
}

/** Returns `sampleCount` evenly spaced colors from `start` to `end`, both included. */
export function sampleSegment(
  image: RgbaImage,
  [start, end]: [Point, Point],
  sampleCount: number,
): Color[] {
  const stepX = (end.x - start.x) / (sampleCount - 1);
  const stepY = (end.y - start.y) / (sampleCount - 1);
  return Array.from({ length: sampleCount }, (_, index) =>
    sampleColor(image, { x: start.x + index * stepX, y: start.y + index * stepY }),
  );
}

/** Returns the root mean square of the channels' differences (0–255). */
export function computeColorDistance(first: Color, second: Color): number {
  const red = first.red - second.red;
  const green = first.green - second.green;
  const blue = first.blue - second.blue;
  return Math.sqrt((red * red + green * green + blue * blue) / 3);
}
