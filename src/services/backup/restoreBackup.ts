import { difference, sum } from 'd3-array';

import { CodedError } from '@/domain/common/errors';
import type { Settings } from '@/domain/settings/settings';

import type { ServiceContext } from '../context';
import { openArchive, type Archive } from './archive';
import { filterPhotos, mergeDrafts, readBackupDrafts, type DraftChanges } from './mergeDrafts';
import type { MergeLog } from './mergeLog';
import { mergeRows } from './mergeRows';
import { assertNotCancelled, createProgressCounter, type TaskControl } from './progress';
import { withRowReader } from './readRows';
import type { ZipEntry } from './zipDirectory';
import { readZipEntry } from './zipEntry';
import type { Session } from '../database/openDatabase';
import { vehicles } from '../database/schema';
import { selectMaxSequence } from '../database/sequenceClock';
import { logRejection } from '../diagnostics/errorLog';
import type { FileReader, FileStorage } from '../services';
import { allowEmptyGarage } from '../storage/emptyGarage';
import {
  collectPaths,
  deleteMediaFiles,
  getMediaPath,
  listMediaFiles,
  MIN_FREE_BYTES,
  withReader,
  withWriter,
} from '../storage/mediaFiles';
import { selectMediaPaths } from '../storage/mediaPaths';
import { loadDrafts, saveDrafts } from '../storage/preferences';
import { listDraftSequences } from '../storage/recovery';

/** A file gets its own name only when it is whole. The next launch removes this one. */
const PARTIAL_FILE_PATH = getMediaPath('.partial');

export interface RestoreResult extends MergeLog {
  /** The photos and recordings that are neither in the backup nor on the phone. */
  missingFileCount: number;
  nicknamesByVehicleId: Record<string, string>;
  /** Already stored. A running store must apply them too. */
  draftChanges: DraftChanges;
  /** The backup's settings when the garage was empty, and otherwise none. */
  settings: Partial<Settings>;
}

async function assertEntriesFit(fileStorage: FileStorage, entries: Iterable<ZipEntry>) {
  const requiredBytes = MIN_FREE_BYTES + sum(entries, (entry) => entry.sizeBytes);
  if (requiredBytes > (await fileStorage.getFreeBytes())) {
    throw new CodedError('BACKUP_EXCEEDS_STORAGE', `free storage is below ${requiredBytes} bytes`);
  }
}

async function extractFile(
  fileStorage: FileStorage,
  reader: FileReader,
  entry: ZipEntry,
  localUri: string,
): Promise<void> {
  const partialUri = fileStorage.getDocumentUri(PARTIAL_FILE_PATH);
  await withWriter(fileStorage, partialUri, (writer) =>
    readZipEntry(reader, entry, (chunk) => writer.append(chunk)),
  );
  await fileStorage.moveFile(partialUri, fileStorage.getDocumentUri(localUri));
}

/** The extractor never overwrites a file. Rejects with `BACKUP_EXCEEDS_STORAGE`. */
async function createExtractor(fileStorage: FileStorage, { reader, entriesByPath }: Archive) {
  const presentPaths = collectPaths(await listMediaFiles(fileStorage));
  const newEntries = new Map([...entriesByPath].filter(([path]) => !presentPaths.has(path)));
  await assertEntriesFit(fileStorage, newEntries.values());
  const extractedFiles = [{ localUri: PARTIAL_FILE_PATH }];

  return {
    isAvailable: (path: string) => presentPaths.has(path) || newEntries.has(path),
    async extractFiles(paths: readonly string[]): Promise<void> {
      for (const localUri of paths) {
        const entry = newEntries.get(localUri);
        if (!entry) continue;
        extractedFiles.push({ localUri });
        await extractFile(fileStorage, reader, entry, localUri);
      }
    },
    deleteExtractedFiles: () => deleteMediaFiles(fileStorage, extractedFiles),
  };
}

async function selectNicknames(session: Session): Promise<Record<string, string>> {
  const rows = await session
    .select({ id: vehicles.id, nickname: vehicles.nickname })
    .from(vehicles);
  return Object.fromEntries(rows.map(({ id, nickname }) => [id, nickname]));
}

async function mergeArchive(
  context: ServiceContext,
  session: Session,
  archive: Archive,
  extractor: Awaited<ReturnType<typeof createExtractor>>,
) {
  const log: MergeLog = { added: [], updated: [], skipped: [] };
  const wasGarageEmpty = (await session.$count(vehicles)) === 0;
  const previousPaths = await selectMediaPaths(session);
  await withRowReader(context, archive, (readRows) => mergeRows(session, readRows, log));
  const ownedPaths = await selectMediaPaths(session);

  const localDrafts = await loadDrafts(context.keyValueStorage);
  const backupDrafts = await readBackupDrafts(archive);
  const { removed, added } = await mergeDrafts(
    session,
    { localDrafts, backupDrafts, ownedPaths },
    log,
  );
  const addedDrafts = added.map((draft) => filterPhotos(draft, extractor.isAvailable));

  const requiredPaths = [...ownedPaths, ...collectPaths(added.flatMap((draft) => draft.photos))];
  await extractor.extractFiles(requiredPaths);
  for (const sequence of [await selectMaxSequence(session), ...added.flatMap(listDraftSequences)]) {
    context.sequenceClock.advanceTo(sequence);
  }

  const result: RestoreResult = {
    ...log,
    missingFileCount: requiredPaths.filter((path) => !extractor.isAvailable(path)).length,
    nicknamesByVehicleId: await selectNicknames(session),
    draftChanges: { removed, added: addedDrafts },
    settings: wasGarageEmpty ? archive.manifest.settings : {},
  };
  return {
    result,
    drafts: [...difference(localDrafts, removed), ...addedDrafts],
    replacedFiles: [...difference(previousPaths, ownedPaths)].map((localUri) => ({ localUri })),
  };
}

/**
 * Commits only after the last file is extracted. A termination before then rolls the rows back, and
 * the next launch removes the files because no row refers to them.
 */
async function restoreArchive(context: ServiceContext, archive: Archive, control: TaskControl) {
  const { database, fileStorage, keyValueStorage } = context;
  const extractor = await createExtractor(fileStorage, archive);
  await database.write(allowEmptyGarage);
  const { result, drafts, replacedFiles } = await database
    .write(async (session) => {
      const merge = await mergeArchive(context, session, archive, extractor);
      assertNotCancelled(control);
      return merge;
    })
    .catch(async (error: unknown) => {
      await extractor.deleteExtractedFiles();
      throw error;
    });
  await logRejection('save drafts', saveDrafts(keyValueStorage, drafts));
  await deleteMediaFiles(fileStorage, replacedFiles);
  return result;
}

function trackProgress(reader: FileReader, control: TaskControl): FileReader {
  const countBytes = createProgressCounter(reader.sizeBytes, control);
  return {
    ...reader,
    read(offset, length) {
      countBytes(length);
      return reader.read(offset, length);
    },
  };
}

/** Merges the backup at `archiveUri` into the garage, wholly or not at all. */
export async function restoreBackup(
  context: ServiceContext,
  { archiveUri, ...control }: { archiveUri: string } & TaskControl,
): Promise<RestoreResult> {
  try {
    const result = await withReader(context.fileStorage, archiveUri, async (reader) => {
      const archive = await openArchive(reader);
      return restoreArchive(
        context,
        { ...archive, reader: trackProgress(reader, control) },
        control,
      );
    });
    control.onProgress(1);
    return result;
  } finally {
    // The picker's copy of the archive is in the cache.
    await logRejection('clear cache', context.fileStorage.clearCache());
  }
}
