import { deleteAccount } from '@lanyard/domain/api/profile';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import type { UserContext } from '../core/context';
import { listDocuments } from '../core/documents';
import { createRefusal } from '../core/feature';
import { saveMembership } from '../people/memberships';
import { listSuccessions, type Succession } from './succession';

/** The document stays until the person's records are pseudonymised, with nothing in it that names them. */
function endMembership(context: UserContext, transaction: Transaction, membership: Membership): void {
  const { orgId, siteIds, pastSiteIds } = membership;
  saveMembership(context, transaction, {
    ...membership,
    status: 'removed',
    role: 'worker',
    displayName: '',
    preferredLanguage: 'en',
    companyName: null,
    siteIds: [],
    pastSiteIds: [...new Set([...pastSiteIds, ...siteIds])],
    supervisedSiteIds: [],
    siteJoinedAt: {},
    crewIds: [],
    jobRoleId: null,
    remindedAt: null,
  });
  if (membership.status !== 'active') return;
  writeAuditEvent(context, transaction, {
    orgId,
    type: 'member.deletionRequested',
    entityId: orgId,
    actor: membership,
    subject: membership,
    siteIds,
  });
}

/** Hands the admin's drafts to the successor, or voids the site codes so that nobody joins without an admin. */
async function prepareSuccession(context: UserContext, transaction: Transaction, succession: Succession) {
  const { orgId } = succession;
  if (succession.type === 'needsHandover') {
    throw createRefusal(deleteAccount, 'last-admin', `orgId "${orgId}" must keep one active admin`);
  }
  const { query, fields } =
    succession.type === 'continues'
      ? {
          query: context.firestore.collection('moduleDrafts').where('ownerId', '==', context.userId),
          fields: { ownerId: succession.successor.userId },
        }
      : {
          query: context.firestore.collection('siteCodes').where('isActive', '==', true),
          fields: { isActive: false },
        };
  const snapshot = await transaction.get(query.where('orgId', '==', orgId).select());
  return snapshot.docs.map(({ ref }) => ({ reference: ref, fields }));
}

/** Ends all of the caller's memberships, or none. `transaction` can read nothing afterwards. */
export async function leaveOrganisations(context: UserContext, transaction: Transaction): Promise<void> {
  const query = context.collections.memberships.where('userId', '==', context.userId);
  const memberships = await listDocuments(query, transaction);
  const successions = await listSuccessions(context, memberships, transaction);
  const updates = await Promise.all(
    successions.map((succession) => prepareSuccession(context, transaction, succession)),
  );

  for (const { reference, fields } of updates.flat()) transaction.update(reference, fields);
  for (const membership of memberships) endMembership(context, transaction, membership);
}
