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

/** The interface's strings by language code, in the order that the language list shows. */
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
