import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALES } from '../locales';
import type en from '../locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(LOCALES).map(([code, translation]) => [code, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
});

/** Returns the language of the interface for a person who prefers `language`. */
export function resolveInterfaceLanguage(language: string): string {
  return language in LOCALES ? language : 'en';
}
