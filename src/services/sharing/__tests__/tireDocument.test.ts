import { createGaugeMeasurement } from '@/domain/tire/tireReading';
import { createLocalizer } from '@/i18n/localizer';

import { createTestContext } from '../../../../testing/createTestServices';
import { addPhoto, addReport, addVehicle } from '../../../../testing/seed';
import { getReportDetail } from '../../reports/reportDetail';
import { renderTireBody } from '../tireDocument';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderReport({ photos = [], measurements = [] }) {
  const options = { vehicleId: await addVehicle(context) };
  const reportId = await addReport(context, options, { type: 'tire', photos, measurements });
  const documentContext = { localizer: createLocalizer(context.settings), photoUris: new Map() };
  return JSON.stringify(renderTireBody(documentContext, await getReportDetail(context, reportId)));
}

describe('renderTireBody', () => {
  it.each([
    ['blurry', 'The photo was blurry'],
    ['dark', 'The photo was too dark'],
  ])('names the cause for a photo that was accepted as %s', async (qualityIssue, expected) => {
    const photo = { ...(await addPhoto(context, { tirePosition: 'FL' })), qualityIssue };

    expect(await renderReport({ photos: [photo] })).toContain(expected);
  });

  it('reads "Not measured" as the wear pattern of a single depth', async () => {
    const time = context.sequenceClock.getMeasurementTime();

    expect(await renderReport({ measurements: [createGaugeMeasurement('FL', 4.5, time)] })).toMatch(
      /Wear pattern.*Not measured/,
    );
  });
});
