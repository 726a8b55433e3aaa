import { quantile } from 'd3-array';

import { BYTES_PER_PIXEL, type RgbaImage } from '@/analysis/image/types';
import { toPixelRectangle, type Box } from '@/domain/common/geometry';
import type { DepthClass } from '@/domain/paint/paint';

/** Rows, and as many columns, that are searched for the scratch. */
const SCAN_LINE_COUNT = 12;
/** Distance from a scratch pixel to the paint that it is compared with. */
const PAINT_DISTANCE_PX = 4;
/** A scratch is as deep as its deeper parts; the top third of crossings may be trim or glints. */
const DEPTH_QUANTILE = 0.65;
/** Chosen on simulated scratches of the validation split. */
const MIN_BASE_COAT_OPACITY = 0.14;
const MIN_PRIMER_OPACITY = 0.33;

/**
 * Returns how completely (0–1) the pixel at `byteOffset` hides the paint `paintByteOffset` to
 * either side: its contrast as a fraction of the contrast that white or black would have. A pixel
 * that differs from one side only is the edge of a reflection and returns 0.
 */
function measureOpacity(data: Uint8Array, byteOffset: number, paintByteOffset: number): number {
  let contrast = 0;
  let paintSum = 0;
  for (let index = byteOffset; index < byteOffset + 3; index++) {
    const before = data[index - paintByteOffset];
    const after = data[index + paintByteOffset];
    const lighter = before > after ? before : after;
    const darker = before > after ? after : before;
    if (data[index] > lighter) contrast += data[index] - lighter;
    if (data[index] < darker) contrast += darker - data[index];
    paintSum += (before + after) / 2;
  }
  return contrast / Math.max(paintSum, 3 * 255 - paintSum);
}

/** One image axis: the pixel range of a box along it, and the byte distance between pixels. */
interface Axis {
  start: number;
  end: number;
  byteStride: number;
}

function createAxis(start: number, length: number, imageLength: number, byteStride: number): Axis {
  return {
    start: Math.max(start, PAINT_DISTANCE_PX),
    end: Math.min(start + length, imageLength - PAINT_DISTANCE_PX),
    byteStride,
  };
}

/** Returns the peak opacity on each of `SCAN_LINE_COUNT` lines that run `along` an axis. */
function measureCrossings(data: Uint8Array, along: Axis, across: Axis): number[] {
  const lineSpacing = (across.end - across.start) / SCAN_LINE_COUNT;
  const paintByteOffset = PAINT_DISTANCE_PX * along.byteStride;
  return Array.from({ length: SCAN_LINE_COUNT }, (_, lineIndex) => {
    const linePosition = Math.floor(across.start + (lineIndex + 0.5) * lineSpacing);
    let peakOpacity = 0;
    for (let position = along.start; position < along.end; position++) {
      const byteOffset = linePosition * across.byteStride + position * along.byteStride;
      peakOpacity = Math.max(peakOpacity, measureOpacity(data, byteOffset, paintByteOffset));
    }
    return peakOpacity;
  });
}

/**
 * Estimates the depth of the scratch in `box`. A scuffed clear coat is a haze through which the
 * paint shows, a cut base coat hides part of its color, and primer or metal replaces it.
 */
export function classifyScratchDepth(image: RgbaImage, box: Box): DepthClass {
  const { left, top, width, height } = toPixelRectangle(box, image);
  const horizontal = createAxis(left, width, image.width, BYTES_PER_PIXEL);
  const vertical = createAxis(top, height, image.height, BYTES_PER_PIXEL * image.width);
  const opacities = [
    ...measureCrossings(image.data, horizontal, vertical),
    ...measureCrossings(image.data, vertical, horizontal),
  ];
  const opacity = quantile(opacities, DEPTH_QUANTILE) ?? 0;
  if (opacity >= MIN_PRIMER_OPACITY) return 'primer/metal';
  return opacity >= MIN_BASE_COAT_OPACITY ? 'base-coat' : 'clear-coat';
}
