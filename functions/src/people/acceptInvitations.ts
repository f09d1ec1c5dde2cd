import { acceptInvitations } from '@lanyard/domain/api/people';
import { isInvitationValid } from '@lanyard/domain/entities/invitation';
import { applyInvitation } from '@lanyard/domain/people/applyInvitation';
import type { Context } from '../core/context';
import { findDocument, getDocument, listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';
import { deleteInvitation, getInvitations } from './invitations';
import { createMembership, getMembershipReference, saveMembership } from './memberships';

/** Returns the id of the organisation that the user joined, or null. Either way the invitation is used up. */
function acceptInvitation(context: Context, userId: string, invitationId: string): Promise<string | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const invitation = await findDocument(getInvitations(context).doc(invitationId), transaction);
    if (!invitation) return null;

    const { orgId, invitedByUserId } = invitation;
    const user = await getDocument(context.collections.users.doc(userId), transaction);
    if (user.deletionRequestedAt !== null) return null;
    const sender = await findDocument(getMembershipReference(context, orgId, invitedByUserId), transaction);
    const existing = await findDocument(getMembershipReference(context, orgId, userId), transaction);
    const now = context.getNow();
    if (!isInvitationValid(invitation, sender, now) || existing?.status === 'removed') {
      deleteInvitation(context, transaction, invitation, 'expired', null);
      return null;
    }

    const member = existing ?? createMembership(context, orgId, user, 'worker');
    saveMembership(context, transaction, applyInvitation(member, invitation, now.toISOString()));
    deleteInvitation(context, transaction, invitation, 'accepted', member);
    return orgId;
  });
}

/** Accepts every invitation to the address in the user's profile, which sign-in has verified. */
export async function acceptPendingInvitations(context: Context, userId: string): Promise<string[]> {
  const user = await findDocument(context.collections.users.doc(userId));
  if (!user?.email) return [];

  const invitations = await listDocuments(getInvitations(context).where('email', '==', user.email));
  const orgIds = await Promise.all(invitations.map(({ id }) => acceptInvitation(context, userId, id)));
  return orgIds.filter((orgId) => orgId !== null);
}

export const acceptInvitationsHandler = defineHandler(acceptInvitations, async (_request, context) => ({
  orgIds: await acceptPendingInvitations(context, context.userId),
}));
