import { filePicker as deviceFilePicker } from '@/services/device/filePicker';
import type { FilePicker } from '@/services/services';

import { fetchBlob } from './fetchBlob';
import { createTemporaryFile } from './fileStorage';

async function copyToTemporaryFile(blobUrl: string, extension: string): Promise<string> {
  return createTemporaryFile(await fetchBlob(blobUrl), extension);
}

/** The device adapter, whose `blob:` URLs become temporary files as they are on a phone. */
export const filePicker: FilePicker = {
  ...deviceFilePicker,
  async pickPhotos(maxCount) {
    const blobUrls = await deviceFilePicker.pickPhotos(maxCount);
    return Promise.all(blobUrls.map((blobUrl) => copyToTemporaryFile(blobUrl, 'jpg')));
  },
  async pickArchive() {
    const blobUrl = await deviceFilePicker.pickArchive();
    return blobUrl === null ? null : copyToTemporaryFile(blobUrl, 'zip');
  },
};
