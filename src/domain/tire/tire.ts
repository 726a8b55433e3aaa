import { convertDepth, MM_PER_DEPTH_UNIT, type DepthUnit } from '../common/units';
import type { OverallStatus } from '../condition/status';

export const TIRE_POSITIONS = ['FL', 'FR', 'RL', 'RR', 'spare'] as const;
export type TirePosition = (typeof TIRE_POSITIONS)[number];
export const ROAD_POSITIONS = ['FL', 'FR', 'RL', 'RR'] as const;
export type RoadPosition = (typeof ROAD_POSITIONS)[number];

export const TREAD_ZONES = ['inner', 'center', 'outer'] as const;
export type TreadZone = (typeof TREAD_ZONES)[number];

/** Whether a coin or a gauge measures one groove, or one in each of `TREAD_ZONES`. */
export const GROOVE_MODES = ['one', 'three'] as const;
export type GrooveMode = (typeof GROOVE_MODES)[number];

/** Ordered from best to worst. */
export const TIRE_SAFETY_LEVELS = ['good', 'fair', 'replace soon', 'unsafe'] as const;
export type TireSafety = (typeof TIRE_SAFETY_LEVELS)[number];

export const UNIFORMITIES = [
  'even',
  'inner wear',
  'outer wear',
  'center wear',
  'edge wear',
] as const;
export type Uniformity = (typeof UNIFORMITIES)[number];

export const PHOTO_SIDES = ['left', 'right'] as const;
export type PhotoSide = (typeof PHOTO_SIDES)[number];

export const MEASUREMENT_METHODS = ['photo', 'coin', 'gauge'] as const;
export type MeasurementMethod = (typeof MEASUREMENT_METHODS)[number];
export const MANUAL_METHODS = ['coin', 'gauge'] as const;
export type ManualMethod = (typeof MANUAL_METHODS)[number];

export const LEGAL_LIMIT_MM = 1.6;
export const GOOD_DEPTH_MM = 4;
/** A typical new passenger tire; it sets the scale of the charts. */
export const NEW_TIRE_DEPTH_MM = 8;
export const DEFAULT_ALERT_THRESHOLD_MM = 3;

const SPREAD_LIMIT_MM = 1;
/** Below this minimum depth a smaller spread already counts as uneven wear. */
const SHALLOW_DEPTH_MM = 3;
const SHALLOW_SPREAD_LIMIT_MM = 0.7;

export const STATUS_BY_SAFETY: Record<TireSafety, OverallStatus> = {
  good: 'ok',
  fair: 'ok',
  'replace soon': 'attention',
  unsafe: 'urgent',
};

export interface TreadDepths {
  innerMm: number;
  centerMm: number;
  outerMm: number;
}

/** Depths as they lie in a photo, with the 80% interval of the lowest of them. */
export interface TreadEstimate {
  leftMm: number;
  centerMm: number;
  rightMm: number;
  lowerBoundMm: number;
  upperBoundMm: number;
}

export interface TreadProfile extends TreadDepths {
  minMm: number;
  uniformity: Uniformity;
}

/** Depths are compared as integer tenths, because `4.1 - 3.1 < 1` in floating point. */
export function toTenths(depthMm: number): number {
  return Math.round(depthMm * 10);
}

export function roundDepth(depthMm: number): number {
  return toTenths(depthMm) / 10;
}

/** Returns true when rounding to `unit` would show `depthMm` as a limit that it is below. */
export function roundsUpToLimit(depthMm: number, unit: DepthUnit): boolean {
  const displayedMm = convertDepth(depthMm, unit) * MM_PER_DEPTH_UNIT[unit];
  return [LEGAL_LIMIT_MM, GOOD_DEPTH_MM]
    .map(toTenths)
    .some((limit) => toTenths(depthMm) < limit && toTenths(displayedMm) >= limit);
}

export function getTireSafety(tire: { minMm: number; alertThresholdMm: number }): TireSafety {
  const minTenths = toTenths(tire.minMm);
  if (minTenths >= toTenths(GOOD_DEPTH_MM)) return 'good';
  if (minTenths >= toTenths(tire.alertThresholdMm)) return 'fair';
  if (minTenths >= toTenths(LEGAL_LIMIT_MM)) return 'replace soon';
  return 'unsafe';
}

export function getUniformity(depths: TreadDepths): Uniformity {
  const inner = toTenths(depths.innerMm);
  const center = toTenths(depths.centerMm);
  const outer = toTenths(depths.outerMm);
  const min = Math.min(inner, center, outer);
  const isShallow = min < toTenths(SHALLOW_DEPTH_MM);
  const spreadLimit = toTenths(isShallow ? SHALLOW_SPREAD_LIMIT_MM : SPREAD_LIMIT_MM);

  if (Math.max(inner, center, outer) - min < spreadLimit) return 'even';
  if (center - Math.max(inner, outer) >= toTenths(SPREAD_LIMIT_MM)) return 'edge wear';
  if (inner === min) return 'inner wear';
  return outer === min ? 'outer wear' : 'center wear';
}

/** Rounds `depths` to 0.1 mm and adds their minimum and wear pattern. */
export function createTreadProfile(depths: TreadDepths): TreadProfile {
  const innerMm = roundDepth(depths.innerMm);
  const centerMm = roundDepth(depths.centerMm);
  const outerMm = roundDepth(depths.outerMm);
  const minMm = Math.min(innerMm, centerMm, outerMm);
  return { innerMm, centerMm, outerMm, minMm, uniformity: getUniformity(depths) };
}

export function orientDepths(estimate: TreadEstimate, innerSide: PhotoSide): TreadDepths {
  const { leftMm, centerMm, rightMm } = estimate;
  return innerSide === 'left'
    ? { innerMm: leftMm, centerMm, outerMm: rightMm }
    : { innerMm: rightMm, centerMm, outerMm: leftMm };
}

export function needsReplacement(safety: TireSafety): boolean {
  return STATUS_BY_SAFETY[safety] !== 'ok';
}

export interface TreadAssessment {
  safety: TireSafety;
  status: OverallStatus | 'uncertain';
}

/** `lowerBoundMm` is the lower end of a photo's interval, and null for a measured depth. */
export function assessTread(
  { minMm, lowerBoundMm }: { minMm: number; lowerBoundMm: number | null },
  alertThresholdMm: number,
): TreadAssessment {
  const safety = getTireSafety({ minMm, alertThresholdMm });
  const status = STATUS_BY_SAFETY[safety];
  const isInDoubt = lowerBoundMm !== null && toTenths(lowerBoundMm) < toTenths(alertThresholdMm);
  return { safety, status: status === 'ok' && isInDoubt ? 'uncertain' : status };
}
