import {
  createSecondPhone,
  exportArchive,
  replaceEntry,
  restoreArchive,
  transferBackup,
} from '../../../../testing/backups';
import { createEvenMeasurement } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addReport, addVehicle } from '../../../../testing/seed';
import { addStoredDraft } from '../../../../testing/seedGarage';
import { loadDrafts, saveDrafts } from '../../storage/preferences';
import { recoverStorage } from '../../storage/recovery';

let source, target, draft;

beforeEach(async () => {
  source = await createTestContext();
  target = await createTestContext();
  draft = await addStoredDraft(source, await addVehicle(source));
});

async function submitDraft(phone, content = draft) {
  await addReport(phone, content, content);
  await saveDrafts(phone.keyValueStorage, []);
}

describe('a draft in a backup', () => {
  it('is present with its photo after the next launch', async () => {
    await transferBackup(source, target);
    expect(await recoverStorage(target)).toEqual([draft]);
  });

  it('is not added a second time', async () => {
    expect(await transferBackup(source, source)).toMatchObject({ added: [], skipped: [] });
  });

  it('counts its missing photo', async () => {
    const archive = replaceEntry(await exportArchive(source), draft.photos[0].localUri, null);
    expect(await restoreArchive(target, archive)).toMatchObject({
      missingFileCount: 1,
      draftChanges: { added: [{ photos: [] }] },
    });
  });

  it("is skipped in favor of the phone's own draft of the same check", async () => {
    const archive = await exportArchive(source);
    await saveDrafts(source.keyValueStorage, []);
    const localDraft = await addStoredDraft(source, draft.vehicleId);
    const { skipped } = await restoreArchive(source, archive);
    expect(skipped).toMatchObject([{ kind: 'draft', reason: 'localDraftKept' }]);
    expect(await loadDrafts(source.keyValueStorage)).toEqual([localDraft]);
  });

  it.each([
    ['photos', () => draft],
    [
      'gauge values',
      () => ({
        ...draft,
        type: 'tire',
        photos: [],
        measurements: [createEvenMeasurement('FL', 5)],
      }),
    ],
  ])('is skipped when its %s have become a report', async (_description, createDraft) => {
    const content = createDraft();
    await saveDrafts(source.keyValueStorage, [content]);
    const archive = await exportArchive(source);
    await submitDraft(source, content);
    expect(await restoreArchive(source, archive)).toMatchObject({
      added: [],
      skipped: [{ reason: 'draftSubmitted' }],
    });
  });

  it('is rejected when its photo is outside the media directory', async () => {
    const photos = [{ ...draft.photos[0], localUri: 'SQLite/tappet.db' }];
    const line = `${JSON.stringify({ ...draft, photos })}\n`;
    const archive = replaceEntry(await exportArchive(source), 'drafts.jsonl', line);
    await expect(restoreArchive(target, archive)).rejects.toMatchObject({
      code: 'BACKUP_UNSAFE_ENTRY',
    });
  });
});

it('removes a local draft that the other phone has submitted', async () => {
  const other = await createSecondPhone(source);
  await submitDraft(other);
  expect((await transferBackup(other, source)).draftChanges).toEqual({
    removed: [draft],
    added: [],
  });
});
