import { archiveModule, deleteModule, duplicateModule, restoreModule } from '@lanyard/domain/api/modules';
import type { Module } from '@lanyard/domain/entities/module';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../components/ActionMenu';
import { showToast } from '../../components/showToast';
import { useCallable } from '../../data/useCallable';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useDraftSessionGetter } from './draft/useDraftSession';
import { ModuleActionDialog, type ModuleDialogName } from './ModuleActionDialog';

/** Returns a module's menu, and the dialog that confirms its destructive actions. */
export function useModuleActions(module: Module, title: string, onDeleted?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage('modules');
  const session = useDraftSessionGetter()(module.id);
  const [dialogName, setDialogName] = useState<ModuleDialogName | null>(null);
  const duplicateId = useRef<string>(null);
  const duplication = useCallable(duplicateModule);
  const archiving = useCallable(archiveModule);
  const restoration = useCallable(restoreModule);
  const deletion = useCallable(deleteModule, { isReadOnly: true });
  const request = { orgId: module.orgId, moduleId: module.id };
  const isArchived = module.status === 'archived';

  // The module's card can leave the list before a call returns, which drops the callbacks of `mutate`.
  function runAction(action: () => Promise<void>) {
    action()
      .catch((error: unknown) => showToast(getErrorMessage(error), { tone: 'danger' }))
      .finally(() => setDialogName(null));
  }

  async function createCopy() {
    // The id is kept until the copy exists, so that a repeat after a lost response makes no second copy.
    const newModuleId = (duplicateId.current ??= randomUUID());
    await session.flush();
    await duplication.mutateAsync({
      ...request,
      newModuleId,
      title: t('modules.actions.copyTitle', { title }),
    });
    duplicateId.current = null;
    navigation.navigate('ModuleEditor', { moduleId: newModuleId });
  }

  async function moveToArchive() {
    await archiving.mutateAsync(request);
    showToast(t('modules.actions.archived'));
  }

  async function restoreFromArchive() {
    await restoration.mutateAsync(request);
    showToast(t('modules.actions.restored'));
  }

  async function deleteDraft() {
    await deletion.mutateAsync(request);
    onDeleted?.();
    await session.discard();
    showToast(t('modules.actions.deleted'));
  }

  const actions: MenuAction[] = [
    { icon: 'content-copy', label: t('modules.actions.duplicate'), onPress: () => runAction(createCopy) },
    isArchived
      ? {
          icon: 'archive-arrow-up-outline',
          label: t('common.restore'),
          onPress: () => runAction(restoreFromArchive),
        }
      : { icon: 'archive-outline', label: t('common.archive'), onPress: () => setDialogName('archive') },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      destructive: true,
      onPress: () => setDialogName(module.currentVersion > 0 ? 'retained' : 'delete'),
    },
  ];

  const dialog = dialogName && (
    <ModuleActionDialog
      name={dialogName}
      moduleTitle={title}
      isArchived={isArchived}
      isPending={archiving.isPending || deletion.isPending}
      onArchive={() => runAction(moveToArchive)}
      onDelete={() => runAction(deleteDraft)}
      onClose={() => setDialogName(null)}
    />
  );

  return {
    actions,
    dialog,
    restore: () => runAction(restoreFromArchive),
    isRestoring: restoration.isPending,
    isDuplicating: duplication.isPending,
  };
}
