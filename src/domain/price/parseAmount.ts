import { CURRENCY_SIGNS, listCurrencyMarkers } from './currency';
import { normalizeWidth, type ParseResult } from '../input/typedInput';

/** An expensive car costs several billion Indonesian rupiah. */
const MAX_AMOUNT = 100_000_000_000;
const KNOWN_MARKERS = Object.keys(CURRENCY_SIGNS).flatMap(listCurrencyMarkers);
const MULTIPLIERS: Record<string, number> = { K: 1000, 千: 1000, W: 10_000, 万: 10_000 };

/** Splits `$14.9K` or `14900,- €` into a prefix, the numeral with its multiplier, and a suffix. */
const AMOUNT_PARTS = /^([^\d.,]*)(\d(?:.*\d)?(?:\s*[KW](?![A-Z])|\s*[千万])?)(?:[.,]-*)?(\D*)$/;
/** `14900`, `14,900`, `14.900`, `14 900` or `1,49,000`, and then at most two decimals. */
const PLAIN_NUMERAL =
  /^(\d+|[1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})(?:([.,])(\d{1,2}))?$/;

function parseNumeral(numeral: string): number | null {
  const plain = PLAIN_NUMERAL.exec(numeral);
  if (plain) {
    const [, integerPart, groupSeparator, decimalSeparator, decimals = '0'] = plain;
    if (decimalSeparator && decimalSeparator === groupSeparator) return null;
    return Number(`${integerPart.replace(/\D/g, '')}.${decimals}`);
  }
  const spoken = /^(\d+)万(\d)千?$/.exec(numeral);
  if (spoken) return Number(spoken[1]) * 10_000 + Number(spoken[2]) * 1000;
  const scaled = /^(\d+(?:\.\d+|,\d{1,2})?)\s*([KW千万])$/.exec(numeral);
  return scaled && Math.round(Number(scaled[1].replace(',', '.')) * MULTIPLIERS[scaled[2]]);
}

/** Reads an amount in `currency`. The sign of another currency is refused, never converted. */
export function parseAmount(text: string, currency: string): ParseResult<number | null> {
  const normalizedText = normalizeWidth(text).toUpperCase();
  if (normalizedText === '') return { value: null };
  const parts = AMOUNT_PARTS.exec(normalizedText);
  if (!parts) return { issue: 'amountNotNumber' };

  const [, prefix, numeral, suffix] = parts;
  const foreignMarker = [prefix.trim(), suffix.trim()].find(
    (marker) => marker !== '' && !listCurrencyMarkers(currency).includes(marker),
  );
  if (foreignMarker) {
    return { issue: KNOWN_MARKERS.includes(foreignMarker) ? 'unitMismatch' : 'amountNotNumber' };
  }

  const amount = parseNumeral(numeral);
  if (amount === null) {
    return { issue: /^[\d.,\s'’KW千万]+$/.test(numeral) ? 'amountAmbiguous' : 'amountNotNumber' };
  }
  return amount <= MAX_AMOUNT ? { value: amount } : { issue: 'amountOutOfRange' };
}
