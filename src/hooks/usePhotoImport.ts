import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';

import { findTireItems, type Draft } from '@/domain/capture/draft';
import { isOldImport, type Photo, type PhotoSubject } from '@/domain/capture/photo';
import type { PreviewGuide } from '@/domain/capture/preview';
import { getErrorCode, type ErrorCode } from '@/domain/common/errors';
import { logRejection } from '@/services/diagnostics/errorLog';
import type { CameraHandle, PickedPhoto } from '@/services/services';
import { deleteMediaFiles } from '@/services/storage/mediaFiles';
import { draftActions } from '@/store/draftsSlice';
import { taskApi } from '@/store/taskApi';

import { ErrorHandlerContext } from './useAction';
import { useMeasurementTime } from './useMeasurementTime';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export type PhotoOrigin = 'camera' | 'library';

/** A stored photo that has not joined the draft yet. */
interface Candidate {
  photo: Photo;
  origin: PhotoOrigin;
  replacedPhotoId: string | null;
}

export interface ImportFailure {
  /** Null when the system gave none. */
  fileName: string | null;
  /** The file's position in the selection, from 1. */
  number: number;
  errorCode: ErrorCode;
}

export type DateChoice = 'original' | 'today' | 'discard';

/**
 * Brings photos from the camera or the library into `draft`. An old photo first waits for its date,
 * and a blurry or dark one for "Use anyway". The next photo replaces `replacedPhotoId` or the
 * content of its tire position, but only if the model can use it.
 */
export function usePhotoImport(
  draft: Draft,
  onPhotoAdded: (photo: Photo, origin: PhotoOrigin) => void,
  replacedPhotoId: string | null = null,
) {
  const { filePicker, fileStorage } = useServices();
  const dispatch = useAppDispatch();
  const showError = useContext(ErrorHandlerContext);
  const getMeasurementTime = useMeasurementTime();
  const allDrafts = useAppSelector((state) => state.drafts);
  const [importPhoto] = taskApi.useImportPhotoMutation();
  const [failures, setFailures] = useState<ImportFailure[]>([]);
  const [dateQueue, setDateQueue] = useState<Candidate[]>([]);
  const [qualityQueue, setQualityQueue] = useState<Candidate[]>([]);
  const isCanceled = useRef(false);
  const key = { vehicleId: draft.vehicleId, type: draft.type, target: draft.target };

  function addToDraft({ origin, ...addition }: Candidate): void {
    dispatch(draftActions.photoAdded({ key, ...addition }));
    onPhotoAdded(addition.photo, origin);
  }

  function addOrAskAboutQuality(candidate: Candidate): void {
    if (candidate.photo.qualityIssue) setQualityQueue((queue) => [...queue, candidate]);
    else addToDraft(candidate);
  }

  function deleteCandidates(candidates: readonly Candidate[]): Promise<void> {
    const photos = candidates.map(({ photo }) => photo);
    return deleteMediaFiles(fileStorage, photos);
  }

  function isReplacement(subject: PhotoSubject): boolean {
    if (subject.type === 'tire') return findTireItems(draft, subject.tirePosition).isFilled;
    return replacedPhotoId !== null;
  }

  async function runImport(subject: PhotoSubject, importFiles: () => Promise<void>) {
    dispatch(draftActions.pendingImportChanged({ key, subject }));
    try {
      await importFiles();
    } finally {
      // After a cancellation the key can belong to a new draft, with an import of its own.
      if (!isCanceled.current) dispatch(draftActions.pendingImportChanged({ key, subject: null }));
    }
  }

  function importFromCamera(
    camera: CameraHandle,
    subject: PhotoSubject,
    guide: PreviewGuide | null,
  ) {
    return runImport(subject, async () => {
      const sourceUri = await camera.takePhoto();
      const request = { sourceUri, subject, guide, isReplacement: isReplacement(subject) };
      const { photo } = await importPhoto(request).unwrap();
      const candidate: Candidate = { photo, origin: 'camera', replacedPhotoId };
      if (isCanceled.current) await deleteCandidates([candidate]);
      else addOrAskAboutQuality(candidate);
    });
  }

  /** A file that fails is listed afterwards, and the other files are still imported. */
  async function importPickedFiles(files: PickedPhoto[], subject: PhotoSubject): Promise<void> {
    const draftPhotos = allDrafts.flatMap(({ photos }) => photos);
    const importedPhotos: Photo[] = [];
    const oldCandidates: Candidate[] = [];
    const newFailures: ImportFailure[] = [];

    async function importFile({ uri, takenAt }: PickedPhoto) {
      const unsavedHashes = [...draftPhotos, ...importedPhotos].flatMap(
        ({ contentHash }) => contentHash ?? [],
      );
      const { photo } = await importPhoto({
        sourceUri: uri,
        subject,
        guide: null,
        isReplacement: isReplacement(subject),
        library: { takenAt, unsavedHashes },
      }).unwrap();
      importedPhotos.push(photo);
      const candidate: Candidate = { photo, origin: 'library', replacedPhotoId };
      if (isCanceled.current) await deleteCandidates([candidate]);
      else if (isOldImport(photo, Date.now())) oldCandidates.push(candidate);
      else addOrAskAboutQuality(candidate);
    }

    for (const [index, file] of files.entries()) {
      if (isCanceled.current) {
        await logRejection('delete picked photo', fileStorage.deleteFile(file.uri));
        continue;
      }
      await importFile(file).catch((error: unknown) => {
        const { fileName } = file;
        newFailures.push({ fileName, number: index + 1, errorCode: getErrorCode(error) });
      });
    }
    if (isCanceled.current) return deleteCandidates(oldCandidates);
    setFailures(newFailures);
    setDateQueue(oldCandidates);
  }

  function importFromLibrary(subject: PhotoSubject, maxCount: number) {
    return runImport(subject, async () =>
      importPickedFiles(await filePicker.pickPhotos(maxCount), subject),
    );
  }

  const resumePendingImport = useEffectEvent(() => {
    const subject = draft.pendingImport;
    if (!subject) return;
    runImport(subject, async () =>
      importPickedFiles(await filePicker.getPendingPhotos(), subject),
    ).catch(showError);
  });
  useEffect(() => resumePendingImport(), []);

  function answerDatePrompt(choice: DateChoice): void {
    setDateQueue([]);
    if (choice === 'discard') return void deleteCandidates(dateQueue);
    for (const candidate of dateQueue) {
      const { measuredAt: capturedAt, sequence } = getMeasurementTime();
      const photo = { ...candidate.photo, ...(choice === 'today' && { capturedAt, sequence }) };
      addOrAskAboutQuality({ ...candidate, photo });
    }
  }

  function answerQualityPrompt(isAccepted: boolean): void {
    const [candidate] = qualityQueue;
    setQualityQueue((queue) => queue.filter((other) => other !== candidate));
    if (isAccepted) addToDraft(candidate);
    else void deleteCandidates([candidate]);
  }

  return {
    isImporting: draft.pendingImport !== null,
    importFromCamera,
    importFromLibrary,
    /** For a screen that is closing: deletes the photos that are still on their way in. */
    cancelImport: () => {
      isCanceled.current = true;
    },
    failures,
    dismissFailures: () => setFailures([]),
    oldPhotos: dateQueue.map(({ photo }) => photo),
    answerDatePrompt,
    doubtfulPhoto: qualityQueue.at(0)?.photo,
    answerQualityPrompt,
  };
}

export type PhotoImporter = ReturnType<typeof usePhotoImport>;
