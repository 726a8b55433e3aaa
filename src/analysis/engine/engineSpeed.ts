import { greatest, max, range } from 'd3-array';

import { SAMPLE_RATE_HZ } from './audioFormat';
import { createBandPassFilter, type FrequencyBand } from './bandPassFilter';
import { computeLevelDbfs } from './levels';

const BANDS: FrequencyBand[] = [
  { centerHz: 1500, qualityFactor: 1.5 },
  { centerHz: 5000, qualityFactor: 1.5 },
];
const ENVELOPE_HOP_SIZE = 147;
const ENVELOPE_RATE_HZ = SAMPLE_RATE_HZ / ENVELOPE_HOP_SIZE;
/** Step of the moving average that removes level changes slower than about 5 Hz. */
const TREND_SMOOTHING = 0.1;

/** A four-stroke cycle lasts two revolutions, so its lag in envelope samples is this ÷ rpm. */
const CYCLE_LAG_AT_ONE_RPM = 2 * 60 * ENVELOPE_RATE_HZ;
const MIN_IDLE_RPM = 520;
const MAX_IDLE_RPM = 1200;
const MIN_CYCLE_LAG = Math.floor(CYCLE_LAG_AT_ONE_RPM / MAX_IDLE_RPM);
const MAX_CYCLE_LAG = Math.ceil(CYCLE_LAG_AT_ONE_RPM / MIN_IDLE_RPM);
const LAG_COUNT = MAX_CYCLE_LAG + 2;

const MIN_CYCLE_CORRELATION = 0.1;
/** An autocorrelation peak is dominant if it exceeds every other peak by this factor. */
const MIN_PEAK_RATIO = 1.25;
/** A fraction of the cycle. */
const FIRING_LAG_TOLERANCE = 0.02;

export interface EngineSpeed {
  rpm: number;
  isReliable: boolean;
}

/** Adds the products of the last value of `envelope` and its predecessors to `autocorrelation`. */
function accumulateAutocorrelation(envelope: number[], autocorrelation: number[]): void {
  const lastIndex = envelope.length - 1;
  const lastValue = envelope[lastIndex];
  const lagCount = Math.min(LAG_COUNT, envelope.length);
  for (let lag = 0; lag < lagCount; lag++) {
    autocorrelation[lag] += lastValue * envelope[lastIndex - lag];
  }
}

/** Returns the local maxima of `values`, refined by parabolic interpolation. */
function findPeaks(values: number[]): { lag: number; height: number }[] {
  return range(1, values.length - 1)
    .filter((lag) => values[lag] > values[lag - 1] && values[lag] >= values[lag + 1])
    .map((lag) => {
      const [before, center, after] = values.slice(lag - 1, lag + 2);
      const offset = (0.5 * (after - before)) / (2 * center - before - after);
      return { lag: lag + offset, height: center + 0.25 * (after - before) * offset };
    });
}

/**
 * No two cylinders sound the same, so the envelope repeats best after one whole cycle. A peak that
 * leads only narrowly is trusted if it spans four firings, the most common cylinder count.
 */
function estimateEngineSpeed(autocorrelation: number[]): EngineSpeed | null {
  const peaks = findPeaks(autocorrelation);
  const idlePeaks = peaks.filter(({ lag }) => lag >= MIN_CYCLE_LAG);
  const cyclePeak = greatest(idlePeaks, ({ height }) => height);
  if (!cyclePeak) return null;
  const otherPeakHeight = max(peaks, (peak) => (peak === cyclePeak ? 0 : peak.height)) ?? 0;
  const isDominant = cyclePeak.height >= MIN_PEAK_RATIO * otherPeakHeight;
  const previousLag = max(peaks, ({ lag }) => (lag < cyclePeak.lag ? lag : 0)) ?? 0;
  const hasFourFirings = Math.abs(previousLag / cyclePeak.lag - 3 / 4) < FIRING_LAG_TOLERANCE;
  const isPeriodic = cyclePeak.height >= MIN_CYCLE_CORRELATION * autocorrelation[0];
  return {
    rpm: CYCLE_LAG_AT_ONE_RPM / cyclePeak.lag,
    isReliable: isPeriodic && (isDominant || hasFourFirings),
  };
}

/** Returns a function from consecutive hops of audio to the detrended level in `band`. */
function createEnvelopeDetector(band: FrequencyBand): (hop: Float32Array) => number {
  const filterSamples = createBandPassFilter(band, SAMPLE_RATE_HZ);
  let trendDb: number | undefined;
  return (hop) => {
    const levelDb = computeLevelDbfs(filterSamples(hop));
    trendDb ??= levelDb;
    trendDb += TREND_SMOOTHING * (levelDb - trendDb);
    return levelDb - trendDb;
  };
}

/** Returns an incremental estimator of idle speed that needs no cylinder count. */
export function createEngineSpeedEstimator() {
  const detectors = BANDS.map(createEnvelopeDetector);
  const envelopes = BANDS.map((): number[] => []);
  const autocorrelation = new Array<number>(LAG_COUNT).fill(0);
  let offset = 0;
  return {
    /** `samples` is the whole recording so far. */
    update(samples: Float32Array): void {
      for (; offset + ENVELOPE_HOP_SIZE <= samples.length; offset += ENVELOPE_HOP_SIZE) {
        const hop = samples.subarray(offset, offset + ENVELOPE_HOP_SIZE);
        envelopes.forEach((envelope, bandIndex) => {
          envelope.push(detectors[bandIndex](hop));
          accumulateAutocorrelation(envelope, autocorrelation);
        });
      }
    },
    finish: () => estimateEngineSpeed(autocorrelation),
  };
}
