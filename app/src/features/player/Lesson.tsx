import type { Answer } from '@lanyard/domain/training/scoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import type { ModuleProgress, QuizProgress } from '../../sync/progress/moduleProgress';
import { usePlayer } from './PlayerContext';
import { QuestionView } from './quiz/QuestionView';
import { createQuizProgress } from './quiz/quizProgress';
import { ResultView } from './quiz/ResultView';
import { StepView } from './steps/StepView';

export type LessonPosition = Pick<ModuleProgress, 'stepIndex' | 'quiz'>;

interface LessonProps {
  position: LessonPosition;
  /** The answers of the finished attempt, whose result is shown. */
  gradedAnswers: Answer[] | null;
  /** Also discards `gradedAnswers`. */
  onMove: (position: LessonPosition) => void;
  onSubmit: (quiz: QuizProgress) => void | Promise<void>;
  /** Without it, a pass ends the lesson. */
  onSign?: () => void;
}

/** The steps, the quiz and its result. The parent decides whether they are recorded. */
export function Lesson({ position, gradedAnswers, onMove, onSubmit, onSign }: LessonProps) {
  const { t } = useTranslation();
  const { content, onClose } = usePlayer();
  const { stepIndex, quiz } = position;
  // A step that is opened from the quiz or the result, both of which keep their state meanwhile.
  const [revisitedIndex, setRevisitedIndex] = useState<number | null>(null);
  const endRevisit = () => setRevisitedIndex(null);
  const startQuiz = () => onMove({ stepIndex, quiz: createQuizProgress(content.questions) });

  useHardwareBack(revisitedIndex === null ? undefined : endRevisit);

  if (revisitedIndex !== null) {
    return (
      <StepView
        stepIndex={revisitedIndex}
        onStepChange={gradedAnswers ? undefined : setRevisitedIndex}
        finalAction={{
          label: t(gradedAnswers ? 'player.backToResult' : 'player.backToQuiz'),
          onPress: endRevisit,
        }}
      />
    );
  }

  if (gradedAnswers) {
    return (
      <ResultView
        answers={gradedAnswers}
        onOpenStep={setRevisitedIndex}
        onRetry={startQuiz}
        onSign={onSign}
      />
    );
  }

  if (quiz) {
    return (
      <QuestionView
        quiz={quiz}
        onChange={(changedQuiz) => onMove({ stepIndex, quiz: changedQuiz })}
        onBackToSteps={() => setRevisitedIndex(content.steps.length - 1)}
        onSubmit={() => onSubmit(quiz)}
      />
    );
  }

  return (
    <StepView
      stepIndex={stepIndex}
      onStepChange={(index) => onMove({ stepIndex: index, quiz: null })}
      finalAction={
        content.questions.length > 0
          ? { label: t('player.startQuiz'), onPress: startQuiz }
          : { label: t('common.done'), onPress: onClose }
      }
    />
  );
}
