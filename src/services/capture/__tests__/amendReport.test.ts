import { FULL_BOX } from '@/domain/common/geometry';

import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { createPaintOutput } from '../../../../testing/modelOutputs/paint';
import { createTireOutput } from '../../../../testing/modelOutputs/tire';
import { addPaintReport, addPhoto, addTireReport, addVehicle } from '../../../../testing/seed';
import { addUserFinding } from '../../paint/findings';
import { amendReport } from '../amendReport';
import { analyzeReport } from '../analyzeReport';

const NO_TREAD = { treadProbability: 0 };
const NO_CAR = { carProbability: 0 };

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

async function retakePhoto(reportId, subject, output) {
  const type = subject.zone ? 'paint' : 'tire';
  context.modelRuntime.setOutputs(type, output);
  await amendReport(context, {
    reportId,
    content: { type, photos: [await addPhoto(context, subject)], measurements: [] },
  });
  await analyzeReport(context, { reportId });
  return loadReport(context, reportId);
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

  it('completes a failed report', async () => {
    const reportId = await addPaintReport(context, { vehicleId, photos: [NO_CAR] });
    expect(await retakePhoto(reportId, { zone: 'front' }, createPaintOutput())).toMatchObject({
      status: 'complete',
      errorCode: null,
    });
  });
});
