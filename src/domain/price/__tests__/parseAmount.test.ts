import { parseAmount } from '../parseAmount';

describe('parseAmount', () => {
  it.each([
    ['14900', 'USD', 14_900],
    ['$14,900', 'USD', 14_900],
    ['14,900.50 usd', 'USD', 14_900.5],
    ['14.9k', 'USD', 14_900],
    ['250.', 'USD', 250],
    ['0', 'USD', 0],
    ['14.900', 'EUR', 14_900],
    ['14 900,50 €', 'EUR', 14_900.5],
    ['14.900,- €', 'EUR', 14_900],
    ['89,9', 'EUR', 89.9],
    ['CHF 14’900', 'CHF', 14_900],
    ['₹1,49,000', 'INR', 149_000],
    ['￥１４９００', 'CNY', 14_900],
    ['8.58万元', 'CNY', 85_800],
    ['8万5', 'CNY', 85_000],
    ['8万5千', 'CNY', 85_000],
    ['8.5w', 'CNY', 85_000],
    ['14900 KRW', 'KRW', 14_900],
    [' ', 'USD', null],
  ])('reads %j in %s as %d', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ value: expected });
  });

  it.each([
    ['cheap', 'amountNotNumber'],
    ['-250', 'amountNotNumber'],
    ['200-300', 'amountNotNumber'],
    ['.5', 'amountNotNumber'],
    ['14,9000', 'amountAmbiguous'],
    ['0.500', 'amountAmbiguous'],
    ['14,900,50', 'amountAmbiguous'],
    ['1,500k', 'amountAmbiguous'],
    ['€14,900', 'unitMismatch'],
    ['999999999999', 'amountOutOfRange'],
  ])('refuses %j in USD with %s', (text, issue) => {
    expect(parseAmount(text, 'USD')).toEqual({ issue });
  });
});
