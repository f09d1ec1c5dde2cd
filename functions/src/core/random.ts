import { CODE_ALPHABET } from '@lanyard/domain/siteCode';
import { randomBytes, randomInt } from 'node:crypto';

/** Returns 96 random bits as hex. It has no `_`, which separates the parts of a composite id. */
export function createId(): string {
  return randomBytes(12).toString('hex');
}

/** Returns 192 random bits as base64url. */
export function createToken(): string {
  return randomBytes(24).toString('base64url');
}

export function createCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}
