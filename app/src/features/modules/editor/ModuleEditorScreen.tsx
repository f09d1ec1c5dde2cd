import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import type { RootScreenProps } from '../../../navigation/types';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftSession } from '../draft/useDraftSession';
import { PublishStage } from '../publish/PublishStage';
import { QuizStage } from '../quiz/QuizStage';
import { StepsStage } from '../steps/StepsStage';
import { TranslateStage } from '../translate/TranslateStage';
import { useTranslationJobs } from '../translate/useTranslationJobs';
import { DraftGate } from './DraftGate';
import { EditorFrame } from './EditorFrame';
import type { EditorLocation, Stage } from './stages';

const NEXT_STAGES = { steps: 'quiz', quiz: 'translate', translate: 'publish' } as const;

function ModuleEditor({ session }: { session: DraftSession }) {
  const { t } = useTranslation();
  const [{ stage, itemId }, setLocation] = useState<EditorLocation>({ stage: 'steps', itemId: null });
  const [showsMissingText, setShowsMissingText] = useState(false);
  const scrollRef = useAnimatedRef<ScrollView>();
  const translationJobs = useTranslationJobs(session);

  function openLocation(location: EditorLocation) {
    if (stage === 'publish') setShowsMissingText(true);
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
    setLocation(location);
  }
  const selectStage = (selectedStage: Stage) => openLocation({ stage: selectedStage, itemId: null });

  if (stage === 'publish') return <PublishStage session={session} onOpenLocation={openLocation} />;

  const nextStage = NEXT_STAGES[stage];
  const itemStageProps = { session, initialItemId: itemId, showsMissingText, scrollRef };
  return (
    <EditorFrame
      session={session}
      stage={stage}
      onSelectStage={selectStage}
      scrollRef={scrollRef}
      primaryButton={
        <Button
          icon="arrow-right"
          label={t('modules.editor.next', { stage: t(`modules.stages.${nextStage}`) })}
          onPress={() => selectStage(nextStage)}
        />
      }
    >
      {stage === 'steps' && <StepsStage {...itemStageProps} />}
      {stage === 'quiz' && <QuizStage {...itemStageProps} />}
      {stage === 'translate' && <TranslateStage session={session} translationJobs={translationJobs} />}
    </EditorFrame>
  );
}

export function ModuleEditorScreen({ route }: RootScreenProps<'ModuleEditor'>) {
  const session = useDraftSession(route.params.moduleId);
  return (
    <DraftGate session={session}>
      <ModuleEditor key={session.moduleId} session={session} />
    </DraftGate>
  );
}
