import { mean, pairs } from 'd3-array';

import { isAboveIdle } from '@/domain/engine/engine';

import { MIN_ENGINE_PROBABILITY } from './analyzeEngine';
import { getReliableRpm, type EngineSpeed } from './engineSpeed';

export const OBSERVATION_INTERVAL_S = 1;

/** One word or a gust does not decide whether there is an engine. */
const MIN_DETECTION_COUNT = 2;
const MAX_DETECTION_COUNT = 3;
/** A confirmed speed stays while it is among this many observations, so that it does not flicker. */
const SPEED_OBSERVATION_COUNT = 5;
const MAX_CONFIRMING_RPM_RATIO = 1.15;

export interface Observation {
  /** Null when the model did not run. */
  engineProbability: number | null;
  engineSpeed: EngineSpeed | null;
}

export interface LiveAssessment {
  problem: 'engineAbsent' | 'aboveIdle' | null;
  /** Null until the speed is clear. */
  rpm: number | null;
}

/** Returns the latest speed that was reliable, and about equal, in two consecutive observations. */
function findConfirmedRpm(observations: readonly Observation[]): number | null {
  const rpms = observations
    .slice(-SPEED_OBSERVATION_COUNT)
    .map(({ engineSpeed }) => getReliableRpm(engineSpeed) ?? NaN);
  const confirmedPairs = pairs(rpms).filter(
    ([previous, next]) => Math.max(previous / next, next / previous) <= MAX_CONFIRMING_RPM_RATIO,
  );
  return confirmedPairs.at(-1)?.[1] ?? null;
}

/** `observations` are `OBSERVATION_INTERVAL_S` apart, oldest first. */
export function assessObservations(observations: readonly Observation[]): LiveAssessment {
  const probabilities = observations
    .flatMap(({ engineProbability }) => engineProbability ?? [])
    .slice(-MAX_DETECTION_COUNT);
  const isEngineAbsent =
    probabilities.length >= MIN_DETECTION_COUNT &&
    (mean(probabilities) ?? 1) < MIN_ENGINE_PROBABILITY;
  if (isEngineAbsent) return { problem: 'engineAbsent', rpm: null };
  const rpm = findConfirmedRpm(observations);
  return { problem: isAboveIdle(rpm) ? 'aboveIdle' : null, rpm };
}
