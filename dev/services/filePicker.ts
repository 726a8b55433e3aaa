import { filePicker as deviceFilePicker } from '@/services/device/filePicker';
import { parseExifDate } from '@/services/device/parseExifDate';
import type { FilePicker, PickedPhoto } from '@/services/services';

import { fetchBlob } from './fetchBlob';
import { createTemporaryFile } from './fileStorage';

const EXIF_SEGMENT_BYTES = 65_536;
const EXIF_DATE_PATTERN = /\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/;

/** The browser's picker reads no EXIF, so this takes the first date in the file's header. */
async function copyPhoto({ uri, fileName }: PickedPhoto): Promise<PickedPhoto> {
  const blob = await fetchBlob(uri);
  const header = await blob.slice(0, EXIF_SEGMENT_BYTES).text();
  return {
    uri: await createTemporaryFile(blob, 'jpg'),
    fileName,
    takenAt: parseExifDate(EXIF_DATE_PATTERN.exec(header)?.[0]),
  };
}

/** The device adapter, whose `blob:` URLs become temporary files as they are on a phone. */
export const filePicker: FilePicker = {
  ...deviceFilePicker,
  async pickPhotos(maxCount) {
    return Promise.all((await deviceFilePicker.pickPhotos(maxCount)).map(copyPhoto));
  },
  async takePhoto() {
    const photo = await deviceFilePicker.takePhoto();
    return photo && copyPhoto(photo);
  },
  async pickArchive() {
    const blobUrl = await deviceFilePicker.pickArchive();
    return blobUrl === null ? null : createTemporaryFile(await fetchBlob(blobUrl), 'zip');
  },
};
