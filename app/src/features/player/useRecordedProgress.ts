import type { AttemptSubmission } from '@lanyard/domain/api/records';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { gradeAnswers } from '@lanyard/domain/training/scoring';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/showToast';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../session/SessionContext';
import type { ModuleProgress, QuizProgress } from '../../sync/progress/moduleProgress';
import { useModuleProgress } from '../../sync/useModuleProgress';
import { useOutbox } from '../../sync/useOutbox';
import { playHaptic } from '../../theme/haptics';

/** Keeps the worker's position on the device, and queues each attempt. */
export function useRecordedProgress(version: ModuleVersion) {
  const { t } = useTranslation();
  const { network } = useServices();
  const { preferredLanguage } = useSession().profile;
  const { progress: savedProgress, saveProgress } = useModuleProgress(version.id);
  const { addAttempt } = useOutbox();
  const getErrorMessage = useErrorMessage();
  const hasReportedFailure = useRef(false);

  const progress: ModuleProgress = savedProgress ?? {
    schemaVersion: 1,
    moduleVersionId: version.id,
    moduleId: version.moduleId,
    version: version.version,
    language: preferredLanguage,
    stepIndex: 0,
    quiz: null,
    result: null,
  };

  function updateProgress(changes: Partial<ModuleProgress>): void {
    saveProgress({ ...progress, ...changes }).catch(() => {
      if (!hasReportedFailure.current) showToast(t('player.progressNotSaved'), { tone: 'danger' });
      hasReportedFailure.current = true;
    });
  }

  /** The result shows only once the attempt is on the device. A repeat has the same id, so it queues nothing. */
  async function submitQuiz({ attemptId, startedAt, answers }: QuizProgress): Promise<void> {
    const attempt: AttemptSubmission = {
      id: attemptId,
      orgId: version.orgId,
      moduleVersionId: version.id,
      contentHash: version.contentHash,
      language: progress.language,
      startedAt,
      finishedAt: new Date().toISOString(),
      deviceOffline: !network.getState().isConnected,
      answers,
    };
    try {
      await addAttempt(version, attempt);
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'danger' });
      return;
    }
    const { passed } = gradeAnswers(version, answers);
    playHaptic(passed ? 'success' : 'warning');
    updateProgress({ quiz: null, result: { attempt, passed } });
  }

  return { progress, updateProgress, submitQuiz };
}
