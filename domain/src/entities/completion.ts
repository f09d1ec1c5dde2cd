import { z } from 'zod';
import {
  dateSchema,
  documentSchema,
  idSchema,
  languageCodeSchema,
  sha256Schema,
  timestampSchema,
} from '../fields';

export const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** A snapshot that reads the same after any rename or removal. The phone's outbox holds pending ones. */
export const completionSchema = documentSchema.extend({
  orgId: idSchema,
  organisationName: z.string(),
  abn: z.string().nullable(),
  creatorEmailDomain: z.string(),
  /** The worker was an admin of the organisation at signing. */
  isSelfIssued: z.boolean(),
  siteId: idSchema.nullable(),
  siteName: z.string().nullable(),
  timeZone: z.string(),
  crewName: z.string().nullable(),
  jobRoleName: z.string().nullable(),

  moduleId: idSchema,
  moduleVersionId: idSchema,
  version: z.int(),
  contentHash: sha256Schema,
  /** In the version's source language. */
  moduleTitle: z.string(),
  /** In `language`. */
  localisedModuleTitle: z.string(),
  pictureId: z.string().nullable(),
  language: languageCodeSchema,
  translationState: z.enum(['source', 'reviewed', 'machine']),

  attemptId: idSchema,
  attemptHash: sha256Schema,
  scorePct: z.int(),
  /** The statement as the worker saw it. */
  declaration: z.string(),

  /** Device time. */
  signedAt: timestampSchema,
  receivedAt: timestampSchema,
  /** `signedAt` is more than five minutes before publication or after `receivedAt`. */
  isClockFlagged: z.boolean(),
  /** The time that counts: `signedAt`, or `receivedAt` when `isClockFlagged`. */
  completedAt: timestampSchema,
  /** The date of `completedAt` in `timeZone`. */
  completedDate: dateSchema,
  retainUntil: dateSchema,

  // `personalHash` commits to these six fields, which pseudonymisation sets to null.
  userId: idSchema.nullable(),
  workerName: z.string().nullable(),
  companyName: z.string().nullable(),
  location: locationSchema.nullable(),
  /** The hash of the `content` of `signatures/<id>`. */
  signatureHash: sha256Schema.nullable(),
  salt: z.string().nullable(),
  personalHash: sha256Schema,

  /** A compact JWS over the hash of the fields above. */
  receipt: z.string(),
  status: z.enum(['verified', 'revoked']),
  /** `reason` is free text that can name the worker, so pseudonymisation sets it to null. */
  revocation: z.object({ revokedAt: timestampSchema, reason: z.string().nullable() }).nullable(),
});

export type Location = z.infer<typeof locationSchema>;
export type Completion = z.infer<typeof completionSchema>;
