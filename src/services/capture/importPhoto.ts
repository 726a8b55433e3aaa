import { findPhotoQualityIssue } from '@/analysis/image/photoQuality';
import {
  assertPhotoSize,
  type Photo,
  type PhotoQualityIssue,
  type PhotoSubject,
} from '@/domain/capture/photo';
import { mapGuideToPhoto, type PreviewGuide } from '@/domain/capture/preview';
import { getErrorCode, requiresNewCapture, type ErrorCode } from '@/domain/common/errors';

import type { ServiceContext } from '../context';
import { decodePhoto } from './analyzers';
import { assertNewContent, computeContentHash } from './contentHash';
import { logRejection } from '../diagnostics/errorLog';
import { assertFreeStorage, deleteMediaFiles, getMediaPath } from '../storage/mediaFiles';

/** What only a photo from the library has. */
interface LibraryDetails {
  takenAt: number | null;
  /** The content hashes of the photos that no report holds yet. */
  unsavedHashes: readonly string[];
}

export interface PhotoImport {
  /** A temporary file from the camera or the photo library; it is moved, not copied. */
  sourceUri: string;
  subject: PhotoSubject;
  guide: PreviewGuide | null;
  /** Waits for the analysis and rejects with its error, so that the earlier item can stay. */
  isReplacement?: boolean;
  library?: LibraryDetails;
}

export interface ImportedPhoto {
  photo: Photo;
  qualityIssue: PhotoQualityIssue | null;
}

function getFileExtension(uri: string): string {
  return /\.([a-z\d]{3,4})$/i.exec(uri)?.[1].toLowerCase() ?? 'jpg';
}

/** A `takenAt` before 1970 or in the future comes from a wrong camera clock, and is ignored. */
function getCaptureTime({ sequenceClock }: ServiceContext, takenAt: number | null) {
  const { measuredAt: now, sequence } = sequenceClock.getMeasurementTime();
  if (takenAt === null || takenAt <= 0 || takenAt > now) return { capturedAt: now, sequence };
  return { capturedAt: takenAt, sequence: Math.min(takenAt, sequence) };
}

/** Validates the temporary file, and describes the photo that it becomes. */
async function createPhoto(
  context: ServiceContext,
  { sourceUri, subject, guide, library }: PhotoImport,
): Promise<Photo> {
  await assertFreeStorage(context.fileStorage);
  const { width, height } = await context.imageDecoder.readSize(sourceUri);
  const size = { width, height };
  assertPhotoSize(size);
  let contentHash = null;
  if (library) {
    contentHash = await computeContentHash(context.fileStorage, sourceUri);
    await assertNewContent(context, contentHash, library.unsavedHashes);
  }

  const id = context.generateId();
  return {
    ...subject,
    ...size,
    ...getCaptureTime(context, library?.takenAt ?? null),
    id,
    localUri: getMediaPath(`${id}.${getFileExtension(sourceUri)}`),
    qualityIssue: null,
    contentHash,
    guideFrame: guide && mapGuideToPhoto(guide, size),
  };
}

/** Stores the original file and starts its analysis in the background. A failure leaves no file. */
export async function importPhoto(
  context: ServiceContext,
  request: PhotoImport,
): Promise<ImportedPhoto> {
  const { fileStorage } = context;
  const photo = await createPhoto(context, request).catch(async (error: unknown) => {
    await logRejection('delete refused photo', fileStorage.deleteFile(request.sourceUri));
    throw error;
  });
  try {
    await fileStorage.moveFile(request.sourceUri, fileStorage.getDocumentUri(photo.localUri));
    if (photo.type === 'coin') return { photo, qualityIssue: null };
    const image = await decodePhoto(context, photo);
    const qualityIssue = await findPhotoQualityIssue(image);
    const analysis = context.analyzers.analyzePhoto(photo, image);
    if (request.isReplacement) await analysis;
    return { photo: { ...photo, qualityIssue }, qualityIssue };
  } catch (error) {
    await deleteMediaFiles(fileStorage, [photo]);
    throw error;
  }
}

/** Maps the id of each photo that needs a retake to the reason. */
export type PhotoRejections = Partial<Record<string, ErrorCode>>;

export async function findPhotoRejections(
  { analyzers }: ServiceContext,
  photos: readonly Photo[],
): Promise<PhotoRejections> {
  const rejections: PhotoRejections = {};
  for (const photo of photos) {
    if (photo.type === 'coin') continue;
    await analyzers.analyzePhoto(photo).catch((error: unknown) => {
      const errorCode = getErrorCode(error);
      if (requiresNewCapture(errorCode)) rejections[photo.id] = errorCode;
    });
  }
  return rejections;
}
