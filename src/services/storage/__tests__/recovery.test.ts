import { createEmptyDraft } from '@/domain/capture/draft';

import { createTestContext } from '../../../../testing/createTestServices';
import { addPhoto, addVehicle, createCapture } from '../../../../testing/seed';
import { saveCapture } from '../../capture/saveCapture';
import { getReport } from '../../reports/reportQueries';
import { deleteAllData, deleteVehicle } from '../deletion';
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

  it('keeps the edit time of a report that it fails', async () => {
    await saveCapture(context, createCapture(draft, draft));
    await context.sqlite.query('UPDATE reports SET updatedAt = 5');
    await recoverStorage(context);
    expect(await context.sqlite.query('SELECT updatedAt FROM reports')).toEqual([[5]]);
  });

  it('deletes no file when the drafts cannot be read', async () => {
    jest.spyOn(context.keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
    await expect(recoverStorage(context)).rejects.toThrow('I/O error');
    expect(context.fileStorage.listDocumentPaths()).toEqual(draftPaths);
  });
});

describe('recoverStorage with one invalid field in one draft', () => {
  let storedJson, allPaths;

  beforeEach(async () => {
    const photos = [await addPhoto(context, { tirePosition: 'FL' })];
    storedJson = JSON.stringify([{ ...draft, type: 'tire', photos, odometerText: 5 }, draft]);
    context.keyValueStorage.items.set('drafts', storedJson);
    allPaths = context.fileStorage.listDocumentPaths();
  });

  it('returns the other draft', async () => {
    expect(await recoverStorage(context)).toEqual([draft]);
  });

  it('keeps every photo across later saves and launches', async () => {
    await recoverStorage(context);
    await saveDrafts(context.keyValueStorage, [{ ...draft, odometerText: '84200' }]);
    await recoverStorage(context);
    expect(context.fileStorage.listDocumentPaths()).toEqual(allPaths);
  });

  it('keeps every photo when the text is truncated', async () => {
    context.keyValueStorage.items.set('drafts', storedJson.slice(0, 20));
    await recoverStorage(context);
    await recoverStorage(context);
    expect(context.fileStorage.listDocumentPaths()).toEqual(allPaths);
  });

  it('keeps the stored text', async () => {
    await recoverStorage(context);
    expect(context.keyValueStorage.items.get('unreadableDrafts')).toBe(storedJson);
  });

  it('still deletes a file that is orphaned later', async () => {
    await recoverStorage(context);
    await addPhoto(context, { zone: 'left' });
    await recoverStorage(context);
    expect(context.fileStorage.listDocumentPaths()).toEqual(allPaths);
  });

  it('leaves nothing after Delete all data', async () => {
    await recoverStorage(context);
    await deleteAllData(context);
    expect([
      ...context.keyValueStorage.items.keys(),
      ...context.fileStorage.listDocumentPaths(),
    ]).toEqual([]);
  });
});
