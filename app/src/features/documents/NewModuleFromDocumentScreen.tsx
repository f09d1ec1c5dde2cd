import { ListSkeleton } from '../../components/ListSkeleton';
import type { RootScreenProps } from '../../navigation/types';
import { ChooseStage } from './ChooseStage';
import { StageScreen } from './StageScreen';
import { UploadedDocument } from './UploadedDocument';
import { useDraftCreation } from './useDraftCreation';
import { usePendingDocument } from './usePendingDocument';

export function NewModuleFromDocumentScreen({ navigation, route }: RootScreenProps<'NewModuleFromDocument'>) {
  const existingModuleId = route.params?.moduleId;
  const { isLoaded, document, startUpload, togglePage, release, discard } = usePendingDocument();
  const creation = useDraftCreation({
    moduleId: existingModuleId,
    onDocumentUsed: release,
    onOpenEditor: (moduleId) => navigation.popTo('ModuleEditor', { moduleId }),
  });

  if (!isLoaded) {
    return (
      <StageScreen stage="choose">
        <ListSkeleton />
      </StageScreen>
    );
  }
  if (!document) return <ChooseStage onUpload={startUpload} />;
  return (
    <UploadedDocument
      key={document.fileKey}
      document={document}
      creation={creation}
      onTogglePage={togglePage}
      onDiscard={() => {
        creation.reset();
        discard();
      }}
    />
  );
}
