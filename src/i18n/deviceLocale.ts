import { getLocales } from 'expo-localization';

import type { DistanceUnit } from '@/domain/common/units';
import { getLanguageForLocale, type Language } from '@/domain/settings/settings';
import { getCoinCurrency, type CoinCurrency } from '@/domain/tire/coins';

export function getDeviceLanguage(): Language {
  return getLanguageForLocale(getLocales()[0].languageTag);
}

export function getDeviceDistanceUnit(): DistanceUnit {
  const { measurementSystem } = getLocales()[0];
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}

export function getDeviceCoinCurrency(): CoinCurrency | null {
  return getCoinCurrency(getLocales()[0].regionCode);
}
