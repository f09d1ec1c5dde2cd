import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { listSourceTexts } from '@lanyard/domain/modules/sourceTexts';
import { setTranslatedTexts } from '@lanyard/domain/modules/translations';
import type { PictureId } from '@lanyard/domain/pictures/pictureLibrary';

/** A compact way to write a module in English. */
export interface ModuleOutline {
  title: string;
  pictureId: PictureId;
  steps: { id: string; pictureId: PictureId; title: string; body: string }[];
  questions: {
    stepId: string;
    prompt: string;
    /** The first option is correct. The player shuffles them. */
    options: [text: string, pictureId?: PictureId][];
  }[];
}

/** The texts of an outline in another language, in the outline's order. */
export interface OutlineTranslation {
  title: string;
  steps: [title: string, body: string][];
  questions: [prompt: string, ...options: string[]][];
}

export function buildDraftFromOutline(
  outline: ModuleOutline,
  videoKeysByStepId: Record<string, string> = {},
): DraftContent {
  return {
    title: outline.title,
    pictureId: outline.pictureId,
    sourceLanguage: 'en',
    sourceDocIds: [],
    passMark: 80,
    translations: {},
    steps: outline.steps.map((step) => {
      const key = videoKeysByStepId[step.id];
      return { ...step, media: key ? { type: 'video', key } : null, narrationKeys: {}, source: null };
    }),
    questions: outline.questions.map(({ stepId, prompt, options }, questionIndex) => ({
      id: `question${questionIndex + 1}`,
      stepId,
      prompt,
      options: options.map(([text, pictureId], index) => ({
        id: `option${index + 1}`,
        text,
        pictureId: pictureId ?? null,
        imageKey: null,
      })),
      correctOptionId: 'option1',
      narrationKeys: {},
    })),
  };
}

/** Adds an unreviewed translation. */
export function addTranslation(
  content: DraftContent,
  language: string,
  translation: OutlineTranslation,
): DraftContent {
  const sources = listSourceTexts(content);
  const texts = [translation.title, ...translation.steps.flat(), ...translation.questions.flat()];
  if (texts.length !== sources.length) {
    throw new Error(`language "${language}" has ${texts.length} texts, expected ${sources.length}`);
  }
  const textsByKey = Object.fromEntries(sources.map(({ key }, index) => [key, texts[index]!]));
  return setTranslatedTexts(content, language, sources, textsByKey);
}
