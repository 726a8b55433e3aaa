import fc from 'fast-check';

import { assertProperty } from '../../../../testing/assertProperty';
import { convertDepth } from '../../common/units';
import {
  convertDepthInput,
  formatDepthInput,
  parseCoinDiameter,
  parseDepth,
  parseName,
  parseNote,
  parseOdometer,
  parseVin,
  parseYear,
} from '../typedInput';

describe('parseOdometer', () => {
  it.each([
    '84200',
    ' 84200\n',
    '084200',
    '84,200',
    '84 200',
    '84\u00a0200',
    '84\u202f200',
    '84’200',
    '８４２００',
    '84，200',
    '84,200 km',
    '84200KM',
    '84200公里',
    '84,200.3',
    '84200.5',
    '84200,5',
    '84.2k',
    '8万4200',
    '8万4千2百',
    '8.42万',
    '8。42万公里',
    '\u202a84200\u202c',
  ])('reads %j as 84200', (text) => {
    expect(parseOdometer(text, 'km')).toEqual({ value: 84_200 });
  });

  it.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    ['84k', 84_000],
    ['84K km', 84_000],
    ['8万4千', 84_000],
    ['8万4', 84_000],
    ['2,000,000', 2_000_000],
    ['1.184.200', 1_184_200],
    ['1,84,200', 184_200],
  ])('reads %j as %s', (text, value) => {
    expect(parseOdometer(text, 'km')).toEqual({ value });
  });

  it.each([
    ['84.200', 'odometerAmbiguous'],
    ['84,2', 'odometerAmbiguous'],
    ['842.5', 'odometerAmbiguous'],
    ['2000001', 'odometerOutOfRange'],
    ['-1', 'odometerOutOfRange'],
    ['1e5', 'odometerNotNumber'],
    ['0x10', 'odometerNotNumber'],
    ['about 80', 'odometerNotNumber'],
    ['52,000 miles', 'unitMismatch'],
  ])('rejects %j with %s', (text, issue) => {
    expect(parseOdometer(text, 'km')).toEqual({ issue });
  });

  it.each(['en-US', 'en-IN', 'fr-FR', 'de-CH'])('reads every value formatted for %s', (locale) => {
    assertProperty(
      fc.property(fc.integer({ min: 0, max: 2_000_000 }), (value) => {
        expect(parseOdometer(value.toLocaleString(locale), 'km')).toEqual({ value });
      }),
    );
  });
});

describe('parseDepth', () => {
  it.each(['2.4', '2,4', ' 2.4 mm ', '2.4MM', '２．４', '2。4', '2，4', '2.4毫米', '2.44'])(
    'reads %j as 2.4 mm',
    (text) => {
      expect(parseDepth(text, 'mm')).toEqual({ value: 2.4 });
    },
  );

  it.each(['3', '3/32', '3 / 32', '3/32"', '3/32”', '3/32″', '3/32 in', '3/32nds', '3 32nds'])(
    'reads %j in 32nds as 2.4 mm',
    (text) => {
      expect(parseDepth(text, '32nds')).toEqual({ value: 2.4 });
    },
  );

  it.each([
    ['0', 0],
    ['.5', 0.5],
    ['5.', 5],
    ['20', 20],
  ])('reads %j as %d mm', (text, value) => {
    expect(parseDepth(text, 'mm')).toEqual({ value });
  });

  it.each([
    ['', 'mm', 'depthRequired'],
    ['20.1', 'mm', 'depthOutOfRange'],
    ['26', '32nds', 'depthOutOfRange'],
    ['-1', 'mm', 'depthNotNumber'],
    ['2.4.1', 'mm', 'depthNotNumber'],
    ['1 6', 'mm', 'depthNotNumber'],
    ['1/2', '32nds', 'depthNotNumber'],
  ])('rejects %j in %s with %s', (text, unit, issue) => {
    expect(parseDepth(text, unit)).toEqual({ issue });
  });

  it.each([
    ['4 1/2', '32nds', 3.6],
    ['4½', '32nds', 3.6],
    ['4 1/2 /32', '32nds', 3.6],
    ['5/32', 'mm', 4],
    ['4 mm', '32nds', 4],
  ])('reads %j in %s as %d mm', (text, unit, value) => {
    expect(parseDepth(text, unit)).toEqual({ value });
  });

  it('stores a depth in 32nds so that it displays as typed', () => {
    assertProperty(
      fc.property(fc.integer({ min: 0, max: 50 }), (halves) => {
        const { value } = parseDepth(String(halves / 2), '32nds');
        return convertDepth(value, '32nds') === halves / 2;
      }),
    );
  });
});

describe('formatDepthInput', () => {
  it.each(['mm', '32nds'])('returns text in %s that reads as the same depth', (unit) => {
    for (let tenths = 0; tenths <= 200; tenths++) {
      expect(parseDepth(formatDepthInput(tenths / 10, unit), unit)).toEqual({ value: tenths / 10 });
    }
  });
});

describe('convertDepthInput', () => {
  it.each([
    ['2,4', '3'],
    ['1.5', '1.9'],
    ['', ''],
    ['deep', 'deep'],
  ])('converts %j from mm to 32nds as %j', (text, expected) => {
    expect(convertDepthInput(text, 'mm', '32nds')).toBe(expected);
  });
});

describe('parseCoinDiameter', () => {
  it('keeps hundredths of a millimeter', () => {
    expect(parseCoinDiameter('24,26 mm')).toEqual({ value: 24.26 });
  });

  it.each(['', '2.4', '41', 'big'])('rejects %j', (text) => {
    expect(parseCoinDiameter(text)).toEqual({ issue: 'coinDiameterOutOfRange' });
  });
});

describe('parseVin', () => {
  it.each([
    '1HGCM82633A004352',
    '1hgcm 82633 a004352',
    '1HG-CM826-33A004352',
    '1HG–CM826–33A004352',
    '１ＨＧCM82633A004352',
    'VIN: 1HGCM82633A004352',
    '\u200b1HGCM82633A004352\n',
  ])('normalizes %j', (text) => {
    expect(parseVin(text)).toEqual({ value: '1HGCM82633A004352' });
  });

  it('accepts a wrong check digit', () => {
    expect(parseVin('1HGCM82693A004352')).toEqual({ value: '1HGCM82693A004352' });
  });

  it.each([
    ['1HGCM82633A00435', 'vinLength'],
    ['1HGCM82633A0043521', 'vinLength'],
    ['1HGCM82633Ao04352', 'vinForbiddenLetter'],
    ['IHGCM82633A004352', 'vinForbiddenLetter'],
    ['1HGCM82633AQ04352', 'vinForbiddenLetter'],
    ['1HGCM82633A00435/', 'vinInvalidCharacter'],
  ])('rejects %j with %s', (text, issue) => {
    expect(parseVin(text)).toEqual({ issue });
  });
});

describe('parseYear', () => {
  const nextYear = new Date().getFullYear() + 1;

  it.each([
    ['', null],
    ['1950', 1950],
    [`${nextYear}`, nextYear],
    ['２０１６', 2016],
    ['2016年', 2016],
    ['2016款', 2016],
  ])('reads %j as %s', (text, value) => {
    expect(parseYear(text)).toEqual({ value });
  });

  it.each(['1949', `${nextYear + 1}`, '16', '2016.5', 'new'])('rejects %j', (text) => {
    expect(parseYear(text)).toEqual({ issue: 'yearOutOfRange' });
  });
});

describe('parseName', () => {
  it('collapses whitespace', () => {
    expect(parseName('  Blue \n hatch ')).toEqual({ value: 'Blue hatch' });
  });

  it.each(['\u200b', '\u200d', ' \u2060\u3164'])(
    'reads the invisible text %j as no name',
    (text) => {
      expect(parseName(text)).toEqual({ value: null });
    },
  );

  it('counts an emoji as one character', () => {
    expect(parseName('🚗'.repeat(40))).toEqual({ value: '🚗'.repeat(40) });
  });

  it('rejects 41 characters', () => {
    expect(parseName('a'.repeat(41))).toEqual({ issue: 'nameTooLong' });
  });
});

describe('parseNote', () => {
  it('keeps line breaks and markup', () => {
    expect(parseNote(' <b>Cold</b>\nstart ')).toEqual({ value: '<b>Cold</b>\nstart' });
  });

  it('reads blank text as no note', () => {
    expect(parseNote(' \n')).toEqual({ value: null });
  });

  it('rejects 2,001 characters', () => {
    expect(parseNote('a'.repeat(2001))).toEqual({ issue: 'noteTooLong' });
  });
});
