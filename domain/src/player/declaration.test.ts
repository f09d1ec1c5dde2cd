import { expect, it } from 'vitest';
import { formatDeclaration, getDeclarationLines } from './declaration';

it('puts the English after the first language that has a translation', () => {
  expect(formatDeclaration(getDeclarationLines(['en', 'es', 'vi']))).toBe(
    'Entendí esta capacitación inicial / I understood this induction',
  );
});

it('has only the English when no language has a translation', () => {
  expect(getDeclarationLines(['tvl', 'en'])).toEqual([
    { text: 'I understood this induction', language: 'en' },
  ]);
});
