import {
  type DraftContent,
  type DraftOption,
  type DraftQuestion,
  type DraftStep,
  type Translation,
} from '../entities/moduleDraft';
import type { Module } from '../entities/module';
import { normaliseLine } from '../fields';
import { LIMITS } from '../limits';

/** The longest source text of each kind that can be published. */
export const TEXT_LIMITS = {
  moduleTitle: LIMITS.nameLength,
  stepTitle: LIMITS.nameLength,
  stepBody: LIMITS.module.stepBodyLength,
  prompt: 200,
  option: 120,
} as const;

export type GeneratedContent = Pick<DraftContent, 'title' | 'steps' | 'questions'>;
type ModuleSummary = Pick<Module, 'title' | 'pictureId' | 'languageCount'>;

export const EMPTY_TRANSLATION: Translation = { isReviewed: false, texts: {} };

export function createEmptyContent(sourceLanguage: string): DraftContent {
  return {
    title: '',
    pictureId: null,
    sourceLanguage,
    sourceDocIds: [],
    steps: [],
    questions: [],
    passMark: LIMITS.module.defaultPassMark,
    translations: {},
  };
}

export function createEmptyStep(id: string): DraftStep {
  return { id, title: '', body: '', media: null, pictureId: null, narrationKeys: {}, source: null };
}

export function createEmptyOption(id: string): DraftOption {
  return { id, text: '', imageKey: null, pictureId: null };
}

export function createEmptyQuestion(createId: () => string): DraftQuestion {
  return {
    id: createId(),
    prompt: '',
    options: Array.from({ length: LIMITS.module.minOptionCount }, () => createEmptyOption(createId())),
    correctOptionId: null,
    stepId: null,
    narrationKeys: {},
  };
}

/** Returns whether replacing the steps and questions would discard any work. */
export function hasWrittenContent({ steps, questions }: DraftContent): boolean {
  return (
    steps.some((step) => step.title || step.body || step.media) ||
    questions.some((question) => question.prompt || question.options.some((option) => option.text))
  );
}

/** Replaces the steps and questions. The admin's title, picture, pass mark and list of languages stay. */
export function mergeGeneratedContent(
  content: DraftContent,
  generated: GeneratedContent,
  sourceDocumentId: string | null,
): DraftContent {
  return {
    ...content,
    ...generated,
    title: content.title.trim() || generated.title,
    sourceDocIds: sourceDocumentId === null ? [] : [sourceDocumentId],
    translations: Object.fromEntries(
      Object.keys(content.translations).map((language) => [language, EMPTY_TRANSLATION]),
    ),
  };
}

/** Returns the source language, then the translated languages by code. */
export function listLanguages({ sourceLanguage, translations }: DraftContent): string[] {
  const translatedLanguages = Object.keys(translations).filter((language) => language !== sourceLanguage);
  return [sourceLanguage, ...translatedLanguages.sort()];
}

export function summariseDraft(content: DraftContent): ModuleSummary {
  return {
    // The cut can split a surrogate pair, so the result is normalised again.
    title: normaliseLine(normaliseLine(content.title).slice(0, TEXT_LIMITS.moduleTitle)),
    pictureId: content.pictureId ?? content.steps.find((step) => step.pictureId)?.pictureId ?? null,
    languageCount: listLanguages(content).length,
  };
}
