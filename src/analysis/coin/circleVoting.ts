import { range, sort } from 'd3-array';

import type { Point } from '@/domain/common/geometry';

import type { EdgePoint } from './edgePoints';
import { findPeakIndices } from './peaks';

/** Lengths are fractions of the image's side. The range includes coins that are too small. */
export const MIN_RADIUS = 0.09;
export const MAX_RADIUS = 0.38;
/** A center lies at least this far from each border. */
const CENTER_INSET = 0.22;
const CELLS_PER_SIDE = 64;
const CENTER_COUNT = 4;
const MIN_CENTER_DISTANCE = 0.05;
const RADIUS_COUNT = 3;
/** The cosine of the largest angle between a point's normal and its direction from the center. */
const MIN_RADIAL_ALIGNMENT = 0.95;

function accumulateCenterVotes(points: readonly EdgePoint[]): Float32Array {
  const votes = new Float32Array(CELLS_PER_SIDE ** 2);
  const minCell = CENTER_INSET * CELLS_PER_SIDE;
  const maxCell = CELLS_PER_SIDE - minCell;
  // A coin can be lighter or darker than its background, so each point votes on both sides.
  const distances = range(MIN_RADIUS * CELLS_PER_SIDE, MAX_RADIUS * CELLS_PER_SIDE).flatMap(
    (distance) => [distance, -distance],
  );
  for (const { x, y, normalX, normalY, weight } of points) {
    for (let index = 0; index < distances.length; index++) {
      const column = x * CELLS_PER_SIDE + distances[index] * normalX;
      const row = y * CELLS_PER_SIDE + distances[index] * normalY;
      if (column < minCell || column > maxCell || row < minCell || row > maxCell) continue;
      votes[(row | 0) * CELLS_PER_SIDE + (column | 0)] += weight;
    }
  }
  return votes;
}

/** Returns the points at which the normals of most `points` meet, the most likely first. */
export function findCenters(points: readonly EdgePoint[]): Point[] {
  const votes = accumulateCenterVotes(points);
  const corners = range(votes.length - CELLS_PER_SIDE - 1)
    .filter((index) => votes[index] > 0)
    .map((index) => ({
      x: ((index % CELLS_PER_SIDE) + 1) / CELLS_PER_SIDE,
      y: (Math.floor(index / CELLS_PER_SIDE) + 1) / CELLS_PER_SIDE,
      voteSum:
        votes[index] +
        votes[index + 1] +
        votes[index + CELLS_PER_SIDE] +
        votes[index + CELLS_PER_SIDE + 1],
    }))
    .sort((first, second) => second.voteSum - first.voteSum);

  const centers: Point[] = [];
  for (const { x, y } of corners) {
    if (centers.length === CENTER_COUNT) break;
    const isDistinct = centers.every(
      (center) => Math.hypot(center.x - x, center.y - y) > MIN_CENTER_DISTANCE,
    );
    if (isDistinct) centers.push({ x, y });
  }
  return centers;
}

/** Returns the `points` in reach of `center` whose normals have at least `minAlignment` with it. */
export function selectRadialPoints(
  points: readonly EdgePoint[],
  center: Point,
  minAlignment: number,
): EdgePoint[] {
  return points.filter((point) => {
    const x = point.x - center.x;
    const y = point.y - center.y;
    const distance = Math.sqrt(x * x + y * y);
    const isAligned = Math.abs(x * point.normalX + y * point.normalY) > minAlignment * distance;
    return isAligned && distance < MAX_RADIUS;
  });
}

/** Returns the radii of the circles around `center` that most `points` lie on. */
export function findRadii(points: readonly EdgePoint[], center: Point): number[] {
  const votes = new Float32Array(CELLS_PER_SIDE);
  for (const { x, y, weight } of selectRadialPoints(points, center, MIN_RADIAL_ALIGNMENT)) {
    votes[Math.round(Math.hypot(x - center.x, y - center.y) * CELLS_PER_SIDE)] += weight;
  }
  return sort(findPeakIndices(votes), (index) => -votes[index])
    .map((index) => index / CELLS_PER_SIDE)
    .filter((radius) => radius >= MIN_RADIUS)
    .slice(0, RADIUS_COUNT);
}
