import { FULL_BOX } from '@/domain/common/geometry';

import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { createPaintOutput } from '../../../../testing/modelOutputs/paint';
import { createTireOutput } from '../../../../testing/modelOutputs/tire';
import { addPaintReport, addPhoto, addTireReport, addVehicle } from '../../../../testing/seed';
import { getInspectionDetail, startInspection } from '../../inspection/inspections';
import { addUserFinding } from '../../paint/findings';
import { deleteReport } from '../../storage/deletion';
import { recordTireChange } from '../../tires/tireChanges';
import { amendReport } from '../amendReport';
import { analyzeReport } from '../analyzeReport';

const NO_TREAD = { treadProbability: 0 };
const NO_CAR = { carProbability: 0 };
const DAY_MS = 24 * 60 * 60 * 1000;

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

async function retakePhoto(reportId, subject, output) {
  const type = subject.zone ? 'paint' : 'tire';
  context.modelRuntime.setOutputs(type, output);
  const resultId = await amendReport(context, {
    vehicleId,
    reportId,
    content: { type, photos: [await addPhoto(context, subject)], measurements: [] },
  });
  await analyzeReport(context, { reportId: resultId });
  return loadReport(context, resultId);
}

describe('amendReport of tires', () => {
  let reportId;

  beforeEach(async () => {
    reportId = await addTireReport(context, {
      vehicleId,
      photos: { FL: NO_TREAD, FR: { leftMm: 1 } },
    });
  });

  it('adds the reading of a retaken tire', async () => {
    const { tireReadings } = await retakePhoto(
      reportId,
      { tirePosition: 'FL' },
      createTireOutput({ leftMm: 5 }),
    );
    expect(tireReadings).toMatchObject([
      { position: 'FL', minMm: 5 },
      { position: 'FR', minMm: 1 },
    ]);
  });

  it('replaces the reading of a retaken tire', async () => {
    const { tireReadings } = await retakePhoto(
      reportId,
      { tirePosition: 'FR' },
      createTireOutput({ leftMm: 2 }),
    );
    expect(tireReadings).toMatchObject([{ position: 'FR', minMm: 2 }]);
  });

  it('deletes the file of the replaced photo', async () => {
    const { photos } = await retakePhoto(reportId, { tirePosition: 'FL' }, createTireOutput());
    expect(context.fileStorage.listDocumentPaths()).toEqual(
      [photos[0].localUri, photos[1].localUri].sort(),
    );
  });

  it('rejects a retake without tread instead of erasing an unsafe reading', async () => {
    await expect(
      retakePhoto(reportId, { tirePosition: 'FR' }, createTireOutput(NO_TREAD)),
    ).rejects.toMatchObject({ code: 'TREAD_NOT_FOUND' });
    expect((await loadReport(context, reportId)).overall).toBe('urgent');
  });
});

describe('amendReport of paint', () => {
  it("replaces only the failed photos of the retake's zone", async () => {
    const reportId = await addPaintReport(context, {
      vehicleId,
      photos: [{ zone: 'hood' }, { zone: 'hood', ...NO_CAR }, { zone: 'roof', ...NO_CAR }],
    });
    const { photos } = await retakePhoto(reportId, { zone: 'hood' }, createPaintOutput());
    expect(photos).toMatchObject([
      { zone: 'hood', errorCode: null },
      { zone: 'roof', errorCode: 'CAR_NOT_FOUND' },
      { zone: 'hood', errorCode: null },
    ]);
  });

  it('keeps a failed photo on which the user marked damage', async () => {
    const reportId = await addPaintReport(context, { vehicleId, photos: [NO_CAR, {}] });
    const [{ id: mediaId }] = (await loadReport(context, reportId)).photos;
    await addUserFinding(context, {
      mediaId,
      kind: 'chip',
      box: FULL_BOX,
      depthClass: null,
    });
    const { paintFindings } = await retakePhoto(reportId, { zone: 'front' }, createPaintOutput());
    expect(paintFindings).toMatchObject([{ mediaId }]);
  });

  it('keeps a failed photo when its retake is rejected too', async () => {
    const reportId = await addPaintReport(context, { vehicleId, photos: [NO_CAR] });
    const { photos } = await retakePhoto(reportId, { zone: 'front' }, createPaintOutput(NO_CAR));
    expect(photos).toHaveLength(2);
  });

  it('makes a new report of a photo that is older than the report', async () => {
    const photos = [await addPhoto(context, { zone: 'front' })];
    const reportId = await addPaintReport(context, { vehicleId, photos: [NO_CAR] });
    const content = { type: 'paint', photos, measurements: [] };
    expect(await amendReport(context, { vehicleId, reportId, content })).not.toBe(reportId);
  });

  it('completes a failed report', async () => {
    const reportId = await addPaintReport(context, { vehicleId, photos: [NO_CAR] });
    expect(await retakePhoto(reportId, { zone: 'front' }, createPaintOutput())).toMatchObject({
      status: 'complete',
      errorCode: null,
    });
  });
});

describe('a retake that does not belong in its report', () => {
  const retakeFrontLeft = (reportId, depthMm = 6) =>
    retakePhoto(reportId, { tirePosition: 'FL' }, createTireOutput({ leftMm: depthMm }));

  async function expectSeparateReports(reportId) {
    const newReport = await retakeFrontLeft(reportId);
    const oldReport = await loadReport(context, reportId);
    expect([oldReport.tireReadings, newReport.tireReadings]).toMatchObject([
      [{ minMm: 1 }],
      [{ minMm: 6 }],
    ]);
  }

  it('makes a new report after the amendment window', async () => {
    const createdAt = Date.now() - 2 * DAY_MS;
    await expectSeparateReports(
      await addTireReport(context, { vehicleId, createdAt, gaugeDepthsMm: { FL: 1 } }),
    );
  });

  it('makes a new report after a rotation', async () => {
    const reportId = await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1 } });
    const action = { kind: 'rotation', pattern: 'cross' };
    await recordTireChange(context, { vehicleId, action, odometer: 1000, odoUnit: 'km' });
    await expectSeparateReports(reportId);
  });

  it('does not replace a reading that was entered after the photo was taken', async () => {
    const photos = [await addPhoto(context, { tirePosition: 'FL' })];
    const reportId = await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1 } });
    const content = { type: 'tire', photos, measurements: [] };
    await amendReport(context, { vehicleId, reportId, content });
    expect((await loadReport(context, reportId)).tireReadings).toMatchObject([{ minMm: 1 }]);
  });

  it('makes a new report when its report was deleted', async () => {
    const reportId = await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1 } });
    await deleteReport(context, reportId);
    expect((await retakeFrontLeft(reportId)).tireReadings).toMatchObject([{ minMm: 6 }]);
  });

  it('is part of the inspection two days later', async () => {
    const reading = { odometer: 1000, odoUnit: 'km' };
    const inspectionId = await startInspection(context, { vehicleId, reading });
    const reportId = await addTireReport(context, {
      vehicleId,
      inspectionId,
      createdAt: Date.now() - 2 * DAY_MS,
      photos: { FL: NO_TREAD },
      gaugeDepthsMm: { FR: 6, RL: 6, RR: 6 },
    });
    await retakeFrontLeft(reportId, 1);
    expect((await getInspectionDetail(context, inspectionId)).condition.tire.status).toBe('urgent');
  });
});
