import { expect, it } from 'vitest';
import { createPassageLocator } from './locatePassage';

const locatePassage = createPassageLocator([
  {
    pageNumber: 1,
    text: '| Open edge | C | 4 | Stay 2.5 m back. • Wear a harness. |\nCheck the anchor point',
  },
  { pageNumber: 3, text: 'before each use.\nWear a harness.\n必须佩戴安全帽' },
]);

it.each([
  ['across cells and bullets', 'stay 2.5m back, wear a harness', 1],
  ['with an omission', 'Open edge … Wear a harness.', 1],
  ['across a page break', 'Check the anchor point before each use', 1],
  ['in Chinese', '必须佩戴安全帽', 3],
])('finds a passage %s', (_, passage, pageNumber) => {
  expect(locatePassage(passage, 9)).toBe(pageNumber);
});

it('prefers the claimed page for a repeated passage', () => {
  expect(locatePassage('Wear a harness.', 3)).toBe(3);
});

it.each([
  ['an invented passage', 'Wear a helmet.'],
  ['a part of a number', '5 m back. Wear a harness'],
  ['fragments out of order', 'Stay 2.5 m back … Open edge'],
  ['only punctuation', '…'],
])('does not find %s', (_, passage) => {
  expect(locatePassage(passage, 1)).toBeNull();
});
