/** Uppercase letters and digits without 0, O, 1 and I. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const SITE_CODE_LENGTH = 6;

/** Accepts any case, full-width characters, spacing and punctuation. */
export function normaliseCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase();
}

export function isSiteCode(code: string): boolean {
  return (
    code.length === SITE_CODE_LENGTH && [...code].every((character) => CODE_ALPHABET.includes(character))
  );
}
