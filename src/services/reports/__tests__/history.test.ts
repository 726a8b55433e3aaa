import { createSettings } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addPaintReport, addTireReport, addVehicle } from '../../../../testing/seed';
import { listReports } from '../history';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

function addGaugeReport(options = {}) {
  return addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 3.2 }, ...options });
}

async function listAllPages() {
  const reports = [];
  let page;
  do {
    page = await listReports(context, { pageSize: 2, cursor: reports.at(-1) });
    reports.push(...page);
  } while (page.length === 2);
  return reports;
}

describe('listReports', () => {
  it('orders pages from newest to oldest', async () => {
    for (const createdAt of [200, 1000, 30]) await addGaugeReport({ createdAt });
    expect((await listAllPages()).map(({ createdAt }) => createdAt)).toEqual([1000, 200, 30]);
  });

  it('returns each report once when timestamps are equal', async () => {
    const ids = await Promise.all(
      Array.from({ length: 5 }, () => addGaugeReport({ createdAt: 100 })),
    );
    expect((await listAllPages()).map(({ id }) => id).sort()).toEqual(ids.sort());
  });

  it('combines the vehicle and type filters', async () => {
    const id = await addGaugeReport();
    await addGaugeReport({ vehicleId: await addVehicle(context) });
    await addPaintReport(context, { vehicleId });
    expect(await listReports(context, { vehicleId, type: 'tire', pageSize: 5 })).toMatchObject([
      { id },
    ]);
  });

  it.each([
    [3, 'fair', 'partial'],
    [3.5, 'replace soon', 'attention'],
  ])(
    'rates a stored 3.2 mm at a threshold of %d mm as %s',
    async (alertThresholdMm, safety, overall) => {
      await addGaugeReport();
      const settings = createSettings({ alertThresholdMm });
      expect(await listReports({ ...context, settings }, { pageSize: 1 })).toMatchObject([
        { overall, tireReadings: [{ safety }] },
      ]);
    },
  );
});
