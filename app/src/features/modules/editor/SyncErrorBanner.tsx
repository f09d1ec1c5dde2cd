import { hasErrorCode } from '@lanyard/domain/api/callable';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '../../../components/Banner';
import { useErrorMessage } from '../../../data/useErrorMessage';
import type { DraftSession } from '../draft/DraftSession';

/** Says why edits have not reached the server. Renders nothing while saving works. */
export function SyncErrorBanner({ session }: { session: DraftSession }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('modules');
  const { hasUnsentEdits, syncError, storageError } = useStore(
    session.store,
    useShallow(({ hasUnsentEdits, syncError, storageError }) => ({
      hasUnsentEdits,
      syncError,
      storageError,
    })),
  );
  const action = {
    label: t('common.retry'),
    onPress: () => void session.storeOnDevice().then(() => session.sync()),
  };

  if (!hasUnsentEdits || !syncError) return null;
  if (storageError) {
    return (
      <Banner
        tone="danger"
        title={t('modules.save.notSaved')}
        message={getErrorMessage(storageError)}
        action={action}
      />
    );
  }
  if (hasErrorCode(syncError, 'network', 'timeout')) {
    return <Banner tone="warning" icon="cloud-off-outline" message={t('modules.save.offline')} />;
  }
  return <Banner tone="danger" message={getErrorMessage(syncError)} action={action} />;
}
