import ar from './ar.json';
import { en } from './en';
import es from './es.json';
import hi from './hi.json';
import ko from './ko.json';
import pa from './pa.json';
import pt from './pt.json';
import vi from './vi.json';
import zhHans from './zh-Hans.json';

/** The interface's strings by language code, in the order that the language list shows. */
export const LOCALES: Record<string, object> = { en, 'zh-Hans': zhHans, vi, ar, pa, es, ko, pt, hi };
