import { ApiError } from '@lanyard/domain/api/callable';
import { getLocalDate } from '@lanyard/domain/dates';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Site } from '@lanyard/domain/entities/site';
import { getRequirements, type Requirement } from '@lanyard/domain/training/requirements';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import type { Context } from '../core/context';
import { getMembershipReference } from '../people/memberships';
import { readTraining } from './readTraining';

export interface Reminder {
  member: Membership;
  requirements: Requirement[];
}

function wasRemindedToday({ remindedAt, siteIds }: Membership, sites: Site[], now: Date): boolean {
  if (remindedAt === null) return false;
  return sites.some(
    ({ id, timeZone }) =>
      siteIds.includes(id) && getLocalDate(remindedAt, timeZone) === getLocalDate(now, timeZone),
  );
}

function getSiteIds(reminders: Reminder[]): string[] {
  return [
    ...new Set(reminders.flatMap(({ requirements }) => requirements.flatMap(({ siteIds }) => siteIds))),
  ];
}

/** Sets `remindedAt` in a transaction, so that two managers who remind at once send one mail. */
export function claimReminders(context: Context, manager: Membership, userIds: string[]) {
  const { orgId } = manager;
  const { memberships } = context.collections;
  const references = [...new Set(userIds)].map((userId) => getMembershipReference(context, orgId, userId));

  return context.firestore.runTransaction(async (transaction) => {
    const now = context.getNow();
    const members = (await transaction.getAll(...references)).flatMap((snapshot) => snapshot.data() ?? []);
    // Read outside the transaction, which then locks no document that other members share.
    const { sites, assignments } = await readTraining(context, manager, members);
    const isSupervised = (member: Membership) => sites.some((site) => member.siteIds.includes(site.id));
    if (manager.role !== 'admin' && members.filter(isSupervised).length < references.length) {
      throw new ApiError('permission-denied', 'userIds names a person outside the supervised sites');
    }

    const candidates = members
      .map((member) => ({
        member,
        requirements: getRequirements(member, assignments, sites, now).filter(
          ({ status }) => status !== 'complete',
        ),
      }))
      .filter(({ requirements }) => requirements.length > 0);
    const reminders = candidates.filter(({ member }) => !wasRemindedToday(member, sites, now));

    for (const { member } of reminders) {
      transaction.update(memberships.doc(member.id), {
        remindedAt: now.toISOString(),
        updatedAt: now.toISOString(),
      });
    }
    if (reminders.length > 0) {
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'reminder.sent',
        entityId: orgId,
        actor: manager,
        siteIds: getSiteIds(reminders),
        details: { count: reminders.length },
      });
    }
    return { reminders, alreadyRemindedCount: candidates.length - reminders.length };
  });
}

/** Restores `remindedAt` after a mail failed, so that the manager can try again today. */
export async function releaseReminders(
  context: Context,
  manager: Membership,
  reminders: Reminder[],
): Promise<void> {
  const { orgId } = manager;
  const batch = context.firestore.batch();
  for (const { member } of reminders) {
    batch.update(context.collections.memberships.doc(member.id), {
      remindedAt: member.remindedAt,
      updatedAt: context.getNow().toISOString(),
    });
  }
  writeAuditEvent(context, batch, {
    orgId,
    type: 'reminder.failed',
    entityId: orgId,
    actor: manager,
    siteIds: getSiteIds(reminders),
    details: { count: reminders.length },
  });
  await batch.commit();
}
