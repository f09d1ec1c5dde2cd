import { hasErrorCode } from '@lanyard/domain/api/callable';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { ErrorState } from '../../../components/ErrorState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Screen } from '../../../components/Screen';
import { useErrorMessage } from '../../../data/useErrorMessage';
import { useUserId } from '../../../session/UserScope';
import type { DraftSession } from '../draft/DraftSession';
import { ConflictNotice } from './ConflictNotice';
import { TakeOverNotice } from './TakeOverNotice';

/** Renders `children` once the draft is loaded and this admin may edit it. */
export function DraftGate({ session, children }: { session: DraftSession; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  const getErrorMessage = useErrorMessage('modules');
  const ownerId = useStore(session.store, (state) => state.draft?.ownerId);
  const loadError = useStore(session.store, (state) => (state.draft ? null : state.syncError));
  const conflictingDraft = useStore(session.store, (state) => state.conflictingDraft);

  useEffect(() => {
    // The system can end a background app before the next scheduled write.
    const subscription = AppState.addEventListener('change', () => void session.storeOnDevice());
    return () => subscription.remove();
  }, [session]);

  function renderFallback() {
    if (loadError) {
      const isOffline = hasErrorCode(loadError, 'network');
      return (
        <ErrorState
          offline={isOffline}
          message={isOffline ? undefined : getErrorMessage(loadError)}
          onRetry={() => void session.sync()}
        />
      );
    }
    if (ownerId === undefined) return <ListSkeleton />;
    if (ownerId !== userId) {
      const openPreview = () => navigation.navigate('ModulePreview', { moduleId: session.moduleId });
      return <TakeOverNotice session={session} ownerId={ownerId} onPreview={openPreview} />;
    }
    return conflictingDraft && <ConflictNotice session={session} serverDraft={conflictingDraft} />;
  }

  const fallback = renderFallback();
  if (!fallback) return children;
  return (
    <Screen title={t('modules.editor.title')} onBack={navigation.goBack}>
      {fallback}
    </Screen>
  );
}
