import { fromByteArray } from 'base64-js';

import { yieldToEventLoop } from '../scheduling';
import { MEL_BAND_COUNT } from './melFilterBank';
import { encodePalettePng } from './palettePng';
import type { Spectra } from './spectrumExtractor';
import { computeColumnMeans, computeMedian } from './statistics';

/** From quiet to loud: indigo, teal, mint, yellow. */
const PALETTE = [
  0x171045, 0x1c1452, 0x221a61, 0x26246c, 0x253373, 0x224578, 0x1e5a7b, 0x1b727e, 0x1c8c83,
  0x21a78b, 0x29c295, 0x33dda0, 0x74e68b, 0xb2ea72, 0xe6e55c, 0xffe873,
];
const FRAMES_PER_COLUMN = 2;
const DB_PER_COLOR = 2.2;
/** The palette index of a level on the reference line. */
const REFERENCE_COLOR_INDEX = 5;
/** How far the spectrum of a typical engine falls from the lowest band to the highest. */
const REFERENCE_TILT_DB = -24;
const MEAN_FRAME_STRIDE = 16;
const ROWS_PER_YIELD = 48;

/**
 * Returns, for each band, the level that colors are relative to: a line of fixed tilt at the median
 * level of the recording. The tilt makes a quiet high tick as visible as the low rumble. The median
 * cancels gain and ignores a new tone, so the images of two recordings share one color scale.
 */
function computeReferenceLevelsDb({ logMelDb }: Spectra): Float32Array {
  const meanLevelsDb = computeColumnMeans(logMelDb, MEL_BAND_COUNT, MEAN_FRAME_STRIDE);
  const tiltsDb = meanLevelsDb.map((_, index) => (REFERENCE_TILT_DB * index) / MEL_BAND_COUNT);
  const offsetDb = computeMedian(meanLevelsDb.map((levelDb, index) => levelDb - tiltsDb[index]));
  return tiltsDb.map((tiltDb) => tiltDb + offsetDb);
}

function renderRow({ logMelDb, frameCount }: Spectra, bandIndex: number, referenceDb: number) {
  const width = Math.floor(frameCount / FRAMES_PER_COLUMN);
  const maxColorIndex = PALETTE.length - 1;
  const row = new Uint8ClampedArray(width);
  for (let x = 0; x < width; x++) {
    const offset = x * FRAMES_PER_COLUMN * MEL_BAND_COUNT + bandIndex;
    const levelDb = (logMelDb[offset] + logMelDb[offset + MEL_BAND_COUNT]) / 2;
    const colorIndex = REFERENCE_COLOR_INDEX + (levelDb - referenceDb) / DB_PER_COLOR;
    row[x] = colorIndex < maxColorIndex ? colorIndex : maxColorIndex;
  }
  return row;
}

/** Resolves to a PNG data URI, with time from left to right and low frequencies at the bottom. */
export async function renderSpectrogram(spectra: Spectra): Promise<string> {
  const rows: Uint8ClampedArray[] = [];
  for (const [bandIndex, referenceDb] of computeReferenceLevelsDb(spectra).entries()) {
    rows.unshift(renderRow(spectra, bandIndex, referenceDb));
    if (rows.length % ROWS_PER_YIELD === 0) await yieldToEventLoop();
  }
  const png = encodePalettePng({ rows, palette: PALETTE });
  await yieldToEventLoop();
  return `data:image/png;base64,${fromByteArray(png)}`;
}
