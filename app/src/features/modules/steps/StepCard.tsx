import { listStepBlockers, listStepWarnings } from '@lanyard/domain/modules/publishChecks';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { VisualTile } from '../attachments/VisualTile';
import { createStepActions } from '../draft/itemActions';
import { useDraftContent } from '../draft/useDraftSession';
import { CollapsedItem } from '../editor/CollapsedItem';
import type { ItemCardProps } from '../editor/ItemCardProps';
import { useItemCommands } from '../editor/useItemCommands';
import { StepForm } from './StepForm';

/** It selects only its own step, so typing renders one card however many steps there are. */
export const StepCard = memo(function StepCard({
  session,
  id,
  index,
  count,
  isExpanded,
  showsMissingText,
  onExpand,
}: ItemCardProps) {
  const { t } = useTranslation();
  const step = useDraftContent(session, ({ steps }) => steps.find((candidate) => candidate.id === id));
  const language = useDraftContent(session, (content) => content.sourceLanguage);
  const actions = createStepActions(session);
  const createCommands = useItemCommands('steps', actions);
  if (!step) return null;

  const commands = createCommands(step, index, count);
  if (isExpanded) {
    return (
      <StepForm
        session={session}
        item={step}
        language={language}
        showsMissingText={showsMissingText}
        commands={commands}
        onChange={(getFields) => actions.update(id, getFields)}
        onCollapse={() => onExpand(null)}
      />
    );
  }
  return (
    <CollapsedItem
      name={t('modules.steps.name', { number: index + 1 })}
      text={step.title.trim()}
      language={language}
      leading={<VisualTile visual={step} size={44} />}
      hasBlocker={listStepBlockers(step).length > 0}
      hasWarning={listStepWarnings(step).length > 0}
      commands={commands}
      onExpand={() => onExpand(id)}
    />
  );
});
