import { z } from 'zod';
import { documentSchema, idSchema, languageCodeSchema, sha256Schema, timestampSchema } from '../fields';
import { answerSchema } from '../training/scoring';

/** One finished quiz, passed or failed, as the server graded it. */
export const attemptSchema = documentSchema.extend({
  orgId: idSchema,
  moduleId: idSchema,
  moduleVersionId: idSchema,
  language: languageCodeSchema,
  /** Device time. */
  startedAt: timestampSchema,
  /** Device time. */
  finishedAt: timestampSchema,
  receivedAt: timestampSchema,
  deviceOffline: z.boolean(),
  answers: z.array(answerSchema),
  scorePct: z.int(),
  passed: z.boolean(),
  incorrectQuestionIds: z.array(idSchema),
  /** True for the user's first stored attempt at this module version. */
  isFirstAttempt: z.boolean(),

  // `personalHash` commits to these two fields, which pseudonymisation sets to null.
  userId: idSchema.nullable(),
  salt: z.string().nullable(),
  personalHash: sha256Schema,
});

export type Attempt = z.infer<typeof attemptSchema>;
