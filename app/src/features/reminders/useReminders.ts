import { REMINDER_BATCH_SIZE, remindWorkers } from '@lanyard/domain/api/reminders';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/showToast';
import { useErrorMessage } from '../../data/useErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';

/** Reminds any number of workers in batches, and shows the outcome. */
export function useReminders() {
  const { t } = useTranslation();
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const getErrorMessage = useErrorMessage();

  return useMutation({
    async mutationFn(userIds: string[]) {
      const totals = { sent: 0, skipped: 0, failed: 0 };
      for (let index = 0; index < userIds.length; index += REMINDER_BATCH_SIZE) {
        const response = await api.call(remindWorkers, {
          orgId,
          userIds: userIds.slice(index, index + REMINDER_BATCH_SIZE),
        });
        totals.sent += response.sentCount;
        totals.skipped += response.alreadyRemindedCount;
        totals.failed += response.failedCount;
      }
      return totals;
    },
    onSuccess({ sent, skipped, failed }) {
      if (failed > 0) showToast(t('reminders.failed', { failed, count: sent + failed }), { tone: 'danger' });
      else if (sent > 0 && skipped > 0) showToast(t('reminders.sentAndSkipped', { sent, skipped }));
      else if (sent > 0) showToast(t('reminders.sent', { count: sent }));
      else
        showToast(t(skipped > 0 ? 'reminders.alreadyReminded' : 'reminders.nothingToDo'), { tone: 'info' });
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: 'danger' }),
  });
}
