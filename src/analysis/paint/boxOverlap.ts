import type { Box } from '@/domain/common/geometry';

export function computeArea(box: Box): number {
  return box.w * box.h;
}

function computeIntersectionArea(first: Box, second: Box): number {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Returns the intersection over union (0–1) of two boxes. */
export function computeIou(first: Box, second: Box): number {
  const intersectionArea = computeIntersectionArea(first, second);
  return intersectionArea / (computeArea(first) + computeArea(second) - intersectionArea);
}

/** Returns the fraction (0–1) of the smaller box that lies inside the larger one. */
export function computeContainment(first: Box, second: Box): number {
  return computeIntersectionArea(first, second) / Math.min(computeArea(first), computeArea(second));
}

/** Returns the smallest box that contains both boxes. */
export function encloseBoxes(first: Box, second: Box): Box {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(first.x + first.w, second.x + second.w) - x,
    h: Math.max(first.y + first.h, second.y + second.h) - y,
  };
}

export function hasOverlap(first: Box, second: Box): boolean {
  return computeIntersectionArea(first, second) > 0;
}
