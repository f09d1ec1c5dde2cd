import { ApiError } from '@lanyard/domain/api/callable';
import { deleteAccount } from '@lanyard/domain/api/profile';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/showToast';
import { useServices } from '../../../services/ServicesContext';
import { useSync } from '../../../sync/SyncContext';
import { useUploadQueue } from '../../media/UploadQueueProvider';
import { useClearDevice } from '../useClearDevice';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { outbox } = useSync();
  const uploadQueue = useUploadQueue();
  const clearDevice = useClearDevice();

  /** An item that the server refuses can never be sent, so it does not hold the deletion up. */
  async function sendUnsentItems(): Promise<void> {
    await outbox.retry();
    const unsentCount = outbox.store.getState().items.filter(({ isRefused }) => !isRefused).length;
    if (unsentCount > 0) throw new ApiError('unsent-items', `outbox still holds ${unsentCount} items`);
  }

  // All of it is in `mutationFn`, because an admin's screens unmount as soon as the membership ends.
  return useMutation({
    async mutationFn() {
      await sendUnsentItems();
      await api.call(deleteAccount, {});
      await Promise.all(
        Object.keys(uploadQueue.store.getState().uploads).map((key) => uploadQueue.discard(key)),
      );
      await clearDevice();
      showToast(t('profile.deletion.done'));
    },
    onError: () => void queryClient.invalidateQueries(),
  });
}
