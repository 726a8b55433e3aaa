import { Images, type PixelFormat } from 'react-native-nitro-image';

import type { RgbaImage } from '@/analysis/image/types';

const BYTES_PER_PIXEL = 4;

/** Reorders `data` in place. `pixelFormat` names the channels in byte order, such as `BGRA`. */
function convertToRgba(data: Uint8Array, pixelFormat: PixelFormat): void {
  if (pixelFormat === 'RGBA') return;
  if (pixelFormat.length !== BYTES_PER_PIXEL) {
    throw new RangeError(`pixelFormat must have four channels, received ${pixelFormat}`);
  }

  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  for (let index = 0, byteCount = data.length; index < byteCount; index += BYTES_PER_PIXEL) {
    const red = data[index + redOffset];
    const green = data[index + greenOffset];
    const blue = data[index + blueOffset];
    data[index] = red;
    data[index + 1] = green;
    data[index + 2] = blue;
    data[index + 3] = 255;
  }
}

/** Decodes the image file at `uri` off the JavaScript thread. EXIF rotation is not applied. */
export async function readPixels(uri: string): Promise<RgbaImage> {
  const image = await Images.loadFromFileAsync(uri);
  try {
    const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync();
    const data = new Uint8Array(buffer);
    const expectedLength = width * height * BYTES_PER_PIXEL;
    if (data.length !== expectedLength) {
      throw new RangeError(`buffer length must be ${expectedLength}, received ${data.length}`);
    }
    convertToRgba(data, pixelFormat);
    return { width, height, data };
  } finally {
    image.dispose();
  }
}
