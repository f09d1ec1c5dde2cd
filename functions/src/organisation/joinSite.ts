import { joinSite } from '@lanyard/domain/api/organisation';
import type { Membership } from '@lanyard/domain/entities/membership';
import { addToSite } from '@lanyard/domain/people/memberChange';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireActiveUser } from '../core/access';
import type { Context } from '../core/context';
import { findDocument, getDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import {
  createMembership,
  getMembershipReference,
  requireNotRemoved,
  saveMembership,
} from '../people/memberships';
import { getActiveCrew, getActiveGroup } from './groups';
import { resolveSiteCode } from './siteCodes';

async function hasActiveJobRole(context: Context, { jobRoleId }: Membership): Promise<boolean> {
  return jobRoleId !== null && !(await getDocument(context.collections.jobRoles.doc(jobRoleId))).archived;
}

/** The transaction touches only the caller's own documents, so any number of people can join at once. */
export const joinSiteHandler = defineHandler(
  joinSite,
  async ({ code, crewId, jobRoleId, companyName }, context) => {
    const site = await resolveSiteCode(context, code);
    const { orgId } = site;
    if (crewId) await getActiveCrew(context, site, crewId);
    if (jobRoleId) await getActiveGroup(context.collections.jobRoles.doc(jobRoleId), orgId);

    await context.firestore.runTransaction(async (transaction) => {
      const user = await requireActiveUser(context, transaction);
      const existing = await findDocument(getMembershipReference(context, orgId, user.id), transaction);
      requireNotRemoved(existing);
      if (existing?.siteIds.includes(site.id)) return;

      const member = existing ?? createMembership(context, orgId, user, 'worker');
      saveMembership(context, transaction, {
        ...addToSite(member, site.id, context.getNow().toISOString()),
        crewIds: crewId ? [...member.crewIds, crewId] : member.crewIds,
        jobRoleId: jobRoleId && !(await hasActiveJobRole(context, member)) ? jobRoleId : member.jobRoleId,
        companyName: companyName ?? member.companyName,
      });
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'member.joined',
        entityId: site.id,
        actor: member,
        subject: member,
        siteIds: [site.id],
        details: { siteName: site.name },
      });
    });
    return { orgId, siteId: site.id };
  },
);
