import { en } from './en';

/** The interface's strings by language code, in the order that the language list shows. */
export const LOCALES: Record<string, object> = { en };
