import type { Question } from '@lanyard/domain/entities/moduleVersion';
import { createOptionOrder } from '@lanyard/domain/player/optionOrder';
import type { Answer } from '@lanyard/domain/training/scoring';
import { randomUUID } from 'expo-crypto';
import type { QuizProgress } from '../../../sync/progress/moduleProgress';

export function createQuizProgress(questions: Question[]): QuizProgress {
  return {
    attemptId: randomUUID(),
    startedAt: new Date().toISOString(),
    questionIndex: 0,
    answers: [],
    optionOrder: createOptionOrder(questions),
  };
}

/**
 * Renews `attemptId`, so that one id never stands for two sets of answers. If the app is killed between
 * queuing an attempt and saving its result, the server would otherwise keep the grade of the first set.
 */
export function setAnswer(quiz: QuizProgress, answer: Answer): QuizProgress {
  const otherAnswers = quiz.answers.filter(({ questionId }) => questionId !== answer.questionId);
  return { ...quiz, attemptId: randomUUID(), answers: [...otherAnswers, answer] };
}

export function findSelectedOption(question: Question, answers: Answer[]) {
  const answer = answers.find(({ questionId }) => questionId === question.id);
  return question.options.find(({ id }) => id === answer?.optionId);
}
