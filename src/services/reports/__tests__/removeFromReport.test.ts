import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { addPaintReport, addTireReport, addVehicle } from '../../../../testing/seed';
import { removeFromReport } from '../removeFromReport';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

/** Resolves to what remains of the report. */
async function removeFirstPhoto(photos) {
  const reportId = await addPaintReport(context, { vehicleId, photos });
  const [{ id: photoId }] = (await loadReport(context, reportId)).photos;
  await removeFromReport(context, { reportId, photoId });
  return loadReport(context, reportId);
}

describe('removeFromReport', () => {
  it('removes the findings of a photo with it', async () => {
    expect((await removeFirstPhoto([{ findings: [{ kind: 'dent' }] }, {}])).paintFindings).toEqual(
      [],
    );
  });

  it('deletes the file of the photo', async () => {
    const { photos } = await removeFirstPhoto([{}, {}]);
    expect(context.fileStorage.listDocumentPaths()).toEqual([photos[0].localUri]);
  });

  it('fails a report in which only a rejected photo remains', async () => {
    expect(await removeFirstPhoto([{}, { carProbability: 0 }])).toMatchObject({
      status: 'failed',
      errorCode: 'CAR_NOT_FOUND',
    });
  });

  it('deletes the report with its last item', async () => {
    expect(await removeFirstPhoto([{}])).toBeNull();
  });

  it('removes the reading and the photo of one tire', async () => {
    const reportId = await addTireReport(context, {
      vehicleId,
      photos: { FL: {} },
      gaugeDepthsMm: { RR: 5 },
    });
    await removeFromReport(context, { reportId, position: 'FL' });
    expect(await loadReport(context, reportId)).toMatchObject({
      photos: [],
      tireReadings: [{ position: 'RR' }],
    });
  });
});
