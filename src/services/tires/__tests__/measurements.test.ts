import { subDays } from 'date-fns/subDays';

import { createEvenMeasurement } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { addTireReport, addVehicle } from '../../../../testing/seed';
import { startInspection } from '../../inspection/inspections';
import { addMeasurement, saveMeasurement } from '../measurements';
import { recordTireChange } from '../tireChanges';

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

describe('addMeasurement', () => {
  function addFrontLeft(reportId) {
    const time = context.sequenceClock.getMeasurementTime();
    const measurement = { ...createEvenMeasurement('FL', 2), ...time };
    return addMeasurement(context, { reportId, measurement });
  }

  function addOldReport(options = {}) {
    const createdAt = subDays(Date.now(), 90).getTime();
    return addTireReport(context, { vehicleId, createdAt, gaugeDepthsMm: { FL: 5 }, ...options });
  }

  it('adds to a report of the same day', async () => {
    const reportId = await addTireReport(context, { vehicleId, photos: { FL: {} } });
    expect(await addFrontLeft(reportId)).toBe(reportId);
  });

  it('leaves a 90-day-old report unchanged', async () => {
    const reportId = await addOldReport();
    await addFrontLeft(reportId);
    expect((await loadReport(context, reportId)).tireReadings).toMatchObject([{ minMm: 5 }]);
  });

  it('creates a complete report of today instead of changing a 90-day-old one', async () => {
    const startedAt = Date.now();
    const report = await loadReport(context, await addFrontLeft(await addOldReport()));
    expect(report).toMatchObject({ status: 'complete', tireReadings: [{ minMm: 2 }] });
    expect(report.createdAt).toBeGreaterThanOrEqual(startedAt);
  });

  it('puts the new report in the same inspection', async () => {
    const reading = { odometer: null, odoUnit: 'km' };
    const inspectionId = await startInspection(context, { vehicleId, reading });
    const newReportId = await addFrontLeft(await addOldReport({ inspectionId }));
    expect(await loadReport(context, newReportId)).toMatchObject({ inspectionId });
  });

  it('creates a report after a tire change on the same day', async () => {
    const reportId = await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 5 } });
    const action = { kind: 'rotation', pattern: 'cross' };
    await recordTireChange(context, { vehicleId, action, odometer: 1000, odoUnit: 'km' });
    expect(await addFrontLeft(reportId)).not.toBe(reportId);
  });
});
