import sharp from 'sharp';

import type { Box } from '@/domain/common/geometry';
import { computeCoinDepth, findCoinProblem } from '@/domain/tire/coinGeometry';

import { sharpImageDecoder } from '../../../../scripts/common/sharpImageDecoder';
import { getCoinDecodeOptions, locateCoin } from '../locateCoin';

const DIAMETER_MM = 24.26;
const TOLERANCE_MM = 0.5;
/** The centered square that spans 80% of the width of a 3:4 photo. */
const GUIDE_FRAME: Box = { x: 0.1, y: 0.2, w: 0.8, h: 0.6 };

function openSample(name: string) {
  return sharp(`dev/samples/coin/${name}.jpg`);
}

async function locateInPhoto(photo: sharp.Sharp, crop: Box | null = GUIDE_FRAME) {
  const bytes = await photo.png({ compressionLevel: 0 }).toBuffer();
  const options = getCoinDecodeOptions(await sharpImageDecoder.readSize(bytes), crop);
  return locateCoin(await sharpImageDecoder.decodePixels(bytes, options));
}

async function measureErrorMm(photo: sharp.Sharp, expectedMm: number, crop?: Box | null) {
  const marks = await locateInPhoto(photo, crop);
  return Math.abs(computeCoinDepth({ ...marks, diameterMm: DIAMETER_MM }).depthMm - expectedMm);
}

describe.each([
  ['deep', 6],
  ['worn', 2.4],
])('locateCoin on the %s sample', (name, depthMm) => {
  it('gives the rendered depth', async () => {
    expect(await measureErrorMm(openSample(name), depthMm)).toBeLessThan(TOLERANCE_MM);
  });

  it('gives the rendered depth without a guide frame', async () => {
    expect(await measureErrorMm(openSample(name), depthMm, null)).toBeLessThan(TOLERANCE_MM);
  });

  it('gives the rendered depth when the camera is rolled by 25°', async () => {
    const photo = openSample(name).rotate(25);
    const crop = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

    expect(await measureErrorMm(photo, depthMm, crop)).toBeLessThan(TOLERANCE_MM);
  });

  it('gives the rendered depth in dim light', async () => {
    const photo = openSample(name).linear(0.4, 0);

    expect(await measureErrorMm(photo, depthMm)).toBeLessThan(TOLERANCE_MM);
  });

  it('needs no retake', async () => {
    expect(findCoinProblem(await locateInPhoto(openSample(name)))).toBeNull();
  });
});

describe('locateCoin', () => {
  it('returns a rim that shows that the steep sample is too steep', async () => {
    expect(findCoinProblem(await locateInPhoto(openSample('steep')))).toBe('COIN_VIEW_TOO_STEEP');
  });

  it('returns a rim that shows that a distant coin is too small', async () => {
    const photo = openSample('deep').extend({ left: 270, right: 270, top: 120, bottom: 120 });

    expect(findCoinProblem(await locateInPhoto(photo, null))).toBe('COIN_TOO_SMALL');
  });

  it('keeps the edge inside the crop when the coin is off center', async () => {
    const crop = { x: 0.28, y: 0.275, w: 0.6, h: 0.45 };
    const { edge } = await locateInPhoto(openSample('deep'), crop);

    expect(edge[0].x).toBeGreaterThan(0.05);
  });

  it.each(['coin/no-coin', 'tire/good', 'tire/no-tread', 'paint/scratch'])(
    'rejects the %s sample with COIN_NOT_FOUND',
    async (name) => {
      await expect(locateInPhoto(sharp(`dev/samples/${name}.jpg`))).rejects.toMatchObject({
        code: 'COIN_NOT_FOUND',
      });
    },
  );

  it('rejects a black photo with COIN_NOT_FOUND', async () => {
    const photo = sharp({ create: { width: 600, height: 800, channels: 3, background: 'black' } });

    await expect(locateInPhoto(photo)).rejects.toMatchObject({ code: 'COIN_NOT_FOUND' });
  });
});

describe('getCoinDecodeOptions', () => {
  it('selects the center square of a photo without a crop', () => {
    expect(getCoinDecodeOptions({ width: 900, height: 1200 }, null).crop).toEqual({
      x: 0,
      y: 0.125,
      w: 1,
      h: 0.75,
    });
  });
});
