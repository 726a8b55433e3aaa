import { MM_PER_DEPTH_UNIT, type DepthUnit, type DistanceUnit } from '../common/units';
import { roundDepth } from '../tire/tire';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;
export const MIN_MODEL_YEAR = 1950;
const MAX_ODOMETER = 2_000_000;
/** New off-road tires have about 16 mm of tread. */
const MAX_DEPTH_MM = 20;
const VIN_LENGTH = 17;

const DISTANCE_SUFFIXES: Record<DistanceUnit, RegExp> = {
  km: /(kms?|公里|千米)$/i,
  mi: /(mi|miles?|英里)$/i,
};
const DEPTH_SUFFIXES: Record<DepthUnit, RegExp> = {
  mm: /(mm|毫米)$/i,
  '32nds': /(\/\s*32(nds?)?|\s32nds?)\s*(in|inch|["”]|′′|英寸)?$/i,
};

export type InputIssue =
  | 'nicknameRequired'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'yearOutOfRange'
  | 'vinForbiddenLetter'
  | 'vinInvalidCharacter'
  | 'vinLength'
  | 'odometerRequired'
  | 'odometerNotNumber'
  | 'odometerAmbiguous'
  | 'odometerOutOfRange'
  | 'depthRequired'
  | 'depthNotNumber'
  | 'depthOutOfRange'
  | 'amountNotNumber'
  | 'amountAmbiguous'
  | 'amountOutOfRange'
  | 'unitMismatch';

export type ParseResult<Value> = { value: Value } | { issue: InputIssue };

/** Zero-width spaces and direction marks, which copied text can carry. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060]/g;

/** Maps full-width characters, non-breaking spaces and the ideographic full stop to ASCII. */
export function normalizeWidth(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/。/g, '.').trim();
}

function hasAnySuffix(text: string, suffixes: Record<string, RegExp>): boolean {
  return Object.values(suffixes).some((suffix) => suffix.test(text));
}

export function getMaxModelYear(): number {
  return new Date().getFullYear() + 1;
}

export function parseName(text: string): ParseResult<string | null> {
  const name = text.replace(/\s+/g, ' ').trim();
  return [...name].length > MAX_NAME_LENGTH ? { issue: 'nameTooLong' } : { value: name || null };
}

export function parseNote(text: string): ParseResult<string | null> {
  const note = text.trim();
  return [...note].length > MAX_NOTE_LENGTH ? { issue: 'noteTooLong' } : { value: note || null };
}

export function parseYear(text: string): ParseResult<number | null> {
  const digits = normalizeWidth(text).replace(/\s*[年款]+$/, '');
  if (digits === '') return { value: null };
  const year = /^\d{4}$/.test(digits) ? Number(digits) : NaN;
  const isInRange = year >= MIN_MODEL_YEAR && year <= getMaxModelYear();
  return isInRange ? { value: year } : { issue: 'yearOutOfRange' };
}

export function parseVin(text: string): ParseResult<string | null> {
  const vin = normalizeWidth(text)
    .toUpperCase()
    .replace(/^VIN[:#\s]+|[\s\u2010-\u2015-]/g, '');
  if (vin === '') return { value: null };
  if (/[IOQ]/.test(vin)) return { issue: 'vinForbiddenLetter' };
  if (/[^A-Z\d]/.test(vin)) return { issue: 'vinInvalidCharacter' };
  return vin.length === VIN_LENGTH ? { value: vin } : { issue: 'vinLength' };
}

function checkOdometerRange(odometer: number): ParseResult<number> {
  const isInRange = odometer >= 0 && odometer <= MAX_ODOMETER;
  return isInRange ? { value: odometer } : { issue: 'odometerOutOfRange' };
}

/** Accepts `84200`, `84,200`, `84 200` and `8.42万`. A lone period can be a decimal point. */
export function parseOdometer(text: string, unit: DistanceUnit): ParseResult<number | null> {
  if (text.trim() === '') return { value: null };
  const numeral = normalizeWidth(text).replace(DISTANCE_SUFFIXES[unit], '').trim();

  if (/^-?\d+$/.test(numeral)) return checkOdometerRange(Number(numeral));
  if (/^\d{1,3}(([,\s'’]\d{3})+|(\.\d{3}){2,}|(,\d{2})+,\d{3})$/.test(numeral)) {
    return checkOdometerRange(Number(numeral.replace(/\D/g, '')));
  }
  if (/^\d+(\.\d{1,4})?\s*万$/.test(numeral)) {
    return checkOdometerRange(Math.round(parseFloat(numeral) * 10_000));
  }
  if (/^\d[\d.,\s]*$/.test(numeral)) return { issue: 'odometerAmbiguous' };
  return { issue: hasAnySuffix(numeral, DISTANCE_SUFFIXES) ? 'unitMismatch' : 'odometerNotNumber' };
}

/** Reads a depth typed in `unit`, with a decimal point or comma, and returns millimeters. */
export function parseDepth(text: string, unit: DepthUnit): ParseResult<number> {
  const numeral = normalizeWidth(text).replace(DEPTH_SUFFIXES[unit], '').replace(',', '.').trim();
  if (numeral === '') return { issue: 'depthRequired' };
  if (hasAnySuffix(numeral, DEPTH_SUFFIXES)) return { issue: 'unitMismatch' };
  if (!/^(\d+\.?\d*|\.\d+)$/.test(numeral)) return { issue: 'depthNotNumber' };

  const depthMm = roundDepth(Number(numeral) * MM_PER_DEPTH_UNIT[unit]);
  return depthMm <= MAX_DEPTH_MM ? { value: depthMm } : { issue: 'depthOutOfRange' };
}
