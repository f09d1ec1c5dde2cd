import { revokePassportShare } from '@lanyard/domain/api/passport';
import { useTranslation } from 'react-i18next';
import { ConfirmActionDialog } from '../../../data/ConfirmActionDialog';
import { useCallable } from '../../../data/useCallable';

interface RevokeLinkDialogProps {
  shareId: string;
  onRevoked: () => void;
  onClose: () => void;
}

export function RevokeLinkDialog({ shareId, onRevoked, onClose }: RevokeLinkDialogProps) {
  const { t } = useTranslation();
  const revocation = useCallable(revokePassportShare);

  return (
    <ConfirmActionDialog
      title={t('passport.link.revokeTitle')}
      message={t('passport.link.revokeMessage')}
      confirmLabel={t('passport.link.revoke')}
      successMessage={t('passport.link.revoked')}
      errorNamespace="passport"
      action={() => revocation.mutateAsync({ shareId }).then(onRevoked)}
      onClose={onClose}
    />
  );
}
