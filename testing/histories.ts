import { computeCondition, type VehicleOverview } from '@/domain/condition/computeCondition';
import { collectEvidence, type VehicleHistory } from '@/domain/condition/history';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { Report } from '@/domain/reports/report';
import { getMountPeriods, type TireChange, type TireChangeAction } from '@/domain/tire/tireChanges';

import { createSettings, createVehicle, TIMESTAMP } from './builders';

/** Each change's `sequence` equals its odometer value, for readable tests. */
export function createTireChanges(
  changes: [odometerKm: number, action: TireChangeAction][],
): TireChange[] {
  return changes.map(([odometer, action], index) => ({
    id: `change${index + 1}`,
    action,
    changedAt: odometer,
    sequence: odometer,
    odometer,
    odoUnit: 'km',
  }));
}

export function createHistory(
  reports: readonly Report[],
  overrides: Partial<VehicleHistory> = {},
): VehicleHistory {
  return {
    ...collectEvidence(reports),
    vehicle: createVehicle(),
    tireHistory: { periods: getMountPeriods('vehicle-1', []), sets: [], tires: [] },
    checklistAnswers: [],
    resolutions: [],
    odometerEntries: [],
    ...overrides,
  };
}

/** Returns the vehicle with the condition that `reports` give it on their own day. */
export function createOverview(
  reports: readonly Report[] = [],
  details: Partial<Vehicle> = {},
): VehicleOverview {
  const vehicle = createVehicle(details);
  return {
    vehicle,
    condition: computeCondition(createHistory(reports, { vehicle }), createSettings(), TIMESTAMP),
  };
}
