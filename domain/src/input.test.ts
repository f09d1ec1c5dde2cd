import { describe, expect, it } from 'vitest';
import { emailSchema, nameSchema } from './fields';
import { parseAppLink } from './links';
import { createSearchMatcher } from './search';
import { normaliseCode } from './siteCode';

describe('typed values', () => {
  it('cleans an email address', () => {
    expect(emailSchema.parse(' Name@Example.COM ')).toBe('name@example.com');
  });

  it.each(['k7m 4xp', 'K7M-4XP', 'Ｋ７Ｍ４ＸＰ', '\u200Ek7m4xp\n'])('cleans the site code %j', (text) => {
    expect(normaliseCode(text)).toBe('K7M4XP');
  });

  it('composes the accents of a name and collapses its spaces', () => {
    expect(nameSchema.parse('  Minh \n Nguye\u0302\u0303n ')).toBe('Minh Nguyễn');
  });

  it('refuses a name of only white space', () => {
    expect(nameSchema.safeParse(' \u200B ').error.issues[0].message).toBe('validation.nameRequired');
  });

  it('finds a name without its accents, in any word order', () => {
    expect(createSearchMatcher('nguyen duc')('Đức Nguyễn')).toBe(true);
  });
});

describe('parseAppLink', () => {
  const prefixes = ['https://lanyard.example/', 'lanyard://'];

  it.each([
    ['https://lanyard.example/sign-in#a-B_1', { type: 'signIn', token: 'a-B_1' }],
    ['https://lanyard.example/sign-in?utm=mail#abc', { type: 'signIn', token: 'abc' }],
    ['lanyard://join/K7M4XP', { type: 'join', code: 'K7M4XP' }],
    ['https://lanyard.example/verify/abc/', { type: 'verify', token: 'abc' }],
    ['https://lanyard.example.other.example/join/K7M4XP', null],
    ['https://lanyard.example/privacy', null],
  ])('reads %s', (url, expectedLink) => {
    expect(parseAppLink(url, prefixes)).toEqual(expectedLink);
  });
});
