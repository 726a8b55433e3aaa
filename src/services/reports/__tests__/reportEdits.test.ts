import { FULL_BOX } from '@/domain/common/geometry';

import { createGaugeEntry } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addPaintReport, addTireReport, addVehicle } from '../../../../testing/seed';
import { addInspectedVehicle } from '../../../../testing/seedGarage';
import { getVehicle } from '../../garage/vehicles';
import { getInspectionDetail } from '../../inspection/inspections';
import {
  addUserFinding,
  correctOdometer,
  saveGaugeReading,
  saveNote,
  setFindingDismissed,
} from '../reportEdits';
import { getReport } from '../reportQueries';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context, { odometer: 80_000 });
});

describe('saveNote', () => {
  it('changes only the given report', async () => {
    const ids = [
      await addPaintReport(context, { vehicleId }),
      await addPaintReport(context, { vehicleId }),
    ];
    await saveNote(context, { reportId: ids[0], note: 'Washed' });
    expect(await Promise.all(ids.map((id) => getReport(context, id)))).toMatchObject([
      { note: 'Washed' },
      { note: null },
    ]);
  });
});

describe('correctOdometer', () => {
  it.each([
    [842_000, 84_200, 84_200],
    [8420, 84_200, 84_200],
    [7000, 70_000, 80_000],
  ])(
    'after correcting %d to %d, leaves a vehicle of 80,000 km at %d',
    async (typedOdometer, odometer, expected) => {
      const reportId = await addPaintReport(context, { vehicleId, odometer: typedOdometer });
      await correctOdometer(context, { reportId, reading: { odometer, odoUnit: 'km' } });
      expect((await getVehicle(context, vehicleId)).odometer).toBe(expected);
    },
  );

  it('corrects an inspection and all its reports together', async () => {
    const { inspectionId, tireReportId } = await addInspectedVehicle(context);
    const reading = { odometer: 52_000, odoUnit: 'mi' };
    await correctOdometer(context, { reportId: tireReportId, reading });
    expect(await getInspectionDetail(context, inspectionId)).toMatchObject({
      inspection: reading,
      reports: [reading, reading, reading],
    });
  });
});

describe('saveGaugeReading', () => {
  it('replaces a photo estimate and its interval', async () => {
    const reportId = await addTireReport(context, { vehicleId, photos: { FL: {} } });
    await saveGaugeReading(context, { reportId, entry: createGaugeEntry('FL', 1.5) });
    expect((await getReport(context, reportId)).tireReadings).toMatchObject([
      { minMm: 1.5, measurementMethod: 'gauge', lowerBoundMm: null, upperBoundMm: null },
    ]);
  });

  it('completes a failed report', async () => {
    const reportId = await addTireReport(context, {
      vehicleId,
      photos: { FL: { treadProbability: 0 } },
    });
    await saveGaugeReading(context, { reportId, entry: createGaugeEntry('FL', 1.5) });
    expect(await getReport(context, reportId)).toMatchObject({
      status: 'complete',
      errorCode: null,
      overall: 'urgent',
    });
  });
});

describe('setFindingDismissed', () => {
  it.each([
    [[true], 'ok'],
    [[true, false], 'attention'],
  ])(
    'after the values %j, gives a report with one finding the status %s',
    async (values, expected) => {
      const reportId = await addPaintReport(context, {
        vehicleId,
        photos: [{ findings: [{ kind: 'dent' }] }],
      });
      const [{ id: findingId }] = (await getReport(context, reportId)).paintFindings;
      for (const isDismissed of values) {
        await setFindingDismissed(context, { findingId, isDismissed });
      }
      expect((await getReport(context, reportId)).overall).toBe(expected);
    },
  );
});

describe('addUserFinding', () => {
  it('makes an ok report need attention', async () => {
    const reportId = await addPaintReport(context, { vehicleId });
    const [{ id: mediaId }] = (await getReport(context, reportId)).photos;
    await addUserFinding(context, {
      reportId,
      mediaId,
      kind: 'chip',
      box: FULL_BOX,
      depthClass: null,
    });
    expect(await getReport(context, reportId)).toMatchObject({
      overall: 'attention',
      paintFindings: [{ origin: 'user', box: FULL_BOX }],
    });
  });
});
