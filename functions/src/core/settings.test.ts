import { expect, it } from 'vitest';
import { parseSettings } from './settings';

it('names a missing setting', () => {
  expect(() => parseSettings({})).toThrow('PUBLIC_ORIGIN');
});

it('names SIGNING_PUBLIC_KEYS when it is left empty', () => {
  expect(() => parseSettings({ SIGNING_PUBLIC_KEYS: '' })).toThrow('SIGNING_PUBLIC_KEYS');
});
