import FFT from 'fft.js';

import { computeLevelDbfs } from '@/analysis/engine/levels';

import {
  synthesizeFan,
  synthesizeHum,
  synthesizeTraffic,
} from '../../dev/simulation/machineSounds';
import {
  synthesizeNoise,
  synthesizeSpeech,
  synthesizeWind,
} from '../../dev/simulation/nonEngineSounds';
import { addPulse } from '../../dev/simulation/pulses';
import {
  addSignals,
  convertDbToGain,
  createRandomCurve,
  filterBand,
  filterHighPass,
  filterLowPass,
  multiplySignals,
  scaleSignal,
  scaleToLevel,
  type SignalContext,
} from '../../dev/simulation/signals';

const CODEC_FRAME_SIZE = 1024;
const CODEC_BINS_PER_BAND = 4;
const CODEC_WINDOW = new Float32Array(CODEC_FRAME_SIZE).map((_, index) =>
  Math.sin((Math.PI * index) / CODEC_FRAME_SIZE),
);

// Hum and fans occur here and alone, so that the detector rejects the absence of an engine.
const AMBIENCE_SYNTHESIZERS = [
  synthesizeNoise,
  synthesizeWind,
  synthesizeSpeech,
  synthesizeHum,
  synthesizeFan,
  synthesizeTraffic,
];

interface PeakRanges {
  peakCount: number;
  centerHz: [min: number, max: number];
  qualityFactor: [min: number, max: number];
  maxGainDb: number;
}

const MICROPHONE_PEAKS: PeakRanges = {
  peakCount: 3,
  centerHz: [100, 8000],
  qualityFactor: [0.5, 2.5],
  maxGainDb: 6,
};
const LOUDSPEAKER_PEAKS: PeakRanges = {
  peakCount: 6,
  centerHz: [400, 7000],
  qualityFactor: [2, 12],
  maxGainDb: 10,
};
const LATE_REFLECTION_COUNT = 120;

type Augmentation = (context: SignalContext, signal: Float32Array) => Float32Array;

export function mixBackground(signal: Float32Array, background: Float32Array, relativeDb: number) {
  return addSignals(signal, scaleToLevel(background, computeLevelDbfs(signal) + relativeDb));
}

/** Returns the gain at which a band, added to its signal, changes by up to `maxGainDb`. */
function drawBoost({ random }: SignalContext, maxGainDb: number): number {
  return convertDbToGain(random.drawUniform(-maxGainDb, maxGainDb)) - 1;
}

function applyRandomPeaks(context: SignalContext, signal: Float32Array, peaks: PeakRanges) {
  let equalized = signal;
  for (let peakIndex = 0; peakIndex < peaks.peakCount; peakIndex++) {
    const peak = filterBand(context, equalized, {
      centerHz: context.random.drawLogUniform(...peaks.centerHz),
      qualityFactor: context.random.drawLogUniform(...peaks.qualityFactor),
    });
    equalized = addSignals(equalized, scaleSignal(peak, drawBoost(context, peaks.maxGainDb)));
  }
  return equalized;
}

const equalizeSpectrum: Augmentation = (context, signal) => {
  const lowShelf = filterLowPass(context, signal, context.random.drawLogUniform(150, 2500));
  const shelved = addSignals(signal, scaleSignal(lowShelf, drawBoost(context, 9)));
  return applyRandomPeaks(context, shelved, MICROPHONE_PEAKS);
};

/** Phones differ most in how much bass they remove: from 6 to 24 dB per octave below the cutoff. */
const attenuateBass: Augmentation = (context, signal) =>
  filterHighPass(context, signal, {
    cutoffHz: context.random.drawLogUniform(30, 300),
    filterOrder: context.random.drawItem([1, 2, 3, 4]),
  });

/** Imitates a replay through a small loudspeaker, which has no bass and narrow resonances. */
const simulateLoudspeaker: Augmentation = (context, signal) => {
  const filtered = filterHighPass(context, signal, {
    cutoffHz: context.random.drawLogUniform(250, 900),
    filterOrder: context.random.drawItem([2, 3, 4]),
  });
  return applyRandomPeaks(context, filtered, LOUDSPEAKER_PEAKS);
};

const addReflections: Augmentation = ({ random, sampleRateHz }, signal) => {
  const reverberant = signal.slice();
  for (let reflectionIndex = 0; reflectionIndex < 6; reflectionIndex++) {
    const delay = Math.round(random.drawLogUniform(0.001, 0.04) * sampleRateHz);
    addPulse(reverberant, signal, delay, random.drawUniform(-0.3, 0.3));
  }
  return reverberant;
};

const addReverberation: Augmentation = ({ random, sampleRateHz }, signal) => {
  const decayS = random.drawLogUniform(0.01, 0.1);
  const tail = new Float32Array(signal.length);
  for (let reflectionIndex = 0; reflectionIndex < LATE_REFLECTION_COUNT; reflectionIndex++) {
    const delayS = random.drawUniform(0.002, 3 * decayS);
    const gain = random.drawItem([-1, 1]) * Math.exp(-delayS / decayS);
    addPulse(tail, signal, Math.round(delayS * sampleRateHz), gain);
  }
  return mixBackground(signal, tail, random.drawUniform(-12, 3));
};

/** Imitates a moving phone, by a crossfade between two equalizations of `signal`. */
const moveMicrophone: Augmentation = (context, signal) => {
  const moved = addReflections(context, equalizeSpectrum(context, signal));
  const rateHz = context.random.drawLogUniform(0.7, 4);
  const fraction = createRandomCurve(context, { rateHz, min: 0, max: 1 });
  return addSignals(
    multiplySignals(signal, fraction),
    multiplySignals(moved, scaleSignal(fraction, -1, 1)),
  );
};

const addAmbientSound: Augmentation = (context, signal) => {
  const { random } = context;
  const synthesizeAmbience = random.drawItem(AMBIENCE_SYNTHESIZERS);
  return mixBackground(signal, synthesizeAmbience(context), random.drawUniform(-30, -8));
};

/** Imitates a moving phone or automatic gain control. */
const varyGain: Augmentation = (context, signal) =>
  multiplySignals(signal, createRandomCurve(context, { rateHz: 1.5, min: 0.5, max: 1 }));

const overloadMicrophone: Augmentation = ({ random }, signal) =>
  scaleToLevel(signal, random.drawUniform(-14, -5)).map(Math.tanh);

/** Zeroes each band of the interleaved complex `spectrum` that is quiet or above `maxBinIndex`. */
function discardBands(spectrum: number[], minPower: number, maxBinIndex: number): void {
  for (let start = 0; start <= CODEC_FRAME_SIZE; start += 2 * CODEC_BINS_PER_BAND) {
    const end = start + 2 * CODEC_BINS_PER_BAND;
    let power = 0;
    for (let index = start; index < end; index++) power += spectrum[index] ** 2;
    if (power / CODEC_BINS_PER_BAND < minPower || start / 2 > maxBinIndex) {
      spectrum.fill(0, start, end);
    }
  }
}

/** Imitates a lossy codec or a low sample rate: spectral holes and a band limit. */
const simulateCodec: Augmentation = ({ random, sampleRateHz }, signal) => {
  const fft = new FFT(CODEC_FRAME_SIZE);
  const spectrum = fft.createComplexArray() as number[];
  const inverse = fft.createComplexArray() as number[];
  const holeLevelDbfs = computeLevelDbfs(signal) + random.drawUniform(-35, -10);
  const minPower = (convertDbToGain(holeLevelDbfs) ** 2 * CODEC_FRAME_SIZE) / 2;
  const maxBinIndex = (random.drawUniform(3800, 14_000) / sampleRateHz) * CODEC_FRAME_SIZE;
  const frame = new Float32Array(CODEC_FRAME_SIZE);
  const decoded = new Float32Array(signal.length);
  for (let offset = -CODEC_FRAME_SIZE / 2; offset < signal.length; offset += CODEC_FRAME_SIZE / 2) {
    addPulse(frame.fill(0), signal, -offset, 1);
    fft.realTransform(spectrum, multiplySignals(frame, CODEC_WINDOW));
    discardBands(spectrum, minPower, maxBinIndex);
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(inverse, spectrum);
    fft.fromComplexArray(inverse, frame);
    addPulse(decoded, multiplySignals(frame, CODEC_WINDOW), offset, 1);
  }
  return decoded;
};

/** In the order in which sound meets them. Constant gain is absent: the model is invariant to it. */
const AUGMENTATIONS: { apply: Augmentation; probability: number }[] = [
  { apply: addReflections, probability: 0.3 },
  { apply: moveMicrophone, probability: 0.25 },
  { apply: addReverberation, probability: 0.2 },
  { apply: simulateLoudspeaker, probability: 0.15 },
  { apply: addAmbientSound, probability: 0.35 },
  { apply: equalizeSpectrum, probability: 0.9 },
  { apply: attenuateBass, probability: 0.6 },
  { apply: varyGain, probability: 0.3 },
  { apply: overloadMicrophone, probability: 0.08 },
  { apply: simulateCodec, probability: 0.25 },
];

/** Randomizes the traits of the room, microphone and codec, which would reveal a clip's source. */
export function augmentSignal(context: SignalContext, signal: Float32Array): Float32Array {
  return AUGMENTATIONS.filter(({ probability }) => context.random.drawBoolean(probability)).reduce(
    (augmented, { apply }) => apply(context, augmented),
    signal,
  );
}
