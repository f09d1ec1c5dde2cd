import type { DraftContent, DraftQuestion, DraftStep } from '../entities/moduleDraft';
import { LIMITS } from '../limits';
import { exceedsDocumentSize } from './documentSize';
import { listLanguages, TEXT_LIMITS } from './draftContent';
import { findUnsupportedNumbers } from './numbers';
import { isBlank, normaliseText, type TextKind } from './sourceTexts';
import { listTranslationProgress, type TranslationProgress } from './translations';

export type BlockerCode =
  | `${TextKind}Missing`
  | `${TextKind}TooLong`
  | 'noSteps'
  | 'noQuestions'
  | 'tooFewOptions'
  | 'noCorrectOption'
  | 'translationIncomplete'
  | 'translationOutdated'
  | 'tooManyLanguages'
  | 'tooLarge';

export type WarningCode = 'passageNotFound' | 'numbersDiffer' | 'translationUnreviewed' | 'numbersChanged';

/** Where a finding is fixed. `itemId` is a step id, a question id or a language code. */
export interface DraftLocation {
  stage: 'steps' | 'quiz' | 'translate';
  itemId: string | null;
}

export interface Finding<Code extends string> extends DraftLocation {
  code: Code;
}

export function checkText(kind: TextKind, text: string): BlockerCode[] {
  if (isBlank(text)) return [`${kind}Missing`];
  return normaliseText(text).length > TEXT_LIMITS[kind] ? [`${kind}TooLong`] : [];
}

export function listStepBlockers(step: DraftStep): BlockerCode[] {
  return [...checkText('stepTitle', step.title), ...checkText('stepBody', step.body)];
}

export function listQuestionBlockers({ prompt, options, correctOptionId }: DraftQuestion): BlockerCode[] {
  const codes = [...checkText('prompt', prompt), ...options.flatMap(({ text }) => checkText('option', text))];
  if (options.length < LIMITS.module.minOptionCount) codes.push('tooFewOptions');
  if (!options.some((option) => option.id === correctOptionId)) codes.push('noCorrectOption');
  return [...new Set(codes)];
}

/** Returns the step's numbers that its source passage does not state. */
export function findUnsourcedNumbers({ title, body, source }: DraftStep): string[] {
  return source ? findUnsupportedNumbers(`${title}\n${body}`, source.passage) : [];
}

export function listStepWarnings(step: DraftStep): WarningCode[] {
  if (step.source?.isInDocument === false) return ['passageNotFound'];
  return findUnsourcedNumbers(step).length > 0 ? ['numbersDiffer'] : [];
}

function listTranslationBlockers({ status }: TranslationProgress): BlockerCode[] {
  if (status === 'incomplete') return ['translationIncomplete'];
  return status === 'outdated' ? ['translationOutdated'] : [];
}

function listTranslationWarnings({ status, changedNumberCount }: TranslationProgress): WarningCode[] {
  if (status !== 'unreviewed') return [];
  return changedNumberCount > 0 ? ['numbersChanged', 'translationUnreviewed'] : ['translationUnreviewed'];
}

function locateCodes<Code extends string>(
  codes: Code[],
  stage: DraftLocation['stage'],
  itemId: string | null = null,
): Finding<Code>[] {
  return codes.map((code) => ({ code, stage, itemId }));
}

export function listPublishBlockers(content: DraftContent): Finding<BlockerCode>[] {
  const { title, steps, questions } = content;
  const hasTooManyLanguages = listLanguages(content).length > LIMITS.module.languageCount;
  return [
    ...locateCodes(checkText('moduleTitle', title), 'steps'),
    ...locateCodes(steps.length === 0 ? ['noSteps'] : [], 'steps'),
    ...steps.flatMap((step) => locateCodes(listStepBlockers(step), 'steps', step.id)),
    ...locateCodes(questions.length === 0 ? ['noQuestions'] : [], 'quiz'),
    ...questions.flatMap((question) => locateCodes(listQuestionBlockers(question), 'quiz', question.id)),
    ...listTranslationProgress(content).flatMap((progress) =>
      locateCodes(listTranslationBlockers(progress), 'translate', progress.language),
    ),
    ...locateCodes(hasTooManyLanguages ? ['tooManyLanguages'] : [], 'translate'),
    ...locateCodes(exceedsDocumentSize(content) ? ['tooLarge'] : [], 'translate'),
  ];
}

export function listPublishWarnings(content: DraftContent): Finding<WarningCode>[] {
  return [
    ...content.steps.flatMap((step) => locateCodes(listStepWarnings(step), 'steps', step.id)),
    ...listTranslationProgress(content).flatMap((progress) =>
      locateCodes(listTranslationWarnings(progress), 'translate', progress.language),
    ),
  ];
}
