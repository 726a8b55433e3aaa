import { convertDistance, type DistanceUnit } from '@/domain/common/units';
import type { ReportDetail } from '@/domain/reports/reportDetail';
import {
  countRoadTires,
  findLowestReading,
  isUncertain,
  needsReplacement,
  ROAD_POSITIONS,
  type TireReading,
  type Uniformity,
} from '@/domain/tire/tire';
import { SAFETY_TONES, type StatusText } from '@/theme/tones';

import type { Localizer } from './localizer';

const ESTIMATE_STEP = 100;

export function describeTireVerdict({ t }: Localizer, readings: readonly TireReading[]): string {
  const safety = findLowestReading(readings)?.safety;
  if (!safety) return t('status.unchecked');
  const uncertainCount = readings.filter(isUncertain).length;
  if (!needsReplacement(safety) && uncertainCount > 0) {
    return t('tire.verdicts.uncertain', { count: uncertainCount });
  }
  if (safety === 'good' && countRoadTires(readings) === ROAD_POSITIONS.length) {
    return t('tire.allGood');
  }
  const count = readings.filter((reading) => reading.safety === safety).length;
  return t(`tire.verdicts.${safety}`, { count });
}

export function describeSafety({ t }: Localizer, reading: TireReading | undefined): StatusText {
  if (!reading) return { text: t('status.unchecked'), tone: 'neutral' };
  const tone = isUncertain(reading) ? 'fair' : SAFETY_TONES[reading.safety];
  return { text: t(`tire.safetyLevels.${reading.safety}`), tone };
}

export function describeUniformity({ t }: Localizer, uniformity: Uniformity): StatusText {
  // Even wear is not shown as ok: a bald tire is evenly worn too.
  const tone = uniformity === 'even' ? 'fair' : 'attention';
  return { text: t(`tire.uniformities.${uniformity}`), tone };
}

export function describeRemainingDistance(
  { t, formatDistance }: Localizer,
  estReplaceKm: number | null,
  unit: DistanceUnit,
): string {
  if (estReplaceKm === null) return t('tire.notEnoughHistory');
  const stepCount = Math.round(convertDistance(estReplaceKm, 'km', unit) / ESTIMATE_STEP);
  if (stepCount === 0) return t('tire.replaceNow');
  return t('tire.aboutDistance', { distance: formatDistance(stepCount * ESTIMATE_STEP, unit) });
}

/** Returns the replacement estimate of `reading` and how it was measured. */
export function listTireFacts(localizer: Localizer, detail: ReportDetail, reading: TireReading) {
  const { t, formatDepth } = localizer;
  const { position, lowerBoundMm, upperBoundMm } = reading;
  const estReplaceKm = detail.tireWear[position]?.estReplaceKm ?? null;
  return [
    {
      label: t('tire.distanceLeft'),
      text: describeRemainingDistance(localizer, estReplaceKm, detail.vehicle.odoUnit),
    },
    lowerBoundMm === null || upperBoundMm === null
      ? { label: t('tire.measuredWith'), text: t('tire.gauge') }
      : { label: t('tire.interval'), text: formatDepth(lowerBoundMm, upperBoundMm) },
  ];
}

/** Asks for a check by hand when the interval of a photo reading reaches below the threshold. */
export function describeGaugeRequest(
  { t, formatDepth }: Localizer,
  reading: TireReading,
): StatusText | null {
  if (reading.lowerBoundMm === null || !reading.isGaugeCheckNeeded) return null;
  const text = t('tire.gaugeRequest', { depth: formatDepth(reading.lowerBoundMm) });
  return { text, tone: 'attention' };
}

export function describeUncertainTires(
  { t, joinList }: Localizer,
  readings: readonly TireReading[],
): string | null {
  const names = readings.filter(isUncertain).map(({ position }) => t(`tire.positions.${position}`));
  if (names.length === 0) return null;
  return t('tire.uncertainTires', { count: names.length, positions: joinList(names) });
}

export function describeTireAdvice({ t }: Localizer, readings: readonly TireReading[]): string {
  const safety = findLowestReading(readings)?.safety;
  return t(safety ? `tire.advice.${safety}` : 'status.unchecked');
}
