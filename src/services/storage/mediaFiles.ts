import { CodedError } from '@/domain/errors';

import type { FileStorage } from '../services';

export const MEDIA_DIRECTORY = 'media';
export const MIN_FREE_BYTES = 50_000_000;

export function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

export async function listMediaFiles(fileStorage: FileStorage): Promise<{ localUri: string }[]> {
  const fileNames = await fileStorage.listFileNames(fileStorage.getDocumentUri(MEDIA_DIRECTORY));
  return fileNames.map((fileName) => ({ localUri: getMediaPath(fileName) }));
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

export async function readFile(fileStorage: FileStorage, uri: string): Promise<Uint8Array> {
  const reader = await fileStorage.openReader(uri);
  try {
    return await reader.read(0, reader.sizeBytes);
  } finally {
    reader.close();
  }
}

export async function writeFile(fileStorage: FileStorage, uri: string, bytes: Uint8Array) {
  const writer = await fileStorage.openWriter(uri);
  try {
    await writer.append(bytes);
  } finally {
    await writer.close();
  }
}

/** Deletes files that nothing refers to any more. The next launch removes any that remain. */
export async function deleteMediaFiles(
  fileStorage: FileStorage,
  files: readonly { localUri: string }[],
): Promise<void> {
  await Promise.allSettled(
    files.map(({ localUri }) => fileStorage.deleteFile(fileStorage.getDocumentUri(localUri))),
  );
}
