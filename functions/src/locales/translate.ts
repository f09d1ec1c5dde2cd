import { createInstance } from 'i18next';
import en from './en.json';

const i18n = createInstance();
// The HTML and PDF renderers escape text themselves.
void i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the translator for mail and poster text. A language without a file gets English. */
export function getTranslator(language: string): (key: string, values?: Record<string, string>) => string {
  return (key, values) => i18n.t(key, { lng: language, replace: values });
}

/** Returns the language that `getTranslator(language)` writes in. */
export function resolveLanguage(language: string): string {
  return i18n.hasResourceBundle(language, 'translation') ? language : 'en';
}
