import type { Answer } from '@lanyard/domain/training/scoring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Lesson, type LessonPosition } from './Lesson';
import { PlayerProvider, type Player } from './PlayerContext';

type ModulePreviewProps = Pick<Player, 'content' | 'resolveMediaUri' | 'onClose'> & {
  /** The initial language. The source language replaces one that `content` lacks. */
  language?: string;
};

/** Plays a version, or a draft's `createVersionContent`, as a worker sees it. Records nothing. */
export function ModulePreview({
  content,
  language: initialLanguage,
  resolveMediaUri,
  onClose,
}: ModulePreviewProps) {
  const { t } = useTranslation();
  const [selectedLanguage, setLanguage] = useState(initialLanguage);
  const [position, setPosition] = useState<LessonPosition>({ stepIndex: 0, quiz: null });
  const [gradedAnswers, setGradedAnswers] = useState<Answer[] | null>(null);
  const language = content.languages.find((code) => code === selectedLanguage) ?? content.sourceLanguage;

  function moveTo(nextPosition: LessonPosition): void {
    setPosition(nextPosition);
    setGradedAnswers(null);
  }

  if (content.steps.length === 0) {
    return (
      <Screen onClose={onClose}>
        <EmptyState pictureId="clipboard" title={t('player.emptyTitle')} message={t('player.emptyMessage')} />
      </Screen>
    );
  }

  return (
    <PlayerProvider {...{ content, language, setLanguage, resolveMediaUri, onClose }} isRecorded={false}>
      <Lesson
        position={position}
        gradedAnswers={gradedAnswers}
        onMove={moveTo}
        onSubmit={(quiz) => setGradedAnswers(quiz.answers)}
      />
    </PlayerProvider>
  );
}
