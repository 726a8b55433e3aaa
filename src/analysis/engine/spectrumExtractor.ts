import { MAX_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './audioFormat';
import {
  createMelFilterBank,
  MAX_FREQUENCY_HZ,
  MEL_BAND_COUNT,
  type MelFilter,
} from './melFilterBank';
import { createPowerSpectrumTransform } from './powerSpectrum';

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

function addToBlockMean(framePower: number[], blockPower: number[]): void {
  for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
    blockPower[binIndex] += framePower[binIndex] / FRAMES_PER_BLOCK;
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

/** Returns an incremental extractor of the log-mel and linear spectrograms. */
export function createSpectrumExtractor() {
  const computePowerSpectrum = createPowerSpectrumTransform(FFT_SIZE, BIN_COUNT);
  const melFilters = createMelFilterBank(BIN_COUNT, BIN_WIDTH_HZ);
  const blockPower = new Array<number>(BIN_COUNT).fill(0);
  const logMelDb = new Float32Array(MAX_FRAME_COUNT * MEL_BAND_COUNT);
  const linearSpectrumDb = new Float32Array((MAX_FRAME_COUNT * BIN_COUNT) / FRAMES_PER_BLOCK);
  let frameCount = 0;
  let blockCount = 0;

  function appendFrame(samples: Float32Array): void {
    const framePower = computePowerSpectrum(samples);
    addToBlockMean(framePower, blockPower);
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
    getSpectra(): Spectra {
      return {
        frameCount,
        logMelDb: logMelDb.subarray(0, frameCount * MEL_BAND_COUNT),
        linearSpectrumDb: linearSpectrumDb.subarray(0, blockCount * BIN_COUNT),
      };
    },
  };
}
