import { revokePassportShare } from '@lanyard/domain/api/passport';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { showToast } from '../../../components/showToast';
import { useCallable } from '../../../data/useCallable';
import { useErrorMessage } from '../../../data/useErrorMessage';

interface RevokeLinkDialogProps {
  shareId: string;
  onRevoked: () => void;
  onCancel: () => void;
}

export function RevokeLinkDialog({ shareId, onRevoked, onCancel }: RevokeLinkDialogProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const revocation = useCallable(revokePassportShare);

  function onSuccess(): void {
    showToast(t('passport.link.revoked'));
    onRevoked();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('passport.link.revokeTitle')}
      message={t('passport.link.revokeMessage')}
      confirmLabel={t('passport.link.revoke')}
      loading={revocation.isPending}
      error={revocation.error && getErrorMessage(revocation.error)}
      onConfirm={() => revocation.mutate({ shareId }, { onSuccess })}
      onCancel={onCancel}
    />
  );
}
