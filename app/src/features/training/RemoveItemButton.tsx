import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmActionDialog } from '../../data/ConfirmActionDialog';
import type { PendingItem } from '../../sync/outbox/listPendingItems';
import { useOutbox } from '../../sync/useOutbox';

/** Discards a refused item, after a confirmation that says what is lost. */
export function RemoveItemButton({ item, title }: { item: PendingItem; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingCount, removeRefusedItem } = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeItem(): Promise<void> {
    await removeRefusedItem(item.key);
    // The empty list says that everything was sent, which is not true of this item.
    if (pendingCount === 1) navigation.goBack();
  }

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="trash-can-outline"
        label={t('common.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('training.pending.remove.title')}
          message={t(`training.pending.remove.${item.kind}`, { title })}
          confirmLabel={t('training.pending.remove.confirm')}
          successMessage={t('training.pending.remove.done')}
          errorNamespace="training.pending"
          action={removeItem}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
