import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // A choice that only a later release has words for reads as it is stored.
  parseMissingKeyHandler: (key, fallback) => fallback ?? key.replace(/^.*\./, '').replace(/^null$/, '–'),
  // React shows strings as text; documents escape what they embed.
  interpolation: { escapeValue: false },
});

/** For code outside components. */
export const t = i18n.t;
