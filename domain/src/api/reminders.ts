import { z } from 'zod';
import { idSchema } from '../fields';
import { defineCallable } from './callable';

export const REMINDER_BATCH_SIZE = 100;

/** Skips a worker who has nothing left to do at the caller's sites. */
export const remindWorkers = defineCallable({
  name: 'remindWorkers',
  request: z.object({ orgId: idSchema, userIds: z.array(idSchema).min(1).max(REMINDER_BATCH_SIZE) }),
  response: z.object({ sentCount: z.int(), alreadyRemindedCount: z.int(), failedCount: z.int() }),
  timeoutMs: 60_000,
});
