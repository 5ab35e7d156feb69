// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Components use `useTranslation()`; code outside React, such as a background task, uses `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
