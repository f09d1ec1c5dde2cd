import { useTranslation } from 'react-i18next';

import { estimateDurationMinutes } from '@lanyard/domain/modules/duration';

import { useFormatters } from '../../i18n/useFormatters';
import type { VersionSummary } from '../../sync/downloads/versionSummary';
import type { ModuleProgress } from '../../sync/progress/moduleProgress';
import type { TrainingItem } from '../../sync/training/myTraining';
import { useModuleText } from './useModuleText';

/** Returns how many of the module's steps and questions are behind the worker. */
export function countFinishedPages(progress: ModuleProgress, summary: VersionSummary): number {
  if (progress.result) return summary.stepCount + (progress.result.passed ? summary.questionCount : 0);
  return progress.quiz ? summary.stepCount + progress.quiz.questionIndex : progress.stepIndex;
}

function getActionName({ isCompleted, status, isStarted }: TrainingItem) {
  if (isCompleted) return 'review';
  if (status === 'readyToSign') return 'sign';
  if (isStarted) return 'continue';
  return status === 'revoked' || status === 'refresherDue' ? 'redo' : 'start';
}

export function useCardText(
  item: TrainingItem,
  progress: ModuleProgress | null,
  summary: VersionSummary | undefined,
  sizeBytes: number,
) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getTitle, formatLength } = useModuleText();

  function describeProgress(progress: ModuleProgress, version: VersionSummary): string {
    if (progress.result)
      return t(progress.result.passed ? 'training.card.quizPassed' : 'training.card.quizFailed');
    const { stepCount, questionCount } = version;
    const position = progress.quiz
      ? t('training.card.question', { number: progress.quiz.questionIndex + 1, total: questionCount })
      : t('training.card.step', { number: progress.stepIndex + 1, total: stepCount });
    const remainingMinutes = estimateDurationMinutes({
      stepCount: progress.quiz ? 0 : stepCount - progress.stepIndex,
      questionCount: questionCount - (progress.quiz?.questionIndex ?? 0),
    });
    return `${position} · ${t('training.card.minutesLeft', { value: remainingMinutes })}`;
  }

  function listDetails(): string[] {
    if (item.isCompleted && item.completedDate) {
      const signed = t('training.card.signed', { date: formatDate(item.completedDate) });
      return item.validUntil
        ? [signed, t('training.card.validUntil', { date: formatDate(item.validUntil) })]
        : [signed];
    }
    if (!summary) return [];
    return [progress ? describeProgress(progress, summary) : formatLength(summary, sizeBytes)];
  }

  return {
    ...(summary ? getTitle(summary) : { title: t('training.card.untitled'), language: undefined }),
    details: listDetails(),
    actionLabel: t(`training.card.${getActionName(item)}`),
  };
}
