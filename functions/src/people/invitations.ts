import { withdrawInvitation } from '@lanyard/domain/api/people';
import type { Invitation } from '@lanyard/domain/entities/invitation';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent, type Person } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';
import { findDocument, listDocuments } from '../core/documents';
import { defineHandler, type ScheduleHandler } from '../core/feature';

const DELETION_BATCH_SIZE = 200;

export function getInvitations(context: Context) {
  return getCollection<Invitation>(context.firestore, 'invitations');
}

/** The event names the organisation, because an invitation's id is derived from its address. */
export function deleteInvitation(
  context: Context,
  transaction: Transaction,
  { id, orgId, role }: Invitation,
  outcome: 'accepted' | 'withdrawn' | 'expired',
  actor: Person | null,
): void {
  transaction.delete(getInvitations(context).doc(id));
  writeAuditEvent(context, transaction, {
    orgId,
    type: `invitation.${outcome}`,
    entityId: orgId,
    actor,
    // An audit archive finds a person's membership history by `subject`.
    ...(outcome === 'accepted' && actor && { subject: actor }),
    details: { role },
  });
}

export const withdrawInvitationHandler = defineHandler(
  withdrawInvitation,
  ({ orgId, invitationId }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const admin = await requireAdmin(context, orgId, transaction);
      const invitation = await findDocument(getInvitations(context).doc(invitationId), transaction);
      if (invitation?.orgId === orgId) deleteInvitation(context, transaction, invitation, 'withdrawn', admin);
      return {};
    }),
);

function deleteExpiredBatch(context: Context): Promise<number> {
  return context.firestore.runTransaction(async (transaction) => {
    const query = getInvitations(context)
      .where('expiresAt', '<=', context.getNow().toISOString())
      .limit(DELETION_BATCH_SIZE);
    const invitations = await listDocuments(query, transaction);
    for (const invitation of invitations) deleteInvitation(context, transaction, invitation, 'expired', null);
    return invitations.length;
  });
}

export const deleteExpiredInvitationsSchedule: ScheduleHandler = {
  name: 'deleteExpiredInvitations',
  intervalMinutes: 60,
  options: {},
  async run(context) {
    let deletedCount;
    do {
      deletedCount = await deleteExpiredBatch(context);
    } while (deletedCount === DELETION_BATCH_SIZE);
  },
};
