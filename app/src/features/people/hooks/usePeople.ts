import { createMemberLister, isInCategory, type MemberCategory } from '@lanyard/domain/people/memberList';
import { createSearchMatcher } from '@lanyard/domain/search';
import { useDeferredValue, useMemo } from 'react';
import { useAssignments } from '../../../data/organisationQueries';
import { combineResults } from '../../../data/queryResult';
import { useWorkforce } from '../../../data/WorkforceProvider';
import { useDirectory } from './useDirectory';

export interface PeopleFilter {
  query: string;
  siteId: string | undefined;
  category: MemberCategory;
}

export function usePeople({ query, siteId, category }: PeopleFilter) {
  const result = combineResults({
    members: useWorkforce(),
    directory: useDirectory(),
    assignments: useAssignments(),
  });
  const { members, directory } = result.data ?? {};
  const deferredQuery = useDeferredValue(query);

  const listMembers = useMemo(() => directory && createMemberLister(directory), [directory]);
  const siteEntries = useMemo(() => {
    const entries = members && listMembers ? listMembers(members) : [];
    return siteId ? entries.filter(({ member }) => member.siteIds.includes(siteId)) : entries;
  }, [members, listMembers, siteId]);

  const entriesByCategory = useMemo(() => {
    const selectEntries = (name: MemberCategory) => siteEntries.filter((entry) => isInCategory(entry, name));
    return {
      active: selectEntries('active'),
      unplaced: selectEntries('unplaced'),
      managers: selectEntries('managers'),
      removed: selectEntries('removed'),
    };
  }, [siteEntries]);

  const visibleEntries = useMemo(() => {
    const isMatch = createSearchMatcher(deferredQuery);
    return entriesByCategory[category].filter(({ searchText }) => isMatch(searchText));
  }, [entriesByCategory, category, deferredQuery]);

  return { result, entriesByCategory, visibleEntries };
}
