import { expect, it } from 'vitest';
import { parseEmailList } from './emailList';

it.each([
  ['commas', 'ana@example.com,bo@example.com'],
  ['semicolons', 'ana@example.com; bo@example.com;'],
  ['lines', 'ana@example.com\r\n\r\nbo@example.com\n'],
  ['spreadsheet rows', 'Ana Silva\tana@example.com\nBo Li\tbo@example.com'],
  ['a mail header', '"Silva, Ana" <ana@example.com>, Bo Li <bo@example.com>'],
  ['mailto links', 'Ana [mailto:ana@example.com] Bo (bo@example.com)'],
  ['a sentence', 'Please add ana@example.com and bo@example.com.'],
  ['a bulleted list', '•ana@example.com\n- bo@example.com'],
  ['quotes', "'ana@example.com' “bo@example.com”"],
  ['full-width punctuation', 'ana＠example.com，bo@example.com。'],
  ['mixed case with a repeat', ' Ana@Example.COM bo@example.com ana@example.com'],
])('reads addresses from %s', (_name, text) => {
  expect(parseEmailList(text)).toEqual({ emails: ['ana@example.com', 'bo@example.com'], invalidEntries: [] });
});

it('keeps an apostrophe inside an address', () => {
  expect(parseEmailList('sean.o’brien@example.com').emails).toEqual(["sean.o'brien@example.com"]);
});

it('reports an incomplete address', () => {
  expect(parseEmailList('ana@example.com bo@example')).toEqual({
    emails: ['ana@example.com'],
    invalidEntries: ['bo@example'],
  });
});
