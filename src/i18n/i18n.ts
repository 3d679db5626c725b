import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    keySeparator: false;
  }
}

export type Translate = TFunction;

export const i18n = createInstance();

// With bundled texts and `initAsync` off, this is done when it returns.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, it: { translation: it }, de: { translation: de } },
  lng: 'en',
  initAsync: false,
  keySeparator: false,
  // React escapes what it shows, and the report escapes what it writes.
  interpolation: { escapeValue: false },
});
