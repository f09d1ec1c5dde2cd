import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { useState } from 'react';
import { useMediaUriResolver } from '../../sync/useMediaUriResolver';
import { LanguageChoiceView } from './LanguageChoiceView';
import { Lesson } from './Lesson';
import { PlayerProvider } from './PlayerContext';
import { CompletionView } from './sign/CompletionView';
import { SignView } from './sign/SignView';
import { useRecordedProgress } from './useRecordedProgress';

interface RecordedModuleProps {
  version: ModuleVersion;
  siteId: string | null;
  onClose: () => void;
}

/** The recorded sequence of a module: steps, quiz, result, signature and completion. */
export function RecordedModule({ version, siteId, onClose }: RecordedModuleProps) {
  const { progress, updateProgress, submitQuiz } = useRecordedProgress(version);
  const resolveMediaUri = useMediaUriResolver(version);
  const passedAttempt = progress.result?.passed ? progress.result.attempt : null;
  // Held here because queuing the completion clears `progress`.
  const [attemptToSign, setAttemptToSign] = useState(passedAttempt);
  const [completionId, setCompletionId] = useState<string | null>(null);
  const language = attemptToSign?.language ?? progress.language;
  const setLanguage = (code: string) => updateProgress({ language: code });

  function renderView() {
    if (completionId) return <CompletionView version={version} siteId={siteId} completionId={completionId} />;
    if (attemptToSign) {
      return (
        <SignView
          version={version}
          attempt={attemptToSign}
          siteId={siteId}
          onBack={() => setAttemptToSign(null)}
          onSigned={setCompletionId}
        />
      );
    }
    if (!version.languages.includes(language)) return <LanguageChoiceView orgId={version.orgId} />;
    return (
      <Lesson
        position={progress}
        gradedAnswers={progress.result?.attempt.answers ?? null}
        onMove={({ stepIndex, quiz }) => updateProgress({ stepIndex, quiz, result: null })}
        onSubmit={submitQuiz}
        onSign={() => setAttemptToSign(passedAttempt)}
      />
    );
  }

  return (
    <PlayerProvider content={version} {...{ language, setLanguage, resolveMediaUri, onClose }} isRecorded>
      {renderView()}
    </PlayerProvider>
  );
}
