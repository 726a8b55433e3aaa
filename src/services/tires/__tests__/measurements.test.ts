import { createEvenMeasurement } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { addTireReport, addVehicle } from '../../../../testing/seed';
import { saveMeasurement } from '../measurements';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

describe('saveMeasurement', () => {
  it('replaces a photo estimate and keeps it', async () => {
    const reportId = await addTireReport(context, { vehicleId, photos: { FL: {} } });
    await saveMeasurement(context, { reportId, measurement: createEvenMeasurement('FL', 1.5) });
    expect((await loadReport(context, reportId)).tireReadings).toMatchObject([
      { minMm: 1.5, measurementMethod: 'gauge', photoEstimate: { minMm: 6, lowerBoundMm: 5.5 } },
    ]);
  });

  it('completes a failed report', async () => {
    const reportId = await addTireReport(context, {
      vehicleId,
      photos: { FL: { treadProbability: 0 } },
    });
    await saveMeasurement(context, { reportId, measurement: createEvenMeasurement('FL', 1.5) });
    expect(await loadReport(context, reportId)).toMatchObject({
      status: 'complete',
      errorCode: null,
      overall: 'urgent',
    });
  });
});
