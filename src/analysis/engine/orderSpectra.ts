import { ENVELOPE_RATE_HZ, type Envelopes } from './envelopeExtractor';
import { createPowerSpectrumTransform } from './powerSpectrum';
import { computeMean } from './statistics';

/** 1.95 s, which resolves the 4.2 Hz spacing of the half orders at 500 rpm. */
const SEGMENT_LENGTH = 1024;
const SEGMENT_STRIDE = SEGMENT_LENGTH / 4;
const BIN_COUNT = SEGMENT_LENGTH / 2;
/** A line is measured against the geometric mean of the bins within 8 Hz. */
const FLOOR_RADIUS = 15;
/** Keeps the logarithm of digital silence finite. */
const MIN_POWER = 1e-20;

export const ORDER_BIN_WIDTH_HZ = ENVELOPE_RATE_HZ / SEGMENT_LENGTH;

/** How far each bin of `ORDER_BIN_WIDTH_HZ` stands out, as a natural logarithm of power. */
export interface OrderSpectra {
  /** Of the band levels: the rhythm of the mechanical noise. */
  envelope: Float32Array;
  /** Of the waveform: the rumble of the intake and the exhaust. */
  waveform: Float32Array;
}

function computeProminence(power: Float32Array): Float32Array {
  const logPower = power.map((value) => Math.log(value + MIN_POWER));
  return power.map((value, binIndex) => {
    const neighbors = logPower.subarray(
      Math.max(0, binIndex - FLOOR_RADIUS),
      binIndex + FLOOR_RADIUS + 1,
    );
    return Math.log(1 + value / (2 * Math.exp(computeMean(neighbors))));
  });
}

function addScaled(sum: Float32Array, values: ArrayLike<number>, scale: number): void {
  for (let index = 0; index < BIN_COUNT; index++) sum[index] += scale * values[index];
}

function averageSpectra(spectra: Float32Array[]): Float32Array {
  const average = new Float32Array(BIN_COUNT);
  for (const spectrum of spectra) addScaled(average, spectrum, 1 / spectra.length);
  return average;
}

export function averageOrderSpectra(segments: readonly OrderSpectra[]): OrderSpectra {
  return {
    envelope: averageSpectra(segments.map(({ envelope }) => envelope)),
    waveform: averageSpectra(segments.map(({ waveform }) => waveform)),
  };
}

/** Returns an incremental extractor of the `OrderSpectra` of overlapping segments. */
export function createOrderSpectrumExtractor() {
  const computePowerSpectrum = createPowerSpectrumTransform(SEGMENT_LENGTH, BIN_COUNT);
  const segments: OrderSpectra[] = [];

  function analyzeSegment(signals: Float32Array[], offset: number): Float32Array {
    const power = new Float32Array(BIN_COUNT);
    for (const signal of signals) {
      const segment = signal.subarray(offset, offset + SEGMENT_LENGTH);
      const mean = computeMean(segment);
      addScaled(power, computePowerSpectrum(segment.map((value) => value - mean)), 1);
    }
    return computeProminence(power);
  }

  return {
    /** `envelopes` cover the whole recording so far. */
    update({ bandLevelsDb, lowPassedSamples }: Envelopes): void {
      while (segments.length * SEGMENT_STRIDE + SEGMENT_LENGTH <= lowPassedSamples.length) {
        const offset = segments.length * SEGMENT_STRIDE;
        segments.push({
          envelope: analyzeSegment(bandLevelsDb, offset),
          waveform: analyzeSegment([lowPassedSamples], offset),
        });
      }
    },
    getSegments: (): readonly OrderSpectra[] => segments,
  };
}
