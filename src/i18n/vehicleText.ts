import type { CheckType } from '@/domain/common/check';
import {
  getCheckCoverage,
  getCheckStatus,
  getVehicleStatus,
  isCheckComplete,
  type VehicleOverview,
} from '@/domain/condition/vehicleOverview';
import { getHeardFaults } from '@/domain/engine/engine';
import type { Vehicle } from '@/domain/garage/vehicle';
import { getActiveFindings } from '@/domain/paint/paint';
import { findLowestReading, isUncertain } from '@/domain/tire/tire';
import type { StatusText } from '@/theme/tones';

import type { Localizer } from './localizer';

export function describeModel({ year, make, model }: Vehicle): string {
  return [year, make, model].filter(Boolean).join(' ');
}

export function describeVehicleStatus({ t }: Localizer, overview: VehicleOverview): StatusText {
  const status = getVehicleStatus(overview);
  const tone = status === 'partial' || status === 'unchecked' ? 'neutral' : status;
  return { text: t(`status.${status}`), tone };
}

/** Returns a check's status word. It is "OK" only when the check is complete and beyond doubt. */
export function describeCheckStatus(
  { t }: Localizer,
  overview: VehicleOverview,
  type: CheckType,
): StatusText {
  const status = getCheckStatus(overview, type);
  if (!status) return { text: t('status.unchecked'), tone: 'neutral' };
  if (status === 'ok' && type === 'tire' && overview.tireReadings.some(isUncertain)) {
    return { text: t('status.uncertain'), tone: 'fair' };
  }
  if (status === 'ok' && !isCheckComplete(overview, type)) {
    return { text: t('status.partlyOk', getCheckCoverage(overview, type)), tone: 'fair' };
  }
  return { text: t(`status.${status}`), tone: status };
}

function formatCheckResult(
  { t, formatDepth }: Localizer,
  overview: VehicleOverview,
  type: CheckType,
): string {
  const { engineReport, paintReport, tireReadings } = overview;
  const lowestReading = findLowestReading(tireReadings);
  const coverage = getCheckCoverage(overview, type);
  const isComplete = isCheckComplete(overview, type);
  if (type === 'engine' && engineReport) {
    const fault = getHeardFaults(engineReport.engineFindings).at(0);
    return t(fault ? `engine.issues.${fault.issue}.name` : 'engine.verdicts.none');
  }
  if (type === 'paint' && paintReport) {
    const count = getActiveFindings(paintReport.paintFindings).length;
    if (count > 0) return t('paint.findingCount', { count });
    return isComplete ? t('paint.noDamageShort') : t('paint.noDamageInZones', coverage);
  }
  if (type === 'tire' && lowestReading) {
    const depth = formatDepth(lowestReading.minMm);
    return isComplete ? depth : t('tire.partialDepth', { ...coverage, depth });
  }
  return t('status.unchecked');
}

/** Returns a check's latest result in a few words, such as "Belt noise" or "2.4 mm". */
export function describeCheckResult(
  localizer: Localizer,
  overview: VehicleOverview,
  type: CheckType,
): StatusText {
  const hasFairTread =
    type === 'tire' && findLowestReading(overview.tireReadings)?.safety === 'fair';
  return {
    text: formatCheckResult(localizer, overview, type),
    tone: hasFairTread ? 'fair' : describeCheckStatus(localizer, overview, type).tone,
  };
}
