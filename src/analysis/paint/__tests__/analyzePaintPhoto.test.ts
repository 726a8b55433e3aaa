import sharp from 'sharp';

import type { DamageKind } from '@/domain/paint/paint';

import { analyzePhotoFile } from '../../../../scripts/paint/analyzePhotoFile';
import { createPaintOutput } from '../../../../testing/modelOutputs/paint';
import { analyzePaintPhoto, getPaintDecodeOptions } from '../analyzePaintPhoto';
import { createImage, type Color } from './builders';

const PAINT: Color = [20, 60, 150];
const IMAGE = createImage(() => PAINT);
const SCREENSHOT = createImage((_x, y) => (y >= 16 && y < 48 ? PAINT : [0, 0, 0]));

function createModel(options: Parameters<typeof createPaintOutput>[0]) {
  return { run: jest.fn(() => Promise.resolve(createPaintOutput(options))) };
}

function createPhotoSource() {
  return { width: 64, height: 64, decodeRegion: jest.fn(() => Promise.resolve(IMAGE)) };
}

function analyzeOutput(options: Parameters<typeof createPaintOutput>[0], image = IMAGE) {
  return analyzePaintPhoto(image, createModel(options), createPhotoSource());
}

describe('getPaintDecodeOptions', () => {
  it('does not depend on the aspect ratio', () => {
    expect(getPaintDecodeOptions({ width: 3000, height: 4000 })).toEqual(
      getPaintDecodeOptions({ width: 1600, height: 900 }),
    );
  });
});

describe('analyzePaintPhoto', () => {
  it('rejects with CAR_NOT_FOUND when carProbability is low, despite a candidate', async () => {
    await expect(
      analyzeOutput({ carProbability: 0.1, findings: [{ kind: 'dent' }] }),
    ).rejects.toMatchObject({ code: 'CAR_NOT_FOUND' });
  });

  it('returns a box in fractions of the photo', async () => {
    const box = { x: 0.25, y: 0.5, w: 0.125, h: 0.375 };
    const { findings } = await analyzeOutput({ findings: [{ kind: 'dent', box }] });
    expect(findings[0].box).toEqual(box);
  });

  it('runs the model on the picture between the bars of a screenshot', async () => {
    const model = createModel({});
    await analyzePaintPhoto(SCREENSHOT, model, createPhotoSource());
    expect(model.run).toHaveBeenCalledWith(IMAGE.data);
  });

  it('returns a box in fractions of the whole screenshot', async () => {
    const box = { x: 0.25, y: 0.5, w: 0.5, h: 0.25 };
    const { findings } = await analyzeOutput({ findings: [{ kind: 'dent', box }] }, SCREENSHOT);
    expect(findings[0].box).toEqual({ x: 0.25, y: 0.5, w: 0.5, h: 0.125 });
  });

  it.each<[number, DamageKind[]]>([
    [0, ['dent']],
    [1, ['scratch', 'scratch']],
  ])('decodes %i more regions for the findings %j', async (expectedCount, kinds) => {
    const photo = createPhotoSource();
    const model = createModel({ findings: kinds.map((kind) => ({ kind })) });
    await analyzePaintPhoto(IMAGE, model, photo);
    expect(photo.decodeRegion).toHaveBeenCalledTimes(expectedCount);
  });

  it('sees the primer in a scratch that is narrower than a pixel of the model input', async () => {
    const photo = Buffer.from(
      `<svg width="3000" height="3000">
        <rect width="3000" height="3000" fill="rgb(20, 60, 150)" />
        <rect x="1300" y="1500" width="400" height="2" fill="rgb(200, 200, 200)" />
      </svg>`,
    );
    const box = { x: 0.43, y: 0.48, w: 0.14, h: 0.04 };
    const model = createModel({ findings: [{ kind: 'scratch', box }] });
    const { findings } = await analyzePhotoFile(await sharp(photo).jpeg().toBuffer(), model);
    expect(findings[0].depthClass).toBe('primer/metal');
  });

  it('returns a weaker detection as a suggestion, apart from the findings', async () => {
    expect(
      await analyzeOutput({ findings: [{ kind: 'dent' }], suggestions: [{ kind: 'scratch' }] }),
    ).toMatchObject({
      findings: [{ kind: 'dent' }],
      suggestions: [{ kind: 'scratch', depthClass: expect.any(String) }],
    });
  });

  it.each<[DamageKind, object]>([
    ['scratch', { depthClass: expect.any(String), agingScore: null }],
    ['dent', { depthClass: null, agingScore: null }],
    ['chip', { depthClass: null, agingScore: null }],
    ['aging', { depthClass: null, agingScore: expect.any(Number) }],
  ])('fills only the fields that belong to %s', async (kind, expected) => {
    const { findings } = await analyzeOutput({ findings: [{ kind }] });
    expect(findings).toMatchObject([{ kind, ...expected }]);
  });
});
