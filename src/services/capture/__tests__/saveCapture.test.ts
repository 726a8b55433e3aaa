import { addDays } from 'date-fns/addDays';

import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import {
  addPhoto,
  addReport,
  addTireReport,
  addVehicle,
  createCapture,
  createRecording,
  getDefaultRecording,
} from '../../../../testing/seed';
import { EMPTY_SNAPSHOT, takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { getVehicleOverview } from '../../condition/overviews';
import { createSequenceClock } from '../../database/sequenceClock';
import { getVehicle } from '../../garage/vehicles';
import { startInspection } from '../../inspection/inspections';
import { listReports } from '../../reports/history';
import { getReportDetail } from '../../reports/reportDetail';
import { deleteVehicle } from '../../storage/deletion';
import { recordTireChange } from '../../tires/tireChanges';
import { saveCapture } from '../saveCapture';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context, { odometer: 80_000 });
});

function saveRecording(recording = getDefaultRecording()) {
  return saveCapture(context, createCapture({ vehicleId }, { type: 'engine', recording }));
}

describe('saveCapture', () => {
  it('stores an analysing report without an overall status', async () => {
    expect(await loadReport(context, await saveRecording())).toMatchObject({
      type: 'engine',
      status: 'analysing',
      overall: null,
    });
  });

  it('stores the WAV file at a path relative to the document directory', async () => {
    const { recording } = await getReportDetail(context, await saveRecording());
    const bytes = context.fileStorage.readBytes(
      context.fileStorage.getDocumentUri(recording.localUri),
    );
    expect(Buffer.compare(bytes, getDefaultRecording().wav)).toBe(0);
  });

  it.each([
    [{ durationS: 7 }, 'RECORDING_TOO_SHORT'],
    [{ amplitude: 0 }, 'RECORDING_SILENT'],
  ])('stores nothing of a recording with %j', async (options, code) => {
    const expected = await takeStorageSnapshot(context);
    await expect(saveRecording(createRecording(options))).rejects.toMatchObject({ code });
    expect(await takeStorageSnapshot(context)).toEqual(expected);
  });

  it('stores nothing for a deleted vehicle', async () => {
    await deleteVehicle(context, vehicleId);
    await expect(saveRecording()).rejects.toThrow();
    expect(await takeStorageSnapshot(context)).toEqual(EMPTY_SNAPSHOT);
  });

  it('makes one report when the same photos are submitted twice', async () => {
    const photos = [await addPhoto(context, { zone: 'hood' })];
    const capture = createCapture({ vehicleId }, { type: 'paint', photos, measurements: [] });
    await Promise.allSettled([saveCapture(context, capture), saveCapture(context, capture)]);
    expect(await listReports(context, { pageSize: 5 })).toHaveLength(1);
  });

  it.each([
    [84_200, 'km', 84_200],
    [60_000, 'mi', 96_561],
    [70_000, 'km', 70_000],
    [null, 'km', 80_000],
  ])('applies %s %s to an odometer of 80,000 km as %d', async (odometer, odoUnit, expected) => {
    await addTireReport(context, { vehicleId, odometer, odoUnit, gaugeDepthsMm: { FL: 5 } });
    expect((await getVehicle(context, vehicleId)).odometer).toBe(expected);
  });
});

describe('saveCapture for a step of an inspection', () => {
  const saveStep = async (inspectionId) =>
    loadReport(
      context,
      await addTireReport(context, { vehicleId, inspectionId, gaugeDepthsMm: { FL: 5 } }),
    );

  it('takes the odometer of the stored inspection', async () => {
    const reading = { odometer: 52_000, odoUnit: 'mi' };
    const inspectionId = await startInspection(context, { vehicleId, reading });
    expect(await saveStep(inspectionId)).toMatchObject({ inspectionId, ...reading });
  });

  it('does not give the odometer of an expired inspection to a later check', async () => {
    const reading = { odometer: 52_000, odoUnit: 'km' };
    const inspectionId = await startInspection(context, { vehicleId, reading });
    const createdAt = addDays(Date.now(), 8).getTime();
    const options = { vehicleId, inspectionId, createdAt, gaugeDepthsMm: { FL: 5 } };
    expect(await loadReport(context, await addTireReport(context, options))).toMatchObject({
      inspectionId: null,
      odometer: null,
    });
  });

  it('makes a report of its own when the inspection no longer exists', async () => {
    expect(await saveStep('canceled')).toMatchObject({ inspectionId: null, status: 'complete' });
  });
});

describe('saveCapture of a 60-day-old draft after new tires', () => {
  const capturedAt = Date.now() - 60 * 24 * 60 * 60 * 1000;
  let reportId;

  beforeEach(async () => {
    const sequenceClock = createSequenceClock(() => capturedAt);
    const photos = [await addPhoto({ ...context, sequenceClock }, { tirePosition: 'FL' })];
    const action = { kind: 'replacement', positions: ['FL'] };
    await recordTireChange(context, { vehicleId, action, odometer: 81_000, odoUnit: 'km' });
    reportId = await addReport(context, { vehicleId }, { type: 'tire', photos, measurements: [] });
  });

  it('keeps the date of the photo', async () => {
    expect(await loadReport(context, reportId)).toMatchObject({
      createdAt: capturedAt,
      tireReadings: [{ measuredAt: capturedAt }],
    });
  });

  it('leaves the new tire without a reading', async () => {
    const { condition } = await getVehicleOverview(context, vehicleId);
    expect(condition.tire.tires.find(({ position }) => position === 'FL').reading).toBeNull();
  });
});
