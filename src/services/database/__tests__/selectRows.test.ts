import { createTestContext } from '../../../../testing/createTestServices';
import { addPaintReport, addTireReport, addVehicle } from '../../../../testing/seed';
import * as schema from '../schema';
import { selectRows } from '../selectRows';

it.each(['media', 'paintFindings', 'tireReadings'])(
  'returns the same rows of %s as Drizzle',
  async (tableName) => {
    const context = await createTestContext();
    const vehicleId = await addVehicle(context);
    await addPaintReport(context, { vehicleId, photos: [{ findings: [{ kind: 'dent' }] }] });
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 4 } });
    const table = schema[tableName];

    const rows = await context.database.read((session) => selectRows(session, table, undefined));

    expect(rows).toEqual(await context.database.read((session) => session.select().from(table)));
  },
);
