import { z } from 'zod';
import { MINUTE_MS } from '../dates';
import { idSchema, timestampSchema } from '../fields';
import { defineCallable } from './callable';

/** Returns an organisation's memberships to an admin, in a small fraction of the bytes that Firestore sends. */
export const listMemberships = defineCallable({
  name: 'listMemberships',
  request: z.object({ orgId: idSchema, cursor: idSchema.nullable() }),
  response: z.object({
    /** The result of `packMemberships`. */
    memberships: z.string(),
    /** The next page's `cursor`. Null on the last page. */
    nextCursor: idSchema.nullable(),
    /** A write that this page misses has an `updatedAt` of this time or later. */
    completeUntil: timestampSchema,
  }),
  timeoutMs: 2 * MINUTE_MS,
});
