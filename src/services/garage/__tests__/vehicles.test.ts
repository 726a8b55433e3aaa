import { createVehicleDetails } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addTireReport, addVehicle } from '../../../../testing/seed';
import { getReport } from '../../reports/reportQueries';
import { getVehicle, saveVehicle } from '../vehicles';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('saveVehicle', () => {
  it('stores text that resembles SQL unchanged', async () => {
    const details = createVehicleDetails({ nickname: 'Dad\'s "car"; DROP TABLE vehicles 小蓝' });
    expect(await getVehicle(context, await saveVehicle(context, { details }))).toMatchObject(
      details,
    );
  });

  it('updates a vehicle in place', async () => {
    const vehicleId = await addVehicle(context);
    const { createdAt } = await getVehicle(context, vehicleId);
    await saveVehicle(context, { vehicleId, details: createVehicleDetails({ make: null }) });
    expect(await getVehicle(context, vehicleId)).toMatchObject({ createdAt, make: null });
  });

  it('keeps the reports of an edited vehicle in their own unit', async () => {
    const vehicleId = await addVehicle(context);
    const reportId = await addTireReport(context, {
      vehicleId,
      odometer: 1000,
      gaugeDepthsMm: { FL: 5 },
    });
    await saveVehicle(context, { vehicleId, details: createVehicleDetails({ odoUnit: 'mi' }) });
    expect(await getReport(context, reportId)).toMatchObject({ odometer: 1000, odoUnit: 'km' });
  });
});
