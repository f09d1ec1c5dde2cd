import { updateMembers } from '@lanyard/domain/api/people';
import type { Membership } from '@lanyard/domain/entities/membership';
import { applyMemberChange, canChangeMember, type MemberChange } from '@lanyard/domain/people/memberChange';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent, type AuditEventInput } from '../audit/writeAuditEvent';
import { requireRole } from '../core/access';
import type { Context } from '../core/context';
import { getOrganisationDocument, listDocuments } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getActiveCrew, getActiveGroup } from '../organisation/groups';
import { getMembershipReference, requireNotRemoved, saveMembership } from './memberships';

const EVENT_TYPES: Record<MemberChange['type'], AuditEventInput['type']> = {
  addToSite: 'member.added',
  finishAtSite: 'member.finished',
  setCrew: 'member.crewChanged',
  setJobRole: 'member.jobRoleChanged',
};

/** Checks the ids in `change`, and returns the names for its audit events and the crews of its site. */
async function resolveChange(
  context: Context,
  transaction: Transaction,
  orgId: string,
  change: MemberChange,
): Promise<{ details: AuditEventInput['details']; siteCrewIds: string[] }> {
  const { crews, jobRoles, sites } = context.collections;
  if (change.type === 'setJobRole') {
    const jobRole = change.jobRoleId
      ? await getActiveGroup(jobRoles.doc(change.jobRoleId), orgId, transaction)
      : null;
    return { details: { jobRoleName: jobRole?.name ?? null }, siteCrewIds: [] };
  }

  const site = await getActiveGroup(sites.doc(change.siteId), orgId, transaction);
  const siteCrewIds = (await listDocuments(crews.where('siteId', '==', site.id), transaction)).map(
    ({ id }) => id,
  );
  if (change.type !== 'setCrew') return { details: { siteName: site.name }, siteCrewIds };

  const crew = change.crewId ? await getActiveCrew(context, site, change.crewId, transaction) : null;
  return { details: { siteName: site.name, crewName: crew?.name ?? null }, siteCrewIds };
}

function requirePermission(manager: Membership, members: Membership[], change: MemberChange): void {
  if (!members.every((member) => canChangeMember(manager, member, change))) {
    throw createRefusal(
      updateMembers,
      'permission-denied',
      `caller may not apply "${change.type}" to userIds`,
    );
  }
}

export const updateMembersHandler = defineHandler(updateMembers, ({ orgId, userIds, change }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const manager = await requireRole(context, orgId, ['admin', 'supervisor'], transaction);
    const members = await Promise.all(
      [...new Set(userIds)].map((userId) =>
        getOrganisationDocument(getMembershipReference(context, orgId, userId), orgId, transaction),
      ),
    );
    requirePermission(manager, members, change);
    members.forEach(requireNotRemoved);
    const { details, siteCrewIds } = await resolveChange(context, transaction, orgId, change);

    const now = context.getNow().toISOString();
    const changedMembers = members
      .map((member) => applyMemberChange(member, change, { siteCrewIds, now }))
      .filter((member, index) => member !== members[index]);
    for (const member of changedMembers) {
      saveMembership(context, transaction, member);
      writeAuditEvent(context, transaction, {
        orgId,
        type: EVENT_TYPES[change.type],
        entityId: change.type === 'setJobRole' ? orgId : change.siteId,
        actor: manager,
        subject: member,
        siteIds: change.type === 'setJobRole' ? member.siteIds : [change.siteId],
        details,
      });
    }
    return { changedCount: changedMembers.length };
  }),
);
