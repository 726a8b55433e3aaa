import { strToU8, zlibSync } from 'fflate';

import { concatenateBytes } from '../binary/bytes';
import { computeCrc32 } from '../binary/crc32';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

export interface PaletteImage {
  /** Rows of indices into `palette`, from top to bottom. */
  rows: Uint8ClampedArray[];
  /** At most 16 colors, as 0xRRGGBB. */
  palette: readonly number[];
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function encodeChunk(type: string, parts: Uint8Array[]): Uint8Array {
  const body = concatenateBytes([strToU8(type), ...parts]);
  const dataByteCount = body.length - type.length;
  return concatenateBytes([encodeUint32(dataByteCount), body, encodeUint32(computeCrc32(body))]);
}

/** Returns the filter type 0, then two pixels per byte. */
function encodeScanline(row: Uint8ClampedArray): Uint8Array {
  const scanline = new Uint8Array(1 + Math.ceil(row.length / 2));
  for (let x = 0; x < row.length; x += 2) {
    scanline[1 + x / 2] = (row[x] << BIT_DEPTH) | (row[x + 1] ?? 0);
  }
  return scanline;
}

export function encodePalettePng({ rows, palette }: PaletteImage): Uint8Array {
  const format = Uint8Array.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0);
  const colors = palette.map((color) => encodeUint32(color).subarray(1));
  // Level 0 only wraps the data: a spectrogram is too noisy to repay the time of compression.
  const imageData = zlibSync(concatenateBytes(rows.map(encodeScanline)), { level: 0 });
  return concatenateBytes([
    SIGNATURE,
    encodeChunk('IHDR', [encodeUint32(rows[0].length), encodeUint32(rows.length), format]),
    encodeChunk('PLTE', colors),
    encodeChunk('IDAT', [imageData]),
    encodeChunk('IEND', []),
  ]);
}
