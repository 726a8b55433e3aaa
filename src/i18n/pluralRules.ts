import getPluralRules, { type Category, type Selector } from 'intl-pluralrules/factory';

/** The cardinal rules of the app's languages. The package's own polyfill bundles those of 200. */
const RULES_BY_LOCALE: Partial<Record<string, { select: Selector; categories: Category[] }>> = {
  en: {
    select: (count) => (String(count) === '1' ? 'one' : 'other'),
    categories: ['one', 'other'],
  },
  zh: { select: () => 'other', categories: ['other'] },
};

export const PluralRules = getPluralRules(
  // The package declares an instance, but calls the constructor.
  Intl.NumberFormat as unknown as Intl.NumberFormat,
  (locale) => RULES_BY_LOCALE[locale]?.select,
  (locale) => RULES_BY_LOCALE[locale]?.categories,
  () => () => 'other',
);
