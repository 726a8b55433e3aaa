import type { Box } from '@/domain/common/geometry';

/** Converts `box` from fractions of `region` to fractions of the photo that contains `region`. */
export function mapBoxFromRegion(box: Box, region: Box): Box {
  return {
    x: region.x + box.x * region.w,
    y: region.y + box.y * region.h,
    w: box.w * region.w,
    h: box.h * region.h,
  };
}

/** The inverse of `mapBoxFromRegion`. */
export function mapBoxToRegion(box: Box, region: Box): Box {
  return {
    x: (box.x - region.x) / region.w,
    y: (box.y - region.y) / region.h,
    w: box.w / region.w,
    h: box.h / region.h,
  };
}

/** Moves each edge of `box` outward by `margin`, as far as the photo's edges allow. */
export function expandBox(box: Box, margin: number): Box {
  const x = Math.max(0, box.x - margin);
  const y = Math.max(0, box.y - margin);
  return {
    x,
    y,
    w: Math.min(1, box.x + box.w + margin) - x,
    h: Math.min(1, box.y + box.h + margin) - y,
  };
}
