import type { DraftInput } from './draftTask';

const ELLIPSIS = /…|\.{3}/;
/** A shorter passage occurs in any document by chance. */
const MIN_PASSAGE_LENGTH = 6;

/**
 * Keeps only words and numbers, since a model does not copy table bars, bullets or spacing faithfully.
 * Each number is delimited, so that "5 m" is not found in "2.5 m" or "15 m".
 */
function normalisePassage(text: string): string {
  const tokens =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\d+(?:[.,]\d+)*|[\p{L}\p{M}]+/gu) ?? [];
  return tokens.map((token) => (/^\d/.test(token) ? `<${token}>` : token)).join('');
}

/** Returns the offset of the first fragment if all occur in order, or -1. */
function findFragments(text: string, fragments: string[]): number {
  let offset = 0;
  for (const fragment of fragments) {
    const index = text.indexOf(fragment, offset);
    if (index < 0) return -1;
    offset = index + fragment.length;
  }
  return text.indexOf(fragments[0] ?? '');
}

/**
 * Returns a function that gives the page on which a passage starts, or null if it is not in `pages`.
 * The claimed page is preferred, because a SWMS repeats its controls.
 */
export function createPassageLocator(pages: DraftInput['pages']) {
  const texts = pages.map((page) => normalisePassage(page.text));

  return (passage: string, claimedPageNumber: number): number | null => {
    const fragments = passage.split(ELLIPSIS).map(normalisePassage).filter(Boolean);
    if (fragments.join('').length < MIN_PASSAGE_LENGTH) return null;

    const pageNumbers = pages
      .filter((_, index) => {
        const text = texts[index] ?? '';
        const offset = findFragments(text + (texts[index + 1] ?? ''), fragments);
        return offset >= 0 && offset < text.length;
      })
      .map((page) => page.pageNumber);
    return pageNumbers.includes(claimedPageNumber) ? claimedPageNumber : (pageNumbers[0] ?? null);
  };
}
