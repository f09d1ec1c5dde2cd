/** Folds case and accents, so that "nguyen" finds "Nguyễn" and "duc" finds "Đức". */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('đ', 'd');
}

/** Returns a predicate that accepts a text containing every word of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const foldedText = foldText(text);
    return words.every((word) => foldedText.includes(word));
  };
}
