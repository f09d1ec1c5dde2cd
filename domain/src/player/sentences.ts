/**
 * A sentence ends at a line break, at a full-width stop, or at a stop and a space. A lower-case letter
 * after the stop marks an abbreviation, as in "e.g. gloves".
 */
const SENTENCE_END_PATTERN = /\n+|[。！？]+\s*|[.!?؟۔।።။។]+["'”’)]*\s+(?![\sa-z])/g;

/** Each sentence keeps its trailing white space, so the result joins back to `text`. */
export function splitSentences(text: string): string[] {
  const endIndexes = [...text.matchAll(SENTENCE_END_PATTERN)].map((match) => match.index + match[0].length);
  return [0, ...endIndexes]
    .map((startIndex, index) => text.slice(startIndex, endIndexes[index]))
    .filter((sentence) => sentence !== '');
}

/** Estimates which text a recording of `texts` has reached at `fraction` (0 to 1) of its duration. */
export function estimateSpokenIndex(texts: string[], fraction: number): number {
  let remainingLength = texts.join('').length * fraction;
  const index = texts.findIndex((text) => (remainingLength -= text.length) < 0);
  return index === -1 ? texts.length - 1 : index;
}
