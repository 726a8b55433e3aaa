import { createTreadProfile, orientDepths } from '@/domain/tire/tire';

import { createTireOutput } from '../../../../testing/modelOutputs/tire';
import { analyzeTirePhoto, getTireDecodeOptions } from '../analyzeTirePhoto';

const IMAGE = { width: 1, height: 1, data: Uint8Array.of(10, 20, 30, 255) };

function createModel(treadProbability = 1) {
  return { run: jest.fn().mockResolvedValue(Float32Array.of(treadProbability, 2, 3, 4, 1, 3.5)) };
}

describe('getTireDecodeOptions', () => {
  it.each([
    ['3:4', { x: 0.1, y: 0.1, w: 0.8, h: 0.8 }],
    ['square', { x: 0.1, y: 0.2, w: 0.8, h: 0.6 }],
  ])('crops a camera photo to a square as wide as its %s guide frame', (_shape, guideFrame) => {
    expect(getTireDecodeOptions({ width: 3000, height: 4000 }, guideFrame).crop).toEqual({
      x: 0.1,
      y: expect.closeTo(0.2),
      w: 0.8,
      h: 0.6,
    });
  });

  it.each([
    ['portrait', { width: 3000, height: 4000 }, { x: 0, y: 0.125, w: 1, h: 0.75 }],
    ['landscape', { width: 4000, height: 3000 }, { x: 0.125, y: 0, w: 0.75, h: 1 }],
  ])('crops an imported %s photo to its center square', (_orientation, photoSize, expectedCrop) => {
    expect(getTireDecodeOptions(photoSize, null).crop).toEqual(expectedCrop);
  });
});

describe('analyzeTirePhoto', () => {
  it('returns the zone depths and the interval from the model output', async () => {
    expect(await analyzeTirePhoto(IMAGE, createModel())).toEqual({
      leftMm: 2,
      centerMm: 3,
      rightMm: 4,
      lowerBoundMm: 1,
      upperBoundMm: 3.5,
    });
  });

  it('shows 0.5 mm lost when the estimate falls from 5.5 to 5.0 mm', async () => {
    const [before, after] = await Promise.all(
      [5.5, 5].map(async (leftMm) => {
        const model = { run: jest.fn().mockResolvedValue(createTireOutput({ leftMm })) };
        return createTreadProfile(orientDepths(await analyzeTirePhoto(IMAGE, model), 'left'));
      }),
    );

    expect(before.minMm - after.minMm).toBe(0.5);
  });

  it('rejects with TREAD_NOT_FOUND when the tread probability is low', async () => {
    await expect(analyzeTirePhoto(IMAGE, createModel(0.1))).rejects.toMatchObject({
      code: 'TREAD_NOT_FOUND',
    });
  });

  it('appends 0 to the pixels by default', async () => {
    const model = createModel();

    await analyzeTirePhoto(IMAGE, model);

    expect(model.run).toHaveBeenCalledWith(Uint8Array.of(10, 20, 30, 255, 0));
  });

  it('appends 1 to the pixels when isNormalized is true', async () => {
    const model = createModel();

    await analyzeTirePhoto(IMAGE, model, { isNormalized: true });

    expect(model.run).toHaveBeenCalledWith(Uint8Array.of(10, 20, 30, 255, 1));
  });
});
