import { deleteAccount } from '@lanyard/domain/api/profile';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import type { UserContext } from '../core/context';
import { findDocument, getDocument, listDocuments } from '../core/documents';
import { createRefusal } from '../core/feature';
import { getDrafts } from '../modules/drafts';
import { writeDraftOwner } from '../modules/transferDraftOwnership';
import { saveMembership } from '../people/memberships';
import { deleteSsoConnection, getSsoConnections } from '../sso/ssoConnections';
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
  admin: Membership,
  successor: Membership,
): Promise<Write> {
  const query = getDrafts(context).where('orgId', '==', admin.orgId).where('ownerId', '==', admin.userId);
  const { docs } = await transaction.get(query.select());
  const modules = await Promise.all(
    docs.map(({ id }) => getDocument(context.collections.modules.doc(id), transaction)),
  );
  return () => modules.forEach((module) => writeDraftOwner(context, transaction, module, admin, successor));
}

/** Voids the site codes and single sign-on, so that nobody joins an organisation without an admin. */
async function prepareClosure(
  context: UserContext,
  transaction: Transaction,
  admin: Membership,
): Promise<Write> {
  const query = context.collections.siteCodes.where('orgId', '==', admin.orgId).where('isActive', '==', true);
  const { docs } = await transaction.get(query);
  const connection = await findDocument(getSsoConnections(context).doc(admin.orgId), transaction);
  return () => {
    for (const { ref } of docs) transaction.update(ref, { isActive: false });
    if (connection) deleteSsoConnection(context, transaction, connection, admin);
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
        ? prepareDraftHandover(context, transaction, succession.admin, succession.successor)
        : prepareClosure(context, transaction, succession.admin),
    ),
  );
  for (const write of writes) write();
  for (const membership of memberships) endMembership(context, transaction, membership);
}
