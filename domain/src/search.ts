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

/** Sorts a copy by folded text. Suits long lists, because on Hermes each collator comparison is a native call. */
export function sortByText<Item>(items: readonly Item[], getText: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: foldText(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
