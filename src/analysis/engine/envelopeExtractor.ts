import { MAX_SAMPLE_COUNT, SAMPLE_RATE_HZ } from './audioFormat';
import { createBandPassFilter, type FrequencyBand } from './bandPassFilter';
import { computeLevelDbfs } from './levels';
import { computeMean } from './statistics';

/** Combustion noise is strongest in the first band, and valve and injector clicks in the second. */
const BANDS: FrequencyBand[] = [
  { centerHz: 1500, qualityFactor: 1.5 },
  { centerHz: 5000, qualityFactor: 1.5 },
];
const HOP_SIZE = 84;
const MAX_HOP_COUNT = Math.ceil(MAX_SAMPLE_COUNT / HOP_SIZE);

export const ENVELOPE_RATE_HZ = SAMPLE_RATE_HZ / HOP_SIZE;

/** Signals of equal length at `ENVELOPE_RATE_HZ`. */
export interface Envelopes {
  /** The level of each band in `BANDS`. */
  bandLevelsDb: Float32Array[];
  /** The waveform's mean over each hop, which keeps the engine orders below about 250 Hz. */
  lowPassedSamples: Float32Array;
}

function reduceHops(signal: Float32Array, reduceHop: (hop: Float32Array) => number): Float32Array {
  return new Float32Array(signal.length / HOP_SIZE).map((_, hopIndex) =>
    reduceHop(signal.subarray(hopIndex * HOP_SIZE, (hopIndex + 1) * HOP_SIZE)),
  );
}

/** Returns an incremental extractor of `Envelopes`. */
export function createEnvelopeExtractor() {
  const filters = BANDS.map((band) => createBandPassFilter(band, SAMPLE_RATE_HZ));
  const bandLevelsDb = BANDS.map(() => new Float32Array(MAX_HOP_COUNT));
  const lowPassedSamples = new Float32Array(MAX_HOP_COUNT);
  let hopCount = 0;
  return {
    /** `samples` is the whole recording so far. */
    update(samples: Float32Array): void {
      const endCount = Math.floor(samples.length / HOP_SIZE);
      const added = samples.subarray(hopCount * HOP_SIZE, endCount * HOP_SIZE);
      lowPassedSamples.set(reduceHops(added, computeMean), hopCount);
      filters.forEach((filterSamples, bandIndex) => {
        bandLevelsDb[bandIndex].set(reduceHops(filterSamples(added), computeLevelDbfs), hopCount);
      });
      hopCount = endCount;
    },
    getEnvelopes: (): Envelopes => ({
      bandLevelsDb: bandLevelsDb.map((levelsDb) => levelsDb.subarray(0, hopCount)),
      lowPassedSamples: lowPassedSamples.subarray(0, hopCount),
    }),
  };
}
