import { getTableName } from 'drizzle-orm';

import { createTestContext } from '../../../../testing/createTestServices';
import { addEngineReport, addVehicle } from '../../../../testing/seed';
import * as schema from '../schema';
import { selectVehicleRevisions } from '../vehicleRevisions';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await addEngineReport(context, { vehicleId });
});

async function getRevision() {
  return (await context.database.read(selectVehicleRevisions)).get(vehicleId);
}

it.each(['vehicles', 'reports', 'engineFindings'])('counts an update of %s', async (tableName) => {
  const revision = await getRevision();
  await context.sqlite.query(`UPDATE ${tableName} SET id = id`);

  expect(await getRevision()).toBeGreaterThan(revision);
});

it('can name the vehicle of every table', () => {
  const unownedTables = Object.values(schema).filter(
    (table) => !('vehicleId' in table || 'reportId' in table),
  );

  expect(unownedTables.map(getTableName)).toEqual(['vehicles']);
});

it('stores no trigger in the database file', async () => {
  const triggers = await context.sqlite.query("SELECT 1 FROM sqlite_master WHERE type = 'trigger'");

  expect(triggers).toEqual([]);
});
