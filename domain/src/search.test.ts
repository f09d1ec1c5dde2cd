import { describe, expect, it } from 'vitest';
import { sortByText } from './search';

describe('sortByText', () => {
  it('ignores case and accents', () => {
    expect(sortByText(['Zoe', 'Émile', 'Đức', 'ana'], (name) => name)).toEqual([
      'ana',
      'Đức',
      'Émile',
      'Zoe',
    ]);
  });
});
