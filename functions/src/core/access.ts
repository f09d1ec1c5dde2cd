import { ApiError } from '@lanyard/domain/api/callable';
import {
  canManageSite,
  getMembershipId,
  type Membership,
  type Role,
} from '@lanyard/domain/entities/membership';
import type { User } from '@lanyard/domain/entities/user';
import type { Transaction } from 'firebase-admin/firestore';
import type { UserContext } from './context';
import { findDocument } from './documents';

/** Returns the caller's active membership, if it has one of `roles`. */
export async function requireRole(
  context: UserContext,
  orgId: string,
  roles: Role[],
  transaction?: Transaction,
): Promise<Membership> {
  const reference = context.collections.memberships.doc(getMembershipId(orgId, context.userId));
  const membership = await findDocument(reference, transaction);
  if (membership?.status !== 'active' || !roles.includes(membership.role)) {
    throw new ApiError(
      'permission-denied',
      `caller is not an active ${roles.join(' or ')} of orgId "${orgId}"`,
    );
  }
  return membership;
}

export function requireAdmin(context: UserContext, orgId: string, transaction?: Transaction) {
  return requireRole(context, orgId, ['admin'], transaction);
}

/** Admits an admin, or a supervisor of `siteId`. The caller still checks that the site is in `orgId`. */
export async function requireSiteManager(
  context: UserContext,
  orgId: string,
  siteId: string,
  transaction?: Transaction,
): Promise<Membership> {
  const membership = await requireRole(context, orgId, ['admin', 'supervisor'], transaction);
  if (!canManageSite(membership, siteId)) {
    throw new ApiError('permission-denied', `caller does not supervise siteId "${siteId}"`);
  }
  return membership;
}

/** Returns the caller's profile. A session can outlast the start of its account's deletion by an hour. */
export async function requireActiveUser(context: UserContext, transaction: Transaction): Promise<User> {
  const user = await findDocument(context.collections.users.doc(context.userId), transaction);
  if (!user || user.deletionRequestedAt !== null) {
    throw new ApiError('permission-denied', "caller's account is deleted");
  }
  return user;
}
