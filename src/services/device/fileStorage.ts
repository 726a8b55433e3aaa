import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { joinUriPath } from '../joinUriPath';
import type { FileStorage } from '../services';
import { createFileReader, createFileWriter } from './fileHandles';

const APP_CACHE_DIRECTORY = 'Tappet';

/**
 * The cache subdirectories that hold user data. The cache root must not be emptied: on Android,
 * expo-asset copies the models and fonts there and keeps their URIs until the app restarts.
 */
const USER_CACHE_DIRECTORIES = [
  APP_CACHE_DIRECTORY,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Runs a synchronous `operation` so that its exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function listFileNames(directory: Directory): string[] {
  const entries = directory.exists ? directory.list() : [];
  return entries.filter((entry) => entry instanceof File).map((file) => file.name);
}

export const fileStorage: FileStorage = {
  // `Paths.join` leaves `[`, `]` and `|` unescaped, and Android's `java.net.URI` rejects them.
  getDocumentUri: (relativePath) => joinUriPath(Paths.document.uri, relativePath),
  getCacheUri: (relativePath) =>
    joinUriPath(Paths.cache.uri, `${APP_CACHE_DIRECTORY}/${relativePath}`),
  hasFile: (uri) => runAsync(() => new File(uri).exists),
  openReader: (uri) => runAsync(() => createFileReader(uri)),
  openWriter: (uri) => runAsync(() => createFileWriter(uri)),
  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },
  deleteFile: (uri) => runAsync(() => deleteIfExists(new File(uri))),
  listFileNames: (directoryUri) => runAsync(() => listFileNames(new Directory(directoryUri))),
  async clearCache() {
    for (const name of USER_CACHE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
  getFreeBytes: () => runAsync(() => Paths.availableDiskSpace),
};
