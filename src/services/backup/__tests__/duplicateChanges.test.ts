import { millisecondsInDay } from 'date-fns/constants';

import { createSecondPhone, transferBackup } from '../../../../testing/backups';
import { createTestContext } from '../../../../testing/createTestServices';
import { addVehicle } from '../../../../testing/seed';
import { tires } from '../../database/schema';
import { listTireChanges, recordTireChange } from '../../tires/tireChanges';

const ROTATION = { kind: 'rotation', pattern: 'cross' };
const START_TIME = Date.UTC(2026, 0, 1);

let phoneA, phoneB, vehicleId;

beforeEach(async () => {
  phoneA = await createTestContext();
  vehicleId = await addVehicle(phoneA);
  phoneB = await createSecondPhone(phoneA);
});

function recordChange(phone, { action = ROTATION, day = 0, odometer = 80_000 } = {}) {
  const measuredAt = START_TIME + day * millisecondsInDay;
  const time = { measuredAt, sequence: measuredAt };
  return recordTireChange(phone, { vehicleId, action, odometer, odoUnit: 'km', time });
}

describe('different tire changes on two phones', () => {
  it.each([
    ['action', { action: { kind: 'replacement', positions: ['FL'] } }],
    ['month', { day: 31 }],
    ['odometer', { odometer: 82_001 }],
  ])('are both kept when they differ in their %s', async (_description, change) => {
    await recordChange(phoneA);
    await recordChange(phoneB, change);
    await transferBackup(phoneA, phoneB);
    expect(await listTireChanges(phoneB, vehicleId)).toHaveLength(2);
  });

  it('include a change that one phone recorded twice', async () => {
    await recordChange(phoneA);
    await transferBackup(phoneA, phoneB);
    await recordChange(phoneA, { day: 1 });
    await transferBackup(phoneA, phoneB);
    expect(await listTireChanges(phoneB, vehicleId)).toHaveLength(2);
  });
});

describe('one rotation that both phones recorded', () => {
  beforeEach(async () => {
    await recordChange(phoneA);
    await recordChange(phoneB, { day: 3, odometer: 80_150 });
  });

  it('is listed as a duplicate', async () => {
    expect(await transferBackup(phoneA, phoneB)).toMatchObject({
      added: [],
      skipped: [{ kind: 'tireChange', reason: 'duplicateChange' }],
    });
  });

  it('counts once, at the earlier date, after restores in both directions', async () => {
    await transferBackup(phoneA, phoneB);
    await transferBackup(phoneB, phoneA);
    await transferBackup(phoneA, phoneB);
    for (const phone of [phoneA, phoneB]) {
      expect(await listTireChanges(phone, vehicleId)).toMatchObject([{ changedAt: START_TIME }]);
    }
  });
});

it('moves a date code to the local tire of a duplicate replacement', async () => {
  const idA = await recordChange(phoneA, {
    action: { kind: 'replacement', positions: ['FL', 'FR'] },
  });
  const idB = await recordChange(phoneB, {
    action: { kind: 'replacement', positions: ['FR', 'FL'] },
  });
  await phoneA.database.write((session) =>
    session
      .insert(tires)
      .values({ id: `${idA}-FL`, vehicleId, manufactureYear: 2025, manufactureWeek: 3 }),
  );
  await transferBackup(phoneA, phoneB);
  expect(await phoneB.sqlite.query('SELECT id FROM tires')).toEqual([[`${idB}-FL`]]);
});
