import { cross, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import sharp from 'sharp';

import { FULL_BOX } from '@/domain/common/geometry';

import { sharpImageDecoder } from '../../../../scripts/common/sharpImageDecoder';
import { findPhotoQualityIssue } from '../photoQuality';

const SIZE = { width: 448, height: 448 };

function openTreadPhoto() {
  return sharp('dev/samples/tire/good.jpg');
}

async function decodePhoto(photo: sharp.Sharp) {
  return sharpImageDecoder.decodePixels(await photo.toBuffer(), { crop: FULL_BOX, size: SIZE });
}

function createImage(getColor: (x: number, y: number) => number[]) {
  const data = new Uint8Array(SIZE.width * SIZE.height * 4).fill(255);
  for (let y = 0; y < SIZE.height; y++) {
    for (let x = 0; x < SIZE.width; x++) data.set(getColor(x, y), (y * SIZE.width + x) * 4);
  }
  return { ...SIZE, data };
}

describe('findPhotoQualityIssue', () => {
  it('accepts a sharp photo', async () => {
    expect(await findPhotoQualityIssue(await decodePhoto(openTreadPhoto()))).toBeNull();
  });

  it.each([5, 12])('returns blurry after a Gaussian blur with sigma %d px', async (sigmaPx) => {
    const image = await decodePhoto(openTreadPhoto().blur(sigmaPx));

    expect(await findPhotoQualityIssue(image)).toBe('blurry');
  });

  it.each([12, 24])('returns blurry for a close-up blurred with sigma %d px', async (sigmaPx) => {
    const closeUp = openTreadPhoto().extract({ left: 225, top: 375, width: 450, height: 450 });

    expect(await findPhotoQualityIssue(await decodePhoto(closeUp.blur(sigmaPx)))).toBe('blurry');
  });

  it.each([
    ['horizontal', (_x, y) => y === 15],
    ['vertical', (x) => x === 15],
    ['diagonal', (x, y) => x === y],
  ])('returns blurry after %s camera shake', async (_direction, isOnPath) => {
    const kernel = cross(range(31), range(31), (y, x) => Number(isOnPath(x, y)));
    const image = await decodePhoto(openTreadPhoto().convolve({ width: 31, height: 31, kernel }));

    expect(await findPhotoQualityIssue(image)).toBe('blurry');
  });

  it('returns blurry for a blurred photo with sensor noise', async () => {
    const image = await decodePhoto(openTreadPhoto().blur(12));
    const drawNoise = randomNormal.source(randomLcg(0.5))(0, 0.6);
    const data = image.data.map((value) => Math.round(value + drawNoise()));

    expect(await findPhotoQualityIssue({ ...image, data })).toBe('blurry');
  });

  it('accepts a sharp photo with low contrast', async () => {
    const image = await decodePhoto(openTreadPhoto().linear(0.15, 110));

    expect(await findPhotoQualityIssue(image)).toBeNull();
  });

  it('accepts a featureless panel', async () => {
    const image = createImage((x) => [90 + x / 10, 100 + x / 10, 120 + x / 10]);

    expect(await findPhotoQualityIssue(image)).toBeNull();
  });

  it('accepts a panel with soft reflections and one sharp scratch', async () => {
    const image = createImage((x, y) => {
      const isScratch = x < 150 && Math.abs(y - 0.7 * x) < 1;
      const value = isScratch ? 250 : 120 + 80 * Math.sin(x / 10);
      return [value, value, value];
    });

    expect(await findPhotoQualityIssue(image)).toBeNull();
  });

  it('returns dark for an underexposed photo', async () => {
    const image = await decodePhoto(openTreadPhoto().linear(0.15, 0));

    expect(await findPhotoQualityIssue(image)).toBe('dark');
  });

  it('returns dark for a photo that is both dark and blurry', async () => {
    const image = await decodePhoto(openTreadPhoto().blur(5).linear(0.2, 0));

    expect(await findPhotoQualityIssue(image)).toBe('dark');
  });

  it('accepts a black panel that reflects the sky along one edge', async () => {
    const image = createImage((_x, y) => (y < 60 ? [120, 140, 170] : [10, 10, 12]));

    expect(await findPhotoQualityIssue(image)).toBeNull();
  });

  it('accepts a saturated blue panel, whose luminance is low', async () => {
    expect(await findPhotoQualityIssue(createImage(() => [5, 15, 110]))).toBeNull();
  });
});
