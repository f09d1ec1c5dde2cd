import { ApiError } from '@lanyard/domain/api/callable';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashText } from '@lanyard/domain/hash';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from './collections';
import type { Context } from './context';
import { findDocument } from './documents';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitCounter {
  schemaVersion: number;
  count: number;
  resetAt: string;
  /** Read by the collection's TTL policy. */
  deleteAt: Date;
}

/**
 * Refuses when `cost` more uses by `subject` would exceed the limit. Otherwise returns a function that
 * counts them in `transaction`, for limits that count only failures.
 */
export async function checkRateLimit(
  context: Context,
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
  cost = 1,
): Promise<() => void> {
  const now = context.getNow().getTime();
  const reference = getCollection<RateLimitCounter>(context.firestore, 'rateLimits').doc(
    hashText(`${limit.name}:${subject}`),
  );
  const counter = await findDocument(reference, transaction);
  const isWindowOpen = counter !== undefined && Date.parse(counter.resetAt) > now;
  const count = Math.max(0, (isWindowOpen ? counter.count : 0) + cost);
  const resetAt = new Date(isWindowOpen ? counter.resetAt : now + limit.windowMs);

  if (count > limit.maxCount) {
    throw new ApiError('rate-limited', `rate limit "${limit.name}" of ${limit.maxCount} exceeded`, {
      maxCount: limit.maxCount,
      retryAfterMinutes: Math.ceil((resetAt.getTime() - now) / MINUTE_MS),
    });
  }
  return () => {
    transaction.set(reference, {
      schemaVersion: SCHEMA_VERSION,
      count,
      resetAt: resetAt.toISOString(),
      deleteAt: resetAt,
    });
  };
}

export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
  cost = 1,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const countUse = await checkRateLimit(context, transaction, limit, subject, cost);
    countUse();
  });
}

/** Gives back uses that failed on the server's side, so that an outage does not lock `subject` out after it. */
export function refundRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
  cost = 1,
): Promise<void> {
  return consumeRateLimit(context, limit, subject, -cost);
}
