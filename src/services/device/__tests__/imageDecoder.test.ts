import { Image as ExpoImage } from 'expo-image';
import { Image } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { FULL_BOX } from '@/domain/common/geometry';

import { fileStorage } from '../fileStorage';
import { imageDecoder } from '../imageDecoder';
import { mockManipulator, SAVED_IMAGE_URI } from './mockManipulator';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const PHOTO_URI = 'file:///photo.heic';
const OPTIONS = { crop: FULL_BOX, size: { width: 320, height: 240 } };
const UNREADABLE = { code: 'MEDIA_UNREADABLE' };

function mockPhoto({
  size = { width: 4000, height: 3000 },
  pixelFormat = 'RGBA',
  pixel = [1, 2, 3, 255],
} = {}) {
  jest.spyOn(Image, 'getSize').mockResolvedValue(size);
  const pixelData = { buffer: Uint8Array.from(pixel).buffer, width: 1, height: 1, pixelFormat };
  const bitmap = { toRawPixelDataAsync: async () => pixelData, dispose: jest.fn() };
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue(bitmap);
  return { bitmap, ...mockManipulator(size) };
}

beforeEach(() => jest.clearAllMocks());

describe('readSize', () => {
  it('does not decode the photo', async () => {
    const size = { width: 20_000, height: 15_000 };
    const { manipulate } = mockPhoto({ size });
    expect(await imageDecoder.readSize(PHOTO_URI)).toEqual(size);
    expect(manipulate).not.toHaveBeenCalled();
  });

  it('rejects with MEDIA_UNREADABLE when iOS reports 0×0', async () => {
    mockPhoto({ size: { width: 0, height: 0 } });
    await expect(imageDecoder.readSize(PHOTO_URI)).rejects.toMatchObject(UNREADABLE);
  });

  it('rejects with MEDIA_UNREADABLE when Android rejects', async () => {
    jest.spyOn(Image, 'getSize').mockRejectedValue(new Error('E_GET_SIZE_FAILURE'));
    await expect(imageDecoder.readSize(PHOTO_URI)).rejects.toMatchObject(UNREADABLE);
  });
});

describe('decodePixels', () => {
  it.each([
    ['RGBA', [1, 2, 3, 255]],
    ['BGRA', [3, 2, 1, 255]],
    ['ARGB', [255, 1, 2, 3]],
    ['ABGR', [255, 3, 2, 1]],
  ])('converts %s to RGBA', async (pixelFormat, pixel) => {
    mockPhoto({ pixelFormat, pixel });
    const { data } = await imageDecoder.decodePixels(PHOTO_URI, OPTIONS);
    expect([...data]).toEqual([1, 2, 3, 255]);
  });

  it.each([
    ['an unknown pixel format', { pixelFormat: 'unknown' }],
    ['padded rows', { pixel: [1, 2, 3, 255, 0, 0, 0, 0] }],
  ])('rejects %s', async (_description, photo) => {
    mockPhoto(photo);
    await expect(imageDecoder.decodePixels(PHOTO_URI, OPTIONS)).rejects.toMatchObject(UNREADABLE);
  });

  it('crops in the pixels of the upright bitmap', async () => {
    mockPhoto();
    const { context } = mockManipulator({ width: 3000, height: 4000 });
    const crop = { x: 0.1, y: 0.25, w: 0.5, h: 0.5 };
    await imageDecoder.decodePixels(PHOTO_URI, { ...OPTIONS, crop });
    expect(context.crop).toHaveBeenCalledWith({
      originX: 300,
      originY: 1000,
      width: 1500,
      height: 2000,
    });
  });

  it('downscales by at most a factor of 2 in each step', async () => {
    const { context } = mockPhoto();
    await imageDecoder.decodePixels(PHOTO_URI, OPTIONS);
    expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual([2000, 1000, 500, 320]);
  });

  it('upscales in one step', async () => {
    const { context } = mockPhoto({ size: { width: 100, height: 50 } });
    await imageDecoder.decodePixels(PHOTO_URI, OPTIONS);
    expect(context.resize.mock.calls).toEqual([[OPTIONS.size]]);
  });

  it('subsamples a 200-megapixel photo before the manipulator reads it', async () => {
    const { manipulate } = mockPhoto({ size: { width: 16_320, height: 12_240 } });
    const subsampledImage = { release: jest.fn() };
    jest.mocked(ExpoImage.loadAsync).mockResolvedValue(subsampledImage);
    await imageDecoder.decodePixels(PHOTO_URI, OPTIONS);
    expect(manipulate.mock.calls).toEqual([[subsampledImage]]);
  });

  it('rejects with PHOTO_TOO_LARGE above 250 megapixels', async () => {
    mockPhoto({ size: { width: 20_000, height: 15_000 } });
    await expect(imageDecoder.decodePixels(PHOTO_URI, OPTIONS)).rejects.toMatchObject({
      code: 'PHOTO_TOO_LARGE',
    });
  });

  it('releases one photo before it loads the next', async () => {
    const { manipulate, context } = mockPhoto();
    await Promise.all([
      imageDecoder.decodePixels(PHOTO_URI, OPTIONS),
      imageDecoder.encodeDataUri(PHOTO_URI, OPTIONS),
    ]);
    expect(context.release.mock.invocationCallOrder[0]).toBeLessThan(
      manipulate.mock.invocationCallOrder[1],
    );
  });

  it('releases every bitmap', async () => {
    const { context, image, bitmap } = mockPhoto();
    await imageDecoder.decodePixels(PHOTO_URI, OPTIONS);
    expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
    expect(bitmap.dispose).toHaveBeenCalled();
  });

  it('decodes the next photo after one fails', async () => {
    const { context } = mockPhoto();
    context.renderAsync.mockRejectedValueOnce(new Error('Could not load the image'));
    const results = await Promise.allSettled([
      imageDecoder.decodePixels(PHOTO_URI, OPTIONS),
      imageDecoder.decodePixels(PHOTO_URI, OPTIONS),
    ]);
    expect(results).toMatchObject([{ reason: UNREADABLE }, { status: 'fulfilled' }]);
  });

  it('deletes its temporary file when reading the pixels fails', async () => {
    mockPhoto();
    jest.mocked(Images.loadFromFileAsync).mockRejectedValue(new Error('Failed to read image'));
    await expect(imageDecoder.decodePixels(PHOTO_URI, OPTIONS)).rejects.toThrow();
    expect(await fileStorage.hasFile(SAVED_IMAGE_URI)).toBe(false);
  });
});

describe('encodeDataUri', () => {
  it('resolves to a JPEG data URI', async () => {
    mockPhoto();
    expect(await imageDecoder.encodeDataUri(PHOTO_URI, OPTIONS)).toBe(
      'data:image/jpeg;base64,/9j/',
    );
  });

  it('deletes its temporary file', async () => {
    mockPhoto();
    await imageDecoder.encodeDataUri(PHOTO_URI, OPTIONS);
    expect(await fileStorage.hasFile(SAVED_IMAGE_URI)).toBe(false);
  });
});
