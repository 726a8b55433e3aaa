import type { StoredImage } from '../capture/photo';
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

export const ARCHIVE_REASONS = ['notBuying', 'sold'] as const;
export type ArchiveReason = (typeof ARCHIVE_REASONS)[number];

/**
 * `odometer` is that of the latest entry, wherever it was typed, converted to `odoUnit`.
 * Every timestamp in the domain is in epoch milliseconds.
 */
export interface Vehicle extends VehicleDetails {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** The date of the latest odometer entry. */
  odometerAt: number | null;
  coverPhoto: StoredImage | null;
  askingPrice: number | null;
  /** The ISO 4217 code of the asking price and the repair quotes. */
  currency: string | null;
  archivedAt: number | null;
  archiveReason: ArchiveReason | null;
}

export function getApplicableChecks({ powertrain }: Pick<Vehicle, 'powertrain'>): CheckType[] {
  return CHECK_TYPES.filter((type) => type !== 'engine' || powertrain !== 'electric');
}

export function isArchived({ archivedAt }: Pick<Vehicle, 'archivedAt'>): boolean {
  return archivedAt !== null;
}

export type VehicleDecision = 'bought' | ArchiveReason | 'unarchived';

export function listAvailableDecisions(vehicle: Vehicle): VehicleDecision[] {
  if (isArchived(vehicle)) return ['unarchived'];
  return vehicle.purpose === 'owned' ? ['sold'] : ['bought', 'notBuying'];
}
