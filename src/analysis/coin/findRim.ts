import { greatest, sort, sum } from 'd3-array';

import { yieldToEventLoop } from '@/analysis/scheduling';
import type { CoinRim } from '@/domain/tire/coinGeometry';

import { findCenters, findRadii, MAX_RADIUS, MIN_RADIUS, selectRadialPoints } from './circleVoting';
import type { EdgePoint } from './edgePoints';
import { fitEllipse } from './fitEllipse';

export interface RimCandidate {
  rim: CoinRim;
  /** About the fraction (0–1) of the rim that edge points follow. */
  support: number;
}

const SECTOR_COUNT = 48;
/** The distance from the rim, in fractions of the image's side, at which each fit takes points. */
const TOLERANCES = [0.03, 0.024, 0.018, 0.012];
const SUPPORT_TOLERANCE = 0.012;
const NORMAL_TOLERANCE_RAD = 0.3;
/** The cosine of the largest angle between a point's normal and its direction from a center. */
const MIN_CENTER_ALIGNMENT = 0.8;
const CIRCLE_WEIGHT = 8;
/** The axis ratio of the seeds for a coin that is seen from above or from one side. */
const OBLIQUE_AXIS_RATIO = 0.8;
const TYPICAL_RADIUS = 0.225;
const REGROWN_COUNT = 2;
const MAX_CANDIDATE_COUNT = 2;
const MIN_SUPPORT = 0.27;

/** The sizes of a coin relative to its ring of lettering, or to the core of a bimetallic one. */
const OUTER_SCALES = [1.18, 1.32, 1.46];
const MIN_OUTER_SCALE = 1.12;
const MAX_OUTER_CENTER_SHIFT = 0.09;
const MIN_OUTER_SUPPORT_RATIO = 0.5;

/** Returns the best of `points` in each sector of `rim`, weighted by its closeness. */
function selectInliers(points: readonly EdgePoint[], rim: CoinRim, tolerance: number) {
  const { center, radiusX, radiusY, rotationRad } = rim;
  const cos = Math.cos(rotationRad);
  const sin = Math.sin(rotationRad);
  const inliers = Array.from({ length: SECTOR_COUNT }, () => ({ x: 0, y: 0, weight: 0 }));
  for (const { x, y, normalX, normalY, weight: pointWeight } of points) {
    const u = ((x - center.x) * cos + (y - center.y) * sin) / radiusX;
    const v = ((y - center.y) * cos - (x - center.x) * sin) / radiusY;
    const error = ((Math.sqrt(u * u + v * v) - 1) * radiusX) / tolerance;
    if (error < -1 || error > 1) continue;

    const rimNormalX = (u / radiusX) * cos - (v / radiusY) * sin;
    const rimNormalY = (u / radiusX) * sin + (v / radiusY) * cos;
    const sine = (normalX * rimNormalY - normalY * rimNormalX) / Math.hypot(rimNormalX, rimNormalY);
    const normalError = sine / NORMAL_TOLERANCE_RAD;
    const weight = pointWeight * (1 - error * error) * (1 - normalError * normalError);
    if (weight <= 0) continue;

    const sector =
      Math.floor(((Math.atan2(v, u) + rotationRad) / (2 * Math.PI) + 1) * SECTOR_COUNT) %
      SECTOR_COUNT;
    if (weight > inliers[sector].weight) inliers[sector] = { x, y, weight };
  }
  return inliers;
}

/** Returns how clearly (0–1) `points` outline each sector of `rim`, clockwise from the right. */
export function measureOutline(points: readonly EdgePoint[], rim: CoinRim): number[] {
  return selectInliers(points, rim, SUPPORT_TOLERANCE).map(({ weight }) => weight);
}

/** Counts only unbroken arcs, and favors large, round rims: clutter fits small, flat ones easily. */
function measureSupport(points: readonly EdgePoint[], rim: CoinRim): number {
  const weights = measureOutline(points, rim);
  const arcWeight = sum(weights, (weight, sector) =>
    Math.min(weight, weights[(sector + 1) % SECTOR_COUNT]),
  );
  const prior = Math.sqrt((rim.radiusY / rim.radiusX) * (rim.radiusY / TYPICAL_RADIUS));
  return (prior * arcWeight) / SECTOR_COUNT;
}

/** Fits `seed` to the `points` near it, repeatedly. Returns no candidate when a fit fails. */
function growRim(points: readonly EdgePoint[], seed: CoinRim): RimCandidate[] {
  let rim = seed;
  for (const tolerance of TOLERANCES) {
    const fittedRim = fitEllipse(selectInliers(points, rim, tolerance), rim, CIRCLE_WEIGHT);
    if (!fittedRim || fittedRim.radiusX < MIN_RADIUS || fittedRim.radiusX > MAX_RADIUS) return [];
    rim = fittedRim;
  }
  return [{ rim, support: measureSupport(points, rim) }];
}

/** Returns the rim around `inner` if that is only a ring on the coin's face, else `inner.rim`. */
export function findOuterRim(points: readonly EdgePoint[], inner: RimCandidate): CoinRim {
  const { center, radiusX, radiusY } = inner.rim;
  const radialPoints = selectRadialPoints(points, center, MIN_CENTER_ALIGNMENT);
  const candidates = OUTER_SCALES.flatMap((scale) =>
    growRim(radialPoints, { ...inner.rim, radiusX: scale * radiusX, radiusY: scale * radiusY }),
  ).filter(
    ({ rim, support }) =>
      support >= Math.max(MIN_SUPPORT, MIN_OUTER_SUPPORT_RATIO * inner.support) &&
      rim.radiusY >= MIN_OUTER_SCALE * radiusY &&
      Math.hypot(rim.center.x - center.x, rim.center.y - center.y) <
        MAX_OUTER_CENTER_SHIFT * radiusX,
  );
  return greatest(candidates, ({ support }) => support)?.rim ?? inner.rim;
}

function isSameRim(first: CoinRim, second: CoinRim): boolean {
  const shift = Math.hypot(first.center.x - second.center.x, first.center.y - second.center.y);
  return shift + Math.abs(first.radiusY - second.radiusY) < SUPPORT_TOLERANCE;
}

/** Returns the ellipses that `points` follow, to about 1% of the image's side, the best first. */
export async function findRimCandidates(points: readonly EdgePoint[]): Promise<RimCandidate[]> {
  const candidates: RimCandidate[] = [];
  for (const center of findCenters(points)) {
    await yieldToEventLoop();
    const radialPoints = selectRadialPoints(points, center, MIN_CENTER_ALIGNMENT);
    for (const radius of findRadii(radialPoints, center)) {
      const circle = { center, radiusX: radius, radiusY: radius, rotationRad: 0 };
      candidates.push(...growRim(radialPoints, circle));
    }
  }
  // A seed's center can be so far off that its selection of points lacked part of the rim.
  for (const { rim } of sort(candidates, ({ support }) => -support).slice(0, REGROWN_COUNT)) {
    await yieldToEventLoop();
    const radialPoints = selectRadialPoints(points, rim.center, MIN_CENTER_ALIGNMENT);
    const radiusY = OBLIQUE_AXIS_RATIO * rim.radiusX;
    const obliqueSeeds = [0, Math.PI / 2].map((rotationRad) => ({ ...rim, radiusY, rotationRad }));
    candidates.push(...[rim, ...obliqueSeeds].flatMap((seed) => growRim(radialPoints, seed)));
  }
  const distinct: RimCandidate[] = [];
  for (const candidate of sort(candidates, ({ support }) => -support)) {
    const isDistinct = distinct.every(({ rim }) => !isSameRim(rim, candidate.rim));
    if (isDistinct && candidate.support >= MIN_SUPPORT) distinct.push(candidate);
  }
  return distinct.slice(0, MAX_CANDIDATE_COUNT);
}
