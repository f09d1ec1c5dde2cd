/** Two Arabic letters would join into a word, and two CJK characters would read as one. */
const SINGLE_INITIAL_PATTERN = /^[\u0600-\u06FF\u2E80-\uD7FF]/;

/** Returns the first letters of the first and last words; one for a single word, or an Arabic or CJK name. */
export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  const [firstLetter = '', ...otherLetters] = letters;
  if (SINGLE_INITIAL_PATTERN.test(firstLetter)) return firstLetter;
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}
