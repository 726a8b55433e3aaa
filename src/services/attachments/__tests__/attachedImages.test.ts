import { exportArchive, restoreArchive } from '../../../../testing/backups';
import { createVehicleDetails } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { createPhotoFile } from '../../../../testing/fakes/imageDecoder';
import { addVehicle } from '../../../../testing/seed';
import { getVehicleOverview } from '../../condition/overviews';
import { resolveDefect } from '../../condition/resolutions';
import { listOverviewsWithNotes, saveDefectNote } from '../../garage/defectNotes';
import { recordDecision, saveCoverPhoto, saveVehicle } from '../../garage/vehicles';
import {
  deleteChecklistAnswer,
  saveChecklistAnswer,
  updateChecklistAnswer,
} from '../../inspection/checklistAnswers';
import { cancelInspection, startInspection } from '../../inspection/inspections';
import { listMediaFiles } from '../../storage/mediaFiles';
import { storeImage } from '../attachedImages';

const subject = { type: 'checklist', item: 'leaks' };
let context, vehicleId, answerKey;

function addImage(description?) {
  return storeImage(context, createPhotoFile(context.fileStorage, description));
}

async function listPaths(source = context) {
  return (await listMediaFiles(source.fileStorage)).map(({ localUri }) => localUri).sort();
}

async function addProblemWithPhoto() {
  await saveChecklistAnswer(context, { ...answerKey, vehicleId, outcome: 'problem' });
  await updateChecklistAnswer(context, { ...answerKey, photo: await addImage(), note: 'Oil' });
}

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context, { purpose: 'evaluating' });
  const reading = { odometer: null, odoUnit: 'km' };
  answerKey = {
    inspectionId: await startInspection(context, { vehicleId, reading }),
    item: 'leaks',
  };
});

describe('storeImage', () => {
  it('rejects an unreadable file', async () => {
    await expect(addImage({ quality: 'corrupt' })).rejects.toMatchObject({
      code: 'MEDIA_UNREADABLE',
    });
  });
});

describe('a cover photo', () => {
  let firstPhoto;
  beforeEach(async () => {
    firstPhoto = await addImage();
    await saveCoverPhoto(context, { id: vehicleId, coverPhoto: firstPhoto });
  });

  it('is deleted when saveCoverPhoto replaces it', async () => {
    const coverPhoto = await addImage();
    await saveCoverPhoto(context, { id: vehicleId, coverPhoto });
    expect(await listPaths()).toEqual([coverPhoto.localUri]);
  });

  it('is deleted when saveVehicle removes it', async () => {
    await saveVehicle(context, {
      vehicleId,
      details: { ...createVehicleDetails(), coverPhoto: null },
    });
    expect(await listPaths()).toEqual([]);
  });

  it('stays when saveVehicle changes other details', async () => {
    await saveVehicle(context, { vehicleId, details: createVehicleDetails({ nickname: 'New' }) });
    expect(await listPaths()).toEqual([firstPhoto.localUri]);
  });
});

describe('a checklist answer', () => {
  beforeEach(addProblemWithPhoto);

  it('keeps its note and photo when its outcome changes', async () => {
    await saveChecklistAnswer(context, { ...answerKey, vehicleId, outcome: 'fine' });
    expect(
      (await getVehicleOverview(context, vehicleId)).condition.checklist.answers,
    ).toMatchObject([
      { outcome: 'fine', note: 'Oil', photo: { localUri: (await listPaths())[0] } },
    ]);
  });

  it('does not reopen a resolved problem when its note changes', async () => {
    await resolveDefect(context, { vehicleId, subject, outcome: 'repaired', note: null });
    await updateChecklistAnswer(context, { ...answerKey, note: 'Sump plug' });
    expect((await getVehicleOverview(context, vehicleId)).condition.defects).toEqual([]);
  });

  it('deletes a replaced photo', async () => {
    const photo = await addImage();
    await updateChecklistAnswer(context, { ...answerKey, photo });
    expect(await listPaths()).toEqual([photo.localUri]);
  });

  it('deletes its photo when it is deleted', async () => {
    await deleteChecklistAnswer(context, answerKey);
    expect(await listPaths()).toEqual([]);
  });

  it('deletes its photo when its inspection is cancelled', async () => {
    await cancelInspection(context, answerKey.inspectionId);
    expect(await listPaths()).toEqual([]);
  });
});

describe('a restored backup', () => {
  let otherContext;
  beforeEach(async () => {
    const listing = { coverPhoto: await addImage(), askingPrice: 14_900, currency: 'EUR' };
    await saveVehicle(context, { vehicleId, details: { ...createVehicleDetails(), ...listing } });
    await addProblemWithPhoto();
    const note = { subject, repairQuote: 250, sellerAnswer: 'Only a drip' };
    await saveDefectNote(context, { ...note, vehicleId, currency: 'EUR' });
    await recordDecision(context, { vehicleId, decision: 'notBuying' });
    otherContext = await createTestContext();
    await restoreArchive(otherContext, await exportArchive(context));
  });

  it('has the checklist, price, notes and archive state', async () => {
    expect(await listOverviewsWithNotes(otherContext, [vehicleId])).toEqual(
      await listOverviewsWithNotes(context, [vehicleId]),
    );
  });

  it('has the cover and checklist photos', async () => {
    expect(await listPaths(otherContext)).toEqual(await listPaths());
  });
});
