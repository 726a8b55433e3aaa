import { useContext, useEffect, useEffectEvent, useState } from 'react';

import type { Draft } from '@/domain/capture/draft';
import type { Photo, PhotoQualityIssue, PhotoSubject } from '@/domain/capture/photo';
import type { PreviewGuide } from '@/services/capture/importPhoto';
import type { CameraHandle } from '@/services/services';
import { deleteMediaFiles } from '@/services/storage/mediaFiles';
import { draftActions } from '@/store/draftsSlice';
import { taskApi } from '@/store/taskApi';

import { ErrorHandlerContext } from './useAction';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** A blurry or dark photo that joins the draft only if the user accepts it. */
export interface QualityPrompt {
  photo: Photo;
  qualityIssue: PhotoQualityIssue;
}

/** Brings photos from the camera or the library into `draft`. */
export function usePhotoImport(draft: Draft, onPhotoAdded: (photo: Photo) => void) {
  const { filePicker, fileStorage } = useServices();
  const dispatch = useAppDispatch();
  const showError = useContext(ErrorHandlerContext);
  const [importPhoto] = taskApi.useImportPhotoMutation();
  const [prompts, setPrompts] = useState<QualityPrompt[]>([]);
  const key = { vehicleId: draft.vehicleId, type: draft.type, target: draft.target };

  function addToDraft(photo: Photo): void {
    dispatch(draftActions.photoAdded({ key, photo }));
    onPhotoAdded(photo);
  }

  async function importFile(sourceUri: string, subject: PhotoSubject, guide: PreviewGuide | null) {
    const { photo, qualityIssue } = await importPhoto({
      sourceUri,
      subject,
      guide,
    }).unwrap();
    if (qualityIssue) setPrompts((queue) => [...queue, { photo, qualityIssue }]);
    else addToDraft(photo);
  }

  /** A file that fails shows its error, and the other files are still imported. */
  async function importFiles(
    pendingFiles: Promise<{ uri: string }[]>,
    subject: PhotoSubject,
    guide: PreviewGuide | null,
  ): Promise<void> {
    try {
      for (const { uri } of await pendingFiles)
        await importFile(uri, subject, guide).catch(showError);
    } finally {
      dispatch(draftActions.pendingImportChanged({ key, subject: null }));
    }
  }

  function importFromCamera(
    camera: CameraHandle,
    subject: PhotoSubject,
    guide: PreviewGuide | null,
  ) {
    dispatch(draftActions.pendingImportChanged({ key, subject }));
    return importFiles(
      camera.takePhoto().then((uri) => [{ uri }]),
      subject,
      guide,
    );
  }

  function importFromLibrary(subject: PhotoSubject, maxCount: number) {
    dispatch(draftActions.pendingImportChanged({ key, subject }));
    return importFiles(filePicker.pickPhotos(maxCount), subject, null);
  }

  const resumePendingImport = useEffectEvent(() => {
    if (!draft.pendingImport) return;
    importFiles(filePicker.getPendingPhotos(), draft.pendingImport, null).catch(showError);
  });
  useEffect(() => resumePendingImport(), []);

  function answerPrompt({ photo }: QualityPrompt, isAccepted: boolean): void {
    setPrompts((queue) => queue.filter((prompt) => prompt.photo.id !== photo.id));
    if (isAccepted) addToDraft(photo);
    else void deleteMediaFiles(fileStorage, [photo]);
  }

  return {
    isImporting: draft.pendingImport !== null,
    importFromCamera,
    importFromLibrary,
    prompt: prompts.at(0),
    answerPrompt,
  };
}
