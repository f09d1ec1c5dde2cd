import type { Membership } from '@lanyard/domain/entities/membership';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';

/** What becomes of an organisation when one of its admins leaves. */
export type Succession = { orgId: string; admin: Membership } & (
  { type: 'continues'; successor: Membership } | { type: 'needsHandover' | 'closes' }
);

async function findSuccession(
  context: Context,
  admin: Membership,
  transaction?: Transaction,
): Promise<Succession> {
  const { orgId } = admin;
  const activeMembers = context.collections.memberships
    .where('orgId', '==', orgId)
    .where('status', '==', 'active');
  const admins = await listDocuments(activeMembers.where('role', '==', 'admin').limit(2), transaction);
  const successor = admins.find(({ userId }) => userId !== admin.userId);
  if (successor) return { orgId, admin, type: 'continues', successor };

  const members = await listDocuments(activeMembers.limit(2), transaction);
  return { orgId, admin, type: members.length > 1 ? 'needsHandover' : 'closes' };
}

/** Returns a succession for each of one person's `memberships` that is an active admin's. */
export function listSuccessions(context: Context, memberships: Membership[], transaction?: Transaction) {
  return Promise.all(
    memberships
      .filter(({ status, role }) => status === 'active' && role === 'admin')
      .map((membership) => findSuccession(context, membership, transaction)),
  );
}
