import { isSameDay } from 'date-fns/isSameDay';

import { convertDistance, type DistanceUnit } from '@/domain/common/units';
import type { TireReportDetail } from '@/domain/reports/reportDetail';
import {
  LEGAL_LIMIT_MM,
  needsReplacement,
  ROAD_POSITIONS,
  type Uniformity,
} from '@/domain/tire/tire';
import {
  countRoadTires,
  findLowestReading,
  getCoinMarginMm,
  getTreadAdvice,
  needsMeasuring,
  TREAD_ADVICE,
  type TireReading,
} from '@/domain/tire/tireReading';
import { MAX_ESTIMATE_KM } from '@/domain/tire/tireWear';
import { SAFETY_TONES, type StatusText } from '@/theme/tones';

import { joinDetails, type Localizer } from './localizer';

const ESTIMATE_STEP = 100;
const LONG_ESTIMATE_STEP = 1000;

export function describeTireVerdict({ t }: Localizer, readings: readonly TireReading[]): string {
  const safety = findLowestReading(readings)?.safety;
  if (!safety) return t('status.unchecked');
  const uncertainCount = readings.filter(({ status }) => status === 'uncertain').length;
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
  if (reading.status === 'uncertain') {
    return { text: t('status.uncertainByCheck.tire'), tone: 'uncertain' };
  }
  return { text: t(`tire.safetyLevels.${reading.safety}`), tone: SAFETY_TONES[reading.safety] };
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
  if (estReplaceKm === 0) return t('tire.replaceNow');
  const formatRounded = (distanceKm: number, step: number) =>
    formatDistance(
      Math.max(1, Math.round(convertDistance(distanceKm, 'km', unit) / step)) * step,
      unit,
    );
  return estReplaceKm > MAX_ESTIMATE_KM
    ? t('tire.moreThanDistance', { distance: formatRounded(MAX_ESTIMATE_KM, LONG_ESTIMATE_STEP) })
    : t('tire.aboutDistance', { distance: formatRounded(estReplaceKm, ESTIMATE_STEP) });
}

export function describeMargin({ t, formatDepthDifference }: Localizer, marginMm: number): string {
  return t('tire.margin', { margin: formatDepthDifference(marginMm) });
}

/** Returns the replacement estimate of `reading` and how it was measured. */
export function listTireFacts(
  localizer: Localizer,
  detail: TireReportDetail,
  reading: TireReading,
) {
  const { t, formatDate, formatDepth } = localizer;
  const estReplaceKm = detail.tireWear[reading.position]?.estReplaceKm ?? null;
  const facts: { label: string; text: string }[] = [
    {
      label: t('tire.distanceLeft'),
      text: describeRemainingDistance(localizer, estReplaceKm, detail.vehicle.odoUnit),
    },
  ];
  if (!reading.profile) facts.push({ label: t('tire.wearPattern'), text: t('tire.notMeasured') });

  if (reading.measurementMethod === 'photo') {
    const text = formatDepth(reading.lowerBoundMm, reading.upperBoundMm);
    facts.push({ label: t('tire.interval'), text });
  } else {
    const marginMm = getCoinMarginMm(reading);
    const text = joinDetails(
      t(`tire.methods.${reading.measurementMethod}`),
      marginMm !== null && describeMargin(localizer, marginMm),
    );
    facts.push({ label: t('tire.measuredWith'), text });
    if (reading.photoEstimate) {
      facts.push({
        label: t('tire.photoEstimate'),
        text: formatDepth(reading.photoEstimate.minMm),
      });
    }
  }
  if (!isSameDay(reading.measuredAt, detail.report.createdAt)) {
    facts.push({ label: t('tire.measuredOn'), text: formatDate(reading.measuredAt) });
  }
  return facts;
}

/** Asks for a measurement when a photo leaves doubt, and names a quality issue as the cause. */
export function describeMeasuringRequest({ t }: Localizer, reading: TireReading): string | null {
  if (reading.measurementMethod !== 'photo' || !needsMeasuring(reading)) return null;
  const { qualityIssue } = reading;
  const request = t('tire.measuringRequest');
  return qualityIssue ? `${t(`tire.qualityIssues.${qualityIssue}`)}\n${request}` : request;
}

/** Returns one sentence for each thing to do, naming its tires, most pressing first. */
export function listTireAdvice(
  { t, formatDepth, joinList }: Localizer,
  readings: readonly TireReading[],
): string[] {
  const sentences = TREAD_ADVICE.flatMap((advice) => {
    const names = readings
      .filter((reading) => getTreadAdvice(reading) === advice)
      .map(({ position }) => t(`tire.positions.${position}`));
    if (names.length === 0) return [];
    return [
      t(`tire.advice.${advice}`, {
        positions: joinList(names),
        limit: formatDepth(LEGAL_LIMIT_MM),
      }),
    ];
  });
  if (sentences.length > 0) return sentences;
  return [
    t(findLowestReading(readings)?.safety === 'fair' ? 'tire.advice.fair' : 'tire.advice.good'),
  ];
}
