import { LIMITS } from '@lanyard/domain/limits';
import { createEmptyStep } from '@lanyard/domain/modules/draftContent';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { createShortId } from '../draft/createShortId';
import { createStepActions } from '../draft/itemActions';
import { useDraftContent } from '../draft/useDraftSession';
import { AddItemButton } from '../editor/AddItemButton';
import { SortableItems } from '../editor/SortableItems';
import type { ItemStageProps } from '../editor/stages';
import { ModuleTitleField } from './ModuleTitleField';
import { StepCard } from './StepCard';

export function StepsStage({ session, initialItemId, showsMissingText, scrollRef }: ItemStageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = useDraftContent(session, ({ steps }) => steps.map((step) => step.id));
  const [expandedId, setExpandedId] = useState(initialItemId);
  const actions = createStepActions(session);

  function addStep() {
    const step = createEmptyStep(createShortId());
    actions.insert(step, ids.length);
    setExpandedId(step.id);
  }

  return (
    <>
      <ModuleTitleField session={session} showsMissingText={showsMissingText} />
      {ids.length === 0 ? (
        <EmptyState
          compact
          pictureId="clipboard"
          title={t('modules.steps.emptyTitle')}
          message={t('modules.steps.emptyMessage')}
          action={{ label: t('modules.steps.add'), icon: 'plus', onPress: addStep }}
        />
      ) : (
        <>
          <SortableItems
            ids={ids}
            expandedId={expandedId}
            scrollRef={scrollRef}
            onMove={actions.move}
            renderItem={(id, index) => (
              <StepCard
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
          <AddItemButton stage="steps" isFull={ids.length >= LIMITS.module.stepCount} onAdd={addStep} />
        </>
      )}
      <Button
        variant="text"
        icon="file-document-outline"
        label={t('modules.steps.fromDocument')}
        onPress={() => navigation.navigate('NewModuleFromDocument', { moduleId: session.moduleId })}
      />
    </>
  );
}
