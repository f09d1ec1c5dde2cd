import { describe, expect, it } from 'vitest';
import { abnSchema, formatAbn } from './abn';

function getErrorKeys(text: string) {
  return abnSchema.safeParse(text).error?.issues.map(({ message }) => message);
}

describe('abnSchema', () => {
  it.each([
    '51824753556',
    ' 51 824 753 556 ',
    '51-824-753-556',
    'ABN: 51\u00A0824\u00A0753\u00A0556',
    '５１８２４７５３５５６',
  ])('reads %j as eleven digits', (text) => {
    expect(abnSchema.parse(text)).toBe('51824753556');
  });

  it.each(['', '  ', null, undefined])('reads %j as no ABN', (text) => {
    expect(abnSchema.parse(text)).toBeNull();
  });

  it('rejects two swapped digits', () => {
    expect(getErrorKeys('51 824 753 565')).toEqual(['organisation.validation.abnChecksum']);
  });

  it('rejects a nine-digit company number', () => {
    expect(getErrorKeys('824 753 556')).toEqual(['organisation.validation.abnLength']);
  });
});

it('formats an ABN in the groups of the register', () => {
  expect(formatAbn('51824753556')).toBe('51 824 753 556');
});
