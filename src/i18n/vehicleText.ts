import type { CheckType } from '@/domain/check';
import { getHeardFaults } from '@/domain/engine';
import { getActiveFindings } from '@/domain/paint';
import {
  countRoadTires,
  countUncertainTires,
  findLowestReading,
  ROAD_POSITIONS,
} from '@/domain/tire';
import type { Vehicle } from '@/domain/vehicle';
import { getCheckStatus, getVehicleStatus, type VehicleOverview } from '@/domain/vehicleOverview';
import { SAFETY_TONES, type StatusText } from '@/theme/tones';

import type { Localizer } from './localizer';

export function describeModel({ year, make, model }: Vehicle): string {
  return [year, make, model].filter(Boolean).join(' ');
}

export function describeVehicleStatus({ t }: Localizer, overview: VehicleOverview): StatusText {
  const status = getVehicleStatus(overview);
  const tone = status === 'partial' || status === 'unchecked' ? 'neutral' : status;
  return { text: t(`status.${status}`), tone };
}

/** Returns a check's status word. Tires read "OK" only when all four road tires are beyond doubt. */
export function describeCheckStatus(
  { t }: Localizer,
  overview: VehicleOverview,
  type: CheckType,
): StatusText {
  const status = getCheckStatus(overview, type);
  if (!status) return { text: t('status.unchecked'), tone: 'neutral' };
  if (type === 'tire' && status === 'ok') {
    const { tireReadings } = overview;
    if (countUncertainTires(tireReadings) > 0) return { text: t('tire.unconfirmed'), tone: 'fair' };
    const checkedCount = countRoadTires(tireReadings);
    if (checkedCount < ROAD_POSITIONS.length) {
      return { text: t('tire.partlyOk', { checkedCount }), tone: 'fair' };
    }
  }
  return { text: t(`status.${status}`), tone: status };
}

/** Returns a check's latest result in a few words, such as "Belt noise" or "2.4 mm". */
export function describeCheckResult(
  { t, formatDepth }: Localizer,
  overview: VehicleOverview,
  type: CheckType,
): StatusText {
  const { engineReport, paintReport, tireReadings } = overview;
  const lowestReading = findLowestReading(tireReadings);

  if (type === 'engine' && engineReport?.overall) {
    const fault = getHeardFaults(engineReport.engineFindings).at(0);
    const text = t(fault ? `engine.issues.${fault.issue}.name` : 'engine.verdicts.none');
    return { text, tone: engineReport.overall };
  }
  if (type === 'paint' && paintReport?.overall) {
    const count = getActiveFindings(paintReport.paintFindings).length;
    const text = count > 0 ? t('paint.findingCount', { count }) : t('paint.noDamageShort');
    return { text, tone: paintReport.overall };
  }
  if (type === 'tire' && lowestReading) {
    const depth = formatDepth(lowestReading.minMm);
    const tone = SAFETY_TONES[lowestReading.safety];
    const checkedCount = countRoadTires(tireReadings);
    if (checkedCount === ROAD_POSITIONS.length) return { text: depth, tone };
    return {
      text: t('tire.partialDepth', { depth, checkedCount }),
      tone: tone === 'ok' ? 'fair' : tone,
    };
  }
  return { text: t('status.unchecked'), tone: 'neutral' };
}
