import { z } from 'zod';
import type { ModuleVersion, Question } from '../entities/moduleVersion';
import { idSchema } from '../fields';

export const answerSchema = z.object({ questionId: idSchema, optionId: idSchema });

export type Answer = z.infer<typeof answerSchema>;

export interface Grade {
  /** A whole percentage, rounded down. */
  scorePct: number;
  passed: boolean;
  incorrectQuestionIds: string[];
}

/** Only the first answer to a question counts. */
function isAnsweredCorrectly(question: Question, answers: Answer[]): boolean {
  return answers.find((answer) => answer.questionId === question.id)?.optionId === question.correctOptionId;
}

export function gradeAnswers(quiz: Pick<ModuleVersion, 'questions' | 'passMark'>, answers: Answer[]): Grade {
  const incorrectQuestionIds = quiz.questions
    .filter((question) => !isAnsweredCorrectly(question, answers))
    .map((question) => question.id);
  const correctCount = quiz.questions.length - incorrectQuestionIds.length;
  const scorePct = Math.floor((correctCount * 100) / quiz.questions.length);
  return { scorePct, passed: scorePct >= quiz.passMark, incorrectQuestionIds };
}

/** Returns the fewest correct answers that reach `passMark`. */
export function getRequiredCorrectCount(questionCount: number, passMark: number): number {
  return Math.ceil((questionCount * passMark) / 100);
}
