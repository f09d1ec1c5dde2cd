import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useIsOnline } from '../../data/useIsOnline';
import { useSignOut } from '../../session/useSignOut';
import { useOutbox } from '../../sync/useOutbox';

export function SignOutButton() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { pendingCount } = useOutbox();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label={t('profile.signOut.title')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive={!isOnline || pendingCount > 0}
        title={t('profile.signOut.confirmTitle')}
        message={isOnline ? t('profile.signOut.message') : t('profile.signOut.offline')}
        confirmLabel={t('profile.signOut.title')}
        cancelLabel={t('profile.signOut.stay')}
        loading={signOut.isPending}
        error={signOut.error && getErrorMessage(signOut.error)}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {pendingCount > 0 && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            message={t('profile.signOut.unsent', { count: pendingCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
