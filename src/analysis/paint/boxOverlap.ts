import type { Box } from '@/domain/geometry';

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
