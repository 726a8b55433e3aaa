export const COIN_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CNY'] as const;
export type CoinCurrency = (typeof COIN_CURRENCIES)[number];

/**
 * Common round coins. The first of a currency is its default, and is of one metal: the inner ring
 * of a two-metal coin resembles a rim.
 */
export const COINS = [
  { id: 'usQuarter', currency: 'USD', diameterMm: 24.26 },
  { id: 'usNickel', currency: 'USD', diameterMm: 21.21 },
  { id: 'usPenny', currency: 'USD', diameterMm: 19.05 },
  { id: 'euro50Cent', currency: 'EUR', diameterMm: 24.25 },
  { id: 'euro5Cent', currency: 'EUR', diameterMm: 21.25 },
  { id: 'euro1', currency: 'EUR', diameterMm: 23.25 },
  { id: 'euro2', currency: 'EUR', diameterMm: 25.75 },
  { id: 'gb10Pence', currency: 'GBP', diameterMm: 24.5 },
  { id: 'gb2Pence', currency: 'GBP', diameterMm: 25.9 },
  { id: 'gb1Penny', currency: 'GBP', diameterMm: 20.3 },
  { id: 'caQuarter', currency: 'CAD', diameterMm: 23.88 },
  { id: 'caNickel', currency: 'CAD', diameterMm: 21.2 },
  { id: 'caToonie', currency: 'CAD', diameterMm: 28 },
  { id: 'au1Dollar', currency: 'AUD', diameterMm: 25 },
  { id: 'au2Dollar', currency: 'AUD', diameterMm: 20.5 },
  { id: 'au20Cent', currency: 'AUD', diameterMm: 28.65 },
  { id: 'au10Cent', currency: 'AUD', diameterMm: 23.6 },
  { id: 'cn1Yuan', currency: 'CNY', diameterMm: 22.25 },
  { id: 'cn1YuanLarge', currency: 'CNY', diameterMm: 25 },
  { id: 'cn5Jiao', currency: 'CNY', diameterMm: 20.5 },
] as const satisfies { id: string; currency: CoinCurrency; diameterMm: number }[];

/** One of `COINS`, or a coin whose diameter the user typed. */
export type Coin = (typeof COINS)[number] | { id: null; currency: null; diameterMm: number };

const REGIONS_BY_CURRENCY: Record<CoinCurrency, string[]> = {
  USD: ['US', 'PR', 'GU', 'VI', 'EC', 'SV', 'PA'],
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA'.split(' '),
  GBP: ['GB', 'GG', 'IM', 'JE'],
  CAD: ['CA'],
  AUD: ['AU'],
  CNY: ['CN'],
};

export function getCoinCurrency(regionCode: string | null): CoinCurrency | null {
  const includesRegion = (currency: CoinCurrency) =>
    REGIONS_BY_CURRENCY[currency].some((code) => code === regionCode);
  return COIN_CURRENCIES.find(includesRegion) ?? null;
}

export function createCustomCoin(diameterMm: number): Coin {
  return { id: null, currency: null, diameterMm };
}

/** Returns the coin last used, else the default of `currency`; null when the user must choose. */
export function getInitialCoin(
  currency: CoinCurrency | null,
  lastDiameterMm: number | null,
): Coin | null {
  const localCoins = COINS.filter((coin) => coin.currency === currency);
  if (lastDiameterMm === null) return localCoins.at(0) ?? null;
  const coin = [...localCoins, ...COINS].find(({ diameterMm }) => diameterMm === lastDiameterMm);
  return coin ?? createCustomCoin(lastDiameterMm);
}
