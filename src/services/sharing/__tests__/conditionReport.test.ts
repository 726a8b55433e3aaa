import { createTestContext } from '../../../../testing/createTestServices';
import {
  addEngineReport,
  addPaintReport,
  addTireReport,
  addVehicle,
} from '../../../../testing/seed';
import { getVehicleOverview } from '../../condition/overviews';
import { resolveDefect } from '../../condition/resolutions';
import { saveDefectNote } from '../../garage/defectNotes';
import { getInspectionDetail, startInspection } from '../../inspection/inspections';
import { createConditionPdf } from '../conditionReport/createConditionPdf';

const HOOD_DENT = { zone: 'hood', findings: [{ kind: 'dent' }] };
const DENT_SUBJECT = { type: 'paint', zone: 'hood', panel: null, kind: 'dent' };

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context, { purpose: 'evaluating' });
});

async function printHtml(options = {}) {
  await createConditionPdf(context, {
    ...(await getVehicleOverview(context, vehicleId)),
    ...options,
  });
  return context.exporter.printedDocuments.at(-1);
}

function saveDentNote(note) {
  const columns = { repairQuote: null, sellerAnswer: null, ...note };
  return saveDefectNote(context, { ...columns, vehicleId, subject: DENT_SUBJECT, currency: 'USD' });
}

describe('createConditionPdf', () => {
  it('names what an inspection with one photo and one tire left out', async () => {
    const inspectionId = await startInspection(context, {
      vehicleId,
      reading: { odometer: null, odoUnit: 'km' },
    });
    await addPaintReport(context, { vehicleId, inspectionId });
    await addTireReport(context, { vehicleId, inspectionId, gaugeDepthsMm: { FL: 6 } });

    expect(await printHtml(await getInspectionDetail(context, inspectionId))).toMatch(
      /Partly checked.*Not checked: Engine, Hood, Left side, .*Rear right tire/s,
    );
  });

  it('puts damage before the clean photos', async () => {
    await addPaintReport(context, { vehicleId, photos: [{}, HOOD_DENT] });

    expect(await printHtml()).toMatch(/1 · Hood.*>Paint damage<.*Photos with nothing found/s);
  });

  it('keeps the photo of a defect that a later check missed', async () => {
    await addPaintReport(context, { vehicleId, photos: [HOOD_DENT] });
    await addPaintReport(context, { vehicleId, photos: [{ zone: 'hood' }] });

    expect(await printHtml()).toContain('<image href="data:image/jpeg');
  });

  it('never embeds a rejected photo', async () => {
    await addPaintReport(context, { vehicleId, photos: [{}, { carProbability: 0 }] });
    const encodeDataUri = jest.spyOn(context.imageDecoder, 'encodeDataUri');
    await printHtml();

    expect(encodeDataUri).toHaveBeenCalledTimes(1);
  });

  it('gives the cause of doubt about a clipped recording', async () => {
    await addEngineReport(context, { vehicleId, isClipped: true });

    expect(await printHtml()).toMatch(/Record again.*distorted/s);
  });

  it('adds up the quotes and marks a defect without one', async () => {
    await addPaintReport(context, {
      vehicleId,
      photos: [HOOD_DENT, { findings: [{ kind: 'chip' }] }],
    });
    await saveDentNote({ repairQuote: 220 });

    expect(await printHtml()).toMatch(/No quote.*Quotes so far<\/span><b>\$220/s);
  });

  it("keeps HTML in the seller's answer as text", async () => {
    await addPaintReport(context, { vehicleId, photos: [HOOD_DENT] });
    await saveDentNote({ sellerAnswer: '<b>Cart</b>' });

    expect(await printHtml()).toContain('&#60;b&#62;Cart');
  });

  it.each([true, false])(
    'lists a repair exactly when includesHistory is true (%s)',
    async (includesHistory) => {
      await addPaintReport(context, { vehicleId, photos: [HOOD_DENT] });
      await resolveDefect(context, {
        vehicleId,
        subject: DENT_SUBJECT,
        outcome: 'repaired',
        note: 'Body shop',
      });

      expect((await printHtml({ includesHistory })).includes('Hood · Dent · Body shop')).toBe(
        includesHistory,
      );
    },
  );
});
