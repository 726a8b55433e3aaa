import { getLocales } from 'expo-localization';

import type { DistanceUnit } from '@/domain/common/units';
import { getLanguageForLocale, type Language } from '@/domain/settings/settings';

export function getDeviceLanguage(): Language {
  return getLanguageForLocale(getLocales()[0].languageTag);
}

export function getDeviceDistanceUnit(): DistanceUnit {
  const { measurementSystem } = getLocales()[0];
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}
