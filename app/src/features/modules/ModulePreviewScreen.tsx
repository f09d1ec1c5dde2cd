import { createVersionContent, type VersionContent } from '@lanyard/domain/modules/createVersionContent';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { QueryContent } from '../../data/QueryContent';
import { withData, type QueryResult } from '../../data/queryResult';
import type { RootScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useUploadQueue } from '../media/UploadQueueProvider';
import { ModulePreview } from '../player/ModulePreview';
import { useDraftSession } from './draft/useDraftSession';
import { usePublishedVersion } from './usePublishedVersion';

function Preview({ result }: { result: QueryResult<VersionContent> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files, mediaStore } = useServices();
  const uploadQueue = useUploadQueue();

  function resolveMediaUri(key: string): Promise<string> {
    const upload = uploadQueue.store.getState().uploads[key];
    return upload ? files.getUri(upload.path) : mediaStore.getUrl(key);
  }

  if (result.data)
    return (
      <ModulePreview content={result.data} resolveMediaUri={resolveMediaUri} onClose={navigation.goBack} />
    );
  return (
    <Screen title={t('modules.preview')} onClose={navigation.goBack}>
      <QueryContent result={result}>{() => null}</QueryContent>
    </Screen>
  );
}

function DraftPreview({ moduleId }: { moduleId: string }) {
  const session = useDraftSession(moduleId);
  const content = useStore(session.store, (state) => state.draft?.content);
  const error = useStore(session.store, (state) => state.syncError);
  const versionContent = useMemo(() => content && createVersionContent(content), [content]);
  const loadState = {
    status: error ? 'error' : 'loading',
    data: undefined,
    error,
    refetch: () => session.sync(),
  } as const;
  return <Preview result={withData(loadState, versionContent)} />;
}

function VersionPreview({ moduleVersionId }: { moduleVersionId: string }) {
  const result = usePublishedVersion(moduleVersionId);
  return <Preview result={withData(result, result.data ?? undefined)} />;
}

export function ModulePreviewScreen({ navigation, route }: RootScreenProps<'ModulePreview'>) {
  const { moduleId, moduleVersionId } = route.params;

  // From iOS 26 the back swipe starts anywhere on the screen, so it would take the swipes between steps.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return moduleVersionId ? (
    <VersionPreview moduleVersionId={moduleVersionId} />
  ) : (
    <DraftPreview moduleId={moduleId} />
  );
}
