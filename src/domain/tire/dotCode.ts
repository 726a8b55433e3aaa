import { getManufacturedAt, type Tire } from './tireSets';
import { normalizeWidth, type ParseResult } from '../input/typedInput';

const MAX_WEEK = 53;
const FIRST_YEAR = 2000;

export type ManufactureDate = Omit<Tire, 'id'>;

/** Reads the week and year that end a DOT code: `2319`, `23/19` or `DOT U2LL LMLR 2319`. */
export function parseDotCode(text: string, now = Date.now()): ParseResult<ManufactureDate | null> {
  const code = normalizeWidth(text).replace(/[^a-z\d]+$/i, '');
  if (text.trim() === '') return { value: null };
  // Until 1999 the code ended in three digits.
  if (/(^|\D)\d{3}$/.test(code)) return { issue: 'dotCodeThreeDigits' };
  const match = /(\d\d)[\s/-]?(\d\d)$/.exec(code);
  if (!match) return { issue: 'dotCodeWithoutDate' };

  const date = {
    manufactureWeek: Number(match[1]),
    manufactureYear: FIRST_YEAR + Number(match[2]),
  };
  if (date.manufactureWeek < 1 || date.manufactureWeek > MAX_WEEK) {
    return { issue: 'dotWeekOutOfRange' };
  }
  return getManufacturedAt(date) > now ? { issue: 'dotDateInFuture' } : { value: date };
}

export function formatDotCode({ manufactureWeek, manufactureYear }: ManufactureDate): string {
  return [manufactureWeek, manufactureYear - FIRST_YEAR]
    .map((value) => String(value).padStart(2, '0'))
    .join('');
}
