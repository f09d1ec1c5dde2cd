import type { GeneratedDraft, GeneratedQuestion, GeneratedStep } from '../api/ai';
import {
  MAX_DRAFT_TEXT_LENGTH,
  type DraftContent,
  type DraftQuestion,
  type DraftStep,
} from '../entities/moduleDraft';
import { createEmptyOption, createEmptyStep } from './draftContent';

function convertStep({ title, body, pictureId, source, sourceCheck }: GeneratedStep, id: string): DraftStep {
  return {
    ...createEmptyStep(id),
    title,
    body,
    pictureId,
    source: {
      passage: source.passage.slice(0, MAX_DRAFT_TEXT_LENGTH),
      pageNumber: source.pageNumber,
      isInDocument: sourceCheck !== 'passage-not-found',
    },
  };
}

function convertQuestion(
  question: GeneratedQuestion,
  steps: DraftStep[],
  createId: () => string,
): DraftQuestion {
  const options = question.options.map((option) => ({ ...createEmptyOption(createId()), ...option }));
  return {
    id: createId(),
    prompt: question.prompt,
    options,
    correctOptionId: options[question.correctOptionIndex]?.id ?? null,
    stepId: steps[question.stepIndex]?.id ?? null,
    narrationKeys: {},
  };
}

/** Replaces the steps and questions. The admin's title, picture, pass mark and languages stay. */
export function mergeGeneratedDraft(
  content: DraftContent,
  generated: GeneratedDraft,
  sourceDocumentId: string | null,
  createId: () => string,
): DraftContent {
  const steps = generated.steps.map((step) => convertStep(step, createId()));
  return {
    ...content,
    title: content.title.trim() || generated.title,
    pictureId: content.pictureId ?? generated.pictureId,
    sourceDocIds: sourceDocumentId === null ? [] : [sourceDocumentId],
    steps,
    questions: generated.questions.map((question) => convertQuestion(question, steps, createId)),
  };
}
