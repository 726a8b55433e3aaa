import type { Box, Size } from '@/domain/common/geometry';

/** Returns the largest region that is centered in `box` and square in the photo's pixels. */
export function getCenterSquare({ width, height }: Size, box: Box): Box {
  const sidePx = Math.min(box.w * width, box.h * height);
  const w = sidePx / width;
  const h = sidePx / height;
  return { x: box.x + (box.w - w) / 2, y: box.y + (box.h - h) / 2, w, h };
}
