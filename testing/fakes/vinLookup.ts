import type { VinLookup, VinRecord } from '@/services/services';

export const VIN_RECORD: VinRecord = {
  make: 'Honda',
  model: 'Civic',
  year: 2016,
  engine: '1.8L',
  powertrain: 'petrol',
};

export function createFakeVinLookup(): VinLookup {
  return { lookup: async () => VIN_RECORD };
}
