import { getCoinCurrency, getInitialCoin } from '../coins';

describe('getInitialCoin', () => {
  it.each([
    ['US', 'usQuarter'],
    ['DE', 'euro50Cent'],
    ['GB', 'gb10Pence'],
    ['CA', 'caQuarter'],
    ['AU', 'au1Dollar'],
    ['CN', 'cn1Yuan'],
  ])('starts the region %s with %s', (regionCode, id) => {
    expect(getInitialCoin(getCoinCurrency(regionCode), null)).toMatchObject({ id });
  });

  it('guesses no coin in a region without listed coins', () => {
    expect(getInitialCoin(getCoinCurrency('JP'), null)).toBeNull();
  });

  it('prefers the local one of two coins with the last diameter', () => {
    expect(getInitialCoin('CNY', 25)).toMatchObject({ id: 'cn1YuanLarge' });
  });

  it('keeps a typed diameter', () => {
    expect(getInitialCoin('USD', 22.6)).toMatchObject({ id: null, diameterMm: 22.6 });
  });
});
