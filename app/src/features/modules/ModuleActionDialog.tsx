import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';

/** `retained` answers a request to delete a published module by offering to archive it. */
export type ModuleDialogName = 'archive' | 'delete' | 'retained';

interface ModuleActionDialogProps {
  name: ModuleDialogName;
  moduleTitle: string;
  isArchived: boolean;
  isPending: boolean;
  onArchive: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ModuleActionDialog({
  name,
  moduleTitle,
  isArchived,
  isPending,
  onArchive,
  onDelete,
  onClose,
}: ModuleActionDialogProps) {
  const { t } = useTranslation();
  const dialogProps = {
    visible: true,
    title: t(`modules.actions.${name}Title`, { title: moduleTitle }),
    message: t(`modules.actions.${name}Message`),
    loading: isPending,
    onCancel: onClose,
  };

  if (name === 'delete') {
    return (
      <ConfirmDialog {...dialogProps} destructive confirmLabel={t('common.delete')} onConfirm={onDelete} />
    );
  }
  if (name === 'retained' && isArchived) {
    return (
      <ConfirmDialog
        {...dialogProps}
        message={t('modules.actions.retainedArchivedMessage')}
        confirmLabel={t('common.ok')}
        onConfirm={onClose}
      />
    );
  }
  return <ConfirmDialog {...dialogProps} confirmLabel={t('common.archive')} onConfirm={onArchive} />;
}
