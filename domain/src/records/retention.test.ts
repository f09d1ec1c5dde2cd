import { describe, expect, it } from 'vitest';
import { getRetainUntil, isTimestampRetained, resolveCompletionTime } from './retention';

function resolveTime(signedAt: string, receivedAt = signedAt, timeZone = 'Australia/Sydney') {
  return resolveCompletionTime({ signedAt, receivedAt, timeZone, publishedAt: '2027-01-01T00:00:00.000Z' });
}

describe('getRetainUntil', () => {
  it('adds seven years', () => {
    expect(getRetainUntil('2027-01-11')).toBe('2034-01-11');
  });

  it('turns 29 February into 1 March', () => {
    expect(getRetainUntil('2028-02-29')).toBe('2035-03-01');
  });
});

describe('resolveCompletionTime', () => {
  it("uses the site's date for 7 am in Sydney, which is the previous day in UTC", () => {
    expect(resolveTime('2027-01-10T20:00:00.000Z')).toMatchObject({
      completedDate: '2027-01-11',
      retainUntil: '2034-01-11',
    });
  });

  it('gives Perth and Sydney different dates for one instant', () => {
    const instant = '2027-01-10T14:00:00.000Z';

    expect(resolveTime(instant).completedDate).toBe('2027-01-11');
    expect(resolveTime(instant, instant, 'Australia/Perth').completedDate).toBe('2027-01-10');
  });

  it('keeps the signing time of a completion that arrives weeks later', () => {
    expect(resolveTime('2027-02-01T00:00:00.000Z', '2027-03-01T00:00:00.000Z')).toMatchObject({
      isClockFlagged: false,
      completedAt: '2027-02-01T00:00:00.000Z',
    });
  });

  it('flags a clock reset to 2001, and does not shorten retention', () => {
    expect(resolveTime('2001-01-01T00:00:00.000Z', '2027-03-01T00:00:00.000Z')).toMatchObject({
      isClockFlagged: true,
      retainUntil: '2034-03-01',
    });
  });

  it.each([
    ['one minute fast', '2027-03-01T00:01:00.000Z', false],
    ['five minutes fast', '2027-03-01T00:05:00.000Z', false],
    ['more than five minutes fast', '2027-03-01T00:05:00.001Z', true],
    ['five minutes before publication', '2026-12-31T23:55:00.000Z', false],
    ['more than five minutes before publication', '2026-12-31T23:54:59.999Z', true],
  ])('for a clock %s (%s), sets isClockFlagged to %s', (_name, signedAt, expected) => {
    expect(resolveTime(signedAt, '2027-03-01T00:00:00.000Z').isClockFlagged).toBe(expected);
  });
});

describe('isTimestampRetained', () => {
  it.each([
    ['2034-01-10T23:59:59Z', true],
    ['2034-01-11T00:00:00Z', false],
  ])('at %s returns %s', (now, expected) => {
    expect(isTimestampRetained('2027-01-10T20:00:00.000Z', new Date(now))).toBe(expected);
  });
});
