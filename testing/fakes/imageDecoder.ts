import type { PhotoQualityIssue } from '@/analysis/image/photoQuality';
import { CodedError } from '@/domain/common/errors';
import type { Size } from '@/domain/common/geometry';
import type { ImageDecoder } from '@/services/services';

import type { FakeFileStorage } from './fileStorage';

/** A fake photo file holds this description as JSON. */
export interface PhotoDescription extends Size {
  quality: PhotoQualityIssue | 'sharp' | 'corrupt';
}

const LUMINANCE_BY_QUALITY = {
  sharp: (column: number) => (column % 2 === 0 ? 100 : 160),
  blurry: (column: number) => 128 + 100 * Math.sin(column / 10),
  dark: () => 5,
};

let photoCount = 0;

/** Writes a temporary photo, as the camera or the picker does, and returns its URI. */
export function createPhotoFile(
  fileStorage: FakeFileStorage,
  description: Partial<PhotoDescription> = {},
): string {
  const uri = fileStorage.getCacheUri(`photo-${++photoCount}.jpg`);
  const content = { width: 3000, height: 4000, quality: 'sharp', ...description, uri };
  fileStorage.files.set(uri, new Uint8Array(Buffer.from(JSON.stringify(content))));
  return uri;
}

export function createFakeImageDecoder(fileStorage: FakeFileStorage): ImageDecoder {
  function readDescription(uri: string) {
    const bytes = fileStorage.files.get(uri);
    const description = bytes && (JSON.parse(Buffer.from(bytes).toString()) as PhotoDescription);
    if (!description || description.quality === 'corrupt') {
      throw new CodedError('MEDIA_UNREADABLE', `${uri} cannot be decoded`);
    }
    return { ...description, quality: description.quality };
  }

  return {
    async readSize(uri) {
      const { width, height } = readDescription(uri);
      return { width, height };
    },
    async decodePixels(uri, { size }) {
      const getLuminance = LUMINANCE_BY_QUALITY[readDescription(uri).quality];
      const row = new Uint8Array(size.width * 4).map((_, index) => getLuminance(index >> 2));
      return { ...size, data: new Uint8Array(Buffer.alloc(row.length * size.height, row)) };
    },
    async encodeDataUri(uri) {
      readDescription(uri);
      return `data:image/jpeg;base64,${Buffer.from(uri).toString('base64')}`;
    },
  };
}
