import { createEmptyDraft } from '@/domain/capture/draft';

import { createTestContext } from '../../../../testing/createTestServices';
import { addPhoto, addVehicle, createCapture } from '../../../../testing/seed';
import { saveCapture } from '../../capture/saveCapture';
import { getReport } from '../../reports/reportQueries';
import { deleteVehicle } from '../deletion';
import { loadDrafts, saveDrafts } from '../preferences';
import { recoverStorage } from '../recovery';

let context, draft, draftPaths;

beforeEach(async () => {
  context = await createTestContext();
  const photos = [
    await addPhoto(context, { zone: 'hood' }),
    await addPhoto(context, { zone: 'roof' }),
  ];
  draft = {
    ...createEmptyDraft({
      vehicleId: await addVehicle(context),
      type: 'paint',
      target: { kind: 'newReport' },
    }),
    photos,
  };
  draftPaths = context.fileStorage.listDocumentPaths();
  await saveDrafts(context.keyValueStorage, [draft]);
});

describe('recoverStorage', () => {
  it('returns an intact draft', async () => {
    expect(await recoverStorage(context)).toEqual([draft]);
  });

  it('deletes only the files that nothing refers to', async () => {
    await addPhoto(context, { zone: 'left' });
    await recoverStorage(context);
    expect(context.fileStorage.listDocumentPaths()).toEqual(draftPaths);
  });

  it('fails a report that was analysing', async () => {
    const reportId = await saveCapture(context, createCapture(draft, draft));
    await recoverStorage(context);
    expect(await getReport(context, reportId)).toMatchObject({
      status: 'failed',
      errorCode: 'INTERRUPTED',
    });
  });

  it('removes a draft that has become a report', async () => {
    await saveCapture(context, createCapture(draft, draft));
    await recoverStorage(context);
    expect(await loadDrafts(context.keyValueStorage)).toEqual([]);
  });

  it('deletes the draft photos of a deleted vehicle', async () => {
    await deleteVehicle(context, draft.vehicleId);
    await recoverStorage(context);
    expect(context.fileStorage.listDocumentPaths()).toEqual([]);
  });

  it('removes a draft photo whose file is missing', async () => {
    await context.fileStorage.deleteFile(
      context.fileStorage.getDocumentUri(draft.photos[0].localUri),
    );
    expect(await recoverStorage(context)).toEqual([{ ...draft, photos: [draft.photos[1]] }]);
  });

  it('deletes no file when the drafts cannot be read', async () => {
    jest.spyOn(context.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
    await expect(recoverStorage(context)).rejects.toThrow('I/O error');
    expect(context.fileStorage.listDocumentPaths()).toEqual(draftPaths);
  });
});
