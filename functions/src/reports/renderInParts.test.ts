import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { readAssetText } from '../pages/pageAssets';
import { renderInParts } from './renderInParts';

const rowTexts = Array.from({ length: 1100 }, (_, index) => `Row${index}`);
const pdf = await renderInParts(
  {
    title: 'Report',
    organisationName: 'Southbank',
    abn: null,
    createdAt: '11 Jan 2027',
    logoSvg: readAssetText('pages/logo.svg'),
    figures: [['Completions', '1,100']],
    scopeLines: [['Site', 'All sites']],
    columns: [{ label: 'Worker', width: 1 }],
    checkpoint: null,
    notes: ['Closing note'],
  },
  rowTexts.map((text) => [text]),
);
const { text: pages } = await extractText(new Uint8Array(pdf));
const rowsByPage = pages.map((page) => page.match(/Row\d+/g) ?? []);

function listPageNumbersWith(text: string): number[] {
  return pages.flatMap((page, index) => (page.includes(text) ? [index + 1] : []));
}

it('prints every row once, in order', () => {
  expect(rowsByPage.flat()).toEqual(rowTexts);
});

it('fills every page between the first and the last', () => {
  expect(new Set(rowsByPage.slice(1, -1).map((rows) => rows.length)).size).toBe(1);
});

it('numbers the pages across the parts', () => {
  expect(pages.map((page) => /Page \d+ of \d+/.exec(page)?.[0])).toEqual(
    pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
  );
});

it('prints the summary on the first page only', () => {
  expect(listPageNumbersWith('All sites')).toEqual([1]);
});

it('prints the notes on the last page only', () => {
  expect(listPageNumbersWith('Closing note')).toEqual([pages.length]);
});
