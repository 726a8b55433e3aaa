import { Image as ExpoImage } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type SaveOptions,
} from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Image } from 'react-native';

import type { DecodeOptions } from '@/analysis/image/types';
import { assertPhotoSize } from '@/domain/capture/photo';
import { CodedError } from '@/domain/common/errors';
import { toPixelRectangle, type Size } from '@/domain/common/geometry';

import type { ImageDecoder } from '../services';
import { fileStorage } from './fileStorage';
import { readPixels } from './readPixels';
import { saveImage } from './saveImage';

/** The manipulator decodes at full size, which takes 100 MB at this pixel count. */
const MAX_FULL_DECODE_PIXEL_COUNT = 25_000_000;
const SUBSAMPLED_BOUNDS = { maxWidth: 4096, maxHeight: 4096 };
const DATA_URI_OPTIONS: SaveOptions = { format: SaveFormat.JPEG, compress: 0.8, base64: true };

const runExclusively = pLimit(1);

function throwDecodeError(cause: unknown): never {
  if (cause instanceof CodedError) throw cause;
  throw new CodedError('MEDIA_UNREADABLE', 'photo cannot be decoded', { cause });
}

async function readSize(uri: string): Promise<Size> {
  const { width, height } = await Image.getSize(uri).catch(throwDecodeError);
  // iOS reports 0×0 for a file that is not an image.
  if (width === 0 || height === 0) {
    throw new CodedError('MEDIA_UNREADABLE', `photo size is ${width}×${height}`);
  }
  return { width, height };
}

/** Android resizes bilinearly, which skips source pixels when a step exceeds a factor of 2. */
function resizeInSteps(context: ImageManipulatorContext, source: Size, target: Size): void {
  let { width, height } = source;
  do {
    width = Math.max(target.width, Math.ceil(width / 2));
    height = Math.max(target.height, Math.ceil(height / 2));
    context.resize({ width, height });
  } while (width > target.width || height > target.height);
}

/** Writes the upright, cropped and resized photo to a temporary file that the caller deletes. */
async function saveRegion(uri: string, { crop, size }: DecodeOptions, saveOptions: SaveOptions) {
  const photoSize = await readSize(uri);
  assertPhotoSize(photoSize);
  const subsampledImage =
    photoSize.width * photoSize.height > MAX_FULL_DECODE_PIXEL_COUNT
      ? await ExpoImage.loadAsync(uri, SUBSAMPLED_BOUNDS)
      : null;

  const context = ImageManipulator.manipulate(subsampledImage ?? uri);
  try {
    const uprightImage = await context.renderAsync();
    const { left, top, ...regionSize } = toPixelRectangle(crop, uprightImage);
    uprightImage.release();

    context.crop({ originX: left, originY: top, ...regionSize });
    resizeInSteps(context, regionSize, size);
    return await saveImage(context, saveOptions);
  } finally {
    context.release();
    subsampledImage?.release();
  }
}

export const imageDecoder: ImageDecoder = {
  readSize,

  decodePixels: (uri, options) =>
    runExclusively(async () => {
      const region = await saveRegion(uri, options, { format: SaveFormat.PNG });
      try {
        return await readPixels(region.uri);
      } finally {
        await fileStorage.deleteFile(region.uri);
      }
    }).catch(throwDecodeError),

  encodeDataUri: (uri, options) =>
    runExclusively(async () => {
      const region = await saveRegion(uri, options, DATA_URI_OPTIONS);
      await fileStorage.deleteFile(region.uri);
      return `data:image/jpeg;base64,${region.base64}`;
    }).catch(throwDecodeError),
};
