import { z } from 'zod';
import type { Membership } from '../entities/membership';
import { idSchema } from '../fields';

export const memberChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addToSite'), siteId: idSchema }),
  z.object({ type: z.literal('finishAtSite'), siteId: idSchema }),
  /** Also adds the member to the site. */
  z.object({ type: z.literal('setCrew'), siteId: idSchema, crewId: idSchema.nullable() }),
  z.object({ type: z.literal('setJobRole'), jobRoleId: idSchema.nullable() }),
]);

export type MemberChange = z.infer<typeof memberChangeSchema>;

// Each function below returns the same `member` object when it changes nothing.

export function addToSite(member: Membership, siteId: string, joinedAt: string): Membership {
  if (member.siteIds.includes(siteId)) return member;
  return {
    ...member,
    siteIds: [...member.siteIds, siteId],
    pastSiteIds: member.pastSiteIds.filter((id) => id !== siteId),
    siteJoinedAt: { ...member.siteJoinedAt, [siteId]: joinedAt },
  };
}

/** Replaces whichever of `siteCrewIds`, the crews of one site, the member is in. */
export function setCrew(member: Membership, siteCrewIds: string[], crewId: string | null): Membership {
  const currentCrewId = member.crewIds.find((id) => siteCrewIds.includes(id)) ?? null;
  if (currentCrewId === crewId) return member;
  const otherCrewIds = member.crewIds.filter((id) => id !== currentCrewId);
  return { ...member, crewIds: crewId === null ? otherCrewIds : [...otherCrewIds, crewId] };
}

function finishAtSite(member: Membership, siteId: string, siteCrewIds: string[]): Membership {
  if (!member.siteIds.includes(siteId)) return member;
  return {
    ...setCrew(member, siteCrewIds, null),
    siteIds: member.siteIds.filter((id) => id !== siteId),
    pastSiteIds: [...member.pastSiteIds, siteId],
  };
}

/** `siteCrewIds` lists every crew of the change's site, archived ones too. */
export function applyMemberChange(
  member: Membership,
  change: MemberChange,
  { siteCrewIds, now }: { siteCrewIds: string[]; now: string },
): Membership {
  switch (change.type) {
    case 'addToSite':
      return addToSite(member, change.siteId, now);
    case 'finishAtSite':
      return finishAtSite(member, change.siteId, siteCrewIds);
    case 'setCrew':
      return setCrew(addToSite(member, change.siteId, now), siteCrewIds, change.crewId);
    case 'setJobRole':
      return member.jobRoleId === change.jobRoleId ? member : { ...member, jobRoleId: change.jobRoleId };
  }
}

/** An admin may make any change. A supervisor may change only people who are at a supervised site. */
export function canChangeMember(manager: Membership, member: Membership, change: MemberChange): boolean {
  if (manager.role === 'admin') return true;
  const sharedSiteIds = member.siteIds.filter((id) => manager.supervisedSiteIds.includes(id));
  switch (change.type) {
    case 'addToSite':
      return false;
    case 'finishAtSite':
      // A repeat of the request finds the member finished already.
      return (
        sharedSiteIds.includes(change.siteId) ||
        (manager.supervisedSiteIds.includes(change.siteId) && member.pastSiteIds.includes(change.siteId))
      );
    case 'setCrew':
      return sharedSiteIds.includes(change.siteId);
    case 'setJobRole':
      return sharedSiteIds.length > 0;
  }
}
