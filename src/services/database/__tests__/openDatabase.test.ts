import { yieldToEventLoop } from '@/analysis/scheduling';

import { createVehicle } from '../../../../testing/builders';
import { createSqliteDatabase } from '../../../../testing/fakes/sqlite';
import { openDatabase } from '../openDatabase';
import { vehicles } from '../schema';

let sqlite, database;

beforeEach(async () => {
  sqlite = createSqliteDatabase();
  database = await openDatabase(await sqlite.openConnection());
});

function countVehicles() {
  return database.read((session) => session.$count(vehicles));
}

function insertVehicle(overrides) {
  return database.write((session) => session.insert(vehicles).values(createVehicle(overrides)));
}

function insertVehicleAndFail() {
  return database.write(async (session) => {
    await session.insert(vehicles).values(createVehicle());
    await yieldToEventLoop();
    throw new Error('operation failed');
  });
}

describe('openDatabase', () => {
  it('keeps the rows of an existing database', async () => {
    await insertVehicle();
    database = await openDatabase(await sqlite.openConnection());
    expect(await countVehicles()).toBe(1);
  });

  it('rejects and keeps the rows when a migration fails', async () => {
    await insertVehicle();
    await sqlite.query('DELETE FROM __drizzle_migrations');
    await expect(openDatabase(await sqlite.openConnection())).rejects.toThrow('CREATE TABLE');
    expect(await countVehicles()).toBe(1);
  });
});

describe('Database', () => {
  it('rolls back a write that fails', async () => {
    await expect(insertVehicleAndFail()).rejects.toThrow('operation failed');
    expect(await countVehicles()).toBe(0);
  });

  it('hides an unfinished write from a concurrent read', async () => {
    const [, count] = await Promise.allSettled([
      insertVehicleAndFail(),
      yieldToEventLoop().then(countVehicles),
    ]);
    expect(count.value).toBe(0);
  });

  describe('with a full disk', () => {
    const largeColumns = { nickname: 'a'.repeat(100_000) };

    beforeEach(() => sqlite.query('PRAGMA max_page_count = 1'));

    it('rejects a write with LOW_STORAGE', async () => {
      await expect(insertVehicle(largeColumns)).rejects.toMatchObject({ code: 'LOW_STORAGE' });
    });

    it('accepts a write once there is space again', async () => {
      await Promise.allSettled([insertVehicle(largeColumns)]);
      await sqlite.query('PRAGMA max_page_count = 1000');
      await insertVehicle(largeColumns);
      expect(await countVehicles()).toBe(1);
    });
  });
});
