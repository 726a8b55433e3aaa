import { assertPhotoSize, type StoredImage } from '@/domain/capture/photo';

import type { ServiceContext } from '../context';
import { assertFreeStorage, deleteMediaFiles, getMediaPath } from '../storage/mediaFiles';
import { selectAttachedImages } from '../storage/mediaPaths';

/** Moves the temporary file of a cover or checklist photo into the media directory. */
export async function storeImage(
  { fileStorage, imageDecoder, generateId }: ServiceContext,
  sourceUri: string,
): Promise<StoredImage> {
  await assertFreeStorage(fileStorage);
  const { width, height } = await imageDecoder.readSize(sourceUri);
  assertPhotoSize({ width, height });
  const id = generateId();
  const extension = /\.(\w{3,4})$/.exec(sourceUri)?.[1].toLowerCase() ?? 'jpg';
  const localUri = getMediaPath(`${id}.${extension}`);
  await fileStorage.moveFile(sourceUri, fileStorage.getDocumentUri(localUri));
  return { id, localUri, width, height };
}

/** Deletes the files of those `images` that no vehicle and no checklist answer refers to. */
export async function deleteUnattachedImages(
  { database, fileStorage }: ServiceContext,
  images: readonly StoredImage[],
): Promise<void> {
  const attachedImages = await database.read((session) => selectAttachedImages(session));
  await deleteMediaFiles(
    fileStorage,
    images.filter(({ id }) => !attachedImages.some((attached) => attached.id === id)),
  );
}
