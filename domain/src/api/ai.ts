import { z } from 'zod';
import { draftContentSchema, MAX_DRAFT_TEXT_LENGTH } from '../entities/moduleDraft';
import { idSchema, languageCodeSchema } from '../fields';
import { LIMITS } from '../limits';
import { defineCallable } from './callable';

/** The time that the AI model has for one callable, retries included. */
export const AI_TIMEOUT_MS = 60_000;
/** Longer, so that the server's answer arrives before the phone gives up. */
const CALL_TIMEOUT_MS = AI_TIMEOUT_MS + 10_000;

/** More would not be translated within `AI_TIMEOUT_MS`, so a long module takes several calls. */
export const MAX_TRANSLATED_TEXT_COUNT = 30;

/** Writes nothing: the phone merges the result into a draft. */
export const generateDraft = defineCallable({
  name: 'generateDraft',
  request: z.object({
    orgId: idSchema,
    sourceDocumentId: idSchema,
    excludedPageNumbers: z.array(z.int()).max(LIMITS.document.pageCount),
    language: languageCodeSchema,
  }),
  response: draftContentSchema.pick({ title: true, steps: true, questions: true }),
  errorCodes: ['ai-failed', 'no-text'],
  timeoutMs: CALL_TIMEOUT_MS,
});

const keyedTextSchema = z.object({ key: z.string().min(1).max(300), text: z.string() });

/** Returns one text for each of `texts`, in the same order. Writes nothing. */
export const translateDraft = defineCallable({
  name: 'translateDraft',
  request: z.object({
    orgId: idSchema,
    sourceLanguage: languageCodeSchema,
    targetLanguage: languageCodeSchema,
    texts: z
      .array(keyedTextSchema.extend({ text: z.string().max(MAX_DRAFT_TEXT_LENGTH) }))
      .max(MAX_TRANSLATED_TEXT_COUNT),
  }),
  response: z.object({ texts: z.array(keyedTextSchema) }),
  errorCodes: ['ai-failed'],
  timeoutMs: CALL_TIMEOUT_MS,
});
