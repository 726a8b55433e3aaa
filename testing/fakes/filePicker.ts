/** A test pushes URIs onto the queues. With an empty queue, the user cancels. */
export function createFakeFilePicker() {
  const photoUris: string[] = [];
  const pendingPhotoUris: string[] = [];
  const archiveUris: string[] = [];
  return {
    photoUris,
    pendingPhotoUris,
    archiveUris,

    pickPhotos: async (maxCount: number) => photoUris.splice(0, maxCount),
    getPendingPhotos: async () => pendingPhotoUris.splice(0),
    pickArchive: async () => archiveUris.shift() ?? null,
  };
}
