import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { english } from './en/resources';
import { PluralRules } from './pluralRules';
import { simplifiedChinese } from './zh-Hans/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// Hermes has no Intl.PluralRules, which i18next needs from its first call.
if (!Intl.PluralRules) Object.assign(Intl, { PluralRules });

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: english }, 'zh-Hans': { translation: simplifiedChinese } },
  lng: 'en',
  initAsync: false,
  // React and the PDF templates escape their own text.
  interpolation: { escapeValue: false },
});
