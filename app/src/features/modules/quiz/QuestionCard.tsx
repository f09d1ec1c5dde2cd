import { listQuestionBlockers } from '@lanyard/domain/modules/publishChecks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { createQuestionActions } from '../draft/itemActions';
import { useDraftContent } from '../draft/useDraftSession';
import { CollapsedItem } from '../editor/CollapsedItem';
import type { ItemCardProps } from '../editor/ItemCardProps';
import { useItemCommands } from '../editor/useItemCommands';
import { QuestionForm } from './QuestionForm';

export const QuestionCard = memo(function QuestionCard({
  id,
  index,
  count,
  isExpanded,
  onExpand,
  ...formProps
}: ItemCardProps) {
  const { t } = useTranslation();
  const { session } = formProps;
  const { question, language } = useDraftContent(session, (content) => ({
    question: content.questions.find((candidate) => candidate.id === id),
    language: content.sourceLanguage,
  }));
  const actions = createQuestionActions(session);
  const createCommands = useItemCommands('quiz', actions);
  if (!question) return null;

  const itemProps = {
    name: t('modules.quiz.name', { number: index + 1 }),
    language,
    commands: createCommands(question, index, count),
  };
  return isExpanded ? (
    <QuestionForm
      {...formProps}
      {...itemProps}
      item={question}
      onChange={(getFields) => actions.update(id, getFields)}
      onCollapse={() => onExpand(null)}
    />
  ) : (
    <CollapsedItem
      {...itemProps}
      text={question.prompt.trim()}
      leading={<IconTile icon="help" tone="info" size={36} />}
      hasBlocker={listQuestionBlockers(question).length > 0}
      onExpand={() => onExpand(id)}
    />
  );
});
