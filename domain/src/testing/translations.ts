/** The languages besides English that have interface, mail and poster strings. */
export const TRANSLATED_LANGUAGES = [
  'zh-Hans',
  'vi',
  'ar',
  'pa',
  'es',
  'zh-Hant',
  'ko',
  'pt',
  'hi',
  'fil',
  'ne',
];

type StringsByKey = Record<string, string>;

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** These Arabic forms spell the number as a word, so they may omit `{{count}}`. */
const ARABIC_SPELLED_COUNT_PATTERN = /_(one|two)$/;

/** Returns the strings of a locale by their dotted i18next key. */
export function flattenStrings(strings: object, prefix = ''): StringsByKey {
  return Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]: [string, string | object]) =>
      typeof value === 'string'
        ? [[`${prefix}${key}`, value]]
        : Object.entries(flattenStrings(value, `${prefix}${key}.`)),
    ),
  );
}

/** Returns the sorted keys of `english`, with each plural key in every CLDR form of `language`. */
export function listExpectedKeys(english: StringsByKey, language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(english).flatMap((key) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

function formatPlaceholders(text: string, ignoredPlaceholder?: string): string {
  const placeholders = [...(text.match(/{{.*?}}/g) ?? [])];
  return placeholders
    .filter((placeholder) => placeholder !== ignoredPlaceholder)
    .sort()
    .join();
}

/** Returns the keys of `translation` whose placeholders differ from those in `english`. */
export function listPlaceholderMismatches(
  english: StringsByKey,
  translation: StringsByKey,
  language: string,
): string[] {
  return Object.entries(translation)
    .filter(([key, text]) => {
      const englishText = english[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '';
      const ignoredPlaceholder =
        language === 'ar' && ARABIC_SPELLED_COUNT_PATTERN.test(key) ? '{{count}}' : undefined;
      return (
        formatPlaceholders(text, ignoredPlaceholder) !== formatPlaceholders(englishText, ignoredPlaceholder)
      );
    })
    .map(([key]) => key);
}
