import sharp from 'sharp';

import type { DecodeOptions } from '@/analysis/image/types';
import { assertPhotoSize } from '@/domain/capture/photo';
import { CodedError } from '@/domain/common/errors';
import { toPixelRectangle, type Size } from '@/domain/common/geometry';
import type { ImageDecoder } from '@/services/services';

/** A file path, or the bytes of a JPEG, PNG or WebP file. */
type ImageSource = string | Uint8Array;

function openImage(source: ImageSource): sharp.Sharp {
  return sharp(source, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
}

function throwUnreadable(cause: Error): never {
  throw new CodedError('MEDIA_UNREADABLE', cause.message, { cause });
}

async function readSize(source: ImageSource): Promise<Size> {
  const { autoOrient } = await openImage(source).metadata().catch(throwUnreadable);
  return autoOrient;
}

async function cropAndResize(source: ImageSource, { crop, size }: DecodeOptions) {
  const photoSize = await readSize(source);
  assertPhotoSize(photoSize);
  return openImage(source)
    .extract(toPixelRectangle(crop, photoSize))
    .resize({ ...size, fit: 'fill' })
    .flatten()
    .toColorspace('srgb');
}

export const sharpImageDecoder = {
  readSize,

  async decodePixels(source: ImageSource, options: DecodeOptions) {
    const image = await cropAndResize(source, options);
    const pixels = await image.ensureAlpha().raw().toBuffer().catch(throwUnreadable);
    return { ...options.size, data: new Uint8Array(pixels) };
  },

  async encodeDataUri(source: ImageSource, options: DecodeOptions) {
    const image = await cropAndResize(source, options);
    const jpeg = await image.jpeg().toBuffer().catch(throwUnreadable);
    return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  },
} satisfies ImageDecoder;
