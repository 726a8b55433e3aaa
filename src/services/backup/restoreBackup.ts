import { sum } from 'd3-array';

import { CodedError } from '@/domain/common/errors';
import type { Settings } from '@/domain/settings/settings';

import type { ServiceContext } from '../context';
import { openArchive, type Archive } from './archive';
import { mergeRows } from './mergeRows';
import { createProgressCounter, type ProgressListener } from './progress';
import { withRowReader } from './readRows';
import type { ZipEntry } from './zipDirectory';
import { readZipEntry } from './zipEntry';
import { vehicles } from '../database/schema';
import { selectMaxSequence } from '../database/sequenceClock';
import { logRejection } from '../diagnostics/errorLog';
import type { FileReader, FileStorage } from '../services';
import {
  deleteMediaFiles,
  getMediaPath,
  listMediaFiles,
  MIN_FREE_BYTES,
  withReader,
  withWriter,
} from '../storage/mediaFiles';
import { selectMediaPaths } from '../storage/mediaPaths';

/** A file gets its own name only when it is whole. The next launch removes this one. */
const PARTIAL_FILE_PATH = getMediaPath('.partial');

export interface RestoreResult {
  vehicleCount: number;
  reportCount: number;
  /** The backup's settings when the garage was empty, and otherwise none. */
  settings: Partial<Settings>;
}

/** Returns the entries of `archive` without the media files that the device already has. */
async function findNewEntries(fileStorage: FileStorage, archive: Archive) {
  const entriesByPath = new Map(archive.entriesByPath);
  for (const { localUri } of await listMediaFiles(fileStorage)) entriesByPath.delete(localUri);
  return entriesByPath;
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

/**
 * Commits only after the last file is extracted. A termination before then rolls the rows back, and
 * the next launch removes the files because no row refers to them.
 */
async function restoreArchive(context: ServiceContext, archive: Archive): Promise<RestoreResult> {
  const { database, fileStorage, sequenceClock } = context;
  const extractedFiles = [{ localUri: PARTIAL_FILE_PATH }];
  try {
    return await database.write(async (session) => {
      const newEntries = await findNewEntries(fileStorage, archive);
      await assertEntriesFit(fileStorage, newEntries.values());
      const wasGarageEmpty = (await session.$count(vehicles)) === 0;
      const counts = await withRowReader(context, archive, (readRows) =>
        mergeRows(session, readRows),
      );
      sequenceClock.advanceTo(await selectMaxSequence(session));

      for (const localUri of await selectMediaPaths(session)) {
        const entry = newEntries.get(localUri);
        if (!entry) continue;
        extractedFiles.push({ localUri });
        await extractFile(fileStorage, archive.reader, entry, localUri);
      }
      return { ...counts, settings: wasGarageEmpty ? archive.manifest.settings : {} };
    });
  } catch (error) {
    await deleteMediaFiles(fileStorage, extractedFiles);
    throw error;
  }
}

function trackProgress(reader: FileReader, onProgress: ProgressListener): FileReader {
  const countBytes = createProgressCounter(reader.sizeBytes, onProgress);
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
  { archiveUri, onProgress }: { archiveUri: string; onProgress: ProgressListener },
): Promise<RestoreResult> {
  try {
    const result = await withReader(context.fileStorage, archiveUri, async (reader) => {
      const archive = await openArchive(reader);
      return restoreArchive(context, { ...archive, reader: trackProgress(reader, onProgress) });
    });
    onProgress(1);
    return result;
  } finally {
    // The picker's copy of the archive is in the cache.
    await logRejection('clear cache', context.fileStorage.clearCache());
  }
}
