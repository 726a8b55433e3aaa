import { getLocales } from 'expo-localization';

/** For a device whose locale has no region. */
const DEFAULT_CURRENCY = 'USD';

export function getDeviceCurrency(): string {
  return getLocales()[0].currencyCode ?? DEFAULT_CURRENCY;
}
