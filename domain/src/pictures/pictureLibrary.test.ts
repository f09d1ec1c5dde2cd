import { describe, expect, it } from 'vitest';
import { getPicture, searchPictures, suggestPictureId } from './pictureLibrary';

describe('getPicture', () => {
  it.each([null, 'added-in-a-later-release', 'constructor'])('returns the default picture for %s', (id) => {
    expect(getPicture(id).id).toBe('clipboard');
  });
});

describe('searchPictures', () => {
  it('matches a keyword regardless of case and surrounding spaces', () => {
    expect(searchPictures(' Steel CAP ').map(({ id }) => id)).toEqual(['safety-boots']);
  });
});

describe('suggestPictureId', () => {
  it.each([
    ['Working at heights', 'ladder'],
    ['Wear your hi-vis', 'safety-vest'],
    ['Stay clear of forklifts', 'forklift'],
    ['In a fire, go to the assembly point', 'assembly-point'],
  ])('maps "%s" to %s', (text, expectedId) => {
    expect(suggestPictureId(text)).toBe(expectedId);
  });

  it('ignores a keyword inside another word', () => {
    expect(suggestPictureId('Every year in Spain')).toBeNull();
  });
});
