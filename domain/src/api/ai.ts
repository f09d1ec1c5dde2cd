import { z } from 'zod';
import { idSchema, languageCodeSchema } from '../fields';
import { LIMITS } from '../limits';
import { defineCallable } from './callable';

/** The time that the AI model has for one callable, retries included. */
export const AI_TIMEOUT_MS = 60_000;
/** Longer, so that the server's answer arrives before the phone gives up. */
const CALL_TIMEOUT_MS = AI_TIMEOUT_MS + 10_000;

const MAX_TRANSLATED_TEXT_COUNT = 250;
const MAX_TRANSLATED_TEXT_LENGTH = 1000;

export const generatedStepSchema = z.object({
  title: z.string(),
  body: z.string(),
  pictureId: z.string().nullable(),
  /** `pageNumber` is where the server found the passage, or the model's claim if it found none. */
  source: z.object({ passage: z.string(), pageNumber: z.int() }),
  sourceCheck: z.enum(['verified', 'passage-not-found', 'numbers-differ']),
});

export const generatedQuestionSchema = z.object({
  prompt: z.string(),
  options: z.array(z.object({ text: z.string(), pictureId: z.string().nullable() })),
  correctOptionIndex: z.int(),
  /** The index of the step that teaches the answer. */
  stepIndex: z.int(),
});

export const generatedDraftSchema = z.object({
  title: z.string(),
  pictureId: z.string().nullable(),
  steps: z.array(generatedStepSchema),
  questions: z.array(generatedQuestionSchema),
});

export type GeneratedStep = z.infer<typeof generatedStepSchema>;
export type GeneratedQuestion = z.infer<typeof generatedQuestionSchema>;
export type GeneratedDraft = z.infer<typeof generatedDraftSchema>;

/** Writes nothing: the phone merges the result into a draft. */
export const generateDraft = defineCallable({
  name: 'generateDraft',
  request: z.object({
    orgId: idSchema,
    sourceDocumentId: idSchema,
    excludedPageNumbers: z.array(z.int()).max(LIMITS.document.pageCount),
    language: languageCodeSchema,
  }),
  response: generatedDraftSchema,
  errorCodes: ['ai-failed', 'no-text'],
  timeoutMs: CALL_TIMEOUT_MS,
});

const keyedTextSchema = z.object({ key: z.string().min(1).max(300), text: z.string() });
export type KeyedText = z.infer<typeof keyedTextSchema>;

/** Returns one text for each of `texts`, in the same order. Writes nothing. */
export const translateDraft = defineCallable({
  name: 'translateDraft',
  request: z.object({
    orgId: idSchema,
    sourceLanguage: languageCodeSchema,
    targetLanguage: languageCodeSchema,
    texts: z
      .array(keyedTextSchema.extend({ text: z.string().max(MAX_TRANSLATED_TEXT_LENGTH) }))
      .max(MAX_TRANSLATED_TEXT_COUNT),
  }),
  response: z.object({ texts: z.array(keyedTextSchema) }),
  errorCodes: ['ai-failed'],
  timeoutMs: CALL_TIMEOUT_MS,
});
