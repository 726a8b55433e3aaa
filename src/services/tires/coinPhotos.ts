import { getCoinDecodeOptions, locateCoin } from '@/analysis/coin/locateCoin';
import type { CoinSubject, Photo } from '@/domain/capture/photo';
import { getErrorCode } from '@/domain/common/errors';
import type { CoinMarks } from '@/domain/tire/coinGeometry';

import { importPhoto, type PhotoImport } from '../capture/importPhoto';
import type { ServiceContext } from '../context';
import { deleteMediaFiles } from '../storage/mediaFiles';

export interface CoinPhoto {
  photo: Photo<CoinSubject>;
  /** Null when no coin was found. */
  marks: CoinMarks | null;
}

/** Stores a photo and finds the coin in it. The caller deletes the file unless it saves the photo. */
export async function importCoinPhoto(
  context: ServiceContext,
  request: PhotoImport & { subject: CoinSubject },
): Promise<CoinPhoto> {
  const { fileStorage, imageDecoder } = context;
  const photo = { ...(await importPhoto(context, request)).photo, ...request.subject };
  try {
    const image = await imageDecoder.decodePixels(
      fileStorage.getDocumentUri(photo.localUri),
      getCoinDecodeOptions(photo, photo.guideFrame),
    );
    return { photo, marks: await locateCoin(image) };
  } catch (error) {
    if (getErrorCode(error) === 'COIN_NOT_FOUND') return { photo, marks: null };
    await deleteMediaFiles(fileStorage, [photo]);
    throw error;
  }
}
