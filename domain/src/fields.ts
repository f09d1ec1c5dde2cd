import { z } from 'zod';
import { LIMITS } from './limits';

// A message in a schema that a form uses is a key of the app's locale files.

/** The version of every Firestore document format. */
export const SCHEMA_VERSION = 1;

/** Firestore reserves ids of the form `__x__`, so an id starts with a letter or digit. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** A UTC instant as `Date.prototype.toISOString` writes it, so that text order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** A BCP 47 language subtag with an optional script, such as `vi` or `zh-Hans`. */
export const languageCodeSchema = z.string().regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?$/);

/** `<orgId>/<mediaId>` */
export const mediaKeySchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}\/[A-Za-z0-9][\w-]{0,127}$/);

/** Half of a surrogate pair. UTF-8 cannot hold one, so text with it would not match its hash once stored. */
export const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Composes accents, drops lone surrogates, and replaces control characters, zero-width spaces and runs of white space. */
export function normaliseLine(text: string): string {
  return text
    .replace(LONE_SURROGATE_PATTERN, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

export const nameSchema = z
  .string()
  .overwrite(normaliseLine)
  .min(1, 'validation.nameRequired')
  .max(LIMITS.nameLength, 'validation.nameTooLong');

/** Two names with the same key are the same name. */
export function getNameKey(name: string): string {
  return name.toLowerCase();
}

export const emailSchema = z
  .string()
  .overwrite((text) => normaliseLine(text).toLowerCase())
  .max(254, 'validation.emailInvalid')
  .regex(z.regexes.email, 'validation.emailInvalid');

export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

/** The base of every stored document. A document holds its own id. */
export const documentSchema = z.object({ id: idSchema, schemaVersion: z.literal(SCHEMA_VERSION) });
