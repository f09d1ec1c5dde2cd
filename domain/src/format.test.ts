import { expect, it } from 'vitest';
import { formatDate } from './format';

it.each([
  ['en', '15 Jan 2027'],
  ['zh-Hans', '2027年1月15日'],
  ['ar', '15 يناير 2027'],
  ['ne', '15 जनवरी 2027'],
  ['pa', '15 ਜਨਵਰੀ 2027'],
])('writes a date in "%s" as "%s"', (language, expected) => {
  expect(formatDate('2027-01-15', language)).toBe(expected);
});

it('translates "Sept", which is longer than the other abbreviations', () => {
  expect(formatDate('2027-09-05', 'ne', 'short')).toBe('5 सेप्टेम्बर');
});

it('translates a weekday', () => {
  expect(formatDate('2027-01-17', 'pa', 'weekday')).toBe('ਐਤਵਾਰ');
});
