export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const DEPTH_UNITS = ['mm', '32nds'] as const;
export type DepthUnit = (typeof DEPTH_UNITS)[number];

export const MM_PER_DEPTH_UNIT: Record<DepthUnit, number> = { mm: 1, '32nds': 0.79375 };
const STEPS_PER_DEPTH_UNIT: Record<DepthUnit, number> = { mm: 10, '32nds': 2 };
const KM_PER_DISTANCE_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

export interface OdometerReading {
  odometer: number | null;
  odoUnit: DistanceUnit;
}

/** Converts `depthMm` to `unit`, rounded to 0.1 mm or 0.5/32 in. */
export function convertDepth(depthMm: number, unit: DepthUnit): number {
  const stepsPerUnit = STEPS_PER_DEPTH_UNIT[unit];
  return Math.round((depthMm / MM_PER_DEPTH_UNIT[unit]) * stepsPerUnit) / stepsPerUnit;
}

export function convertDistance(distance: number, from: DistanceUnit, to: DistanceUnit): number {
  return (distance * KM_PER_DISTANCE_UNIT[from]) / KM_PER_DISTANCE_UNIT[to];
}

/** Returns the value of `reading` in whole `unit`, or null when it has none. */
export function convertOdometer(reading: OdometerReading, unit: DistanceUnit): number | null {
  if (reading.odometer === null) return null;
  return Math.round(convertDistance(reading.odometer, reading.odoUnit, unit));
}
