import { CodedError } from '@/domain/common/errors';

import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { addEngineReport, addVehicle } from '../../../../testing/seed';
import { getReportDetail } from '../../reports/reportDetail';
import { reopenReport } from '../amendReport';
import { analyzeReport } from '../analyzeReport';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

function addReportWithCorruptModel() {
  jest
    .spyOn(context.modelRuntime, 'loadModel')
    .mockRejectedValueOnce(new CodedError('MODEL_FAILED', 'corrupt model'));
  return addEngineReport(context, { vehicleId, probabilities: { knock: 0.9 } });
}

async function retryAnalysis(reportId) {
  await reopenReport(context, reportId);
  await analyzeReport(context, { reportId });
  return loadReport(context, reportId);
}

describe('analyzeReport of a recording', () => {
  it('stores five findings with their severities', async () => {
    const report = await loadReport(
      context,
      await addEngineReport(context, { vehicleId, probabilities: { belt: 0.6, valve: 0.4 } }),
    );
    const severities = Object.fromEntries(
      report.engineFindings.map(({ issue, severity }) => [issue, severity]),
    );
    expect(severities).toEqual({
      knock: 'none',
      belt: 'medium',
      bearing: 'none',
      valve: 'low',
      misfire: 'none',
    });
  });

  it('stores the spectrogram', async () => {
    const { recording } = await getReportDetail(
      context,
      await addEngineReport(context, { vehicleId }),
    );
    expect(recording.spectrogramUri).toMatch(/^data:image\/png;base64,./);
  });

  it('fails without findings when the sound is not an engine', async () => {
    const reportId = await addEngineReport(context, {
      vehicleId,
      probabilities: { engineProbability: 0 },
    });
    expect(await loadReport(context, reportId)).toMatchObject({
      status: 'failed',
      errorCode: 'ENGINE_NOT_FOUND',
      overall: null,
      engineFindings: [],
    });
  });

  it('fails when the model does not load', async () => {
    expect(await loadReport(context, await addReportWithCorruptModel())).toMatchObject({
      status: 'failed',
      errorCode: 'MODEL_FAILED',
      overall: null,
    });
  });

  it('completes from the saved file on Retry', async () => {
    expect(await retryAnalysis(await addReportWithCorruptModel())).toMatchObject({
      status: 'complete',
      errorCode: null,
      overall: 'urgent',
    });
  });

  it('fails on Retry when the saved file is missing', async () => {
    const reportId = await addReportWithCorruptModel();
    context.fileStorage.files.clear();
    expect(await retryAnalysis(reportId)).toMatchObject({
      status: 'failed',
      errorCode: 'MEDIA_MISSING',
    });
  });

  it('fails on Retry when the saved file is corrupt', async () => {
    const reportId = await addReportWithCorruptModel();
    const [uri] = context.fileStorage.files.keys();
    context.fileStorage.files.set(uri, new Uint8Array(100));
    expect(await retryAnalysis(reportId)).toMatchObject({
      status: 'failed',
      errorCode: 'MEDIA_UNREADABLE',
    });
  });
});
