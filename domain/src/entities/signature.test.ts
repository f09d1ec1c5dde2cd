import { describe, expect, it } from 'vitest';
import { getSignaturePath, isSignatureValid, type DrawnSignature } from './signature';

function draw(...strokes: number[][]): DrawnSignature {
  return { type: 'drawn', width: 320, height: 160, strokes: strokes.map((points) => ({ points })) };
}

describe('isSignatureValid', () => {
  it.each([
    ['an empty canvas', draw()],
    ['a dot', draw([50, 50])],
    ['two distant dots', draw([10, 10], [300, 150])],
    ['a scribble within one spot', draw([50, 50, 65, 50, 50, 52, 65, 54, 50, 56])],
  ])('rejects %s', (_name, signature) => {
    expect(isSignatureValid(signature)).toBe(false);
  });

  it('accepts a cross', () => {
    expect(isSignatureValid(draw([20, 20, 60, 60], [60, 20, 20, 60]))).toBe(true);
  });

  it.each(['伟', 'محمد', 'Nguyễn'])('accepts the typed name %s', (name) => {
    expect(isSignatureValid({ type: 'typed', name })).toBe(true);
  });

  it.each(['', '.', '123'])('rejects the typed name "%s"', (name) => {
    expect(isSignatureValid({ type: 'typed', name })).toBe(false);
  });
});

describe('getSignaturePath', () => {
  it('draws a stroke as a line and a dot as a line of no length', () => {
    expect(getSignaturePath(draw([1, 2, 3, 4, 5, 6], [7, 8]))).toBe('M1 2L3 4 5 6M7 8L7 8');
  });
});
