import { z } from 'zod';
import {
  documentSchema,
  idSchema,
  languageCodeSchema,
  mediaKeySchema,
  sha256Schema,
  timestampSchema,
} from '../fields';
import { hashJson } from '../hash';
import { LIMITS } from '../limits';

/** A draft keeps text that is too long to publish, so that a long paste can be trimmed and is not cut. */
export const MAX_DRAFT_TEXT_LENGTH = 2000;
const MAX_SOURCE_DOCUMENT_COUNT = 20;

const draftTextSchema = z.string().max(MAX_DRAFT_TEXT_LENGTH);
const pictureIdSchema = z.string().max(64).nullable();
const narrationKeysSchema = z.record(languageCodeSchema, mediaKeySchema);

const stepSourceSchema = z.object({
  passage: draftTextSchema,
  pageNumber: z.int(),
  /** False when the server did not find `passage` in the document. */
  isInDocument: z.boolean(),
});

const draftStepSchema = z.object({
  id: idSchema,
  title: draftTextSchema,
  body: draftTextSchema,
  media: z.object({ type: z.enum(['image', 'video']), key: mediaKeySchema }).nullable(),
  pictureId: pictureIdSchema,
  narrationKeys: narrationKeysSchema,
  source: stepSourceSchema.nullable(),
});

const draftOptionSchema = z.object({
  id: idSchema,
  text: draftTextSchema,
  imageKey: mediaKeySchema.nullable(),
  pictureId: pictureIdSchema,
});

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

const draftQuestionSchema = z.object({
  id: idSchema,
  prompt: draftTextSchema,
  options: z.array(draftOptionSchema).max(LIMITS.module.maxOptionCount).refine(hasUniqueIds),
  correctOptionId: idSchema.nullable(),
  stepId: idSchema.nullable(),
  narrationKeys: narrationKeysSchema,
});

/** A key is a Firestore field name, which cannot be empty or of the form `__x__`. */
const textKeySchema = z.string().regex(/^[a-z][\w:-]{0,299}$/);

const translationSchema = z.object({
  isReviewed: z.boolean(),
  /** By text key. `sourceHash` identifies the source text that was translated. */
  texts: z.record(textKeySchema, z.object({ text: draftTextSchema, sourceHash: z.string().max(64) })),
});

/** Every text outside `translations` is in `sourceLanguage`. */
export const draftContentSchema = z.object({
  title: draftTextSchema,
  pictureId: pictureIdSchema,
  sourceLanguage: languageCodeSchema,
  sourceDocIds: z.array(idSchema).max(MAX_SOURCE_DOCUMENT_COUNT),
  steps: z.array(draftStepSchema).max(LIMITS.module.stepCount).refine(hasUniqueIds),
  questions: z.array(draftQuestionSchema).max(LIMITS.module.questionCount).refine(hasUniqueIds),
  passMark: z.int().min(LIMITS.module.minPassMark).max(100),
  translations: z.record(languageCodeSchema, translationSchema),
});

/** Every module has one draft, with the module's id. Publishing copies it and leaves it in place. */
export const moduleDraftSchema = documentSchema.extend({
  orgId: idSchema,
  ownerId: idSchema,
  content: draftContentSchema,
  /** The `calculateDraftHash` of the content that the current version was made from. */
  publishedDraftHash: sha256Schema.nullable(),
  updatedAt: timestampSchema,
});

export type DraftStep = z.infer<typeof draftStepSchema>;
export type DraftOption = z.infer<typeof draftOptionSchema>;
export type DraftQuestion = z.infer<typeof draftQuestionSchema>;
export type Translation = z.infer<typeof translationSchema>;
export type DraftContent = z.infer<typeof draftContentSchema>;
export type ModuleDraft = z.infer<typeof moduleDraftSchema>;

export function calculateDraftHash(content: DraftContent): string {
  return hashJson(content);
}

export function hasUnpublishedChanges({ content, publishedDraftHash }: ModuleDraft): boolean {
  return calculateDraftHash(content) !== publishedDraftHash;
}
