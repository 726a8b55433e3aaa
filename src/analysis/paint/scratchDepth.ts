import { quantileSorted, sort } from 'd3-array';

import { BYTES_PER_PIXEL } from '@/analysis/image/types';
import { toPixelRectangle, type Box } from '@/domain/common/geometry';
import type { DepthClass } from '@/domain/paint/paint';

import { mapBoxToRegion } from './regions';
import type { ScratchCrop } from './scratchCrop';

/** Rows, and as many columns, that are searched for the scratch. */
const SCAN_LINE_COUNT = 12;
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

/** Returns the horizontal and vertical axis of `box`, without pixels that lack paint on one side. */
function createAxes({ image, region, paintDistancePx }: ScratchCrop, box: Box): [Axis, Axis] {
  const { left, top, width, height } = toPixelRectangle(mapBoxToRegion(box, region), image);
  return [
    {
      start: Math.max(left, paintDistancePx),
      end: Math.min(left + width, image.width - paintDistancePx),
      byteStride: BYTES_PER_PIXEL,
    },
    {
      start: Math.max(top, paintDistancePx),
      end: Math.min(top + height, image.height - paintDistancePx),
      byteStride: BYTES_PER_PIXEL * image.width,
    },
  ];
}

/** Returns the peak opacity on each of `SCAN_LINE_COUNT` lines that run `along` an axis. */
function measureCrossings(crop: ScratchCrop, along: Axis, across: Axis): number[] {
  const { data } = crop.image;
  const lineSpacing = (across.end - across.start) / SCAN_LINE_COUNT;
  const paintByteOffset = crop.paintDistancePx * along.byteStride;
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
export function classifyScratchDepth(crop: ScratchCrop, box: Box): DepthClass {
  const [horizontal, vertical] = createAxes(crop, box);
  const opacities = [
    ...measureCrossings(crop, horizontal, vertical),
    ...measureCrossings(crop, vertical, horizontal),
  ];
  const opacity = quantileSorted(sort(opacities), DEPTH_QUANTILE) ?? 0;
  if (opacity >= MIN_PRIMER_OPACITY) return 'primer/metal';
  return opacity >= MIN_BASE_COAT_OPACITY ? 'base-coat' : 'clear-coat';
}
