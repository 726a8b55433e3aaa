import type { Defect } from '@/domain/condition/defect';
import type { Vehicle, VehicleDetails } from '@/domain/garage/vehicle';
import type { ChecklistItem } from '@/domain/inspection/checklist';
import { BODY_ZONES, isSameArea, PANEL_AREAS, type BodyArea } from '@/domain/paint/bodyAreas';
import type { DefectNote } from '@/domain/price/cost';

import type { SamplePhotoName } from './options';
import bluePicture from './samples/cars/blue.jpg';
import redPicture from './samples/cars/red.jpg';
import silverPicture from './samples/cars/silver.jpg';
import type { SimulatedSound } from './simulation/synthesizeSound';

type SamplePaintPhoto = BodyArea & { name: SamplePhotoName };

/** Tire lists are in the order of `ROAD_POSITIONS`. */
export type SampleCapture =
  | { sound: SimulatedSound }
  | { paintPhotos: SamplePaintPhoto[] }
  | { tirePhotos: SamplePhotoName[] }
  | { gaugeDepthsMm: number[] };

export interface SampleVisit {
  ageDays: number;
  odometer: number;
  captures: SampleCapture[];
  /** Makes the visit an inspection. Maps each problem to its note; the other items are fine. */
  checklistProblems?: Partial<Record<ChecklistItem, string>>;
}

export interface SampleVehicle {
  details: VehicleDetails & Pick<Vehicle, 'askingPrice'>;
  /** The module id of a picture from scripts/samples/generateCarPictures.ts. */
  coverPicture: number;
  visits: SampleVisit[];
  /** The note that each open defect of a type gets. */
  notes: Partial<Record<Defect['type'], Omit<DefectNote, 'subject'>>>;
}

const COMMON_DETAILS = {
  vin: null,
  engine: null,
  odometer: null,
  odoUnit: 'km',
  powertrain: 'petrol',
} as const;

const ZONE_AREAS = BODY_ZONES.map((zone) => ({ zone, panel: null }));
const HOOD_CHIPS: SamplePaintPhoto = { zone: 'hood', panel: null, name: 'chips' };
const DOOR_SCRATCH: SamplePaintPhoto = { zone: 'right', panel: 'rearDoor', name: 'scratch' };
const FENDER_SCRATCH: SamplePaintPhoto = { zone: 'left', panel: 'frontFender', name: 'scratch' };

/** Returns a photo of each of `areas`, which is clean unless `damage` has one for it. */
function createWalkAround(areas: readonly BodyArea[], damage: SamplePaintPhoto[]): SampleCapture {
  const paintPhotos = areas.map(
    (area) =>
      damage.find((photo) => isSameArea(photo, area)) ?? { ...area, name: 'clean' as const },
  );
  return { paintPhotos };
}

export const SAMPLE_VEHICLES: SampleVehicle[] = [
  {
    details: {
      ...COMMON_DETAILS,
      nickname: 'Blue hatch',
      make: 'Honda',
      model: 'Civic',
      year: 2016,
      purpose: 'owned',
      askingPrice: null,
    },
    coverPicture: bluePicture,
    visits: [
      { ageDays: 340, odometer: 62_400, captures: [{ gaugeDepthsMm: [5.4, 5.9, 7.6, 7.2] }] },
      { ageDays: 230, odometer: 69_800, captures: [{ gaugeDepthsMm: [4.4, 5.1, 7.2, 6.8] }] },
      {
        ageDays: 120,
        odometer: 76_900,
        captures: [
          { gaugeDepthsMm: [3.4, 4.3, 6.9, 6.5] },
          { sound: 'healthy' },
          createWalkAround(PANEL_AREAS, [DOOR_SCRATCH, FENDER_SCRATCH]),
        ],
      },
      {
        ageDays: 28,
        odometer: 83_150,
        captures: [
          { paintPhotos: [HOOD_CHIPS, { ...FENDER_SCRATCH, name: 'clean' }, DOOR_SCRATCH] },
        ],
      },
      {
        ageDays: 0,
        odometer: 84_200,
        captures: [{ sound: 'belt' }, { tirePhotos: ['left-worn', 'fair', 'good', 'good'] }],
      },
    ],
    notes: { engine: { repairQuote: 180, sellerAnswer: null } },
  },
  {
    details: {
      ...COMMON_DETAILS,
      nickname: 'Dealer Golf',
      make: 'Volkswagen',
      model: 'Golf',
      year: 2019,
      purpose: 'evaluating',
      askingPrice: 14_900,
    },
    coverPicture: silverPicture,
    visits: [
      {
        ageDays: 2,
        odometer: 61_900,
        captures: [
          { sound: 'healthy' },
          createWalkAround(ZONE_AREAS, [HOOD_CHIPS]),
          { gaugeDepthsMm: [5.2, 5.3, 6.1, 6] },
        ],
        checklistProblems: {},
      },
    ],
    notes: { paint: { repairQuote: 250, sellerAnswer: 'Stone chips from the motorway. No rust.' } },
  },
  {
    details: {
      ...COMMON_DETAILS,
      nickname: 'Red Mazda',
      make: 'Mazda',
      model: '3',
      year: 2017,
      purpose: 'evaluating',
      askingPrice: 13_800,
    },
    coverPicture: redPicture,
    visits: [
      {
        ageDays: 1,
        odometer: 112_400,
        captures: [{ sound: 'knock' }, { gaugeDepthsMm: [1.4, 2.1, 4.4, 4.6] }],
        checklistProblems: { leaks: 'Fresh oil under the engine' },
      },
    ],
    notes: {
      tread: { repairQuote: 160, sellerAnswer: null },
      checklist: { repairQuote: 840, sellerAnswer: 'It has done that since last winter.' },
    },
  },
];
