import { describe, expect, it } from 'vitest';
import { extractNumbers, findChangedNumbers, findUnsupportedNumbers } from './numbers';

describe('extractNumbers', () => {
  it.each([
    ['Stay 1.5 m back', ['1.5']],
    ['Giữ khoảng cách 1,5 m', ['1.5']],
    ['2.0 m', ['2']],
    ['1,000 kg or 1.000 kg or 1 000 kg', ['1000']],
    ['0.125 mm', ['0.125']],
    ['Call 000', ['000']],
    ['ابق على بعد ٢٫٥ متر', ['2.5']],
    ['३ मीटर', ['3']],
    ['保持３米', ['3']],
  ])('reads %s', (text, expected) => {
    expect(extractNumbers(text)).toEqual(expected);
  });
});

describe('findUnsupportedNumbers', () => {
  it('returns a number that the reference lacks', () => {
    expect(findUnsupportedNumbers('Stay 3 m back', 'Keep 2 m from the edge')).toEqual(['3']);
  });

  it('accepts a number that the reference spells out', () => {
    expect(findUnsupportedNumbers('Keep 3 points of contact', 'Three points of contact')).toEqual([]);
  });
});

describe('findChangedNumbers', () => {
  it('returns both the dropped and the added number', () => {
    expect(findChangedNumbers('Lift up to 20 kg', 'Nâng tối đa 200 kg')).toEqual(['20', '200']);
  });

  it('does not confuse the emergency number with zero', () => {
    expect(findChangedNumbers('Call 000', 'Gọi 0')).toEqual(['000', '0']);
  });
});
