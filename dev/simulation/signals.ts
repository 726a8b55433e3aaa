import { createBandPassFilter, type FrequencyBand } from '@/analysis/engine/bandPassFilter';
import { computeLevelDbfs } from '@/analysis/engine/levels';

import type { Random } from './random';

/** Filters and tones stay below this fraction of the sample rate. */
const MAX_FREQUENCY_RATIO = 0.45;
const WAVETABLE_SIZE = 4096;

export interface SignalContext {
  sampleCount: number;
  sampleRateHz: number;
  random: Random;
}

export function convertDbToGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}

/** Returns `offset + scale * signal`. */
export function scaleSignal(signal: Float32Array, scale: number, offset = 0): Float32Array {
  const scaled = new Float32Array(signal.length);
  for (let index = 0; index < signal.length; index++) {
    scaled[index] = offset + scale * signal[index];
  }
  return scaled;
}

export function scaleToLevel(signal: Float32Array, levelDbfs: number): Float32Array {
  return scaleSignal(signal, convertDbToGain(levelDbfs - computeLevelDbfs(signal)));
}

export function addSignals(first: Float32Array, ...others: Float32Array[]): Float32Array {
  const sum = first.slice();
  for (const other of others) {
    for (let index = 0; index < sum.length; index++) sum[index] += other[index];
  }
  return sum;
}

export function multiplySignals(first: Float32Array, second: Float32Array): Float32Array {
  const product = first.slice();
  for (let index = 0; index < product.length; index++) product[index] *= second[index];
  return product;
}

export function filterBand(
  { sampleRateHz }: SignalContext,
  signal: Float32Array,
  band: FrequencyBand,
): Float32Array {
  const centerHz = Math.min(band.centerHz, MAX_FREQUENCY_RATIO * sampleRateHz);
  return createBandPassFilter({ ...band, centerHz }, sampleRateHz)(signal);
}

/** Applies a first-order low-pass filter (6 dB per octave). */
export function filterLowPass(
  { sampleRateHz }: SignalContext,
  signal: Float32Array,
  cutoffHz: number,
): Float32Array {
  const smoothing = 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRateHz);
  const filtered = new Float32Array(signal.length);
  let state = 0;
  for (let index = 0; index < signal.length; index++) {
    state += smoothing * (signal[index] - state);
    filtered[index] = state;
  }
  return filtered;
}

/** Attenuates by `filterOrder` times 6 dB per octave below `cutoffHz`. */
export function filterHighPass(
  context: SignalContext,
  signal: Float32Array,
  { cutoffHz, filterOrder }: { cutoffHz: number; filterOrder: number },
): Float32Array {
  let filtered = signal;
  for (let stageIndex = 0; stageIndex < filterOrder; stageIndex++) {
    filtered = addSignals(filtered, scaleSignal(filterLowPass(context, filtered, cutoffHz), -1));
  }
  return filtered;
}

export function createWhiteNoise(context: SignalContext): Float32Array {
  const random = context.random.fork();
  const noise = new Float32Array(context.sampleCount);
  for (let index = 0; index < noise.length; index++) noise[index] = random.drawUniform(-1, 1);
  return noise;
}

/** Returns a piecewise linear curve through `rateHz` random values per second in [`min`, `max`]. */
export function createRandomCurve(
  context: SignalContext,
  { rateHz, min, max }: { rateHz: number; min: number; max: number },
): Float32Array {
  const { sampleCount, sampleRateHz } = context;
  const random = context.random.fork();
  const curve = new Float32Array(sampleCount);
  let start = random.drawUniform(min, max);
  let end = random.drawUniform(min, max);
  let progress = random.drawUniform(0, 1);
  for (let index = 0; index < sampleCount; index++) {
    progress += rateHz / sampleRateHz;
    if (progress >= 1) {
      progress -= 1;
      start = end;
      end = random.drawUniform(min, max);
    }
    curve[index] = start + (end - start) * progress;
  }
  return curve;
}

/** Returns a periodic wave at `frequencyHz` times `pitchCurve`, without harmonics that would alias. */
export function createTone(
  context: SignalContext,
  options: { frequencyHz: number; pitchCurve: Float32Array; harmonicGains: number[] },
): Float32Array {
  const { sampleRateHz } = context;
  const random = context.random.fork();
  const { frequencyHz, pitchCurve, harmonicGains } = options;
  const maxHarmonicCount = Math.floor((MAX_FREQUENCY_RATIO * sampleRateHz) / frequencyHz);
  const wavetable = new Float32Array(WAVETABLE_SIZE);
  harmonicGains.slice(0, maxHarmonicCount).forEach((gain, harmonicIndex) => {
    const startAngle = random.drawUniform(0, 2 * Math.PI);
    const angleStep = (2 * Math.PI * (harmonicIndex + 1)) / WAVETABLE_SIZE;
    for (let index = 0; index < WAVETABLE_SIZE; index++) {
      wavetable[index] += gain * Math.sin(startAngle + index * angleStep);
    }
  });

  const tone = new Float32Array(pitchCurve.length);
  const step = (WAVETABLE_SIZE * frequencyHz) / sampleRateHz;
  let position = 0;
  for (let index = 0; index < tone.length; index++) {
    tone[index] = wavetable[Math.floor(position)];
    position += step * pitchCurve[index];
    if (position >= WAVETABLE_SIZE) position -= WAVETABLE_SIZE;
  }
  return tone;
}
