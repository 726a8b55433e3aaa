import { formatDotCode, parseDotCode } from '../dotCode';

const NOW = new Date(2027, 0, 10).getTime();

describe('parseDotCode', () => {
  it.each([
    '2319',
    '23/19',
    '23 19',
    '２３１９',
    'DOT U2LL LMLR 2319',
    'dotu2lllml42319',
    '(2319)',
  ])('reads %j as week 23 of 2019', (text) => {
    expect(parseDotCode(text, NOW)).toEqual({
      value: { manufactureWeek: 23, manufactureYear: 2019 },
    });
  });

  it('reads blank text as no date', () => {
    expect(parseDotCode(' ', NOW)).toEqual({ value: null });
  });

  it.each([
    ['DOT U2LL LMLR', 'dotCodeWithoutDate'],
    ['DOT U2LL LMLR 239', 'dotCodeThreeDigits'],
    ['0019', 'dotWeekOutOfRange'],
    ['5419', 'dotWeekOutOfRange'],
    ['2327', 'dotDateInFuture'],
  ])('rejects %j with %s', (text, issue) => {
    expect(parseDotCode(text, NOW)).toEqual({ issue });
  });
});

describe('formatDotCode', () => {
  it('keeps leading zeros', () => {
    expect(formatDotCode({ manufactureWeek: 3, manufactureYear: 2009 })).toBe('0309');
  });
});
