import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import type { Size } from '@/domain/common/geometry';

export const SAVED_IMAGE_URI = `${Paths.cache.uri}saved-image`;

/** Makes the mocked manipulator render bitmaps of `size`. Like the library, it always saves a file. */
export function mockManipulator(size: Size) {
  const image = {
    ...size,
    release: jest.fn(),
    async saveAsync({ base64 }) {
      new File(SAVED_IMAGE_URI).create({ overwrite: true });
      return { uri: SAVED_IMAGE_URI, base64: base64 ? '/9j/' : null };
    },
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    rotate: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  const manipulate = jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { manipulate, context, image };
}
