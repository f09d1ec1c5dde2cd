import { remindWorkers } from '@lanyard/domain/api/reminders';
import { requireRole } from '../core/access';
import { defineHandler } from '../core/feature';
import { sendMails } from '../mail/sendMail';
import { claimReminders, releaseReminders } from './claimReminders';
import { createReminderMails } from './createReminderMails';

export const remindWorkersHandler = defineHandler(
  remindWorkers,
  async ({ orgId, userIds }, context) => {
    const manager = await requireRole(context, orgId, ['admin', 'supervisor']);
    const { reminders, alreadyRemindedCount } = await claimReminders(context, manager, userIds);
    const acceptances = await sendMails(context, await createReminderMails(context, orgId, reminders));
    const failedReminders = reminders.filter((_, index) => !acceptances[index]);
    if (failedReminders.length > 0) await releaseReminders(context, manager, failedReminders);

    return {
      sentCount: reminders.length - failedReminders.length,
      alreadyRemindedCount,
      failedCount: failedReminders.length,
    };
  },
  { secrets: ['SMTP_URL'], timeoutSeconds: 120 },
);
