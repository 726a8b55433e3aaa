import { joinUriPath } from '@/services/joinUriPath';
import type { FileStorage } from '@/services/services';

import type { DevOptions } from '../options';
import { waitForTimeout } from './waitForTimeout';

const CACHE_NAME = 'files';
const DEFAULT_FREE_BYTES = 20e9;
const LOW_FREE_BYTES = 20e6;
const SLOW_WRITE_DURATION_MS = 400;

function getFileUri(root: 'documents' | 'cache', relativePath: string): string {
  return joinUriPath(`${location.origin}/files/${root}/`, relativePath);
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await caches.match(uri);
  if (!response) throw new Error(`file does not exist: ${uri}`);
  return response.blob();
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(uri);
}

async function listUris(prefix: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const requests = await cache.keys();
  return requests.map(({ url }) => url).filter((uri) => uri.startsWith(prefix));
}

/** Stores `blob` in the cache directory and resolves to its URI. */
export async function createTemporaryFile(blob: Blob, extension: string): Promise<string> {
  const uri = getFileUri('cache', `${crypto.randomUUID()}.${extension}`);
  await writeBlob(uri, blob);
  return uri;
}

async function startFileServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileServiceWorker.js');
  const registration = await serviceWorker.ready;
  if (serviceWorker.controller) return;

  // A page is uncontrolled on the first visit and after a hard reload.
  await new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

/** Keeps files in Cache Storage, where they survive a reload. */
export async function createFileStorage({ storage }: DevOptions): Promise<FileStorage> {
  await startFileServiceWorker();
  return {
    getDocumentUri: (relativePath) => getFileUri('documents', relativePath),
    getCacheUri: (relativePath) => getFileUri('cache', relativePath),
    hasFile: async (uri) => (await caches.match(uri)) !== undefined,
    async openReader(uri) {
      const blob = await readBlob(uri);
      return {
        sizeBytes: blob.size,
        read: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      };
    },
    async openWriter(uri) {
      const chunks: BlobPart[] = [];
      await writeBlob(uri, new Blob());
      return {
        async append(bytes) {
          chunks.push(bytes.slice());
          if (storage === 'slow') await waitForTimeout(SLOW_WRITE_DURATION_MS);
        },
        close: () => writeBlob(uri, new Blob(chunks)),
      };
    },
    async moveFile(sourceUri, destinationUri) {
      await writeBlob(destinationUri, await readBlob(sourceUri));
      await deleteFile(sourceUri);
    },
    deleteFile,
    async listFileNames(directoryUri) {
      const prefix = directoryUri.endsWith('/') ? directoryUri : `${directoryUri}/`;
      const relativePaths = (await listUris(prefix)).map((uri) => uri.slice(prefix.length));
      return relativePaths.filter((path) => !path.includes('/')).map(decodeURIComponent);
    },
    async clearCache() {
      const uris = await listUris(getFileUri('cache', ''));
      await Promise.all(uris.map(deleteFile));
    },
    getFreeBytes: () => Promise.resolve(storage === 'low' ? LOW_FREE_BYTES : DEFAULT_FREE_BYTES),
  };
}
