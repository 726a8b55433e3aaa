import type { SignalContext } from './signals';

/** An exponential decay is cut off after this many time constants (-52 dB). */
const DECAY_TIME_CONSTANT_COUNT = 6;

interface PulseTrainOptions {
  pulse: Float32Array;
  rateHz: number;
  /** Each pulse's gain varies by up to this fraction. */
  gainJitter: number;
  /** Each interval varies by up to this fraction. */
  periodJitter?: number;
  /** Gains that repeat in order, such as one per cylinder. */
  gainPattern?: number[];
}

/** Returns the envelope of an impact. */
export function createDecayPulse({ sampleRateHz }: SignalContext, decayS: number): Float32Array {
  const decayLength = decayS * sampleRateHz;
  const pulse = new Float32Array(Math.ceil(DECAY_TIME_CONSTANT_COUNT * decayLength));
  return pulse.map((_, index) => Math.exp(-index / decayLength));
}

/** Returns an envelope that rises and falls smoothly. */
export function createHannPulse({ sampleRateHz }: SignalContext, durationS: number): Float32Array {
  const pulse = new Float32Array(Math.ceil(durationS * sampleRateHz));
  return pulse.map((_, index) => Math.sin((Math.PI * index) / pulse.length) ** 2);
}

/** Adds `pulse` times `gain` to `signal` at `startIndex`, cropping what falls outside it. */
export function addPulse(
  signal: Float32Array,
  pulse: Float32Array,
  startIndex: number,
  gain: number,
): void {
  const endIndex = Math.min(signal.length, startIndex + pulse.length);
  for (let index = Math.max(0, startIndex); index < endIndex; index++) {
    signal[index] += gain * pulse[index - startIndex];
  }
}

export function createPulseTrain(
  context: SignalContext,
  { pulse, rateHz, gainJitter, periodJitter = 0.01, gainPattern = [1] }: PulseTrainOptions,
): Float32Array {
  const { sampleCount, sampleRateHz } = context;
  const random = context.random.fork();
  const train = new Float32Array(sampleCount);
  const period = sampleRateHz / rateHz;
  let position = -random.drawUniform(0, period);
  for (let pulseIndex = 0; position < sampleCount; pulseIndex++) {
    const gain =
      gainPattern[pulseIndex % gainPattern.length] *
      random.drawUniform(1 - gainJitter, 1 + gainJitter);
    addPulse(train, pulse, Math.round(position), gain);
    position += period * random.drawUniform(1 - periodJitter, 1 + periodJitter);
  }
  return train;
}
