import { isAboveIdle } from '@/domain/engine/engine';

import { measureRate, type Metric } from '../common/metrics';

/** The only source that records engines at several stated speeds. */
const SPEED_SOURCE = 'hlcead';
/** The stated speeds are nominal. */
const MAX_RELATIVE_ERROR = 0.25;

export interface SpeedPrediction {
  source: string;
  /** Null if the manifest gives none. */
  nominalRpm: number | null;
  /** The speed that the report shows; null if it is unreliable or the clip was rejected. */
  rpm: number | null;
}

function isNearNominal({ rpm, nominalRpm }: SpeedPrediction): boolean {
  return (
    rpm !== null && nominalRpm !== null && Math.abs(rpm / nominalRpm - 1) <= MAX_RELATIVE_ERROR
  );
}

export function measureSpeedAccuracy(predictions: SpeedPrediction[]): Record<string, Metric> {
  const stated = predictions.filter(({ source }) => source === SPEED_SOURCE);
  const held = stated.filter(({ nominalRpm }) => isAboveIdle(nominalRpm));
  const idling = predictions.filter(
    ({ nominalRpm }) => nominalRpm !== null && !isAboveIdle(nominalRpm),
  );
  return {
    rpm_correct_rate: measureRate(stated.map(isNearNominal)),
    rpm_wrong_rate: measureRate(stated.map((clip) => clip.rpm !== null && !isNearNominal(clip))),
    above_idle_recall: measureRate(held.map(({ rpm }) => isAboveIdle(rpm))),
    above_idle_false_positive_rate: measureRate(idling.map(({ rpm }) => isAboveIdle(rpm))),
  };
}
