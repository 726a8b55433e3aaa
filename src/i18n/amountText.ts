import type { Localizer } from './localizer';

const ZERO_WIDTH_SPACE = '\u200b';
/** Such as `US$`. A narrow column breaks the line after it, and not between two digits. */
const LONG_SYMBOL_PATTERN = /^[^\d\s]{3,}(?=\d)/;

/** Omits the decimals of a whole amount. Without a `currency` it formats the number alone. */
export function formatAmount(
  { language }: Localizer,
  amount: number,
  currency: string | null,
): string {
  const fractionDigitCount = Math.round(amount * 100) % 100 === 0 ? 0 : 2;
  const text = amount.toLocaleString(language, {
    ...(currency !== null && { style: 'currency', currency }),
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
  return text.replace(LONG_SYMBOL_PATTERN, (symbol) => symbol + ZERO_WIDTH_SPACE);
}
