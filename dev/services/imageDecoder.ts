import type { DecodeOptions } from '@/analysis/image/types';
import { assertPhotoSize } from '@/domain/capture/photo';
import { CodedError } from '@/domain/common/errors';
import { toPixelRectangle } from '@/domain/common/geometry';
import type { ImageDecoder } from '@/services/services';

import { createCanvasContext } from './createCanvasContext';
import { readBlob } from './fileStorage';

async function loadBitmap(uri: string): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(await readBlob(uri));
  } catch (cause) {
    throw new CodedError('MEDIA_UNREADABLE', `cannot decode ${uri}`, { cause });
  }
}

async function drawPhoto(uri: string, { crop, size }: DecodeOptions) {
  const photo = await loadBitmap(uri);
  assertPhotoSize(photo);
  const { left, top, width, height } = toPixelRectangle(crop, photo);
  const region = await createImageBitmap(photo, left, top, width, height, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'high',
  });
  const context = createCanvasContext(size);
  context.drawImage(region, 0, 0);
  region.close();
  photo.close();
  return context;
}

/** Decodes with the browser, which applies EXIF rotation. */
export const imageDecoder: ImageDecoder = {
  async readSize(uri) {
    const photo = await loadBitmap(uri);
    const { width, height } = photo;
    photo.close();
    return { width, height };
  },
  async decodePixels(uri, options) {
    const { width, height } = options.size;
    const { data } = (await drawPhoto(uri, options)).getImageData(0, 0, width, height);
    return { width, height, data: new Uint8Array(data.buffer) };
  },
  async encodeDataUri(uri, options) {
    return (await drawPhoto(uri, options)).canvas.toDataURL('image/jpeg');
  },
};
