import { fromByteArray } from 'base64-js';
import { mean, range, sum } from 'd3-array';

import { yieldToEventLoop } from '../scheduling';
import { MEL_BAND_COUNT } from './melFilterBank';
import { encodePalettePng } from './palettePng';
import type { Spectra } from './spectrumExtractor';

/** From quiet to loud: indigo, teal, mint, yellow. */
const PALETTE = [
  0x171045, 0x1c1452, 0x221a61, 0x26246c, 0x253373, 0x224578, 0x1e5a7b, 0x1b727e, 0x1c8c83,
  0x21a78b, 0x29c295, 0x33dda0, 0x74e68b, 0xb2ea72, 0xe6e55c, 0xffe873,
];
const FRAMES_PER_COLUMN = 2;
const DB_PER_COLOR = 1.8;
/** The palette index of a level on the recording's spectral trend. */
const TREND_COLOR_INDEX = 5;
const TREND_FRAME_STRIDE = 16;
const ROWS_PER_YIELD = 48;

/**
 * Returns the least-squares line through the mean level of each band. Colors are relative to it, so
 * that they do not depend on gain and a quiet high tick is as visible as the low rumble.
 */
function fitSpectralTrendDb({ logMelDb, frameCount }: Spectra): number[] {
  const frameOffsets = range(0, frameCount * MEL_BAND_COUNT, TREND_FRAME_STRIDE * MEL_BAND_COUNT);
  const levelsDb = range(MEL_BAND_COUNT).map(
    (bandIndex) => mean(frameOffsets, (offset) => logMelDb[offset + bandIndex]) ?? 0,
  );
  const positions = range(MEL_BAND_COUNT).map((bandIndex) => bandIndex - (MEL_BAND_COUNT - 1) / 2);
  const meanDb = sum(levelsDb) / MEL_BAND_COUNT;
  const slopeDb =
    sum(positions, (position, bandIndex) => position * levelsDb[bandIndex]) /
    sum(positions, (position) => position ** 2);
  return positions.map((position) => meanDb + slopeDb * position);
}

function renderRow({ logMelDb, frameCount }: Spectra, bandIndex: number, trendDb: number) {
  const width = Math.floor(frameCount / FRAMES_PER_COLUMN);
  const maxColorIndex = PALETTE.length - 1;
  const row = new Uint8ClampedArray(width);
  for (let x = 0; x < width; x++) {
    const offset = x * FRAMES_PER_COLUMN * MEL_BAND_COUNT + bandIndex;
    const levelDb = (logMelDb[offset] + logMelDb[offset + MEL_BAND_COUNT]) / 2;
    const colorIndex = TREND_COLOR_INDEX + (levelDb - trendDb) / DB_PER_COLOR;
    row[x] = colorIndex < maxColorIndex ? colorIndex : maxColorIndex;
  }
  return row;
}

/** Resolves to a PNG data URI, with time from left to right and low frequencies at the bottom. */
export async function renderSpectrogram(spectra: Spectra): Promise<string> {
  const rows: Uint8ClampedArray[] = [];
  for (const [bandIndex, trendDb] of fitSpectralTrendDb(spectra).entries()) {
    rows.unshift(renderRow(spectra, bandIndex, trendDb));
    if (rows.length % ROWS_PER_YIELD === 0) await yieldToEventLoop();
  }
  const png = encodePalettePng({ rows, palette: PALETTE });
  await yieldToEventLoop();
  return `data:image/png;base64,${fromByteArray(png)}`;
}
