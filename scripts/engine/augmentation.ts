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

type Augmentation = (context: SignalContext, signal: Float32Array) => Float32Array;

export function mixBackground(signal: Float32Array, background: Float32Array, relativeDb: number) {
  return addSignals(signal, scaleToLevel(background, computeLevelDbfs(signal) + relativeDb));
}

const equalizeSpectrum: Augmentation = (context, signal) => {
  const { random } = context;
  const drawBoost = (maxDb: number) => convertDbToGain(random.drawUniform(-maxDb, maxDb)) - 1;
  const lowShelf = filterLowPass(context, signal, random.drawLogUniform(150, 2500));
  let equalized = addSignals(signal, scaleSignal(lowShelf, drawBoost(9)));
  for (let peakIndex = 0; peakIndex < 3; peakIndex++) {
    const peak = filterBand(context, equalized, {
      centerHz: random.drawLogUniform(100, 8000),
      qualityFactor: random.drawLogUniform(0.5, 2.5),
    });
    equalized = addSignals(equalized, scaleSignal(peak, drawBoost(6)));
  }
  return equalized;
};

/** Phones differ most in how much bass they remove: from 6 to 24 dB per octave below the cutoff. */
const attenuateBass: Augmentation = (context, signal) => {
  const cutoffHz = context.random.drawLogUniform(30, 300);
  const filterOrder = context.random.drawItem([1, 2, 3, 4]);
  let filtered = signal;
  for (let stageIndex = 0; stageIndex < filterOrder; stageIndex++) {
    filtered = addSignals(filtered, scaleSignal(filterLowPass(context, filtered, cutoffHz), -1));
  }
  return filtered;
};

const addReflections: Augmentation = ({ random, sampleRateHz }, signal) => {
  const reverberant = signal.slice();
  for (let reflectionIndex = 0; reflectionIndex < 6; reflectionIndex++) {
    const delay = Math.round(random.drawLogUniform(0.001, 0.04) * sampleRateHz);
    addPulse(reverberant, signal, delay, random.drawUniform(-0.3, 0.3));
  }
  return reverberant;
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
