import { CodedError } from '@/domain/common/errors';

import { createEvenMeasurement } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { createPaintOutput } from '../../../../testing/modelOutputs/paint';
import { createTireOutput } from '../../../../testing/modelOutputs/tire';
import {
  addPaintReport,
  addPhoto,
  addReport,
  addTireReport,
  addVehicle,
  createCapture,
} from '../../../../testing/seed';
import { setFindingDismissed } from '../../paint/findings';
import { saveMeasurement } from '../../tires/measurements';
import { analyzeReport } from '../analyzeReport';
import { saveCapture } from '../saveCapture';

const NO_TREAD = { treadProbability: 0 };
const DENT = { findings: [{ kind: 'dent' }] };

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

async function analyzeTires(options) {
  return loadReport(context, await addTireReport(context, { vehicleId, ...options }));
}

async function analyzePaint(photos) {
  return loadReport(context, await addPaintReport(context, { vehicleId, photos }));
}

async function savePhoto(type, subject) {
  const photos = [await addPhoto(context, subject)];
  return saveCapture(context, createCapture({ vehicleId }, { type, photos, measurements: [] }));
}

describe('analyzeReport of tire photos', () => {
  it('acceptance 6: a photo estimated at 2.4 / 3.1 / 3.0 mm is replace soon with inner wear', async () => {
    expect(
      await analyzeTires({ photos: { FL: { leftMm: 2.4, centerMm: 3.1, rightMm: 3 } } }),
    ).toMatchObject({
      overall: 'attention',
      tireReadings: [
        {
          minMm: 2.4,
          safety: 'replace soon',
          profile: { uniformity: 'inner wear' },
          measurementMethod: 'photo',
        },
      ],
    });
  });

  it('reads the inner depth from the right of a photo whose inner side is right', async () => {
    const { tireReadings } = await analyzeTires({
      photos: { FR: { leftMm: 2, centerMm: 4, rightMm: 6 } },
    });
    expect(tireReadings).toMatchObject([{ profile: { innerMm: 6, outerMm: 2 } }]);
  });

  it('stores the interval of a photo reading', async () => {
    const { tireReadings } = await analyzeTires({
      photos: { FL: { lowerBoundMm: 5.12, upperBoundMm: 6.88 } },
    });
    expect(tireReadings).toMatchObject([{ lowerBoundMm: 5.1, upperBoundMm: 6.9 }]);
  });

  it('keeps the other readings when one photo has no tread', async () => {
    expect(await analyzeTires({ photos: { FL: NO_TREAD, FR: {} } })).toMatchObject({
      status: 'complete',
      tireReadings: [{ position: 'FR' }],
      photos: [{ errorCode: 'TREAD_NOT_FOUND' }, { errorCode: null }],
    });
  });

  it('completes with a gauge entry when its only photo has no tread', async () => {
    expect(
      await analyzeTires({ photos: { FL: NO_TREAD }, gaugeDepthsMm: { FR: 1 } }),
    ).toMatchObject({ status: 'complete', overall: 'urgent' });
  });

  it('fails when no tire has a reading', async () => {
    expect(await analyzeTires({ photos: { FL: NO_TREAD, FR: NO_TREAD } })).toMatchObject({
      status: 'failed',
      errorCode: 'TREAD_NOT_FOUND',
      overall: null,
    });
  });

  it.each([
    ['a good estimate', {}],
    ['no tread', NO_TREAD],
  ])('keeps a gauge value typed during an analysis that finds %s', async (_description, result) => {
    context.modelRuntime.setOutputs('tire', createTireOutput(result));
    const reportId = await savePhoto('tire', { tirePosition: 'FL' });
    await Promise.all([
      analyzeReport(context, { reportId }),
      saveMeasurement(context, { reportId, measurement: createEvenMeasurement('FL', 1) }),
    ]);
    expect(await loadReport(context, reportId)).toMatchObject({
      overall: 'urgent',
      tireReadings: [{ measurementMethod: 'gauge' }],
    });
  });
});

describe('analyzeReport of paint photos', () => {
  it('stores each finding with its photo', async () => {
    const report = await analyzePaint([{}, DENT]);
    expect(report).toMatchObject({
      overall: 'attention',
      paintFindings: [{ kind: 'dent', origin: 'model', mediaId: report.photos[1].id }],
    });
  });

  it('stores an aging score for a photo without damage', async () => {
    expect(await analyzePaint([{}])).toMatchObject({
      overall: 'partial',
      photos: [{ agingScore: 0 }],
    });
  });

  it('fails when no photo shows a car', async () => {
    expect(await analyzePaint([{ carProbability: 0 }])).toMatchObject({
      status: 'failed',
      errorCode: 'CAR_NOT_FOUND',
      overall: null,
    });
  });

  it('fails when the file of its only photo is missing after a restart', async () => {
    const reportId = await savePhoto('paint', { zone: 'hood' });
    context.fileStorage.files.clear();
    await analyzeReport(await createTestContext(context), { reportId });
    expect(await loadReport(context, reportId)).toMatchObject({
      status: 'failed',
      errorCode: 'MEDIA_MISSING',
    });
  });

  it('reuses the analysis that ran during capture', async () => {
    const reportId = await savePhoto('paint', { zone: 'hood' });
    const decodePixels = jest.spyOn(context.imageDecoder, 'decodePixels');
    await analyzeReport(context, { reportId });
    expect(decodePixels).not.toHaveBeenCalled();
  });

  it('stores each finding once when two analyses overlap', async () => {
    context.modelRuntime.setOutputs('paint', createPaintOutput(DENT));
    const reportId = await savePhoto('paint', { zone: 'hood' });
    await Promise.all([analyzeReport(context, { reportId }), analyzeReport(context, { reportId })]);
    expect(await loadReport(context, reportId)).toMatchObject({
      status: 'complete',
      paintFindings: [{ kind: 'dent' }],
    });
  });

  it('retries a failed photo and keeps the dismissals on the others', async () => {
    context.modelRuntime.setOutputs(
      'paint',
      createPaintOutput(DENT),
      new CodedError('MODEL_FAILED', 'run failed'),
    );
    const photos = [
      await addPhoto(context, { zone: 'hood' }),
      await addPhoto(context, { zone: 'roof' }),
    ];
    const reportId = await addReport(
      context,
      { vehicleId },
      { type: 'paint', photos, measurements: [] },
    );
    const [{ id: findingId }] = (await loadReport(context, reportId)).paintFindings;
    await setFindingDismissed(context, { findingId, isDismissed: true });

    context.modelRuntime.setOutputs('paint', createPaintOutput(DENT));
    await analyzeReport(context, { reportId });

    expect((await loadReport(context, reportId)).paintFindings).toMatchObject([
      { mediaId: photos[0].id, dismissedAt: expect.any(Number) },
      { mediaId: photos[1].id, dismissedAt: null },
    ]);
  });
});
