import { remindWorkers } from '@lanyard/domain/api/reminders';
import { canManageSite } from '@lanyard/domain/entities/membership';
import { requireRole } from '../core/access';
import { listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';
import { sendMails } from '../mail/sendMail';
import { claimReminders, releaseReminders } from './claimReminders';
import { createReminderMails } from './createReminderMails';

export const remindWorkersHandler = defineHandler(
  remindWorkers,
  async ({ orgId, userIds }, context) => {
    const manager = await requireRole(context, orgId, ['admin', 'supervisor']);
    const [allSites, assignments] = await Promise.all([
      listDocuments(context.collections.sites.where('orgId', '==', orgId)),
      listDocuments(
        context.collections.assignments.where('orgId', '==', orgId).where('status', '==', 'active'),
      ),
    ]);
    const sites = allSites.filter((site) => canManageSite(manager, site.id));

    const { reminders, alreadyRemindedCount } = await claimReminders(context, {
      manager,
      userIds,
      sites,
      assignments,
    });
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
