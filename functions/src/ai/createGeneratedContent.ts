import type { generateDraft } from '@lanyard/domain/api/ai';
import type { ResponseOf } from '@lanyard/domain/api/callable';
import type { DraftQuestion, DraftStep } from '@lanyard/domain/entities/moduleDraft';
import { createEmptyOption, createEmptyStep } from '@lanyard/domain/modules/draftContent';
import { DEFAULT_PICTURE_ID, isPictureId, suggestPictureId } from '@lanyard/domain/pictures/pictureLibrary';
import { createId } from '../core/random';
import type { DraftInput, DraftOutput } from './draftTask';
import { createPassageLocator } from './locatePassage';

function keepKnownPictureId(pictureId: string | null): string | null {
  return pictureId !== null && isPictureId(pictureId) ? pictureId : null;
}

function createQuestion(question: DraftOutput['questions'][number], steps: DraftStep[]): DraftQuestion {
  // A picture on only some options would hint at the answer.
  const hasPictures = question.options.every((option) => keepKnownPictureId(option.pictureId));
  const options = question.options.map(({ text, pictureId }) => ({
    ...createEmptyOption(createId()),
    text,
    pictureId: hasPictures ? pictureId : null,
  }));
  return {
    id: createId(),
    prompt: question.prompt,
    options,
    correctOptionId: options[question.correctOptionIndex]?.id ?? null,
    stepId: steps[question.stepIndex]?.id ?? null,
    narrationKeys: {},
  };
}

/** Gives the model's output ids, and checks each step's passage against the pages that it was sent. */
export function createGeneratedContent(
  output: DraftOutput,
  pages: DraftInput['pages'],
): ResponseOf<typeof generateDraft> {
  const locatePassage = createPassageLocator(pages);
  const steps = output.steps.map(({ title, body, pictureId, passage, pageNumber }): DraftStep => {
    const foundPageNumber = locatePassage(passage, pageNumber);
    return {
      ...createEmptyStep(createId()),
      title,
      body,
      pictureId: keepKnownPictureId(pictureId) ?? suggestPictureId(`${title} ${body}`) ?? DEFAULT_PICTURE_ID,
      source: { passage, pageNumber: foundPageNumber ?? pageNumber, isInDocument: foundPageNumber !== null },
    };
  });
  return {
    title: output.title,
    steps,
    questions: output.questions.map((question) => createQuestion(question, steps)),
  };
}
