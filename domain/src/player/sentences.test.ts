import { describe, expect, it } from 'vitest';
import { estimateSpokenIndex, splitSentences } from './sentences';

describe('splitSentences', () => {
  it.each([
    ['Face the ladder. Hold on!', ['Face the ladder. ', 'Hold on!']],
    ['Stay 1.5 m back, e.g. behind the rail.', ['Stay 1.5 m back, e.g. behind the rail.']],
    ['Shout "Fire!" and leave. Call 000.', ['Shout "Fire!" and leave. ', 'Call 000.']],
    ['Hard hat\nboots', ['Hard hat\n', 'boots']],
    ['戴上安全帽。穿上安全靴。', ['戴上安全帽。', '穿上安全靴。']],
    ['رأيت خطرًا؟ أخبر مشرفك.', ['رأيت خطرًا؟ ', 'أخبر مشرفك.']],
    ['', []],
  ])('splits %j', (text, expected) => {
    expect(splitSentences(text)).toEqual(expected);
  });
});

describe('estimateSpokenIndex', () => {
  it.each([
    [0, 0],
    [0.3, 1],
    [1, 1],
  ])('at %d of the recording returns index %d', (fraction, expected) => {
    expect(estimateSpokenIndex(['Stop.', 'Tell a workmate'], fraction)).toBe(expected);
  });
});
