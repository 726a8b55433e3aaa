import { CodedError } from '@/domain/common/errors';

import { logRejection } from '../diagnostics/errorLog';
import type { FileReader, FileStorage, FileWriter } from '../services';
import { yieldAfterTimeSlice } from './timeSlice';

const MEDIA_DIRECTORY = 'media';
const MEDIA_PATH_PATTERN = new RegExp(`^${MEDIA_DIRECTORY}/[\\w-]+\\.\\w+$`);
const LISTING_BATCH_SIZE = 1000;
export const MIN_FREE_BYTES = 50_000_000;

export function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

/** Returns true when `path` names a file directly inside the media directory. */
export function isMediaPath(path: string): boolean {
  return MEDIA_PATH_PATTERN.test(path);
}

export function collectPaths(files: readonly { localUri: string }[]): Set<string> {
  return new Set(files.map((file) => file.localUri));
}

/** Lists the files in the media directory, except those at `excludedPaths`. */
export async function listMediaFiles(
  fileStorage: FileStorage,
  excludedPaths: ReadonlySet<string> = new Set(),
): Promise<{ localUri: string }[]> {
  const fileNames = await fileStorage.listFileNames(fileStorage.getDocumentUri(MEDIA_DIRECTORY));
  const files = [];
  for (let offset = 0; offset < fileNames.length; offset += LISTING_BATCH_SIZE) {
    if (offset > 0) await yieldAfterTimeSlice();
    for (const localUri of fileNames.slice(offset, offset + LISTING_BATCH_SIZE).map(getMediaPath)) {
      if (!excludedPaths.has(localUri)) files.push({ localUri });
    }
  }
  return files;
}

export async function isStorageLow(fileStorage: FileStorage): Promise<boolean> {
  return (await fileStorage.getFreeBytes()) < MIN_FREE_BYTES;
}

export async function assertFreeStorage(fileStorage: FileStorage): Promise<void> {
  if (await isStorageLow(fileStorage)) {
    throw new CodedError('LOW_STORAGE', `free storage is below ${MIN_FREE_BYTES} bytes`);
  }
}

/** Resolves to the absolute URI of `localUri`. Rejects with `MEDIA_MISSING`. */
export async function resolveMediaUri(fileStorage: FileStorage, localUri: string): Promise<string> {
  const uri = fileStorage.getDocumentUri(localUri);
  if (await fileStorage.hasFile(uri)) return uri;
  throw new CodedError('MEDIA_MISSING', `${localUri} does not exist`);
}

export async function withReader<Result>(
  fileStorage: FileStorage,
  uri: string,
  operation: (reader: FileReader) => Result | Promise<Result>,
): Promise<Result> {
  const reader = await fileStorage.openReader(uri);
  try {
    return await operation(reader);
  } finally {
    reader.close();
  }
}

export async function withWriter(
  fileStorage: FileStorage,
  uri: string,
  operation: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  const writer = await fileStorage.openWriter(uri);
  try {
    await operation(writer);
  } finally {
    await writer.close();
  }
}

export function readFile(fileStorage: FileStorage, uri: string): Promise<Uint8Array> {
  return withReader(fileStorage, uri, (reader) => reader.read(0, reader.sizeBytes));
}

export function writeFile(fileStorage: FileStorage, uri: string, bytes: Uint8Array) {
  return withWriter(fileStorage, uri, (writer) => writer.append(bytes));
}

/** Deletes files that nothing refers to any more. The next launch removes any that remain. */
export async function deleteMediaFiles(
  fileStorage: FileStorage,
  files: readonly { localUri: string }[],
): Promise<void> {
  for (const { localUri } of files) {
    await logRejection(
      'delete media',
      fileStorage.deleteFile(fileStorage.getDocumentUri(localUri)),
    );
    await yieldAfterTimeSlice();
  }
}
