import { ApiError } from '@lanyard/domain/api/callable';
import { getMembershipId, type Membership, type Role } from '@lanyard/domain/entities/membership';
import type { User } from '@lanyard/domain/entities/user';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';

export function getMembershipReference(context: Context, orgId: string, userId: string) {
  return context.collections.memberships.doc(getMembershipId(orgId, userId));
}

/** Returns an unsaved membership with no sites. */
export function createMembership(context: Context, orgId: string, user: User, role: Role): Membership {
  const now = context.getNow().toISOString();
  return {
    id: getMembershipId(orgId, user.id),
    schemaVersion: SCHEMA_VERSION,
    orgId,
    userId: user.id,
    role,
    status: 'active',
    displayName: user.displayName,
    preferredLanguage: user.preferredLanguage,
    companyName: null,
    siteIds: [],
    pastSiteIds: [],
    supervisedSiteIds: [],
    siteJoinedAt: {},
    crewIds: [],
    jobRoleId: null,
    completionSummary: {},
    remindedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Replaces the whole document, so `transaction` must have read it. */
export function saveMembership(context: Context, transaction: Transaction, membership: Membership): void {
  transaction.set(context.collections.memberships.doc(membership.id), {
    ...membership,
    updatedAt: context.getNow().toISOString(),
  });
}

export function requireNotRemoved(membership: Membership | undefined): void {
  if (membership?.status === 'removed') {
    throw new ApiError('membership-removed', `member was removed from orgId "${membership.orgId}"`);
  }
}
