import { setArchived } from '@lanyard/domain/api/organisation';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../../data/useCallable';
import type { Group, GroupType } from '../Group';
import { ConfirmActionDialog } from '../../../data/ConfirmActionDialog';

interface ArchiveDialogProps {
  entityType: GroupType;
  group: Group;
  onClose: () => void;
}

export function ArchiveDialog({ entityType, group: { id, orgId, name }, onClose }: ArchiveDialogProps) {
  const { t } = useTranslation();
  const { mutateAsync } = useCallable(setArchived);
  return (
    <ConfirmActionDialog
      title={t('organisation.archiveTitle', { name })}
      message={t(`organisation.${entityType}.archiveMessage`)}
      confirmLabel={t('common.archive')}
      successMessage={t('organisation.archivedToast', { name })}
      errorNamespace="organisation"
      action={() => mutateAsync({ orgId, entityType, entityId: id, archived: true })}
      onClose={onClose}
    />
  );
}
