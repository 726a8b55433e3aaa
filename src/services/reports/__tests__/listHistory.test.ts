import { createTestContext } from '../../../../testing/createTestServices';
import { addTireReport, addVehicle } from '../../../../testing/seed';
import { startInspection } from '../../inspection/inspections';
import { listHistory } from '../history';

let context, ids;

beforeEach(async () => {
  context = await createTestContext();
  const vehicleId = await addVehicle(context);
  const addReport = () => addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 5 } });
  const addInspection = () =>
    startInspection(context, { vehicleId, reading: { odometer: null, odoUnit: 'km' } });
  ids = [await addInspection(), await addReport(), await addInspection(), await addReport()];
});

async function listIds(filter) {
  return (await listHistory(context, { pageSize: 10, ...filter })).map(({ id }) => id);
}

describe('listHistory', () => {
  it('interleaves reports and inspections across pages, newest first', async () => {
    const firstPage = await listHistory(context, { pageSize: 3 });
    const secondPage = await listHistory(context, { pageSize: 3, cursor: firstPage.at(-1) });
    expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(ids.toReversed());
  });

  it('lists only inspections for the type inspection', async () => {
    expect(await listIds({ type: 'inspection' })).toEqual([ids[2], ids[0]]);
  });

  it('lists no inspection for the type of a check', async () => {
    expect(await listIds({ type: 'tire' })).toEqual([ids[3], ids[1]]);
  });

  it("omits another vehicle's inspections", async () => {
    expect(await listIds({ vehicleId: await addVehicle(context) })).toEqual([]);
  });
});
