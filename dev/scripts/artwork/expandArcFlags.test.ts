import { expect, it } from 'vitest';
import { expandArcFlags } from './expandArcFlags';

it('separates packed flags and repeats the command for each arc', () => {
  expect(expandArcFlags('<path d="M0 0a.5.5 0 011-1 2 2 0 10.5.5z"/>')).toBe(
    '<path d="M0 0a.5 .5 0 0 1 1 -1a2 2 0 1 0 .5 .5z"/>',
  );
});
