import sharp from 'sharp';

import { mapBoxFromRegion, mapBoxToRegion } from '@/analysis/paint/regions';
import { fitInside, toPixelRectangle, type Box, type Size } from '@/domain/common/geometry';

import { sharpImageDecoder } from '../common/sharpImageDecoder';

/** The part of a whole-car photo that usually shows body panels. */
const CLOSE_UP_CROP: Box = { x: 0.3, y: 0.35, w: 0.4, h: 0.4 };
const SCREEN_SIZE: Size = { width: 720, height: 1560 };

export interface PhotoVariant {
  /** A file path or the bytes of an image file. */
  source: string | Uint8Array;
  /** Moves a box of the original photo to its position in the variant. */
  mapBox: (box: Box) => Box;
}

export type VariantFactory = (filePath: string) => Promise<PhotoVariant>;

function encodeLosslessly(image: sharp.Sharp): Promise<Uint8Array> {
  return image.png({ compressionLevel: 0 }).toBuffer();
}

export function keepOriginal(filePath: string): Promise<PhotoVariant> {
  return Promise.resolve({ source: filePath, mapBox: (box) => box });
}

export async function createCloseUp(filePath: string): Promise<PhotoVariant> {
  const rectangle = toPixelRectangle(CLOSE_UP_CROP, await sharpImageDecoder.readSize(filePath));
  return {
    source: await encodeLosslessly(sharp(filePath).extract(rectangle)),
    mapBox: (box) => mapBoxToRegion(box, CLOSE_UP_CROP),
  };
}

/** Turns the photo 90° clockwise, without an orientation tag. */
export async function createSidewaysPhoto(filePath: string): Promise<PhotoVariant> {
  return {
    source: await encodeLosslessly(sharp(filePath).rotate(90)),
    mapBox: ({ x, y, w, h }) => ({ x: 1 - y - h, y: x, w: h, h: w }),
  };
}

/** Centers the photo on a black phone screen, saved as a JPEG. */
export async function createScreenshot(filePath: string): Promise<PhotoVariant> {
  const { width, height } = fitInside(await sharpImageDecoder.readSize(filePath), SCREEN_SIZE);
  const [w, h] = [width / SCREEN_SIZE.width, height / SCREEN_SIZE.height];
  const screen = sharp(filePath).resize({ ...SCREEN_SIZE, fit: 'contain', background: 'black' });
  return {
    source: await screen.jpeg({ quality: 90 }).toBuffer(),
    mapBox: (box) => mapBoxFromRegion(box, { x: (1 - w) / 2, y: (1 - h) / 2, w, h }),
  };
}
