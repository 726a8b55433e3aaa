import type { DecodeOptions } from '@/analysis/image/types';
import type { StoredImage } from '@/domain/capture/photo';
import { centerBox, fitInside, FULL_BOX, type Box } from '@/domain/common/geometry';

import { markup, type Markup } from './markup';
import type { ServiceContext } from '../context';
import { logRejection } from '../diagnostics/errorLog';

/** Both give about 200 dpi at the printed size. */
const PHOTO_BOUNDS = { width: 760, height: 610 };
const THUMBNAIL_SIZE = { width: 240, height: 240 };

export interface PhotoRequest extends DecodeOptions {
  photo: StoredImage;
}

export function requestWholePhoto(photo: StoredImage): PhotoRequest {
  return { photo, crop: FULL_BOX, size: fitInside(photo, PHOTO_BOUNDS) };
}

/** Requests the largest square at the center of `region`. */
export function requestThumbnail(photo: StoredImage, region: Box = FULL_BOX): PhotoRequest {
  const side = Math.min(region.w * photo.width, region.h * photo.height);
  const center = { x: region.x + region.w / 2, y: region.y + region.h / 2 };
  return {
    photo,
    crop: centerBox({ w: side / photo.width, h: side / photo.height }, center),
    size: THUMBNAIL_SIZE,
  };
}

/**
 * Resolves to a data URI for the id of each readable photo. iOS omits local files from a PDF, and
 * originals carry their EXIF location.
 */
export async function embedPhotos(
  { fileStorage, imageDecoder }: ServiceContext,
  requests: readonly PhotoRequest[],
): Promise<Map<string, Markup>> {
  const photoUris = new Map<string, Markup>();
  for (const { photo, ...options } of requests) {
    if (photoUris.has(photo.id)) continue;
    const uri = fileStorage.getDocumentUri(photo.localUri);
    const dataUri = await logRejection('encode photo', imageDecoder.encodeDataUri(uri, options));
    // Escaping one photo at a time keeps each block of the JavaScript thread short.
    if (dataUri) photoUris.set(photo.id, markup`${dataUri}`);
  }
  return photoUris;
}
