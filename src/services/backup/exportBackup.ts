import { sum } from 'd3-array';
import { lightFormat } from 'date-fns/lightFormat';
import { strToU8 } from 'fflate';

import { CodedError } from '@/domain/common/errors';

import type { ServiceContext } from '../context';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getTablePath,
  MANIFEST_PATH,
  manifestSchema,
  TABLE_NAMES,
  type TableName,
} from './format';
import { createProgressCounter, type ProgressListener } from './progress';
import { selectPages } from './selectPages';
import { CHUNK_SIZE_BYTES } from './zipEntry';
import { createZipWriter, type ChunkHandler, type ZipWriter } from './zipWriter';
import type { Session } from '../database/openDatabase';
import { logRejection } from '../diagnostics/errorLog';
import type { FileStorage } from '../services';
import { withReader, withWriter } from '../storage/mediaFiles';
import { selectMediaPaths } from '../storage/mediaPaths';
import { yieldAfterTimeSlice } from '../storage/timeSlice';

const BACKUP_DIRECTORY = 'backups';

function writeRows(session: Session, tableName: TableName, appendChunk: ChunkHandler) {
  return selectPages(session, tableName, async (rows) => {
    for (const row of rows) await appendChunk(strToU8(`${JSON.stringify(row)}\n`));
  });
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
  onProgress: ProgressListener,
): Promise<void> {
  const files = await measureFiles(fileStorage, paths);
  const totalBytes = sum(files, (file) => file.sizeBytes);
  if (totalBytes > (await fileStorage.getFreeBytes())) {
    throw new CodedError('BACKUP_EXCEEDS_STORAGE', `free storage is below ${totalBytes} bytes`);
  }

  const countBytes = createProgressCounter(totalBytes, onProgress);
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
  { database, fileStorage, settings }: ServiceContext,
  zip: ZipWriter,
  onProgress: ProgressListener,
): Promise<void> {
  const manifest = manifestSchema.parse({ format: FORMAT_NAME, version: FORMAT_VERSION, settings });
  await zip.addEntry(MANIFEST_PATH, (appendChunk) =>
    appendChunk(strToU8(JSON.stringify(manifest))),
  );
  // One operation gives a consistent snapshot of all tables.
  const mediaPaths = await database.read(async (session) => {
    for (const tableName of TABLE_NAMES) {
      await zip.addEntry(getTablePath(tableName), (appendChunk) =>
        writeRows(session, tableName, appendChunk),
      );
    }
    return selectMediaPaths(session);
  });
  await writeMediaFiles(fileStorage, zip, mediaPaths, onProgress);
  await zip.finish();
}

async function deleteExportedBackups(fileStorage: FileStorage): Promise<void> {
  const fileNames = await fileStorage.listFileNames(fileStorage.getCacheUri(BACKUP_DIRECTORY));
  for (const fileName of fileNames) {
    await fileStorage.deleteFile(fileStorage.getCacheUri(`${BACKUP_DIRECTORY}/${fileName}`));
  }
}

/** Resolves to the URI of a ZIP file in the cache, which replaces any earlier export. */
export async function exportBackup(
  context: ServiceContext,
  { onProgress }: { onProgress: ProgressListener },
): Promise<string> {
  const { fileStorage } = context;
  const fileName = `Tappet-backup-${lightFormat(Date.now(), 'yyyy-MM-dd')}.zip`;
  const uri = fileStorage.getCacheUri(`${BACKUP_DIRECTORY}/${fileName}`);
  await deleteExportedBackups(fileStorage);
  try {
    await withWriter(fileStorage, uri, (writer) =>
      writeArchive(context, createZipWriter(writer), onProgress),
    );
  } catch (error) {
    await logRejection('delete partial backup', fileStorage.deleteFile(uri));
    throw error;
  }
  onProgress(1);
  return uri;
}
