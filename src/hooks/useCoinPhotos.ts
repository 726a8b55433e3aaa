import { useEffect, useRef, useState } from 'react';

import { isOldImport, type CoinSubject, type Photo } from '@/domain/capture/photo';
import type { CoinMarks } from '@/domain/tire/coinGeometry';
import type { TirePosition } from '@/domain/tire/tire';
import type { PhotoImport } from '@/services/capture/importPhoto';
import { deleteMediaFiles } from '@/services/storage/mediaFiles';
import type { CoinPhoto } from '@/services/tires/coinPhotos';
import { tireTaskApi } from '@/store/tireApi';

import { useMeasurementTime } from './useMeasurementTime';
import type { DateChoice } from './usePhotoImport';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export interface MarkedCoinPhoto extends CoinPhoto {
  marks: CoinMarks;
}

export interface CoinPhotoSource extends Pick<PhotoImport, 'sourceUri' | 'guide'> {
  /** Defined only for a photo from the library. */
  takenAt?: number | null;
}

/** Holds the coin photos of one tire until they are saved, and deletes the files of the others. */
export function useCoinPhotos(tirePosition: TirePosition) {
  const { fileStorage } = useServices();
  const getMeasurementTime = useMeasurementTime();
  const drafts = useAppSelector((state) => state.drafts);
  const [importCoinPhoto] = tireTaskApi.useImportCoinPhotoMutation();
  const [confirmedPhotos, setConfirmedPhotos] = useState<MarkedCoinPhoto[]>([]);
  const [reviewedPhoto, setReviewedPhoto] = useState<CoinPhoto | null>(null);
  const [oldPhoto, setOldPhoto] = useState<CoinPhoto | null>(null);
  // Null after unmounting.
  const unsavedPhotos = useRef<Map<string, Photo> | null>(null);
  useEffect(() => {
    const photos = new Map<string, Photo>();
    unsavedPhotos.current = photos;
    return () => {
      unsavedPhotos.current = null;
      void deleteMediaFiles(fileStorage, [...photos.values()]);
    };
  }, [fileStorage]);

  return {
    /** One for each groove before the current one. */
    confirmedPhotos,
    reviewedPhoto,
    /** An import that waits for its date. */
    oldPhoto: oldPhoto?.photo,
    addPhoto: async ({ takenAt, ...source }: CoinPhotoSource) => {
      const unsavedHashes = [
        ...drafts.flatMap(({ photos }) => photos),
        ...confirmedPhotos.map(({ photo }) => photo),
      ].flatMap(({ contentHash }) => contentHash ?? []);
      const library = takenAt === undefined ? undefined : { takenAt, unsavedHashes };
      const subject = { type: 'coin', tirePosition } as const;
      const coinPhoto = await importCoinPhoto({ ...source, subject, library }).unwrap();
      if (!unsavedPhotos.current) return deleteMediaFiles(fileStorage, [coinPhoto.photo]);
      unsavedPhotos.current.set(coinPhoto.photo.id, coinPhoto.photo);
      if (isOldImport(coinPhoto.photo, Date.now())) setOldPhoto(coinPhoto);
      else setReviewedPhoto(coinPhoto);
    },
    answerDatePrompt: (choice: DateChoice) => {
      setOldPhoto(null);
      if (!oldPhoto || choice === 'discard') return;
      const { measuredAt: capturedAt, sequence } = getMeasurementTime();
      const photo = { ...oldPhoto.photo, ...(choice === 'today' && { capturedAt, sequence }) };
      setReviewedPhoto({ ...oldPhoto, photo });
    },
    discardReviewedPhoto: () => setReviewedPhoto(null),
    confirmPhoto(coinPhoto: MarkedCoinPhoto) {
      setConfirmedPhotos([...confirmedPhotos, coinPhoto]);
      setReviewedPhoto(null);
    },
    /** Keeps the files of `photos` from deletion, unless `save` rejects. */
    async savePhotos(photos: Photo<CoinSubject>[], save: () => Promise<void>) {
      photos.forEach((photo) => unsavedPhotos.current?.delete(photo.id));
      await save().catch((error: unknown) => {
        photos.forEach((photo) => unsavedPhotos.current?.set(photo.id, photo));
        throw error;
      });
    },
  };
}
