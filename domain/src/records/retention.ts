import { getLocalDate, MINUTE_MS } from '../dates';
import type { Completion } from '../entities/completion';

export const RETENTION_YEARS = 7;

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Returns the date seven years after `date`. 29 February becomes 1 March, so retention is never shorter. */
export function getRetainUntil(date: string): string {
  const retainUntil = new Date(date);
  retainUntil.setUTCFullYear(retainUntil.getUTCFullYear() + RETENTION_YEARS);
  return retainUntil.toISOString().slice(0, 10);
}

/** A completion is retained to the end of its `retainUntil` date at its site. */
export function isCompletionRetained(
  completion: Pick<Completion, 'retainUntil' | 'timeZone'>,
  now: Date,
): boolean {
  return getLocalDate(now, completion.timeZone) <= completion.retainUntil;
}

/** An attempt or audit event is retained to the end of the UTC date seven years after its server time. */
export function isTimestampRetained(serverTime: string, now: Date): boolean {
  return now.toISOString().slice(0, 10) <= getRetainUntil(serverTime.slice(0, 10));
}

interface SigningTimes {
  signedAt: string;
  receivedAt: string;
  publishedAt: string;
  timeZone: string;
}

/** Derives the time that counts from a device time that may be wrong. */
export function resolveCompletionTime({
  signedAt,
  receivedAt,
  publishedAt,
  timeZone,
}: SigningTimes): Pick<Completion, 'isClockFlagged' | 'completedAt' | 'completedDate' | 'retainUntil'> {
  const isClockFlagged =
    Date.parse(signedAt) < Date.parse(publishedAt) - CLOCK_TOLERANCE_MS ||
    Date.parse(signedAt) > Date.parse(receivedAt) + CLOCK_TOLERANCE_MS;
  const completedAt = isClockFlagged ? receivedAt : signedAt;
  const completedDate = getLocalDate(completedAt, timeZone);
  return { isClockFlagged, completedAt, completedDate, retainUntil: getRetainUntil(completedDate) };
}
