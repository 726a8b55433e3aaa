import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import { BODY_AREAS, PANEL_AREAS } from '@/domain/paint/bodyAreas';
import { ROAD_POSITIONS, TIRE_POSITIONS } from '@/domain/tire/tire';
import { getOriginalSetId } from '@/domain/tire/tireChanges';
import { getVehicleOverview } from '@/services/condition/overviews';
import { resolveDefect } from '@/services/condition/resolutions';
import { recordTireChange } from '@/services/tires/tireChanges';

import { TIMESTAMP } from './builders';
import { createTestContext } from './createTestServices';
import { addEngineReport, addPaintReport, addTireReport, addVehicle } from './seed';

/** A negative day count is a clock that was set back, and a negative distance a typing error. */
const anyInterval = {
  dayCount: fc.constantFrom(0, 0, 0, 1, 40, 120, 200, -7),
  distanceKm: fc.constantFrom(null, 0, 500, 6000, -3000),
};

const anyEngineCheck = fc.record({
  type: fc.constant('engine'),
  probabilities: fc.record({
    knock: fc.constantFrom(0.05, 0.05, 0.4, 0.9),
    belt: fc.constantFrom(0.05, 0.05, 0.6),
  }),
  isClipped: fc.constantFrom(false, false, true),
  ...anyInterval,
});

const anyPaintPhoto = fc
  .tuple(
    fc.constantFrom(...BODY_AREAS.slice(0, 4), ...BODY_AREAS.slice(PANEL_AREAS.length)),
    fc.subarray(['dent', 'chip']),
  )
  .map(([area, kinds]) => ({ ...area, findings: kinds.map((kind) => ({ kind })) }));

const anyPaintCheck = fc.record({
  type: fc.constant('paint'),
  photos: fc.oneof(
    fc.array(anyPaintPhoto, { minLength: 1, maxLength: 2 }),
    fc.constant(BODY_AREAS.filter(({ panel }) => panel === null)),
  ),
  ...anyInterval,
});

const anyTireCheck = fc.oneof(
  fc.record({
    type: fc.constant('tire'),
    gaugeDepthsMm: fc.oneof(
      fc.dictionary(fc.constantFrom(...TIRE_POSITIONS), fc.constantFrom(1.2, 2.4, 3.5, 6), {
        minKeys: 1,
      }),
      fc.constant(Object.fromEntries(ROAD_POSITIONS.map((position) => [position, 6]))),
    ),
    ...anyInterval,
  }),
  fc.record({
    type: fc.constant('tire'),
    photos: fc.constant({ FL: { leftMm: 3.6, lowerBoundMm: 2.7 } }),
    ...anyInterval,
  }),
);

export const anyCheck = fc.oneof(anyEngineCheck, anyPaintCheck, anyTireCheck);

const anyOtherStep = fc.record({
  type: fc.constantFrom('rotation', 'replacement', 'swap', 'swapBack', 'resolution', 'resolution'),
  ...anyInterval,
});

export const anySteps = fc.array(fc.oneof({ weight: 3, arbitrary: anyCheck }, anyOtherStep), {
  maxLength: 9,
  size: 'max',
});

/** Plays `steps` through the services, under a mocked `Date.now` that the caller restores. */
export async function playHistory(steps) {
  let now = TIMESTAMP;
  let odometerKm = 50_000;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const context = await createTestContext();
  const vehicleId = await addVehicle(context, { odometer: odometerKm });
  const getOverview = () => getVehicleOverview(context, vehicleId);
  const advanceDays = (dayCount) => (now = addDays(now, dayCount).getTime());

  const checks = { engine: addEngineReport, paint: addPaintReport, tire: addTireReport };
  const tireActions = {
    rotation: { kind: 'rotation', pattern: 'forwardCross' },
    replacement: { kind: 'replacement', positions: ['FL'] },
    swap: { kind: 'swap', setId: 'winter' },
    swapBack: { kind: 'swap', setId: getOriginalSetId(vehicleId) },
  };

  /** Resolves to the id of the row that `step` adds. It ignores `dayCount`. */
  async function playStep({ type, distanceKm, ...results }) {
    odometerKm += distanceKm ?? 0;
    if (type in checks) {
      return checks[type](context, {
        ...results,
        vehicleId,
        odometer: distanceKm === null ? null : odometerKm,
      });
    }
    if (type in tireActions) {
      return recordTireChange(context, {
        vehicleId,
        action: tireActions[type],
        odometer: odometerKm,
        odoUnit: 'km',
      });
    }
    const subject = (await getOverview()).condition.defects.at(0)?.subject;
    return (
      subject && resolveDefect(context, { vehicleId, subject, outcome: 'repaired', note: null })
    );
  }

  for (const step of steps) {
    advanceDays(step.dayCount);
    await playStep(step);
  }
  return { context, vehicleId, getOverview, advanceDays, playStep };
}
