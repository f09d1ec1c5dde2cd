import {
  flattenStrings,
  listExpectedKeys,
  listPlaceholderMismatches,
  TRANSLATED_LANGUAGES,
} from '@lanyard/domain/testing/translations';
import { describe, expect, it } from 'vitest';
import { getTranslator, LOCALES, resolveLanguage } from './translate';

const english = flattenStrings(LOCALES.en);

describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
  const translation = flattenStrings(LOCALES[language]);

  it('has exactly the English keys, in every plural form', () => {
    expect(Object.keys(translation).sort()).toEqual(listExpectedKeys(english, language));
  });

  it('keeps the placeholders', () => {
    expect(listPlaceholderMismatches(english, translation, language)).toEqual([]);
  });

  it('resolves to its own file', () => {
    expect(getTranslator(resolveLanguage(language))('poster.title')).toBe(translation['poster.title']);
  });
});

it('resolves a language without a file to English', () => {
  expect(resolveLanguage('sm')).toBe('en');
});
