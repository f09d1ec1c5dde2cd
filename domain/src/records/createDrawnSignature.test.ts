import { expect, it } from 'vitest';
import { isSignatureValid } from '../entities/signature';
import { createDrawnSignature } from './createDrawnSignature';

const CANVAS = { width: 320, height: 160 };

it('rounds points and keeps them on the canvas', () => {
  const stroke = [
    { x: -4, y: 10.4 },
    { x: 400, y: 99.6 },
  ];

  expect(createDrawnSignature([stroke], CANVAS).strokes).toEqual([{ points: [0, 10, 320, 100] }]);
});

it('simplifies a long scribble to a valid signature within 8 KB', () => {
  const stroke = Array.from({ length: 5000 }, (_, index) => ({
    x: 160 + 150 * Math.sin(index / 17),
    y: 80 + 70 * Math.cos(index / 11),
  }));

  const signature = createDrawnSignature([stroke], CANVAS);

  expect(JSON.stringify(signature).length).toBeLessThanOrEqual(8192);
  expect(isSignatureValid(signature)).toBe(true);
});

it('fits the limit with a thousand strokes', () => {
  const stroke = [
    { x: 100, y: 100 },
    { x: 300, y: 150 },
  ];

  const signature = createDrawnSignature(Array(1000).fill(stroke), CANVAS);

  expect(JSON.stringify(signature).length).toBeLessThanOrEqual(8192);
});
