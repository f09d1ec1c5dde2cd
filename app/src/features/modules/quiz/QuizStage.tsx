import { createEmptyQuestion } from '@lanyard/domain/modules/draftContent';
import { createShortId } from '../draft/createShortId';
import { createQuestionActions } from '../draft/itemActions';
import { useDraftContent } from '../draft/useDraftSession';
import { ItemList } from '../editor/ItemList';
import type { ItemStageProps } from '../editor/stages';
import { PassMarkCard } from './PassMarkCard';
import { QuestionCard } from './QuestionCard';

export function QuizStage(props: ItemStageProps) {
  const { session } = props;
  const ids = useDraftContent(session, ({ questions }) => questions.map((question) => question.id));

  return (
    <>
      {ids.length > 0 && <PassMarkCard session={session} questionCount={ids.length} />}
      <ItemList
        {...props}
        stage="quiz"
        ids={ids}
        actions={createQuestionActions(session)}
        createItem={() => createEmptyQuestion(createShortId)}
        ItemCard={QuestionCard}
      />
    </>
  );
}
