import { setArchived } from '@lanyard/domain/api/organisation';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/showToast';
import { useCallable } from '../../../data/useCallable';
import { useErrorMessage } from '../../../data/useErrorMessage';
import type { Group, GroupType } from '../Group';

export function useRestore(entityType: GroupType, { id, orgId, name }: Group) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage('organisation');
  const { mutateAsync, isPending } = useCallable(setArchived);

  // The row unmounts as soon as the listener delivers the change, which would drop `mutate`'s callbacks.
  function restore() {
    mutateAsync({ orgId, entityType, entityId: id, archived: false }).then(
      () => showToast(t('organisation.restoredToast', { name })),
      (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
    );
  }
  return { restore, isPending };
}
