import { z } from 'zod';
import { dateSchema, idSchema, languageCodeSchema, nameSchema } from '../fields';
import { defineCallable } from './callable';

/** A field that is absent or null keeps its value. */
export const updateProfile = defineCallable({
  name: 'updateProfile',
  request: z.object({ displayName: nameSchema.nullish(), preferredLanguage: languageCodeSchema.nullish() }),
  response: z.object({}),
});

const ACCOUNT_TIMEOUT_MS = 60_000;

/** Returns everything stored about the caller, as the text of a JSON file. */
export const exportMyData = defineCallable({
  name: 'exportMyData',
  request: z.object({}),
  response: z.object({ json: z.string() }),
  timeoutMs: ACCOUNT_TIMEOUT_MS,
});

const organisationLabelSchema = z.object({ orgId: idSchema, name: z.string() });

const deletionPreviewSchema = z.object({
  /** The caller is the only admin and there are other members, so deletion is refused. */
  organisationsToHandOver: z.array(organisationLabelSchema),
  /** The caller is the only member, so deletion voids the site codes. */
  organisationsToClose: z.array(organisationLabelSchema),
  /** `retainUntil` is that of the organisation's latest completion. */
  retainedRecords: z.array(
    organisationLabelSchema.extend({ completionCount: z.int(), retainUntil: dateSchema }),
  ),
  /** The latest date until which an attempt or audit event names the caller. Null without a membership. */
  logRetainUntil: dateSchema.nullable(),
});

export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const previewDeletion = defineCallable({
  name: 'previewDeletion',
  request: z.object({}),
  response: deletionPreviewSchema,
});

/** Safe to repeat after a failure at any point. */
export const deleteAccount = defineCallable({
  name: 'deleteAccount',
  request: z.object({}),
  response: z.object({}),
  errorCodes: ['last-admin'],
  timeoutMs: ACCOUNT_TIMEOUT_MS,
});
