import { LIMITS } from '@lanyard/domain/limits';
import { createEmptyQuestion } from '@lanyard/domain/modules/draftContent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { createShortId } from '../draft/createShortId';
import { createQuestionActions } from '../draft/itemActions';
import { useDraftContent } from '../draft/useDraftSession';
import { AddItemButton } from '../editor/AddItemButton';
import { SortableItems } from '../editor/SortableItems';
import type { ItemStageProps } from '../editor/stages';
import { PassMarkCard } from './PassMarkCard';
import { QuestionCard } from './QuestionCard';

export function QuizStage({ session, initialItemId, showsMissingText, scrollRef }: ItemStageProps) {
  const { t } = useTranslation();
  const ids = useDraftContent(session, ({ questions }) => questions.map((question) => question.id));
  const [expandedId, setExpandedId] = useState(initialItemId);
  const actions = createQuestionActions(session);

  function addQuestion() {
    const question = createEmptyQuestion(createShortId);
    actions.insert(question, ids.length);
    setExpandedId(question.id);
  }

  if (ids.length === 0) {
    return (
      <EmptyState
        compact
        pictureId="light-bulb"
        title={t('modules.quiz.emptyTitle')}
        message={t('modules.quiz.emptyMessage')}
        action={{ label: t('modules.quiz.add'), icon: 'plus', onPress: addQuestion }}
      />
    );
  }
  return (
    <>
      <PassMarkCard session={session} questionCount={ids.length} />
      <SortableItems
        ids={ids}
        expandedId={expandedId}
        scrollRef={scrollRef}
        onMove={actions.move}
        renderItem={(id, index) => (
          <QuestionCard
            session={session}
            id={id}
            index={index}
            count={ids.length}
            isExpanded={id === expandedId}
            showsMissingText={showsMissingText}
            onExpand={setExpandedId}
          />
        )}
      />
      <AddItemButton stage="quiz" isFull={ids.length >= LIMITS.module.questionCount} onAdd={addQuestion} />
    </>
  );
}
