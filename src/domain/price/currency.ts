/** The currencies on offer besides the device's, with the signs and words that people type. */
export const CURRENCY_SIGNS = {
  USD: ['$', 'US$', '美元'],
  EUR: ['€', 'EURO', 'EUROS', '欧元'],
  GBP: ['£', '英镑'],
  CNY: ['¥', 'CN¥', 'RMB', '元', '块'],
  AUD: ['$', 'A$', 'AU$', '澳元'],
  CAD: ['$', 'C$', 'CA$', '加元'],
  NZD: ['$', 'NZ$'],
  CHF: ['FR', 'FR.'],
  HKD: ['$', 'HK$', '港元', '港币'],
  TWD: ['$', 'NT$', '元'],
  SGD: ['$', 'S$'],
  MYR: ['RM'],
  JPY: ['¥', '円', '日元'],
  INR: ['₹', 'RS', 'RS.'],
  ZAR: ['R'],
} as const;
export type ListedCurrency = keyof typeof CURRENCY_SIGNS;

export function isListedCurrency(currency: string): currency is ListedCurrency {
  return Object.keys(CURRENCY_SIGNS).includes(currency);
}

/** Returns the ISO 4217 code of `currency` and its signs, in upper case. */
export function listCurrencyMarkers(currency: string): string[] {
  return [currency, ...(isListedCurrency(currency) ? CURRENCY_SIGNS[currency] : [])];
}
