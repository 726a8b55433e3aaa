import type { CheckType } from '@/domain/common/check';
import {
  countWornTires,
  type ComparisonRow,
  type ComparisonVerdict,
} from '@/domain/comparison/comparison';
import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { getChecklistProgress } from '@/domain/inspection/checklist';
import { computeCost, type OverviewWithNotes } from '@/domain/price/cost';
import type { Tone } from '@/theme/tones';

import { formatAmount } from './amountText';
import { describeCheckResult, describeCheckStatus, describeCoverage } from './conditionText';
import { describeChecklistResult } from './inspectionText';
import type { Localizer } from './localizer';

/** A value with the lines that qualify it. Only a status has a `tone`. */
export interface CellText {
  text: string;
  tone?: Tone;
  details: string[];
}

function listPresent(...lines: (string | null | false)[]): string[] {
  return lines.filter((line) => typeof line === 'string');
}

/** A total that lacks a quote ends in "+". */
export function describeCost(localizer: Localizer, overview: OverviewWithNotes): CellText {
  const { t } = localizer;
  const { askingPrice, currency } = overview.vehicle;
  const { total, quoteTotal, quotedCount, unquotedCount } = computeCost(overview, overview.notes);
  const format = (amount: number) => formatAmount(localizer, amount, currency);
  const missingQuotes = unquotedCount > 0 && t('price.unquotedCount', { count: unquotedCount });
  if (total === null || askingPrice === null) {
    const quotes = quotedCount > 0 && t('price.quoteTotal', { amount: format(quoteTotal) });
    return { text: t('price.none'), details: listPresent(quotes, missingQuotes) };
  }
  return {
    text: format(total) + (unquotedCount > 0 ? '+' : ''),
    details: listPresent(
      quotedCount > 0 && `${format(askingPrice)} + ${format(quoteTotal)}`,
      missingQuotes,
    ),
  };
}

function describeCheck(
  localizer: Localizer,
  { condition }: VehicleOverview,
  type: CheckType,
): CellText {
  if (!condition.applicableChecks.includes(type)) {
    return { text: localizer.t('compare.noEngine'), details: [] };
  }
  const check = condition[type];
  const { checkedCount, totalCount } = check.coverage;
  // A result without defects already names its coverage.
  const isPartial = check.defects.length > 0 && checkedCount < totalCount;
  return {
    ...describeCheckResult(localizer, condition, type),
    details: listPresent(
      isPartial && describeCoverage(localizer, check),
      check.source && localizer.formatRecentDate(check.source.measuredAt),
    ),
  };
}

function describeWornTires(localizer: Localizer, overview: VehicleOverview): CellText {
  const { t } = localizer;
  const { tire } = overview.condition;
  const { checkedCount, totalCount } = tire.coverage;
  if (checkedCount === 0) return { ...describeCheckStatus(localizer, 'tire', tire), details: [] };
  const uncertainCount = tire.tires.filter(
    ({ position, status }) => position !== 'spare' && ['uncertain', 'outdated'].includes(status),
  ).length;
  return {
    text: t('compare.wornCount', { wornCount: countWornTires(overview), checkedCount }),
    details: listPresent(
      checkedCount < totalCount &&
        t('compare.uncheckedTires', { count: totalCount - checkedCount }),
      uncertainCount > 0 && t('compare.uncertainTires', { count: uncertainCount }),
    ),
  };
}

export function describeComparisonCell(
  localizer: Localizer,
  row: ComparisonRow,
  overview: OverviewWithNotes,
): CellText {
  const { t, formatOdometer } = localizer;
  switch (row) {
    case 'price':
      return describeCost(localizer, overview);
    case 'odometer':
      return { text: formatOdometer(overview.vehicle) ?? t('compare.noOdometer'), details: [] };
    case 'engine':
    case 'paint':
    case 'tire':
      return describeCheck(localizer, overview, row);
    case 'wornTires':
      return describeWornTires(localizer, overview);
    case 'checklist': {
      const { answers, defects } = overview.condition.checklist;
      const progress = getChecklistProgress(overview.vehicle, answers);
      const isPartial = defects.length > 0 && progress.answeredCount < progress.totalCount;
      return {
        ...describeChecklistResult(localizer, overview),
        details: listPresent(isPartial && t('checklist.progress', { ...progress })),
      };
    }
  }
}

export function describeComparisonVerdict(
  { t }: Localizer,
  verdict: ComparisonVerdict,
  vehicleCount: number,
): { headline: string; reason: string } {
  if (verdict.kind !== 'leastWork') {
    return {
      headline: t(`compare.verdicts.${verdict.kind}`),
      reason: t(`compare.reasons.${verdict.kind}`),
    };
  }
  const { vehicle, condition } = verdict.leader;
  const count = condition.defects.length;
  return {
    headline: t(vehicleCount > 2 ? 'compare.verdicts.leastWork' : 'compare.verdicts.lessWork', {
      nickname: vehicle.nickname,
    }),
    reason: count > 0 ? t('compare.reasons.defects', { count }) : t('compare.reasons.noDefect'),
  };
}
