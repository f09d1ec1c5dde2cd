import type { DraftContent, DraftQuestion, DraftStep } from '../entities/moduleDraft';
import type { LocalisedText, ModuleVersion, Question, Step } from '../entities/moduleVersion';
import { listLanguages, summariseDraft } from './draftContent';
import { getTextKey, isBlank, MODULE_TITLE_KEY, normaliseText } from './sourceTexts';
import { listTranslationProgress } from './translations';

export type VersionContent = Pick<
  ModuleVersion,
  | 'title'
  | 'pictureId'
  | 'sourceLanguage'
  | 'languages'
  | 'translationStates'
  | 'steps'
  | 'questions'
  | 'passMark'
>;

function localiseText(content: DraftContent, languages: string[], key: string, text: string): LocalisedText {
  const getText = (language: string) =>
    language === content.sourceLanguage || isBlank(text)
      ? text
      : (content.translations[language]?.texts[key]?.text ?? '');
  return Object.fromEntries(languages.map((language) => [language, normaliseText(getText(language))]));
}

function selectNarrationKeys(narrationKeys: Record<string, string>, languages: string[]) {
  return Object.fromEntries(
    Object.entries(narrationKeys).filter(([language]) => languages.includes(language)),
  );
}

function convertStep(content: DraftContent, languages: string[], step: DraftStep, order: number): Step {
  const { id, media, source } = step;
  return {
    id,
    order,
    title: localiseText(content, languages, getTextKey('stepTitle', id), step.title),
    body: localiseText(content, languages, getTextKey('stepBody', id), step.body),
    mediaType: media?.type ?? 'none',
    mediaKey: media?.key ?? null,
    pictureId: step.pictureId,
    narrationKeys: selectNarrationKeys(step.narrationKeys, languages),
    source: source?.isInDocument ? { passage: source.passage, pageNumber: source.pageNumber } : null,
  };
}

function convertQuestion(content: DraftContent, languages: string[], question: DraftQuestion): Question {
  const { id, stepId } = question;
  return {
    id,
    prompt: localiseText(content, languages, getTextKey('prompt', id), question.prompt),
    options: question.options.map((option) => ({
      ...option,
      text: localiseText(content, languages, getTextKey('option', id, option.id), option.text),
    })),
    // Only a preview has a question without a correct option: it is a publish blocker.
    correctOptionId: question.correctOptionId ?? '',
    stepId: content.steps.some((step) => step.id === stepId) ? stepId : null,
    narrationKeys: selectNarrationKeys(question.narrationKeys, languages),
  };
}

/** Leaves out every language whose translation is incomplete or outdated. */
export function createVersionContent(content: DraftContent): VersionContent {
  const translations = listTranslationProgress(content).filter(
    ({ pendingTexts }) => pendingTexts.length === 0,
  );
  const languages = [content.sourceLanguage, ...translations.map(({ language }) => language)];
  return {
    title: localiseText(content, languages, MODULE_TITLE_KEY, content.title),
    pictureId: summariseDraft(content).pictureId,
    sourceLanguage: content.sourceLanguage,
    languages,
    translationStates: Object.fromEntries(
      translations.map(({ language, status }) => [language, status === 'reviewed' ? 'reviewed' : 'machine']),
    ),
    steps: content.steps.map((step, order) => convertStep(content, languages, step, order)),
    questions: content.questions.map((question) => convertQuestion(content, languages, question)),
    passMark: content.passMark,
  };
}

interface MediaUse {
  key: string;
  type: 'image' | 'video' | 'audio';
  stage: 'steps' | 'quiz';
  itemId: string;
}

/** Returns every use of an uploaded file that a version of `content` would have. */
export function listMediaUses(content: DraftContent): MediaUse[] {
  const languages = listLanguages(content);
  const listNarrations = (item: DraftStep | DraftQuestion) =>
    Object.values(selectNarrationKeys(item.narrationKeys, languages)).map((key) => ({
      key,
      type: 'audio' as const,
    }));
  const listImages = (question: DraftQuestion) =>
    question.options.flatMap(({ imageKey }) => (imageKey ? [{ key: imageKey, type: 'image' as const }] : []));

  return [
    ...content.steps.flatMap((step) =>
      [...(step.media ? [step.media] : []), ...listNarrations(step)].map((file): MediaUse => ({
        ...file,
        stage: 'steps',
        itemId: step.id,
      })),
    ),
    ...content.questions.flatMap((question) =>
      [...listImages(question), ...listNarrations(question)].map((file): MediaUse => ({
        ...file,
        stage: 'quiz',
        itemId: question.id,
      })),
    ),
  ];
}
