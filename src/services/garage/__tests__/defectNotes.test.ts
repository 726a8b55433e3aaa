import { createTestContext } from '../../../../testing/createTestServices';
import { addVehicle } from '../../../../testing/seed';
import { resolveDefect, undoResolution } from '../../condition/resolutions';
import { listDefectNotes, saveDefectNote } from '../defectNotes';
import { getVehicle } from '../vehicles';

const subject = { type: 'engine', issue: 'belt' };
const note = { subject, repairQuote: 250, sellerAnswer: 'Replaced in May' };
let context, vehicleId;

function saveNote(overrides = {}) {
  return saveDefectNote(context, { ...note, vehicleId, currency: 'EUR', ...overrides });
}

function resolveAs(outcome) {
  return resolveDefect(context, { vehicleId, subject, outcome, note: null });
}

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await saveNote();
});

describe('saveDefectNote', () => {
  it('replaces the earlier note of the same defect', async () => {
    await saveNote({ repairQuote: 300 });
    expect(await listDefectNotes(context, vehicleId)).toEqual([{ ...note, repairQuote: 300 }]);
  });

  it("sets the vehicle's currency", async () => {
    expect((await getVehicle(context, vehicleId)).currency).toBe('EUR');
  });
});

describe('listDefectNotes', () => {
  it('omits a note from before the last repair', async () => {
    await resolveAs('repaired');
    expect(await listDefectNotes(context, vehicleId)).toEqual([]);
  });

  it('returns a note from after the last repair', async () => {
    await resolveAs('repaired');
    await saveNote({ repairQuote: 90 });
    expect(await listDefectNotes(context, vehicleId)).toEqual([{ ...note, repairQuote: 90 }]);
  });

  it('returns the note again when the repair is undone', async () => {
    await undoResolution(context, await resolveAs('repaired'));
    expect(await listDefectNotes(context, vehicleId)).toEqual([note]);
  });

  it('keeps the note of a dismissed defect', async () => {
    await resolveAs('dismissed');
    expect(await listDefectNotes(context, vehicleId)).toEqual([note]);
  });
});
