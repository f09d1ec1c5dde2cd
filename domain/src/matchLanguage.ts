import { LANGUAGES } from './languages';

const CODES_BY_ALIAS: Record<string, string> = { tl: 'fil', in: 'id', iw: 'he' };

/** Returns the language code for a phone's or a browser's BCP 47 tag, or `en` when the app has no such language. */
export function matchLanguage(languageTag: string): string {
  const [subtag = ''] = languageTag.split('-');
  if (subtag === 'zh' || subtag === 'yue') {
    const isTraditional = !languageTag.includes('-Hans') && /-(Hant|TW|HK|MO)\b/.test(languageTag);
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  const code = CODES_BY_ALIAS[subtag] ?? subtag;
  return LANGUAGES.some((language) => language.code === code) ? code : 'en';
}
