import {
  flattenStrings,
  listExpectedKeys,
  listPlaceholderMismatches,
  TRANSLATED_LANGUAGES,
} from '@lanyard/domain/testing/translations';
import { i18n } from '../i18n/i18n';
import { LOCALES } from './index';

/** The prefixes of the keys that a worker's screens use. Every other key falls back to English. */
const WORKER_KEY_PREFIXES = [
  'auth.',
  'common.',
  'errors.',
  'onboarding.',
  'passport.',
  'player.',
  'profile.',
  'records.signatureOf',
  'scan.',
  'tabs.MyTraining',
  'tabs.Passport',
  'tabs.Profile',
  'tabs.Scan',
  'time.',
  'training.',
  'validation.',
];

const english = Object.fromEntries(
  Object.entries(flattenStrings(LOCALES.en)).filter(([key]) =>
    WORKER_KEY_PREFIXES.some((prefix) => key.startsWith(prefix)),
  ),
);

describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
  const translation = flattenStrings(LOCALES[language]);

  it("has exactly the worker's keys, in every plural form", () => {
    expect(Object.keys(translation).sort()).toEqual(listExpectedKeys(english, language));
  });

  it('keeps the placeholders', () => {
    expect(listPlaceholderMismatches(english, translation, language)).toEqual([]);
  });

  it('resolves to its own file', () => {
    expect(i18n.t('onboarding.languageTitle', { lng: language })).toBe(
      translation['onboarding.languageTitle'],
    );
  });
});

it('selects the Arabic dual for a count of 2', () => {
  expect(i18n.t('training.card.steps', { lng: 'ar', count: 2 })).toBe('خطوتان');
});

it('falls back to English for an admin key', () => {
  expect(i18n.t('tabs.Dashboard', { lng: 'zh-Hant' })).toBe('Dashboard');
});
