import type { DraftContent, DraftQuestion, DraftStep } from '../entities/moduleDraft';
import { normaliseLine } from '../fields';
import { hashText } from '../hash';
import type { TEXT_LIMITS } from './draftContent';

export type TextKind = keyof typeof TEXT_LIMITS;

export interface SourceText {
  /** Unique in a draft, and unchanged by reordering. */
  key: string;
  kind: TextKind;
  text: string;
}

export const MODULE_TITLE_KEY = 'title';

export function getTextKey(kind: Exclude<TextKind, 'moduleTitle'>, ...ids: string[]): string {
  return [kind, ...ids].join(':');
}

/** Normalises each line and keeps the line breaks. */
export function normaliseText(text: string): string {
  return text.split('\n').map(normaliseLine).filter(Boolean).join('\n');
}

/** 48 bits detect an edit, and keep 30 languages of hashes small. */
export function hashSourceText(text: string): string {
  return hashText(normaliseText(text)).slice(0, 12);
}

export function getModuleTitleText({ title }: Pick<DraftContent, 'title'>): SourceText {
  return { key: MODULE_TITLE_KEY, kind: 'moduleTitle', text: title };
}

export function listStepTexts(step: DraftStep): SourceText[] {
  return [
    { key: getTextKey('stepTitle', step.id), kind: 'stepTitle', text: step.title },
    { key: getTextKey('stepBody', step.id), kind: 'stepBody', text: step.body },
  ];
}

export function getPromptText({ id, prompt }: DraftQuestion): SourceText {
  return { key: getTextKey('prompt', id), kind: 'prompt', text: prompt };
}

export function listQuestionTexts(question: DraftQuestion): SourceText[] {
  return [
    getPromptText(question),
    ...question.options.map((option): SourceText => ({
      key: getTextKey('option', question.id, option.id),
      kind: 'option',
      text: option.text,
    })),
  ];
}

export function isBlank(text: string): boolean {
  return normaliseLine(text) === '';
}

/** Returns every text that needs a translation, in reading order. */
export function listSourceTexts(content: DraftContent): SourceText[] {
  return [
    getModuleTitleText(content),
    ...content.steps.flatMap(listStepTexts),
    ...content.questions.flatMap(listQuestionTexts),
  ].filter(({ text }) => !isBlank(text));
}
