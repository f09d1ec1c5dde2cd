import type { Invitation } from '../entities/invitation';
import type { Membership } from '../entities/membership';
import { PEOPLE_LIMITS } from './limits';
import { addToSite } from './memberChange';

/** Grants what the invitation offers. It never lowers the role of somebody who became a member meanwhile. */
export function applyInvitation(member: Membership, invitation: Invitation, now: string): Membership {
  switch (invitation.role) {
    case 'admin':
      return { ...member, role: 'admin', supervisedSiteIds: [] };
    case 'supervisor': {
      if (member.role === 'admin') return member;
      const siteIds = [...new Set([...member.supervisedSiteIds, ...invitation.siteIds])];
      return {
        ...member,
        role: 'supervisor',
        supervisedSiteIds: siteIds.slice(0, PEOPLE_LIMITS.supervisedSiteCount),
      };
    }
    case 'worker':
      return invitation.siteIds.reduce((updated, siteId) => addToSite(updated, siteId, now), member);
  }
}
