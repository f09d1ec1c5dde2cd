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

/** Text by language code. A version has every text in each of its `languages`. */
const localisedTextSchema = z.record(z.string(), z.string());

/** The media key of the recorded narration by language code. */
const narrationKeysSchema = z.record(z.string(), mediaKeySchema);

const stepSchema = z.object({
  id: idSchema,
  order: z.int(),
  title: localisedTextSchema,
  /** Also the caption of the step's video. */
  body: localisedTextSchema,
  mediaType: z.enum(['image', 'video', 'none']),
  mediaKey: mediaKeySchema.nullable(),
  /** A picture of the bundled library, shown when `mediaKey` is null. */
  pictureId: z.string().nullable(),
  narrationKeys: narrationKeysSchema,
  source: z.object({ passage: z.string(), pageNumber: z.int() }).nullable(),
});

const optionSchema = z.object({
  id: idSchema,
  text: localisedTextSchema,
  imageKey: mediaKeySchema.nullable(),
  pictureId: z.string().nullable(),
});

const questionSchema = z.object({
  id: idSchema,
  prompt: localisedTextSchema,
  options: z.array(optionSchema),
  correctOptionId: idSchema,
  /** The step that teaches the answer. */
  stepId: idSchema.nullable(),
  narrationKeys: narrationKeysSchema,
});

export const mediaReferenceSchema = z.object({
  key: mediaKeySchema,
  mime: z.string(),
  sizeBytes: z.int(),
  sha256: sha256Schema,
  /** Hex. The phone checks a download with the platform's native MD5. */
  md5: z.string(),
});

export const moduleVersionSchema = documentSchema.extend({
  orgId: idSchema,
  moduleId: idSchema,
  version: z.int(),
  title: localisedTextSchema,
  pictureId: z.string().nullable(),
  sourceLanguage: languageCodeSchema,
  /** Starts with `sourceLanguage`. */
  languages: z.array(languageCodeSchema),
  /** By language code, without `sourceLanguage`. */
  translationStates: z.record(z.string(), z.enum(['machine', 'reviewed'])),
  steps: z.array(stepSchema),
  questions: z.array(questionSchema),
  passMark: z.int(),
  media: z.array(mediaReferenceSchema),
  sourceDocuments: z.array(
    z.object({ id: idSchema, fileName: z.string(), fileKey: mediaKeySchema, sha256: sha256Schema }),
  ),
  publishedAt: timestampSchema,
  contentHash: sha256Schema,
});

export type LocalisedText = z.infer<typeof localisedTextSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Option = z.infer<typeof optionSchema>;
export type Question = z.infer<typeof questionSchema>;
export type MediaReference = z.infer<typeof mediaReferenceSchema>;
export type ModuleVersion = z.infer<typeof moduleVersionSchema>;

export function getModuleVersionId(moduleId: string, version: number): string {
  return `${moduleId}_v${version}`;
}

/** Hashes every field of the version but `contentHash` itself. */
export function calculateContentHash(version: Omit<ModuleVersion, 'contentHash'>): string {
  return hashJson({ ...version, contentHash: undefined });
}

export function getLocalisedText(text: LocalisedText, language: string, sourceLanguage: string): string {
  return text[language] ?? text[sourceLanguage] ?? '';
}
