import { sum } from 'd3-array';
import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';

import { CodedError } from '@/domain/common/errors';

import type { ServiceContext } from '../context';
import {
  DRAFTS_PATH,
  FORMAT_NAME,
  FORMAT_VERSION,
  getTablePath,
  MANIFEST_PATH,
  manifestSchema,
  TABLE_NAMES,
} from './format';
import { assertNotCancelled, createProgressCounter, type TaskControl } from './progress';
import { selectPages } from './selectPages';
import { CHUNK_SIZE_BYTES } from './zipEntry';
import { createZipWriter, type ChunkHandler, type ZipWriter } from './zipWriter';
import { logRejection } from '../diagnostics/errorLog';
import type { FileStorage } from '../services';
import { withReader, withWriter } from '../storage/mediaFiles';
import { selectMediaPaths } from '../storage/mediaPaths';
import { loadDrafts } from '../storage/preferences';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

const BACKUP_DIRECTORY = 'backups';

async function writeJsonLines(values: readonly object[], appendChunk: ChunkHandler) {
  for (const value of values) await appendChunk(strToU8(`${JSON.stringify(value)}\n`));
}

/** Leaves out a file that does not exist: its report is still worth keeping. */
async function measureFiles(fileStorage: FileStorage, paths: Iterable<string>) {
  const files = [];
  for (const path of paths) {
    const uri = fileStorage.getDocumentUri(path);
    if (await fileStorage.hasFile(uri)) {
      const sizeBytes = await withReader(fileStorage, uri, (reader) => reader.sizeBytes);
      files.push({ path, uri, sizeBytes });
    }
    await yieldAfterTimeSlice();
  }
  return files;
}

async function writeMediaFiles(
  fileStorage: FileStorage,
  zip: ZipWriter,
  paths: Iterable<string>,
  control: TaskControl,
): Promise<void> {
  const files = await measureFiles(fileStorage, paths);
  const totalBytes = sum(files, (file) => file.sizeBytes);
  if (totalBytes > (await fileStorage.getFreeBytes())) {
    throw new CodedError('BACKUP_EXCEEDS_STORAGE', `free storage is below ${totalBytes} bytes`);
  }

  const countBytes = createProgressCounter(totalBytes, control);
  for (const { path, uri, sizeBytes } of files) {
    await zip.addEntry(path, (appendChunk) =>
      withReader(fileStorage, uri, async (reader) => {
        for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
          const chunk = await reader.read(offset, CHUNK_SIZE_BYTES);
          await appendChunk(chunk);
          countBytes(chunk.length);
        }
      }),
    );
  }
}

async function writeArchive(
  { database, fileStorage, keyValueStorage, settings }: ServiceContext,
  zip: ZipWriter,
  control: TaskControl,
): Promise<void> {
  const manifest = manifestSchema.parse({ format: FORMAT_NAME, version: FORMAT_VERSION, settings });
  await zip.addEntry(MANIFEST_PATH, (appendChunk) =>
    appendChunk(strToU8(JSON.stringify(manifest))),
  );
  const drafts = await loadDrafts(keyValueStorage);
  await zip.addEntry(DRAFTS_PATH, (appendChunk) => writeJsonLines(drafts, appendChunk));
  // One operation gives a consistent snapshot of all tables.
  const mediaPaths = await database.read(async (session) => {
    for (const tableName of TABLE_NAMES) {
      await zip.addEntry(getTablePath(tableName), (appendChunk) =>
        selectPages(session, tableName, (rows) => {
          assertNotCancelled(control);
          return writeJsonLines(rows, appendChunk);
        }),
      );
    }
    return selectMediaPaths(session);
  });
  for (const { localUri } of drafts.flatMap((draft) => draft.photos)) mediaPaths.add(localUri);
  await writeMediaFiles(fileStorage, zip, mediaPaths, control);
  await zip.finish();
  assertNotCancelled(control);
}

async function deleteExportedBackups(fileStorage: FileStorage): Promise<void> {
  const fileNames = await fileStorage.listFileNames(fileStorage.getCacheUri(BACKUP_DIRECTORY));
  for (const fileName of fileNames) {
    await fileStorage.deleteFile(fileStorage.getCacheUri(`${BACKUP_DIRECTORY}/${fileName}`));
  }
}

/** Resolves to the URI of a ZIP file in the cache, which replaces any earlier export. */
export async function exportBackup(context: ServiceContext, control: TaskControl): Promise<string> {
  const { fileStorage } = context;
  const fileName = `Tappet-backup-${lightFormat(Date.now(), 'yyyy-MM-dd')}.zip`;
  const uri = fileStorage.getCacheUri(`${BACKUP_DIRECTORY}/${fileName}`);
  await deleteExportedBackups(fileStorage);
  try {
    await withWriter(fileStorage, uri, (writer) =>
      writeArchive(context, createZipWriter(writer), control),
    );
  } catch (error) {
    await logRejection('delete partial backup', fileStorage.deleteFile(uri));
    throw error;
  }
  control.onProgress(1);
  return uri;
}
