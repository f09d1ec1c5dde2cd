import { z } from 'zod';
import { attemptSchema } from '../entities/attempt';
import { checkpointSchema } from '../entities/checkpoint';
import { completionSchema, locationSchema } from '../entities/completion';
import { moduleVersionSchema } from '../entities/moduleVersion';
import { signatureContentSchema } from '../entities/signature';
import { idSchema, languageCodeSchema, normaliseLine, sha256Schema, timestampSchema } from '../fields';
import { LIMITS } from '../limits';
import { findingSchema } from '../records/findings';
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

const recordSubmissionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('attempt'), request: attemptSubmissionSchema }),
  z.object({ kind: z.literal('completion'), request: completionSubmissionSchema }),
]);

export type RecordSubmission = z.infer<typeof recordSubmissionSchema>;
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

/**
 * Stores the records in order, as `submitAttempt` and `submitCompletion` do, in one transaction. A refusal
 * of one record stores none. `completions` has one entry for each submitted completion.
 */
export const submitRecords = defineCallable({
  name: 'submitRecords',
  request: z.object({ records: z.array(recordSubmissionSchema).min(1).max(LIMITS.batchRecordCount) }),
  response: z.object({ completions: z.array(completionSchema) }),
  errorCodes: submitCompletion.errorCodes,
});

const revocationReasonSchema = z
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

const checkpointSummarySchema = checkpointSchema.pick({ sequence: true, createdAt: true, hash: true });

export const recordDetailSchema = z.object({
  completion: completionSchema,
  /** Null when the version's document is missing, which `findings` reports. */
  version: moduleVersionSchema
    .pick({ sourceLanguage: true, passMark: true, questions: true, sourceDocuments: true, publishedAt: true })
    .nullable(),
  /** The worker's attempts at the version, oldest first. Empty for a supervisor. */
  attempts: z.array(attemptSchema),
  /** Null for a supervisor, and after pseudonymisation. */
  signature: signatureContentSchema.nullable(),
  revokedByName: z.string().nullable(),
  /** The checkpoint that covers the signing. Null until the next one is created. */
  checkpoint: checkpointSummarySchema.nullable(),
  findings: z.array(findingSchema),
});

export type CheckpointSummary = z.infer<typeof checkpointSummarySchema>;
export type RecordDetail = z.infer<typeof recordDetailSchema>;

export const getRecordDetail = defineCallable({
  name: 'getRecordDetail',
  request: z.object({ orgId: idSchema, completionId: idSchema }),
  response: recordDetailSchema,
});

const INTEGRITY_TIMEOUT_MS = 120_000;

export const INTEGRITY_PHASES = ['log', 'completions', 'attempts', 'moduleVersions'] as const;

const integrityCursorSchema = z.object({ phase: z.enum(INTEGRITY_PHASES), afterId: idSchema.nullable() });

export type IntegrityPhase = (typeof INTEGRITY_PHASES)[number];
export type IntegrityCursor = z.infer<typeof integrityCursorSchema>;

export const FIRST_INTEGRITY_CURSOR: IntegrityCursor = { phase: INTEGRITY_PHASES[0], afterId: null };

/** Covers the newest events with a checkpoint, and counts the records that the check will read. */
export const startIntegrityCheck = defineCallable({
  name: 'startIntegrityCheck',
  request: z.object({ orgId: idSchema }),
  response: z.object({
    totalCount: z.int(),
    latestCheckpoint: checkpointSummarySchema.nullable(),
  }),
  timeoutMs: INTEGRITY_TIMEOUT_MS,
});

/** Checks one page. Call it with each returned `cursor` until that is null. */
export const continueIntegrityCheck = defineCallable({
  name: 'continueIntegrityCheck',
  request: z.object({ orgId: idSchema, cursor: integrityCursorSchema }),
  response: z.object({
    checkedCount: z.int(),
    findings: z.array(findingSchema),
    cursor: integrityCursorSchema.nullable(),
  }),
  timeoutMs: INTEGRITY_TIMEOUT_MS,
});
