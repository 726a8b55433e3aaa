import {
  convertDepth,
  DEPTH_UNITS,
  MM_PER_DEPTH_UNIT,
  type DepthUnit,
  type DistanceUnit,
} from '../common/units';
import { roundDepth } from '../tire/tire';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;
export const MIN_MODEL_YEAR = 1950;
const MAX_ODOMETER = 2_000_000;
/** New off-road tires have about 16 mm of tread. */
const MAX_DEPTH_MM = 20;
const MIN_COIN_DIAMETER_MM = 15;
const MAX_COIN_DIAMETER_MM = 40;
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
  | 'coinDiameterOutOfRange'
  | 'dotCodeWithoutDate'
  | 'dotCodeThreeDigits'
  | 'dotWeekOutOfRange'
  | 'dotDateInFuture'
  | 'amountNotNumber'
  | 'amountAmbiguous'
  | 'amountOutOfRange'
  | 'unitMismatch';

export type ParseResult<Value> = { value: Value } | { issue: InputIssue };

/** Zero-width spaces and direction marks, which copied text can carry. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060]/g;

/** Joiners and fillers are part of some words and emoji, but show nothing by themselves. */
const BLANK_TEXT = /^(\s|\u200c|\u200d|\u00ad|\u2800|\u3164|\ufe0f)*$/;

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
  const name = text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
  if (BLANK_TEXT.test(name)) return { value: null };
  return [...name].length > MAX_NAME_LENGTH ? { issue: 'nameTooLong' } : { value: name };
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

/** Reads `84k`, `8.42万`, `8万4千`, `8万4` and `8万4200`; returns null for any other form. */
function parseAbbreviatedNumber(numeral: string): number | null {
  if (/^\d+(\.\d{1,3})?\s*[k千]$/i.test(numeral)) return Math.round(parseFloat(numeral) * 1000);
  if (/^\d+(\.\d{1,4})?\s*万$/.test(numeral)) return Math.round(parseFloat(numeral) * 10_000);
  const match = /^(\d+)万(?:(\d{4})|(\d)(?:千(?:(\d)百?)?)?)$/.exec(numeral.replace(/\s/g, ''));
  if (!match) return null;
  const [, tenThousands, units = 0, thousands = 0, hundreds = 0] = match;
  return (
    Number(tenThousands) * 10_000 +
    Number(thousands) * 1000 +
    Number(hundreds) * 100 +
    Number(units)
  );
}

/** Odometers show tenths. After four digits or a thousands separator, they cannot be misread. */
function removeTenths(numeral: string): string {
  return numeral.replace(/^(\d{4,}|\d{1,3}(?:[,\s'’]\d{3})+)\.\d$|^(\d{4,}),\d$/, '$1$2');
}

/** Accepts `84200`, `84,200.3`, `84 200`, `84k` and `8万4千`. A lone period can be a decimal point. */
export function parseOdometer(text: string, unit: DistanceUnit): ParseResult<number | null> {
  if (text.trim() === '') return { value: null };
  const numeral = removeTenths(normalizeWidth(text).replace(DISTANCE_SUFFIXES[unit], '').trim());

  if (/^-?\d+$/.test(numeral)) return checkOdometerRange(Number(numeral));
  if (/^\d{1,3}(([,\s'’]\d{3})+|(\.\d{3}){2,}|(,\d{2})+,\d{3})$/.test(numeral)) {
    return checkOdometerRange(Number(numeral.replace(/\D/g, '')));
  }
  const abbreviatedValue = parseAbbreviatedNumber(numeral);
  if (abbreviatedValue !== null) return checkOdometerRange(abbreviatedValue);
  if (/^\d[\d.,\s]*$/.test(numeral)) return { issue: 'odometerAmbiguous' };
  return { issue: hasAnySuffix(numeral, DISTANCE_SUFFIXES) ? 'unitMismatch' : 'odometerNotNumber' };
}

/** Reads `4.5`, `4,5` and `4 1/2`; returns null for any other form. */
function parseDecimal(numeral: string): number | null {
  const mixedNumber = /^(\d+)[\s-]+(1\/2|[13]\/4)$/.exec(numeral);
  if (mixedNumber) {
    const [numerator, denominator] = mixedNumber[2].split('/').map(Number);
    return Number(mixedNumber[1]) + numerator / denominator;
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(numeral) ? Number(numeral.replace(',', '.')) : null;
}

/** Returns millimeters. A unit in `text`, as in `5/32` or `4 mm`, overrides `selectedUnit`. */
export function parseDepth(text: string, selectedUnit: DepthUnit): ParseResult<number> {
  // Without the space, normalization would turn `4½` into 41 halves.
  const normalizedText = normalizeWidth(text.replace(/[¼½¾]/, ' $&')).replace('\u2044', '/');
  const unit = DEPTH_UNITS.find((key) => DEPTH_SUFFIXES[key].test(normalizedText)) ?? selectedUnit;
  const numeral = normalizedText.replace(DEPTH_SUFFIXES[unit], '').trim();
  if (numeral === '') return { issue: 'depthRequired' };
  const depth = parseDecimal(numeral);
  if (depth === null) return { issue: 'depthNotNumber' };

  const depthMm = roundDepth(depth * MM_PER_DEPTH_UNIT[unit]);
  return depthMm <= MAX_DEPTH_MM ? { value: depthMm } : { issue: 'depthOutOfRange' };
}

/** Returns text in `unit` that `parseDepth` reads as exactly `depthMm`. */
export function formatDepthInput(depthMm: number, unit: DepthUnit): string {
  const displayedDepth = convertDepth(depthMm, unit);
  const isExact = roundDepth(displayedDepth * MM_PER_DEPTH_UNIT[unit]) === depthMm;
  return isExact ? String(displayedDepth) : (depthMm / MM_PER_DEPTH_UNIT[unit]).toFixed(1);
}

/** Returns `text` converted to the unit `to`, or unchanged when it is no depth. */
export function convertDepthInput(text: string, from: DepthUnit, to: DepthUnit): string {
  const result = parseDepth(text, from);
  return 'value' in result ? formatDepthInput(result.value, to) : text;
}

export function parseCoinDiameter(text: string): ParseResult<number> {
  const diameterMm = parseDecimal(normalizeWidth(text).replace(DEPTH_SUFFIXES.mm, '').trim());
  return diameterMm && diameterMm >= MIN_COIN_DIAMETER_MM && diameterMm <= MAX_COIN_DIAMETER_MM
    ? { value: diameterMm }
    : { issue: 'coinDiameterOutOfRange' };
}
