import { expect, it } from 'vitest';
import { matchLanguage } from './matchLanguage';

it.each([
  ['vi-VN', 'vi'],
  ['zh-CN', 'zh-Hans'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['tl-PH', 'fil'],
  ['xx', 'en'],
])('matches "%s" to "%s"', (languageTag, expected) => {
  expect(matchLanguage(languageTag)).toBe(expected);
});
