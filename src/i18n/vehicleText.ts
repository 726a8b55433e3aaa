import type { CheckType } from '@/domain/common/check';
import type { VehicleCondition } from '@/domain/condition/computeCondition';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { StatusText } from '@/theme/tones';

import { formatAmount } from './amountText';
import { describeCheckResult, describeCheckStatus } from './conditionText';
import { joinDetails, type Localizer } from './localizer';

export function describeModel({ year, make, model }: Vehicle): string {
  return [year, make, model].filter(Boolean).join(' ');
}

/** Returns null for a vehicle that the user owns. */
export function describeAskingPrice(localizer: Localizer, vehicle: Vehicle): string | null {
  const { purpose, askingPrice, currency } = vehicle;
  if (purpose === 'owned' || askingPrice === null) return null;
  return formatAmount(localizer, askingPrice, currency);
}

/** Returns why and when the vehicle was archived; null when it is not. */
export function describeArchival({ t, formatDate }: Localizer, vehicle: Vehicle): string | null {
  const { archivedAt, archiveReason } = vehicle;
  if (archivedAt === null) return null;
  return joinDetails(
    archiveReason && t(`decisions.${archiveReason}.title`),
    formatDate(archivedAt),
  );
}

/** Returns what a check found, or else its status, which is shorter than a result without defects. */
export function describeCheckSummary(
  localizer: Localizer,
  condition: VehicleCondition,
  type: CheckType,
): StatusText {
  return condition[type].defects.length > 0
    ? describeCheckResult(localizer, condition, type)
    : describeCheckStatus(localizer, type, condition[type]);
}
