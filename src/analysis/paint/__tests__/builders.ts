import type { RgbaImage } from '@/analysis/image/types';

import type { Candidate } from '../modelOutput';

export type Color = [number, number, number];

const IMAGE_SIDE_PX = 64;

export function createCandidate(overrides: Partial<Candidate> = {}): Candidate {
  return { kind: 'scratch', box: { x: 0.1, y: 0.1, w: 0.3, h: 0.3 }, score: 0.8, ...overrides };
}

/** Returns a 64 px square whose pixel at (x, y) has the color `getColor(x, y)`. */
export function createImage(getColor: (x: number, y: number) => Color): RgbaImage {
  const pixels = Array.from({ length: IMAGE_SIDE_PX ** 2 }, (_, index) => [
    ...getColor(index % IMAGE_SIDE_PX, Math.floor(index / IMAGE_SIDE_PX)),
    255,
  ]);
  return { width: IMAGE_SIDE_PX, height: IMAGE_SIDE_PX, data: Uint8Array.from(pixels.flat()) };
}
