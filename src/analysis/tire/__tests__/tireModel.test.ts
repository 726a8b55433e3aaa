import sharp from 'sharp';

import type { Model } from '@/analysis/model';
import type { Box } from '@/domain/common/geometry';
import { assessTread, createTreadProfile, getTireSafety, orientDepths } from '@/domain/tire/tire';

import { loadModel } from '../../../../scripts/common/loadModel';
import { sharpImageDecoder } from '../../../../scripts/common/sharpImageDecoder';
import { analyzeTirePhoto, getTireDecodeOptions } from '../analyzeTirePhoto';

const EVEN_SAMPLE_NAMES = ['good', 'fair', 'worn', 'bald'];
const LEFT_WORN_MIN_MM = 1.4;

let model: Model;

beforeAll(async () => {
  model = await loadModel('tire');
});

function openSample(name: string) {
  return sharp(`dev/samples/tire/${name}.jpg`);
}

/** Returns the centered 3:4 frame that spans `fraction` of a 3:4 photo's width. */
function createGuideFrame(fraction: number): Box {
  return { x: (1 - fraction) / 2, y: (1 - fraction) / 2, w: fraction, h: fraction };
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
    ['bald', 'unsafe'],
  ])('rates the %s sample as %s', async (name, expectedSafety) => {
    const { minMm } = await estimateTread(openSample(name), guideFrame);

    expect(getTireSafety({ minMm, alertThresholdMm: 3 })).toBe(expectedSafety);
  });

  it.each([
    ['good', 7.4],
    ['fair', 3.7],
    ['worn', 2.6],
    ['bald', 0.7],
  ])(
    'returns an interval that holds the true depth of the %s sample, %d mm',
    async (name, depthMm) => {
      const { lowerBoundMm, upperBoundMm } = await estimateTread(openSample(name), guideFrame);

      expect(lowerBoundMm).toBeLessThanOrEqual(depthMm);
      expect(upperBoundMm).toBeGreaterThanOrEqual(depthMm);
    },
  );

  it.each(['worn', 'left-worn'])('never shows the %s sample as ok', async (name) => {
    const estimate = await estimateTread(openSample(name), guideFrame);

    expect(assessTread(estimate, 3).status).not.toBe('ok');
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

  it('finds the worn shoulder of the left-worn sample in a frame that holds the whole tread', async () => {
    // The sample's tread fills its width, so the photo needs a border around the frame.
    const photo = openSample('left-worn').extend({ left: 75, right: 75, top: 100, bottom: 100 });
    const { minMm } = await estimateTread(photo, createGuideFrame(900 / 1050));

    expect(Math.abs(minMm - LEFT_WORN_MIN_MM)).toBeLessThanOrEqual(0.5);
  });

  it('shows the good sample as ok, without a request to measure', async () => {
    expect(assessTread(await estimateTread(openSample('good')), 3).status).toBe('ok');
  });

  it.each([
    ['worn', 8],
    ['worn', 16],
    ['good', 8],
  ])(
    'finds the %s tread blurred with sigma %d px, but never shows it as ok',
    async (name, sigmaPx) => {
      const estimate = await estimateTread(openSample(name).blur(sigmaPx));

      expect(assessTread(estimate, 3).status).not.toBe('ok');
    },
  );

  it.each(['black', 'gray', 'white'])(
    'rejects a uniformly %s photo with TREAD_NOT_FOUND',
    async (background) => {
      const photo = sharp({ create: { width: 600, height: 800, channels: 3, background } });

      await expect(estimateTread(photo)).rejects.toMatchObject({ code: 'TREAD_NOT_FOUND' });
    },
  );
});
