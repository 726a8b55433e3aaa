import { CHECK_TYPES, type CheckType } from '../common/check';
import type { OdometerReading } from '../common/units';

export const PURPOSES = ['owned', 'evaluating'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const POWERTRAINS = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export type Powertrain = (typeof POWERTRAINS)[number];

export interface VehicleDetails extends OdometerReading {
  nickname: string;
  make: string | null;
  model: string | null;
  year: number | null;
  vin: string | null;
  engine: string | null;
  purpose: Purpose;
  powertrain: Powertrain | null;
}

/** Every timestamp in the domain is in epoch milliseconds. */
export interface Vehicle extends VehicleDetails {
  id: string;
  createdAt: number;
  updatedAt: number;
}

export function getApplicableChecks({ powertrain }: VehicleDetails): CheckType[] {
  return CHECK_TYPES.filter((type) => type !== 'engine' || powertrain !== 'electric');
}
