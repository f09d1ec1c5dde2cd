import type { DraftContent, DraftQuestion, DraftStep, ModuleDraft } from '../entities/moduleDraft';
import { createEmptyContent, createEmptyOption, createEmptyStep } from '../modules/draftContent';
import { listSourceTexts } from '../modules/sourceTexts';
import { setTranslatedTexts } from '../modules/translations';

export function buildDraftSteps(count: number): DraftStep[] {
  return Array.from({ length: count }, (_, index) => ({
    ...createEmptyStep(`step${index + 1}`),
    title: `Step title ${index + 1}`,
    body: `Step body ${index + 1}.`,
    pictureId: 'ladder',
  }));
}

/** Each question has the options "Right answer" (id `correct`) and "Wrong answer" (id `incorrect`). */
export function buildDraftQuestions(count: number): DraftQuestion[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `question${index + 1}`,
    prompt: `Question prompt ${index + 1}?`,
    options: [
      { ...createEmptyOption('correct'), text: 'Right answer' },
      { ...createEmptyOption('incorrect'), text: 'Wrong answer' },
    ],
    correctOptionId: 'correct',
    stepId: 'step1',
    narrationKeys: {},
  }));
}

/** Returns publishable content with two steps and five questions. */
export function buildDraftContent(fields: Partial<DraftContent> = {}): DraftContent {
  return {
    ...createEmptyContent('en'),
    title: 'Working at heights',
    steps: buildDraftSteps(2),
    questions: buildDraftQuestions(5),
    ...fields,
  };
}

/** Adds a complete, unreviewed translation whose texts are `[<language>] <source text>`. */
export function addTranslation(content: DraftContent, language: string): DraftContent {
  const sources = listSourceTexts(content);
  const texts = Object.fromEntries(sources.map(({ key, text }) => [key, `[${language}] ${text}`]));
  return setTranslatedTexts(content, language, sources, texts);
}

export function buildModuleDraft(fields: Partial<ModuleDraft> = {}): ModuleDraft {
  return {
    id: 'module1',
    schemaVersion: 1,
    orgId: 'org1',
    ownerId: 'user1',
    content: buildDraftContent(),
    publishedDraftHash: null,
    updatedAt: '2026-01-05T00:00:00.000Z',
    ...fields,
  };
}
