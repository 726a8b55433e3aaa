import { joinUriPath } from '@/services/joinUriPath';
import type { FileStorage } from '@/services/services';

const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

export interface FakeFileStorage extends FileStorage {
  /** Maps each file's URI to its content. */
  files: Map<string, Uint8Array>;
  freeBytes: number;
  readBytes(uri: string): Uint8Array;
  /** Returns sorted paths relative to the document directory. */
  listDocumentPaths(): string[];
  listCachePaths(): string[];
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, Uint8Array>();

  function readBytes(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`${uri} does not exist`);
    return bytes;
  }

  function listPaths(directoryUri: string): string[] {
    const uris = [...files.keys()].filter((uri) => uri.startsWith(directoryUri));
    return uris.map((uri) => decodeURIComponent(uri.slice(directoryUri.length))).sort();
  }

  const storage: FakeFileStorage = {
    files,
    freeBytes: 20e9,
    readBytes,
    listDocumentPaths: () => listPaths(DOCUMENT_URI),
    listCachePaths: () => listPaths(CACHE_URI),

    getDocumentUri: (relativePath) => joinUriPath(DOCUMENT_URI, relativePath),
    getCacheUri: (relativePath) => joinUriPath(CACHE_URI, relativePath),
    hasFile: async (uri) => files.has(uri),
    async openReader(uri) {
      const bytes = readBytes(uri);
      return {
        sizeBytes: bytes.length,
        read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
        close: () => undefined,
      };
    },
    async openWriter(uri) {
      files.set(uri, new Uint8Array());
      return {
        async append(bytes) {
          files.set(uri, new Uint8Array(Buffer.concat([readBytes(uri), bytes])));
        },
        close: async () => undefined,
      };
    },
    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, readBytes(sourceUri));
      files.delete(sourceUri);
    },
    async deleteFile(uri) {
      files.delete(uri);
    },
    async listFileNames(directoryUri) {
      return listPaths(directoryUri.replace(/\/?$/, '/')).filter((path) => !path.includes('/'));
    },
    async clearCache() {
      for (const path of listPaths(CACHE_URI)) files.delete(joinUriPath(CACHE_URI, path));
    },
    getFreeBytes: async () => storage.freeBytes,
  };
  return storage;
}
