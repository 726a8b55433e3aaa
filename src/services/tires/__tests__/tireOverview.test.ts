import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { groupByTire } from '@/domain/reports/trends';
import { getOriginalSetId } from '@/domain/tire/tireChanges';
import { findOldestTire } from '@/domain/tire/tireOverview';

import { createTestContext } from '../../../../testing/createTestServices';
import { addTireReport, addVehicle } from '../../../../testing/seed';
import { getTrends } from '../../reports/trends';
import { getChangeDay } from '../changeDay';
import { recordTireChange } from '../tireChanges';
import { getTireOverview } from '../tireOverview';
import { saveTireSet } from '../tireSets';

const WINTER_SET = { id: 'winter', name: null, season: 'winter', size: null };
const FIT_WINTER = { action: { kind: 'swap', setId: 'winter' }, newSet: WINTER_SET };
const ROTATE = { action: { kind: 'rotation', pattern: 'frontToRear' } };

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context, { odometer: null });
});

function getDayStart(daysAgo) {
  return startOfDay(subDays(Date.now(), daysAgo)).getTime();
}

function addCheck(daysAgo, gaugeDepthsMm, odometer = null) {
  const createdAt = addHours(getDayStart(daysAgo), 10).getTime();
  return addTireReport(context, { vehicleId, createdAt, gaugeDepthsMm, odometer });
}

function loadDay(daysAgo, changeId = undefined) {
  const request = { vehicleId, odoUnit: 'km', dayStart: getDayStart(daysAgo), changeId };
  return getChangeDay(context, request);
}

async function recordChange(daysAgo, { slotIndex = -1, ...entry }) {
  const { time } = (await loadDay(daysAgo, entry.id)).slots.at(slotIndex);
  const defaults = { vehicleId, odometer: 1000, odoUnit: 'km', time: time ?? undefined };
  return recordTireChange(context, { ...defaults, ...entry });
}

async function loadSets() {
  return (await getTireOverview(context, vehicleId)).sets;
}

async function listMountedDepths() {
  return (await loadSets())[0].tires.map(({ reading }) => reading?.minMm);
}

describe('a dated change', () => {
  it('keeps the summer depth when the swap is recorded after two winter checks', async () => {
    await addCheck(60, { FL: 2 });
    await addCheck(40, { FL: 7 });
    await addCheck(20, { FL: 7 });
    await recordChange(50, FIT_WINTER);
    await recordChange(0, { action: { kind: 'swap', setId: getOriginalSetId(vehicleId) } });

    expect((await loadSets())[0].tires[0].reading).toMatchObject({
      minMm: 2,
      safety: 'replace soon',
    });
  });

  it('places a rotation and two new tires before the last check, in that order', async () => {
    await addCheck(30, { FL: 3, RL: 5 });
    await addCheck(5, { FR: 8 });
    await recordChange(5, { ...ROTATE, slotIndex: 0 });
    await recordChange(5, {
      action: { kind: 'replacement', positions: ['FL', 'FR'] },
      slotIndex: 0,
    });

    expect(await listMountedDepths()).toEqual([undefined, 8, 3, undefined]);
  });

  it('moves the readings of its day when it is placed after their check', async () => {
    await addCheck(5, { FL: 3 });
    await recordChange(5, ROTATE);

    expect(await listMountedDepths()).toEqual([undefined, undefined, 3, undefined]);
  });

  it('takes effect at its new date after an edit', async () => {
    await addCheck(5, { FL: 3 });
    const id = await recordChange(2, ROTATE);
    await recordChange(9, { ...ROTATE, id });

    expect(await listMountedDepths()).toEqual([3, undefined, undefined, undefined]);
  });

  it('is compared with the odometer entry before its date', async () => {
    await addCheck(60, { FL: 5 }, 80_000);
    await addCheck(20, { FL: 5 }, 84_000);

    expect((await loadDay(40)).slots).toMatchObject([{ previousOdometer: { odometer: 80_000 } }]);
  });
});

describe('getTireOverview', () => {
  it('judges a winter set by 4 mm', async () => {
    await recordChange(9, FIT_WINTER);
    await addCheck(5, { FL: 3.5 });

    expect((await loadSets())[0].tires[0].reading.safety).toBe('replace soon');
  });

  it('keeps the depth and the date of a stored set', async () => {
    await addCheck(9, { FL: 5.1 });
    await recordChange(5, FIT_WINTER);
    const { tires, storedAt } = (await loadSets())[1];

    expect([tires[0].reading.minMm, startOfDay(storedAt).getTime()]).toEqual([5.1, getDayStart(5)]);
  });

  it('counts for each set only the distance that it was mounted', async () => {
    await addCheck(90, { FL: 5 }, 50_000);
    await recordChange(60, { ...FIT_WINTER, odometer: 53_000 });
    await addCheck(5, { FL: 7 }, 58_000);

    expect(await loadSets()).toMatchObject([
      { distanceKm: 5000, isDistancePartial: false },
      { distanceKm: 3000, isDistancePartial: true },
    ]);
  });

  it.each([
    [5, null],
    [7, 'inspect'],
    [11, 'replace'],
  ])('gives a tire of %d years the advice %s', async (ageYears, advice) => {
    const [{ set, tires }] = await loadSets();
    const date = { manufactureWeek: 1, manufactureYear: new Date().getFullYear() - ageYears };
    await saveTireSet(context, { vehicleId, set, dates: [{ tireId: tires[0].tireId, date }] });

    expect(findOldestTire((await loadSets())[0].tires).advice).toBe(advice);
  });
});

describe('the tire trend', () => {
  async function listLines() {
    const { tire, tireHistory } = await getTrends(context, { vehicleId, period: 'all' });
    return groupByTire(tire, tireHistory.periods).map(({ position, state, points }) => [
      position,
      state,
      points.map(({ value }) => value),
    ]);
  }

  it('follows each tire through a rotation', async () => {
    await addCheck(60, { FL: 4, RL: 7 });
    await recordChange(40, ROTATE);
    await addCheck(20, { FL: 6.5, RL: 3.5 });

    expect(await listLines()).toEqual([
      ['FL', 'mounted', [7, 6.5]],
      ['RL', 'mounted', [4, 3.5]],
    ]);
  });

  it('starts a line for each tire of another set, and for a new tire', async () => {
    await addCheck(60, { FL: 2 });
    await recordChange(50, FIT_WINTER);
    await addCheck(40, { FL: 5 });
    await recordChange(30, { action: { kind: 'replacement', positions: ['FL'] } });
    await addCheck(20, { FL: 8 });

    expect(await listLines()).toEqual([
      ['FL', 'mounted', [8]],
      ['FL', 'stored', [2]],
      ['FL', 'replaced', [5]],
    ]);
  });
});
