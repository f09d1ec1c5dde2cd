import { createInstance } from 'i18next';
import ar from './ar.json';
import en from './en.json';
import es from './es.json';
import fil from './fil.json';
import hi from './hi.json';
import ko from './ko.json';
import ne from './ne.json';
import pa from './pa.json';
import pt from './pt.json';
import vi from './vi.json';
import zhHans from './zh-Hans.json';
import zhHant from './zh-Hant.json';

/** Mail, poster and landing page strings by language code. */
export const LOCALES: Record<string, object> = {
  en,
  'zh-Hans': zhHans,
  vi,
  ar,
  pa,
  es,
  'zh-Hant': zhHant,
  ko,
  pt,
  hi,
  fil,
  ne,
};

const i18n = createInstance();
// The HTML and PDF renderers escape text themselves.
void i18n.init({
  resources: Object.fromEntries(
    Object.entries(LOCALES).map(([code, translation]) => [code, { translation }]),
  ),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Returns the translator for `LOCALES`. A language without a file gets English. */
export function getTranslator(language: string): (key: string, values?: Record<string, string>) => string {
  return (key, values) => i18n.t(key, { lng: language, replace: values });
}

/** Returns the language that `getTranslator(language)` writes in. */
export function resolveLanguage(language: string): string {
  return i18n.hasResourceBundle(language, 'translation') ? language : 'en';
}
