import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { convertDepth, type DistanceUnit, type OdometerReading } from '@/domain/common/units';
import type { Settings } from '@/domain/settings/settings';
import { roundsUpToLimit } from '@/domain/tire/tire';

import { i18n } from './i18n';

export type DatePattern = 'date' | 'dayAndMonth' | 'monthAndYear' | 'shortMonthAndYear' | 'time';

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createLocalizer({ language, depthUnit }: Pick<Settings, 'language' | 'depthUnit'>) {
  const t = i18n.getFixedT(language);

  const formatDate = (timestamp: number, pattern: DatePattern = 'date') =>
    format(timestamp, t(`formats.${pattern}`));
  const formatRecentDate = (timestamp: number) =>
    formatDate(timestamp, isThisYear(timestamp) ? 'dayAndMonth' : 'date');
  const formatDistance = (distance: number, unit: DistanceUnit) =>
    t('formats.distance', { value: distance.toLocaleString(language), unit: t(`units.${unit}`) });
  const formatRoundedDepth = (depthMm: number) => {
    const depth = convertDepth(depthMm, depthUnit);
    return depthUnit === 'mm' ? depth.toFixed(1) : String(depth);
  };
  const formatDepthValue = (depthMm: number) =>
    (roundsUpToLimit(depthMm, depthUnit) ? '<' : '') + formatRoundedDepth(depthMm);
  const addDepthUnit = (value: string) => t(`formats.depth.${depthUnit}`, { value });

  return {
    t,
    language,
    depthUnit,
    formatDate,
    /** Omits the current year. */
    formatRecentDate,
    formatDistance,
    formatDepthValue,
    formatRelativeDate: (timestamp: number) => {
      if (isToday(timestamp)) return t('common.today');
      if (isYesterday(timestamp)) return t('common.yesterday');
      return formatRecentDate(timestamp);
    },
    formatOdometer: ({ odometer, odoUnit }: OdometerReading) =>
      odometer === null ? null : formatDistance(odometer, odoUnit),
    /** Formats one depth, or two as a range. */
    formatDepth: (...depthsMm: number[]) =>
      depthsMm.length === 1 && roundsUpToLimit(depthsMm[0], depthUnit)
        ? t('tire.underDepth', { depth: addDepthUnit(formatRoundedDepth(depthsMm[0])) })
        : addDepthUnit(depthsMm.map(formatDepthValue).join('–')),
    /** Formats a loss or a margin, to which the tread limits do not apply. */
    formatDepthDifference: (differenceMm: number) => addDepthUnit(formatRoundedDepth(differenceMm)),
    /** Rounds down, so that the percentage never reaches a severity that the value has not. */
    formatPercent: (fraction: number) => {
      const percent = Math.floor(Number((fraction * 100).toFixed(6)));
      // A model's output is never certain.
      return percent < 1 ? '<1%' : `${Math.min(percent, 99)}%`;
    },
    joinList: (items: readonly string[]) => items.join(t('formats.listSeparator')),
  };
}

export type Localizer = ReturnType<typeof createLocalizer>;
