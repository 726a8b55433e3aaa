import type { VehicleDetails } from '@/domain/garage/vehicle';
import type { BodyZone } from '@/domain/paint/bodyAreas';

import type { SamplePhotoName } from './options';
import type { SimulatedSound } from './simulation/synthesizeSound';

/** Tire lists are in the order of `ROAD_POSITIONS`. */
export type SampleCapture =
  | { sound: SimulatedSound }
  | { paintPhotos: [BodyZone, SamplePhotoName][] }
  | { tirePhotos: SamplePhotoName[] }
  | { gaugeDepthsMm: number[] };

interface SampleVehicle {
  details: VehicleDetails;
  checks: (SampleCapture & { ageDays: number; odometer: number })[];
}

const COMMON_DETAILS = {
  vin: null,
  engine: null,
  odometer: null,
  odoUnit: 'km',
  powertrain: 'petrol',
} as const;

export const SAMPLE_VEHICLES: SampleVehicle[] = [
  {
    details: {
      ...COMMON_DETAILS,
      nickname: 'Blue hatch',
      make: 'Honda',
      model: 'Civic',
      year: 2016,
      purpose: 'owned',
    },
    checks: [
      { ageDays: 340, odometer: 62_400, gaugeDepthsMm: [5.4, 5.9, 7.6, 7.2] },
      { ageDays: 340, odometer: 62_400, paintPhotos: [['left', 'clean']] },
      { ageDays: 230, odometer: 69_800, gaugeDepthsMm: [4.4, 5.1, 7.2, 6.8] },
      { ageDays: 120, odometer: 76_900, gaugeDepthsMm: [3.4, 4.3, 6.9, 6.5] },
      { ageDays: 120, odometer: 76_900, sound: 'healthy' },
      {
        ageDays: 28,
        odometer: 83_150,
        paintPhotos: [
          ['left', 'scratch'],
          ['hood', 'chips'],
        ],
      },
      { ageDays: 0, odometer: 84_200, sound: 'belt' },
      { ageDays: 0, odometer: 84_200, tirePhotos: ['left-worn', 'fair', 'good', 'good'] },
    ],
  },
  {
    details: {
      ...COMMON_DETAILS,
      nickname: 'Dealer Golf',
      make: 'Volkswagen',
      model: 'Golf',
      year: 2019,
      purpose: 'evaluating',
    },
    checks: [
      { ageDays: 2, odometer: 61_900, sound: 'healthy' },
      { ageDays: 2, odometer: 61_900, paintPhotos: [['left', 'clean']] },
      { ageDays: 2, odometer: 61_900, gaugeDepthsMm: [5.2, 5.3, 6.1, 6] },
    ],
  },
  {
    details: {
      ...COMMON_DETAILS,
      nickname: 'Red Mazda',
      make: 'Mazda',
      model: '3',
      year: 2017,
      purpose: 'evaluating',
    },
    checks: [
      { ageDays: 1, odometer: 112_400, sound: 'healthy' },
      { ageDays: 1, odometer: 112_400, gaugeDepthsMm: [1.4, 2.1, 4.4, 4.6] },
    ],
  },
];
