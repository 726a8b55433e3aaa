import sharp from 'sharp';

import type { Model } from '@/analysis/model';
import type { Box } from '@/domain/common/geometry';
import { MIN_AGING_FINDING_SCORE } from '@/domain/paint/paint';

import { loadModel } from '../../../../scripts/common/loadModel';
import { analyzePhotoFile } from '../../../../scripts/paint/analyzePhotoFile';
import { createScreenshot, createSidewaysPhoto } from '../../../../scripts/paint/photoVariants';
import { computeIou } from '../boxOverlap';

/** Where training/paint/generate_samples.py draws the scratch of scratch.jpg. */
const SCRATCH_BOX: Box = { x: 0.13, y: 0.59, w: 0.45, h: 0.13 };
const PORTRAIT_CROP = { left: 0, top: 0, width: 640, height: 768 };
const MIN_IOU = 0.4;
const EXIF_ROTATE_90_CLOCKWISE = 6;

let model: Model;

beforeAll(async () => {
  model = await loadModel('paint');
});

function openSample(name: string): sharp.Sharp {
  return sharp(`dev/samples/paint/${name}.jpg`);
}

async function analyzeImage(image: sharp.Sharp) {
  return analyzePhotoFile(await image.jpeg({ quality: 95 }).toBuffer(), model);
}

async function measureBestFindingIou(image: sharp.Sharp, expectedBox: Box): Promise<number> {
  const { findings } = await analyzeImage(image);
  return computeIou(findings[0].box, expectedBox);
}

describe('the shipped paint model', () => {
  it('finds no damage in reflections, a door gap and a handle', async () => {
    expect((await analyzeImage(openSample('clean'))).findings).toEqual([]);
  });

  it.each([
    ['scratch', 'scratch'],
    ['chip', 'chips'],
    ['aging', 'aging'],
  ])('finds only the kind %s in %s.jpg', async (expectedKind, name) => {
    const { findings } = await analyzeImage(openSample(name));
    expect(new Set(findings.map(({ kind }) => kind))).toEqual(new Set([expectedKind]));
  });

  it('rejects a landscape with CAR_NOT_FOUND', async () => {
    await expect(analyzeImage(openSample('not-a-car'))).rejects.toMatchObject({
      code: 'CAR_NOT_FOUND',
    });
  });

  it.each(['black', 'white'])('rejects a blank %s image with CAR_NOT_FOUND', async (background) => {
    const image = sharp({ create: { width: 640, height: 480, channels: 3, background } });
    await expect(analyzeImage(image)).rejects.toMatchObject({ code: 'CAR_NOT_FOUND' });
  });

  it('classifies a scratch that shows primer as primer/metal', async () => {
    const { findings } = await analyzeImage(openSample('scratch'));
    expect(findings[0].depthClass).toBe('primer/metal');
  });

  it('scores faded paint at least MIN_AGING_FINDING_SCORE', async () => {
    const { agingScore } = await analyzeImage(openSample('aging'));
    expect(agingScore).toBeGreaterThanOrEqual(MIN_AGING_FINDING_SCORE);
  });

  it.each([
    ['silver', () => openSample('clean')],
    ['white', () => openSample('clean').linear(1.45, 0)],
    ['matte gray', () => openSample('clean').grayscale().linear(0.4, 20)],
    ['scratched', () => openSample('scratch')],
  ])('gives %s paint an aging score below 20', async (_finish, createImage) => {
    expect((await analyzeImage(createImage())).agingScore).toBeLessThan(20);
  });

  it('boxes the scratch in a landscape photo', async () => {
    expect(await measureBestFindingIou(openSample('scratch'), SCRATCH_BOX)).toBeGreaterThan(
      MIN_IOU,
    );
  });

  it('boxes the scratch in a portrait photo', async () => {
    const portrait = openSample('scratch').extract(PORTRAIT_CROP);
    const scale = 1024 / PORTRAIT_CROP.width;
    const expectedBox = { ...SCRATCH_BOX, x: SCRATCH_BOX.x * scale, w: SCRATCH_BOX.w * scale };
    expect(await measureBestFindingIou(portrait, expectedBox)).toBeGreaterThan(MIN_IOU);
  });

  it.each([
    ['sideways photo', createSidewaysPhoto],
    ['screenshot', createScreenshot],
  ])('boxes the scratch in a %s', async (_description, createVariant) => {
    const { source, mapBox } = await createVariant('dev/samples/paint/scratch.jpg');
    const { findings } = await analyzePhotoFile(source, model);
    expect(computeIou(findings[0].box, mapBox(SCRATCH_BOX))).toBeGreaterThan(MIN_IOU);
  });

  it('reports a scratch that spans the photo once', async () => {
    const { findings } = await analyzeImage(openSample('scratch').extract(PORTRAIT_CROP));
    expect(findings).toHaveLength(1);
  });

  it('boxes the scratch in the upright frame of an EXIF-rotated photo', async () => {
    const sideways = openSample('scratch')
      .rotate(-90)
      .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE });
    expect(await measureBestFindingIou(sideways, SCRATCH_BOX)).toBeGreaterThan(MIN_IOU);
  });
});
