import type { Box, Size } from '@/domain/common/geometry';

export const BYTES_PER_PIXEL = 4;

/** Upright pixels in row-major order, four bytes each: red, green, blue, alpha. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** Selects `crop` from an upright photo and stretches it to exactly `size`. */
export interface DecodeOptions {
  crop: Box;
  size: Size;
}

/** A stored photo of the upright size `width` × `height`, of which any region can be decoded. */
export interface PhotoSource extends Size {
  decodeRegion: (options: DecodeOptions) => Promise<RgbaImage>;
}
