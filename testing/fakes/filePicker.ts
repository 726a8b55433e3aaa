import path from 'node:path';

import type { PickedPhoto } from '@/services/services';

/** A test pushes URIs onto the queues. With an empty queue, the user cancels. */
export function createFakeFilePicker() {
  const photoUris: string[] = [];
  const cameraUris: string[] = [];
  const pendingPhotoUris: string[] = [];
  const archiveUris: string[] = [];
  const metadataByUri = new Map<string, Partial<PickedPhoto>>();

  function toPickedPhoto(uri: string): PickedPhoto {
    return { uri, fileName: path.basename(uri), takenAt: null, ...metadataByUri.get(uri) };
  }

  return {
    photoUris,
    cameraUris,
    pendingPhotoUris,
    archiveUris,
    metadataByUri,

    pickPhotos: async (maxCount: number) => photoUris.splice(0, maxCount).map(toPickedPhoto),
    takePhoto: async () => cameraUris.splice(0, 1).map(toPickedPhoto).at(0) ?? null,
    getPendingPhotos: async () => pendingPhotoUris.splice(0).map(toPickedPhoto),
    pickArchive: async () => archiveUris.shift() ?? null,
  };
}
