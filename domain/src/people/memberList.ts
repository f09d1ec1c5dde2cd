import type { Membership } from '../entities/membership';
import { foldText } from '../search';
import { getPlacement, hasUnknownCrew, type Directory, type Placement } from './directory';

export type MemberCategory = 'active' | 'unplaced' | 'managers' | 'removed';

export interface MemberEntry {
  member: Membership;
  placement: Placement;
  /** Starts with the name, so it is also the sort key. */
  searchText: string;
}

function createEntry(member: Membership, directory: Directory): MemberEntry {
  const placement = getPlacement(member, directory);
  const crewNames = placement.sites.map(({ crew }) => crew?.name);
  const searchText = foldText(
    [member.displayName, member.companyName, placement.jobRole?.name, ...crewNames].join(' '),
  );
  return { member, placement, searchText };
}

/**
 * Returns a function that lists members by name. It keeps each membership's entry, so that one change
 * among thousands rebuilds one entry and renders one row.
 */
export function createMemberLister(directory: Directory): (members: Membership[]) => MemberEntry[] {
  const entriesByMember = new WeakMap<Membership, MemberEntry>();
  return (members) =>
    members
      .map((member) => {
        const entry = entriesByMember.get(member) ?? createEntry(member, directory);
        entriesByMember.set(member, entry);
        return entry;
      })
      // `localeCompare` is a native call for each pair on Hermes.
      .sort(
        (first, second) =>
          Number(first.searchText > second.searchText) - Number(first.searchText < second.searchText),
      );
}

export function isInCategory({ member, placement }: MemberEntry, category: MemberCategory): boolean {
  if (member.status === 'removed') return category === 'removed';
  switch (category) {
    case 'active':
      return true;
    case 'unplaced':
      return placement.isJobRoleUnknown || hasUnknownCrew(placement);
    case 'managers':
      return member.role !== 'worker';
    case 'removed':
      return false;
  }
}
