import { z } from 'zod';
import { completionSchema, locationSchema } from '../entities/completion';
import { signatureContentSchema } from '../entities/signature';
import { idSchema, languageCodeSchema, normaliseLine, sha256Schema, timestampSchema } from '../fields';
import { LIMITS } from '../limits';
import { answerSchema } from '../training/scoring';
import { defineCallable } from './callable';

const MAX_DECLARATION_LENGTH = 500;
export const MAX_REVOCATION_REASON_LENGTH = 300;

/** The phone makes `id`. It sends no score: the server grades `answers`. */
export const attemptSubmissionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  moduleVersionId: idSchema,
  /** Computed from the phone's stored copy of the version. */
  contentHash: sha256Schema,
  language: languageCodeSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
  deviceOffline: z.boolean(),
  answers: z.array(answerSchema).max(LIMITS.module.questionCount),
});

/** `attempt` is stored with the completion, unless `submitAttempt` has stored it already. */
export const completionSubmissionSchema = z.object({
  id: idSchema,
  attempt: attemptSubmissionSchema,
  /** Null stands for the member's only site, or for no site when they have none or several. */
  siteId: idSchema.nullable(),
  declaration: z.string().overwrite(normaliseLine).min(1).max(MAX_DECLARATION_LENGTH),
  signature: signatureContentSchema,
  signedAt: timestampSchema,
  location: locationSchema.nullable(),
});

export type AttemptSubmission = z.infer<typeof attemptSubmissionSchema>;
export type CompletionSubmission = z.infer<typeof completionSubmissionSchema>;

const ATTEMPT_ERROR_CODES = ['never-a-member', 'content-hash-mismatch', 'attempt-of-another-user'] as const;

/** A repeat of `id` returns the stored grade. */
export const submitAttempt = defineCallable({
  name: 'submitAttempt',
  request: attemptSubmissionSchema,
  response: z.object({ scorePct: z.int(), passed: z.boolean() }),
  errorCodes: ATTEMPT_ERROR_CODES,
});

/** A repeat of `id`, or a second signing of the same attempt, returns the stored completion. */
export const submitCompletion = defineCallable({
  name: 'submitCompletion',
  request: completionSubmissionSchema,
  response: z.object({ completion: completionSchema }),
  errorCodes: [
    ...ATTEMPT_ERROR_CODES,
    'attempt-not-passed',
    'completion-of-another-user',
    'signature-empty',
    'signature-too-large',
    'site-not-joined',
  ],
});

export const revocationReasonSchema = z
  .string()
  .overwrite(normaliseLine)
  .min(1, 'records.revoke.reasonRequired')
  .max(MAX_REVOCATION_REASON_LENGTH, 'records.revoke.reasonTooLong');

/** A repeat keeps the first reason. */
export const revokeCompletion = defineCallable({
  name: 'revokeCompletion',
  request: z.object({ orgId: idSchema, completionId: idSchema, reason: revocationReasonSchema }),
  response: z.object({ completion: completionSchema }),
  errorCodes: ['record-pseudonymised'],
});
