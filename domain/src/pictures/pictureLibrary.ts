import { createSearchMatcher } from '../search';
import { pictureCatalog, type PictureTint } from './pictureCatalog';

export type PictureId = keyof typeof pictureCatalog;

export interface LibraryPicture {
  id: PictureId;
  label: string;
  tint: PictureTint;
  keywords: string[];
}

export const DEFAULT_PICTURE_ID: PictureId = 'clipboard';

export const PICTURE_IDS = Object.keys(pictureCatalog) as PictureId[];

export const PICTURES = PICTURE_IDS.map(getPicture);

export function isPictureId(value: string): value is PictureId {
  return Object.hasOwn(pictureCatalog, value);
}

/** Falls back to the default picture, because a record can hold an id from a newer release. */
export function getPicture(pictureId: string | null): LibraryPicture {
  const id = pictureId !== null && isPictureId(pictureId) ? pictureId : DEFAULT_PICTURE_ID;
  const [label, tint, keywords] = pictureCatalog[id];
  return { id, label, tint, keywords: keywords.split(', ') };
}

export function searchPictures(query: string): LibraryPicture[] {
  const isMatch = createSearchMatcher(query);
  return PICTURES.filter(({ label, keywords }) => isMatch([label, ...keywords].join(' ')));
}

const KEYWORD_SUFFIXES = ['', 's', 'es', 'ed', 'ing'];

/**
 * Returns the picture whose keywords best match English `text`, or null if none occurs in it.
 * A phrase scores one point a word; ties go to the keyword that occurs first.
 */
export function suggestPictureId(text: string): PictureId | null {
  const paddedText = ` ${text.toLowerCase().replace(/[^a-z0-9]+/g, ' ')} `;

  const candidates = PICTURES.flatMap(({ id, keywords }) => {
    const matches = keywords
      .map((keyword) => ({ keyword, index: findKeywordIndex(paddedText, keyword) }))
      .filter(({ index }) => index >= 0);
    if (matches.length === 0) return [];
    const score = matches.flatMap(({ keyword }) => keyword.split(' ')).length;
    return [{ id, score, firstIndex: Math.min(...matches.map(({ index }) => index)) }];
  });

  candidates.sort((left, right) => right.score - left.score || left.firstIndex - right.firstIndex);
  return candidates[0]?.id ?? null;
}

function findKeywordIndex(paddedText: string, keyword: string): number {
  return (
    KEYWORD_SUFFIXES.map((suffix) => paddedText.indexOf(` ${keyword}${suffix} `)).find(
      (index) => index >= 0,
    ) ?? -1
  );
}
