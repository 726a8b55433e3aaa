import { findPhotoQualityIssue } from '@/analysis/image/photoQuality';
import {
  assertPhotoSize,
  type Photo,
  type PhotoQualityIssue,
  type PhotoSubject,
} from '@/domain/capture/photo';
import { getErrorCode, requiresNewCapture, type ErrorCode } from '@/domain/common/errors';
import { mapPreviewFrameToPhoto, type Rectangle, type Size } from '@/domain/common/geometry';

import type { ServiceContext } from '../context';
import { decodePhoto } from './analyzers';
import { assertFreeStorage, deleteMediaFiles, getMediaPath } from '../storage/mediaFiles';

/** The guide frame and the preview that contains it, in points. */
export interface PreviewGuide {
  frame: Rectangle;
  previewSize: Size;
}

export interface PhotoImport {
  /** A temporary file from the camera or the photo library; it is moved, not copied. */
  sourceUri: string;
  subject: PhotoSubject;
  guide: PreviewGuide | null;
}

export interface ImportedPhoto {
  photo: Photo;
  qualityIssue: PhotoQualityIssue | null;
}

function getFileExtension(uri: string): string {
  return /\.([a-z\d]{3,4})$/i.exec(uri)?.[1].toLowerCase() ?? 'jpg';
}

/** Stores the original file and starts its analysis in the background. */
export async function importPhoto(
  context: ServiceContext,
  { sourceUri, subject, guide }: PhotoImport,
): Promise<ImportedPhoto> {
  const { fileStorage } = context;
  await assertFreeStorage(fileStorage);
  const { width, height } = await context.imageDecoder.readSize(sourceUri);
  const size = { width, height };
  assertPhotoSize(size);

  const { measuredAt: capturedAt, sequence } = context.sequenceClock.getMeasurementTime();
  const id = context.generateId();
  const photo: Photo = {
    ...subject,
    ...size,
    id,
    localUri: getMediaPath(`${id}.${getFileExtension(sourceUri)}`),
    capturedAt,
    sequence,
    qualityIssue: null,
    contentHash: null,
    guideFrame: guide && mapPreviewFrameToPhoto(guide.frame, guide.previewSize, size),
  };
  try {
    await fileStorage.moveFile(sourceUri, fileStorage.getDocumentUri(photo.localUri));
    if (photo.type === 'coin') return { photo, qualityIssue: null };
    const image = await decodePhoto(context, photo);
    const qualityIssue = await findPhotoQualityIssue(image);
    void context.analyzers[photo.type](photo, image);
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
    await analyzers[photo.type](photo).catch((error: unknown) => {
      const errorCode = getErrorCode(error);
      if (requiresNewCapture(errorCode)) rejections[photo.id] = errorCode;
    });
  }
  return rejections;
}
