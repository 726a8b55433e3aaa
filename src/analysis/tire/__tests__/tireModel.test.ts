import sharp from 'sharp';

import type { Model } from '@/analysis/model';
import type { Box } from '@/domain/common/geometry';
import { createTreadProfile, getTireSafety, orientDepths } from '@/domain/tire/tire';

import { loadModel } from '../../../../scripts/common/loadModel';
import { sharpImageDecoder } from '../../../../scripts/common/sharpImageDecoder';
import { analyzeTirePhoto, getTireDecodeOptions } from '../analyzeTirePhoto';

const EVEN_SAMPLE_NAMES = ['good', 'fair', 'worn', 'bald'];

let model: Model;

beforeAll(async () => {
  model = await loadModel('tire');
});

function openSample(name: string) {
  return sharp(`dev/samples/tire/${name}.jpg`);
}

/** Returns the centered square that spans `widthFraction` of a 3:4 photo. */
function createGuideFrame(widthFraction: number): Box {
  const h = 0.75 * widthFraction;
  return { x: (1 - widthFraction) / 2, y: (1 - h) / 2, w: widthFraction, h };
}

async function estimateTread(photo: sharp.Sharp, guideFrame: Box | null = null) {
  const bytes = await photo.png({ compressionLevel: 0 }).toBuffer();
  const options = getTireDecodeOptions(await sharpImageDecoder.readSize(bytes), guideFrame);
  const estimate = await analyzeTirePhoto(
    await sharpImageDecoder.decodePixels(bytes, options),
    model,
  );
  return { ...createTreadProfile(orientDepths(estimate, 'left')), ...estimate };
}

describe.each([
  ['an imported photo', null],
  ['a guide frame of 90% width', createGuideFrame(0.9)],
  ['a guide frame of 55% width', createGuideFrame(0.55)],
])('tire model on %s', (_description, guideFrame) => {
  it.each([
    ['good', 'good'],
    ['fair', 'fair'],
    ['worn', 'replace soon'],
    ['bald', 'unsafe'],
  ])('rates the %s sample as %s', async (name, expectedSafety) => {
    const { minMm } = await estimateTread(openSample(name), guideFrame);

    expect(getTireSafety({ minMm, alertThresholdMm: 3 })).toBe(expectedSafety);
  });

  it('reports wear on the left as inner wear', async () => {
    const { uniformity } = await estimateTread(openSample('left-worn'), guideFrame);

    expect(uniformity).toBe('inner wear');
  });

  it('rejects the ground with TREAD_NOT_FOUND', async () => {
    await expect(estimateTread(openSample('no-tread'), guideFrame)).rejects.toMatchObject({
      code: 'TREAD_NOT_FOUND',
    });
  });
});

describe('tire model', () => {
  it.each(EVEN_SAMPLE_NAMES)('reports even wear for the %s sample', async (name) => {
    expect((await estimateTread(openSample(name))).uniformity).toBe('even');
  });

  it.each(['good', 'left-worn'])(
    'swaps left and right when the %s sample is mirrored',
    async (name) => {
      const original = await estimateTread(openSample(name));
      const mirrored = await estimateTread(openSample(name).flop());

      expect(mirrored.leftMm).toBeCloseTo(original.rightMm, 1);
      expect(mirrored.centerMm).toBeCloseTo(original.centerMm, 1);
      expect(mirrored.rightMm).toBeCloseTo(original.leftMm, 1);
    },
  );

  it.each([...EVEN_SAMPLE_NAMES, 'left-worn'])(
    'returns an interval that contains the lowest zone of the %s sample',
    async (name) => {
      const { lowerBoundMm, minMm, upperBoundMm } = await estimateTread(openSample(name));

      expect(lowerBoundMm).toBeLessThanOrEqual(minMm);
      expect(upperBoundMm).toBeGreaterThanOrEqual(minMm);
    },
  );

  it.each([8, 16])('rejects a worn tread blurred with sigma %d px', async (sigmaPx) => {
    await expect(estimateTread(openSample('worn').blur(sigmaPx))).rejects.toMatchObject({
      code: 'TREAD_NOT_FOUND',
    });
  });

  it.each(['black', 'gray', 'white'])(
    'rejects a uniformly %s photo with TREAD_NOT_FOUND',
    async (background) => {
      const photo = sharp({ create: { width: 600, height: 800, channels: 3, background } });

      await expect(estimateTread(photo)).rejects.toMatchObject({ code: 'TREAD_NOT_FOUND' });
    },
  );
});
