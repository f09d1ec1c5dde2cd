import { deleteAccount } from '@lanyard/domain/api/profile';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import type { UserContext } from '../core/context';
import { listDocuments } from '../core/documents';
import { createRefusal } from '../core/feature';
import { saveMembership } from '../people/memberships';
import { getSsoConnections } from '../sso/ssoConnections';
import { listSuccessions } from './succession';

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

/** A transaction reads before it writes, so each preparation returns its writes. */
type Write = () => void;

async function prepareDraftHandover(
  context: UserContext,
  transaction: Transaction,
  successor: Membership,
): Promise<Write> {
  const query = context.firestore
    .collection('moduleDrafts')
    .where('orgId', '==', successor.orgId)
    .where('ownerId', '==', context.userId);
  const { docs } = await transaction.get(query.select());
  return () => docs.forEach(({ ref }) => transaction.update(ref, { ownerId: successor.userId }));
}

/** Voids the site codes and single sign-on, so that nobody joins an organisation without an admin. */
async function prepareClosure(context: UserContext, transaction: Transaction, orgId: string): Promise<Write> {
  const query = context.collections.siteCodes.where('orgId', '==', orgId).where('isActive', '==', true);
  const { docs } = await transaction.get(query);
  return () => {
    for (const { ref } of docs) transaction.update(ref, { isActive: false });
    transaction.delete(getSsoConnections(context).doc(orgId));
  };
}

/** Ends all of the caller's memberships, or none. `transaction` can read nothing afterwards. */
export async function leaveOrganisations(context: UserContext, transaction: Transaction): Promise<void> {
  const query = context.collections.memberships.where('userId', '==', context.userId);
  const memberships = await listDocuments(query, transaction);
  const successions = await listSuccessions(context, memberships, transaction);
  const blocked = successions.find(({ type }) => type === 'needsHandover');
  if (blocked) {
    throw createRefusal(deleteAccount, 'last-admin', `orgId "${blocked.orgId}" must keep one active admin`);
  }

  const writes = await Promise.all(
    successions.map((succession) =>
      succession.type === 'continues'
        ? prepareDraftHandover(context, transaction, succession.successor)
        : prepareClosure(context, transaction, succession.orgId),
    ),
  );
  for (const write of writes) write();
  for (const membership of memberships) endMembership(context, transaction, membership);
}
