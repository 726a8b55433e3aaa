import { max, range, sum } from 'd3-array';

import { TONE_BIN_WIDTH_HZ, type SoundProfile } from '@/domain/engine/soundProfile';

import { yieldToEventLoop } from '../scheduling';
import { ENVELOPE_RATE_HZ } from './envelopeExtractor';
import type { ProcessedRecording } from './recordingProcessor';
import { BIN_COUNT } from './spectrumExtractor';
import { computeColumnMeans, computeMean, computeMedian } from './statistics';

/** The noise around a tone is the median within 1.5 kHz, so that a rough squeal is a peak too. */
const NOISE_FLOOR_RADIUS = 70;
/** The noise floor is smooth, so adjacent bins share one median. */
const NOISE_FLOOR_STRIDE = 3;
/** A phone's loudspeaker reproduces little below this frequency. */
const MIN_LOUDSPEAKER_FREQUENCY_HZ = 300;

/** 5.7 ms, about the duration of one impact. */
const HOPS_PER_IMPACT = 3;
const IMPACT_RATE_HZ = ENVELOPE_RATE_HZ / HOPS_PER_IMPACT;
/** One engine cycle at 480 rpm, and at 2,600 rpm. */
const MAX_CYCLE_LENGTH = Math.round(IMPACT_RATE_HZ / 4);
const MIN_CYCLE_LENGTH = Math.round(IMPACT_RATE_HZ / 22);

const convertDbToPower = (levelDb: number) => 10 ** (levelDb / 10);
const roundToHundredths = (value: number) => Math.round(100 * value) / 100;

function computeToneProminencesDb(spectrumDb: Float32Array): number[] {
  const floorsDb = range(0, BIN_COUNT, NOISE_FLOOR_STRIDE).map((firstIndex) => {
    const center = Math.min(firstIndex + 1, BIN_COUNT - 1);
    // The median of a symmetric window is not biased by the spectrum's slope.
    const radius = Math.min(NOISE_FLOOR_RADIUS, center, BIN_COUNT - 1 - center);
    return computeMedian(spectrumDb.subarray(center - radius, center + radius + 1));
  });
  return Array.from(spectrumDb, (levelDb, binIndex) =>
    roundToHundredths(levelDb - floorsDb[Math.floor(binIndex / NOISE_FLOOR_STRIDE)]),
  );
}

function computeLoudnessDb(linearSpectrumDb: Float32Array): number {
  // Every eighth block suffices for a mean, and the mean of the power includes the impacts.
  const blockOffsets = range(0, linearSpectrumDb.length, 8 * BIN_COUNT);
  const firstBinIndex = Math.round(MIN_LOUDSPEAKER_FREQUENCY_HZ / TONE_BIN_WIDTH_HZ);
  const power = sum(blockOffsets, (offset) =>
    computeMean(
      linearSpectrumDb.subarray(offset + firstBinIndex, offset + BIN_COUNT).map(convertDbToPower),
    ),
  );
  return roundToHundredths(10 * Math.log10(power / blockOffsets.length));
}

function splitIntoFrames(values: Float32Array, frameLength: number): Float32Array[] {
  return range(Math.floor(values.length / frameLength)).map((frameIndex) =>
    values.subarray(frameIndex * frameLength, (frameIndex + 1) * frameLength),
  );
}

function computeAutocovariance(deviations: Float32Array, lag: number): number {
  const valueCount = deviations.length;
  let covariance = 0;
  for (let index = lag; index < valueCount; index++) {
    covariance += deviations[index] * deviations[index - lag];
  }
  return covariance;
}

function measureImpacts(bandLevelsDb: Float32Array): SoundProfile['impacts'][number] {
  const impactLevelsDb = Float32Array.from(
    splitIntoFrames(bandLevelsDb.map(convertDbToPower), HOPS_PER_IMPACT),
    (powers) => 10 * Math.log10(computeMean(powers)),
  );
  const cycles = splitIntoFrames(impactLevelsDb, MAX_CYCLE_LENGTH);
  const excessesDb = new Float32Array(cycles.length * MAX_CYCLE_LENGTH);
  const peaksDb = Float32Array.from(cycles, (cycle, cycleIndex) => {
    const medianDb = computeMedian(cycle);
    const cycleExcessesDb = cycle.map((levelDb) => Math.max(0, levelDb - medianDb));
    excessesDb.set(cycleExcessesDb, cycleIndex * MAX_CYCLE_LENGTH);
    return Math.max(...cycleExcessesDb);
  });

  const meanExcessDb = computeMean(excessesDb);
  const deviations = excessesDb.map((excessDb) => excessDb - meanExcessDb);
  const variance = computeAutocovariance(deviations, 0);
  const lags = range(MIN_CYCLE_LENGTH, MAX_CYCLE_LENGTH + 1);
  const maxCovariance = max(lags, (lag) => computeAutocovariance(deviations, lag)) ?? 0;
  return {
    prominenceDb: roundToHundredths(computeMedian(peaksDb)),
    periodicity: variance > 0 ? roundToHundredths(maxCovariance / variance) : 0,
  };
}

/** `recording` must last at least 0.25 s. Yields to the event loop between its stages. */
export async function extractSoundProfile(recording: ProcessedRecording): Promise<SoundProfile> {
  const { spectra, envelopes } = recording;
  const impacts: SoundProfile['impacts'] = [];
  for (const bandLevelsDb of envelopes.bandLevelsDb) {
    await yieldToEventLoop();
    impacts.push(measureImpacts(bandLevelsDb));
  }
  await yieldToEventLoop();
  // The mean of the levels, unlike that of the power, ignores a brief loud sound.
  const spectrumDb = computeColumnMeans(spectra.linearSpectrumDb, BIN_COUNT, 2);
  return {
    loudnessDb: computeLoudnessDb(spectra.linearSpectrumDb),
    toneProminencesDb: computeToneProminencesDb(spectrumDb),
    impacts,
  };
}
