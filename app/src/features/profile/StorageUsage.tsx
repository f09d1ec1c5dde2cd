import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/showToast';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useFormatters } from '../../i18n/useFormatters';
import { useStorageUsage } from '../../sync/useStorageUsage';

/** Shows the space that downloads take, and frees it: completed modules first, then the rest. */
export function StorageUsage() {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { moduleCount, usedBytes, completedBytes, removeDownloads } = useStorageUsage();
  const [isConfirming, setIsConfirming] = useState(false);
  const scope = completedBytes > 0 ? 'completed' : 'all';
  const size = formatSize(scope === 'completed' ? completedBytes : usedBytes);

  function freeSpace() {
    setIsConfirming(false);
    removeDownloads(scope).then(
      () => showToast(t('training.storage.freed', { size }), { tone: 'success' }),
      (error: unknown) => showToast(getErrorMessage(error), { tone: 'danger' }),
    );
  }

  return (
    <Card padding="list">
      <ListRow
        icon="download-outline"
        title={t('training.storage.title')}
        subtitle={
          moduleCount > 0
            ? t('training.storage.usage', { count: moduleCount, size: formatSize(usedBytes) })
            : t('training.storage.empty')
        }
        action={
          moduleCount > 0 && (
            <Button variant="text" label={t('training.storage.free')} onPress={() => setIsConfirming(true)} />
          )
        }
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('training.storage.confirmTitle', { size })}
        message={t(`training.storage.confirmMessage.${scope}`)}
        confirmLabel={t('training.storage.confirm')}
        onConfirm={freeSpace}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
