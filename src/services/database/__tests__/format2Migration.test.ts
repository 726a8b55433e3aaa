import { ROAD_POSITIONS, TIRE_POSITIONS } from '@/domain/tire/tire';
import {
  getMountPeriods,
  getPeriodAt,
  ROTATION_DESTINATIONS,
  ROTATION_PATTERNS,
} from '@/domain/tire/tireChanges';

import { createTestContext, createTestServices } from '../../../../testing/createTestServices';
import { getVehicle } from '../../garage/vehicles';
import { deleteReport } from '../../storage/deletion';
import { listTireChanges } from '../../tires/tireChanges';
import { migrateDatabase } from '../openDatabase';

let services;

beforeEach(async () => {
  services = createTestServices();
  await migrateDatabase(await services.openSqliteConnection(), 1);
});

function insertRow(tableName, row) {
  const placeholders = Object.keys(row).map(() => '?');
  return services.sqlite.query(
    `INSERT INTO ${tableName} (${Object.keys(row)}) VALUES (${placeholders})`,
    Object.values(row),
  );
}

function insertVehicle(columns = {}) {
  const vehicle = { id: 'car', nickname: 'Car', odoUnit: 'km', purpose: 'owned' };
  return insertRow('vehicles', { ...vehicle, createdAt: 1, updatedAt: 1, ...columns });
}

describe('the tire mounts of format 1', () => {
  const ORIGINAL_TIRES = Object.fromEntries(
    ROAD_POSITIONS.map((position) => [position, `original-${position}`]),
  );

  beforeEach(() => insertVehicle());

  async function insertMounts(changeKind, mountedAt, moves) {
    for (const [tireId, position] of moves) {
      const mount = { id: `${mountedAt}-${tireId}`, vehicleId: 'car', tireId, position };
      await insertRow('tireMounts', {
        ...mount,
        changeKind,
        mountedAt,
        odometer: mountedAt,
        odoUnit: 'km',
      });
    }
  }

  /** Resolves to the tire at each position afterwards. */
  async function insertRotation(mountedAt, pattern, tires) {
    const moves = ROAD_POSITIONS.map((position) => [
      tires[position],
      ROTATION_DESTINATIONS[pattern][position],
    ]);
    await insertMounts('rotation', mountedAt, moves);
    return Object.fromEntries(moves.map(([tireId, position]) => [position, tireId]));
  }

  function insertSwap(mountedAt, storedTires, fittedTires) {
    const moves = ROAD_POSITIONS.flatMap((position) => [
      [storedTires[position], null],
      [fittedTires[position], position],
    ]);
    return insertMounts('swap', mountedAt, moves);
  }

  async function listMigratedChanges() {
    return (await listTireChanges(await createTestContext(services), 'car')).reverse();
  }

  it.each(ROTATION_PATTERNS)('become a %s rotation after any earlier one', async (pattern) => {
    await insertRotation(200, pattern, await insertRotation(100, 'forwardCross', ORIGINAL_TIRES));
    expect((await listMigratedChanges())[1]).toMatchObject({
      action: { kind: 'rotation', pattern },
      changedAt: 200,
      odometer: 200,
    });
  });

  it('become a replacement of the same positions', async () => {
    await insertMounts('replacement', 100, [
      ['a', 'FL'],
      ['b', 'spare'],
    ]);
    const [{ action }] = await listMigratedChanges();
    expect(action.positions.sort()).toEqual(['FL', 'spare']);
  });

  it('return the rotated original set after two swaps', async () => {
    const summerTires = await insertRotation(100, 'cross', ORIGINAL_TIRES);
    const winterTires = { FL: 'a', FR: 'b', RL: 'c', RR: 'd' };
    await insertSwap(200, summerTires, winterTires);
    await insertSwap(400, await insertRotation(300, 'frontToRear', winterTires), summerTires);
    const periods = getMountPeriods('car', await listMigratedChanges());
    expect(TIRE_POSITIONS.map((position) => getPeriodAt(periods, position).tireId)).toEqual(
      ['RR', 'RL', 'FR', 'FL', 'spare'].map((position) => `car-original-${position}`),
    );
  });
});

describe('the odometer of a format 1 vehicle', () => {
  function insertReport(id, createdAt, odometer, odoUnit = 'km') {
    const report = {
      id,
      vehicleId: 'car',
      type: 'paint',
      status: 'failed',
      modelVersion: '1',
      durationMs: 0,
    };
    return insertRow('reports', { ...report, createdAt, odometer, odoUnit });
  }

  it('stays when a later report has a lower value', async () => {
    await insertVehicle({ odometer: 90_000 });
    await insertReport('report', 100, 70_000);
    expect((await getVehicle(await createTestContext(services), 'car')).odometer).toBe(90_000);
  });

  it.each([
    [850_000, 'km', 850_000],
    [60_000, 'mi', 96_561],
  ])(
    'is retracted with the report of %d %s that set it',
    async (odometer, odoUnit, vehicleOdometer) => {
      await insertVehicle({ odometer: vehicleOdometer, updatedAt: 200 });
      await insertReport('earlier', 100, 84_200);
      await insertReport('mistyped', 200, odometer, odoUnit);
      const context = await createTestContext(services);
      await deleteReport(context, 'mistyped');
      expect((await getVehicle(context, 'car')).odometer).toBe(84_200);
    },
  );
});
