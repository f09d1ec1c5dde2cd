const CJK_PATTERN = /^[\u2E80-\uD7FF]/;

/** Returns the first letters of the first and last words; one letter for a single word or a CJK name. */
export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  if (CJK_PATTERN.test(firstLetter)) return firstLetter;
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}
