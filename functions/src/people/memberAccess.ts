import { ApiError } from '@lanyard/domain/api/callable';
import { changeMemberRole, reinstateMember, removeMember } from '@lanyard/domain/api/people';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent, type AuditEventInput } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import type { Context, UserContext } from '../core/context';
import { findDocument, getOrganisationDocument, listDocuments } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getActiveSites } from '../organisation/groups';
import { getMembershipReference, requireNotRemoved, saveMembership } from './memberships';

interface AccessChange {
  member: Membership;
  event: Pick<AuditEventInput, 'type' | 'details'>;
}

/** Read in the transaction, so that two admins cannot remove each other at the same time. */
async function requireAnotherAdmin(context: Context, transaction: Transaction, member: Membership) {
  if (member.role !== 'admin') return;
  const query = context.collections.memberships
    .where('orgId', '==', member.orgId)
    .where('role', '==', 'admin')
    .where('status', '==', 'active')
    .limit(2);
  if ((await listDocuments(query, transaction)).length < 2) {
    throw new ApiError('last-admin', `orgId "${member.orgId}" must keep one active admin`);
  }
}

/** Admits only an admin, and saves what `decideChange` returns with its audit event. Null changes nothing. */
function changeAccess(
  context: UserContext,
  { orgId, userId }: { orgId: string; userId: string },
  decideChange: (member: Membership, transaction: Transaction) => Promise<AccessChange | null>,
) {
  return context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const member = await getOrganisationDocument(
      getMembershipReference(context, orgId, userId),
      orgId,
      transaction,
    );
    const change = await decideChange(member, transaction);
    if (change) {
      saveMembership(context, transaction, change.member);
      writeAuditEvent(context, transaction, {
        ...change.event,
        orgId,
        entityId: orgId,
        actor: admin,
        subject: member,
        siteIds: member.siteIds,
      });
    }
    return {};
  });
}

export const changeMemberRoleHandler = defineHandler(
  changeMemberRole,
  ({ role, siteIds, ...target }, context) =>
    changeAccess(context, target, async (member, transaction) => {
      requireNotRemoved(member);
      const sites =
        role === 'supervisor' ? await getActiveSites(context, target.orgId, siteIds, transaction) : [];
      const supervisedSiteIds = sites.map(({ id }) => id);
      const hasSameSites =
        supervisedSiteIds.length === member.supervisedSiteIds.length &&
        supervisedSiteIds.every((id) => member.supervisedSiteIds.includes(id));
      if (member.role === role && hasSameSites) return null;

      await requireAnotherAdmin(context, transaction, member);
      return {
        member: { ...member, role, supervisedSiteIds },
        event: {
          type: 'member.roleChanged',
          details: { role, previousRole: member.role, siteNames: sites.map(({ name }) => name).join(', ') },
        },
      };
    }),
);

export const removeMemberHandler = defineHandler(removeMember, (target, context) =>
  changeAccess(context, target, async (member, transaction) => {
    if (member.status === 'removed') return null;
    await requireAnotherAdmin(context, transaction, member);
    // The role goes too, so that reinstating somebody never hands back more than a worker's access.
    return {
      member: { ...member, status: 'removed', role: 'worker', supervisedSiteIds: [] },
      event: { type: 'member.removed', details: { previousRole: member.role } },
    };
  }),
);

export const reinstateMemberHandler = defineHandler(reinstateMember, (target, context) =>
  changeAccess(context, target, async (member, transaction) => {
    if (member.status === 'active') return null;
    const user = await findDocument(context.collections.users.doc(member.userId), transaction);
    if (!user || user.deletionRequestedAt !== null) {
      throw createRefusal(reinstateMember, 'account-deleted', 'the account of userId is deleted');
    }
    // `updateProfile` skips a removed membership, and the member's next records take their name from it.
    const { displayName, preferredLanguage } = user;
    return {
      member: { ...member, status: 'active', displayName, preferredLanguage },
      event: { type: 'member.reinstated' },
    };
  }),
);
