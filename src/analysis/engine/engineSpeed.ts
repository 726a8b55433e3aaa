import { max, maxIndex, range } from 'd3-array';

import { averageOrderSpectra, ORDER_BIN_WIDTH_HZ, type OrderSpectra } from './orderSpectra';

/** The search extends a little past the stated range of 500 to 2,500 rpm. */
const MIN_RPM = 480;
const MAX_RPM = 2600;
const RPM_STEP_RATIO = 1.005;
const CANDIDATE_RPMS = range(Math.log(MAX_RPM / MIN_RPM) / Math.log(RPM_STEP_RATIO)).map(
  (stepIndex) => MIN_RPM * RPM_STEP_RATIO ** stepIndex,
);
/** A four-stroke cycle lasts two revolutions. */
const RPM_PER_CYCLE_HZ = 120;
const MAX_LINE_FREQUENCY_HZ = 250;

const createHarmonicWeights = (harmonicCount: number) =>
  range(1, harmonicCount + 1).map((harmonic) => 1 / Math.sqrt(harmonic));
const CYCLE_HARMONIC_WEIGHTS = createHarmonicWeights(8);
const FIRING_HARMONIC_WEIGHTS = createHarmonicWeights(3);

/** The weight of the firing lines, relative to the cycle lines. Four cylinders are the most common. */
const CYLINDER_PRIORS = [
  { cylinderCount: 3, weight: 0.375 },
  { cylinderCount: 4, weight: 0.5 },
  { cylinderCount: 6, weight: 0.375 },
  { cylinderCount: 8, weight: 0.375 },
];
/** The user is asked for idle, and a very even idle resembles twice its speed. */
const FAST_SPEED_PRIOR = { minRpm: 1250, weight: 0.8 };

const MIN_SCORE = 0.95;
/** A reliable speed outscores every speed that is more than `RIVAL_RPM_RATIO` away by this factor. */
const MIN_SCORE_RATIO = 1.2;
const RIVAL_RPM_RATIO = 1.1;

export interface EngineSpeed {
  rpm: number;
  isReliable: boolean;
}

/**
 * Returns how far `spectrum` is higher on the harmonics of `fundamentalHz` than halfway between them.
 * The subtraction penalizes a multiple of the true fundamental, whose gaps contain lines.
 */
function scoreHarmonics(spectrum: Float32Array, fundamentalHz: number, weights: number[]): number {
  const spacing = fundamentalHz / ORDER_BIN_WIDTH_HZ;
  const harmonicCount = Math.min(
    weights.length,
    Math.floor(MAX_LINE_FREQUENCY_HZ / fundamentalHz - 0.5),
  );
  let score = 0;
  let squaredWeightSum = 0;
  for (let index = 0; index < harmonicCount; index++) {
    const line = spectrum[Math.round((index + 1) * spacing)];
    const lowerGap = spectrum[Math.round((index + 0.5) * spacing)];
    const upperGap = spectrum[Math.round((index + 1.5) * spacing)];
    score += weights[index] * (line - (lowerGap + upperGap) / 2);
    squaredWeightSum += weights[index] * weights[index];
  }
  return harmonicCount > 0 ? score / Math.sqrt(squaredWeightSum) : 0;
}

/**
 * No two cylinders sound the same, so the envelope has a line at each multiple of the cycle frequency.
 * The waveform has its lines at multiples of the firing frequency.
 */
function scoreSpeed({ envelope, waveform }: OrderSpectra, rpm: number): number {
  const cycleHz = rpm / RPM_PER_CYCLE_HZ;
  const firingScores = CYLINDER_PRIORS.map(
    ({ cylinderCount, weight }) =>
      weight * scoreHarmonics(waveform, cylinderCount * cycleHz, FIRING_HARMONIC_WEIGHTS),
  );
  const score =
    scoreHarmonics(envelope, cycleHz, CYCLE_HARMONIC_WEIGHTS) + Math.max(...firingScores);
  return rpm >= FAST_SPEED_PRIOR.minRpm ? FAST_SPEED_PRIOR.weight * score : score;
}

/** Estimates the speed of a four-stroke engine over `segments`. Returns null without a segment. */
export function estimateEngineSpeed(segments: readonly OrderSpectra[]): EngineSpeed | null {
  if (segments.length === 0) return null;
  const spectra = averageOrderSpectra(segments);
  const scores = CANDIDATE_RPMS.map((rpm) => scoreSpeed(spectra, rpm));
  const bestIndex = maxIndex(scores);
  const rpm = CANDIDATE_RPMS[bestIndex];
  const isRival = (otherRpm: number) => Math.max(otherRpm / rpm, rpm / otherRpm) > RIVAL_RPM_RATIO;
  const rivalScore = max(scores.filter((_, index) => isRival(CANDIDATE_RPMS[index]))) ?? 0;
  const minScore = Math.max(MIN_SCORE, MIN_SCORE_RATIO * rivalScore);
  return { rpm, isReliable: scores[bestIndex] >= minScore };
}

export function getReliableRpm(engineSpeed: EngineSpeed | null): number | null {
  return engineSpeed?.isReliable ? Math.round(engineSpeed.rpm) : null;
}
