import type { Localizer } from './localizer';

/** Omits the decimals of a whole amount. Without a `currency` it formats the number alone. */
export function formatAmount(
  { language }: Localizer,
  amount: number,
  currency: string | null,
): string {
  const fractionDigitCount = Math.round(amount * 100) % 100 === 0 ? 0 : 2;
  return amount.toLocaleString(language, {
    ...(currency !== null && { style: 'currency', currency }),
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}
