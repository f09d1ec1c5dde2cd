import { createEmptyStep } from '@lanyard/domain/modules/draftContent';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { createShortId } from '../draft/createShortId';
import { createStepActions } from '../draft/itemActions';
import { useDraftContent } from '../draft/useDraftSession';
import { ItemList } from '../editor/ItemList';
import type { ItemStageProps } from '../editor/stages';
import { ModuleTitleField } from './ModuleTitleField';
import { StepCard } from './StepCard';

export function StepsStage(props: ItemStageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, showsMissingText } = props;
  const ids = useDraftContent(session, ({ steps }) => steps.map((step) => step.id));

  return (
    <>
      <ModuleTitleField session={session} showsMissingText={showsMissingText} />
      <ItemList
        {...props}
        stage="steps"
        ids={ids}
        actions={createStepActions(session)}
        createItem={() => createEmptyStep(createShortId())}
        ItemCard={StepCard}
      />
      <Button
        variant="text"
        icon="file-document-outline"
        label={t('modules.steps.fromDocument')}
        onPress={() => navigation.navigate('NewModuleFromDocument', { moduleId: session.moduleId })}
      />
    </>
  );
}
