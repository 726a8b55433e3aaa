import { greatest, range } from 'd3-array';

import { BYTES_PER_PIXEL, type RgbaImage } from '@/analysis/image/types';
import type { Box } from '@/domain/common/geometry';

const SAMPLES_PER_LINE = 32;
const GREEN_BYTE_OFFSET = 1;
/** A bar is black, white, or the gray of a dark or light theme. */
const MAX_DARK_BAR_LEVEL = 40;
const MIN_LIGHT_BAR_LEVEL = 235;
/** Allows for compression, but not for the shading of a real panel. */
const MAX_BAR_LEVEL_DIFFERENCE = 3;
/** Resizing blends a bar into this many lines of the picture. */
const EDGE_LINE_COUNT = 3;
/** A picture starts across its whole width, whereas a clipped shadow or highlight tapers off. */
const MAX_EDGE_BAR_FRACTION = 0.5;
/** Anything smaller is a mark on a flat panel, not a picture between bars. */
const MIN_CONTENT_FRACTION = 0.15;

/** The lines from `start` up to, but without, `end`. */
interface LineRange {
  start: number;
  end: number;
}

/** Returns the green level of `SAMPLES_PER_LINE` evenly spaced pixels of a row or column. */
type LineSampler = (lineIndex: number) => number[];

function createLineSampler(
  data: Uint8Array,
  linePixelStride: number,
  samplePixelStride: number,
  { start, end }: LineRange,
): LineSampler {
  const pixelOffsets = range(SAMPLES_PER_LINE).map(
    (index) =>
      Math.floor(start + ((index + 0.5) * (end - start)) / SAMPLES_PER_LINE) * samplePixelStride,
  );
  return (lineIndex) =>
    pixelOffsets.map(
      (offset) =>
        data[(lineIndex * linePixelStride + offset) * BYTES_PER_PIXEL + GREEN_BYTE_OFFSET],
    );
}

function measureFractionAtLevel(levels: readonly number[], barLevel: number): number {
  const matches = levels.filter((level) => Math.abs(level - barLevel) <= MAX_BAR_LEVEL_DIFFERENCE);
  return matches.length / levels.length;
}

function isBarLine(levels: readonly number[]): boolean {
  const [level] = levels;
  const hasBarLevel = level <= MAX_DARK_BAR_LEVEL || level >= MIN_LIGHT_BAR_LEVEL;
  return hasBarLevel && measureFractionAtLevel(levels, level) === 1;
}

function findRangesBetweenBars(sampleLine: LineSampler, lineCount: number): LineRange[] {
  const ranges: LineRange[] = [];
  for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
    if (isBarLine(sampleLine(lineIndex))) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.end === lineIndex) lastRange.end++;
    else ranges.push({ start: lineIndex, end: lineIndex + 1 });
  }
  return ranges;
}

/** Returns the longest range between bars. Shorter ones hold a status bar, a caption or buttons. */
function findContentRange(sampleLine: LineSampler, lineCount: number): LineRange {
  const longest = greatest(
    findRangesBetweenBars(sampleLine, lineCount),
    ({ start, end }) => end - start,
  );
  if (!longest || longest.end - longest.start < MIN_CONTENT_FRACTION * lineCount) {
    return { start: 0, end: lineCount };
  }
  const isEdge = (barIndex: number, contentIndex: number) =>
    measureFractionAtLevel(sampleLine(contentIndex), sampleLine(barIndex)[0]) <=
    MAX_EDGE_BAR_FRACTION;
  const { start, end } = longest;
  return {
    start: start > 0 && isEdge(start - 1, start + EDGE_LINE_COUNT) ? start : 0,
    end: end < lineCount && isEdge(end, end - 1 - EDGE_LINE_COUNT) ? end : lineCount,
  };
}

/** Returns the part of `image` inside the bars of a screenshot: the whole image if it has none. */
export function findContentBox({ data, width, height }: RgbaImage): Box {
  const sampleRow = createLineSampler(data, width, 1, { start: 0, end: width });
  const rows = findContentRange(sampleRow, height);
  const columns = findContentRange(createLineSampler(data, 1, width, rows), width);
  return {
    x: columns.start / width,
    y: rows.start / height,
    w: (columns.end - columns.start) / width,
    h: (rows.end - rows.start) / height,
  };
}
