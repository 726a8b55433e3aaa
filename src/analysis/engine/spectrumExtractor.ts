import FFT from 'fft.js';

import { MAX_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './audioFormat';
import {
  createMelFilterBank,
  MAX_FREQUENCY_HZ,
  MEL_BAND_COUNT,
  type MelFilter,
} from './melFilterBank';

export const FFT_SIZE = 2048;
export const HOP_SIZE = 512;
export const FRAMES_PER_BLOCK = 4;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE;
export const BIN_COUNT = Math.floor(MAX_FREQUENCY_HZ / BIN_WIDTH_HZ);

const MAX_FRAME_COUNT = Math.ceil(MAX_SAMPLE_COUNT / HOP_SIZE);
/** Keeps the logarithm of digital silence finite; far below 16-bit quantization noise. */
const MIN_POWER = 1e-12;

export interface Spectra {
  frameCount: number;
  /** `frameCount` rows of `MEL_BAND_COUNT` levels. */
  logMelDb: Float32Array;
  /** One row of `BIN_COUNT` levels per `FRAMES_PER_BLOCK` frames. It resolves narrow tones. */
  linearSpectrumDb: Float32Array;
}

function applyWindow(samples: Float32Array, window: number[], frame: number[]): void {
  for (let index = 0; index < FFT_SIZE; index++) frame[index] = samples[index] * window[index];
}

/** Writes the power of each bin to `framePower`, and adds its share to the mean `blockPower`. */
function accumulatePower(spectrum: number[], framePower: number[], blockPower: number[]): void {
  for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
    const real = spectrum[2 * binIndex];
    const imaginary = spectrum[2 * binIndex + 1];
    const power = real * real + imaginary * imaginary;
    framePower[binIndex] = power;
    blockPower[binIndex] += power / FRAMES_PER_BLOCK;
  }
}

function applyMelFilter({ firstBinIndex, weights }: MelFilter, framePower: number[]): number {
  let power = 0;
  for (let index = 0; index < weights.length; index++) {
    power += weights[index] * framePower[firstBinIndex + index];
  }
  return power;
}

function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + MIN_POWER);
}

/** Returns an incremental short-time Fourier transform with a Hann window. */
export function createSpectrumExtractor() {
  const fft = new FFT(FFT_SIZE);
  const melFilters = createMelFilterBank(BIN_COUNT, BIN_WIDTH_HZ);
  const frame = new Array<number>(FFT_SIZE).fill(0);
  const window = frame.map((_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 2);
  const spectrum = fft.createComplexArray() as number[];
  const framePower = new Array<number>(BIN_COUNT).fill(0);
  const blockPower = new Array<number>(BIN_COUNT).fill(0);
  const logMelDb = new Float32Array(MAX_FRAME_COUNT * MEL_BAND_COUNT);
  const linearSpectrumDb = new Float32Array((MAX_FRAME_COUNT * BIN_COUNT) / FRAMES_PER_BLOCK);
  let frameCount = 0;
  let blockCount = 0;

  function appendFrame(samples: Float32Array): void {
    applyWindow(samples, window, frame);
    fft.realTransform(spectrum, frame);
    accumulatePower(spectrum, framePower, blockPower);
    const melPower = melFilters.map((filter) => applyMelFilter(filter, framePower));
    logMelDb.set(melPower.map(convertPowerToDb), frameCount * MEL_BAND_COUNT);
    frameCount++;
  }

  function appendBlock(): void {
    linearSpectrumDb.set(blockPower.map(convertPowerToDb), blockCount * BIN_COUNT);
    blockPower.fill(0);
    blockCount++;
  }

  return {
    /** `samples` is the whole recording so far. */
    update(samples: Float32Array): void {
      while (frameCount * HOP_SIZE + FFT_SIZE <= samples.length) {
        appendFrame(samples.subarray(frameCount * HOP_SIZE));
        if (frameCount % FRAMES_PER_BLOCK === 0) appendBlock();
      }
    },
    finish(): Spectra {
      return {
        frameCount,
        logMelDb: logMelDb.subarray(0, frameCount * MEL_BAND_COUNT),
        linearSpectrumDb: linearSpectrumDb.subarray(0, blockCount * BIN_COUNT),
      };
    },
  };
}
