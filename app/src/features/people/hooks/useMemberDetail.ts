import { getPlacement } from '@lanyard/domain/people/directory';
import { getSiteRequirements, isSatisfied } from '@lanyard/domain/training/requirements';
import { useAssignments, useModules } from '../../../data/organisationQueries';
import { combineResults, withData } from '../../../data/queryResult';
import { useNow } from '../../../data/useNow';
import { useWorkforce } from '../../../data/WorkforceProvider';
import { useDirectory } from './useDirectory';

export type MemberDetail = NonNullable<ReturnType<typeof useMemberDetail>['data']>;

/** The data is null when the member is outside the manager's scope. */
export function useMemberDetail(userId: string) {
  const now = useNow();
  const result = combineResults({
    members: useWorkforce(),
    directory: useDirectory(),
    assignments: useAssignments(),
    modules: useModules(),
  });

  function createDetail({ members, directory, assignments, modules }: NonNullable<typeof result.data>) {
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) return null;
    const placement = getPlacement(member, directory);
    const sites = placement.sites.map((sitePlacement) => ({
      placement: sitePlacement,
      requirements: getSiteRequirements(member, assignments, sitePlacement.site, now),
    }));
    const hasOutstandingTraining = sites.some(({ requirements }) => !requirements.every(isSatisfied));
    return { member, placement, sites, hasOutstandingTraining, directory, modules };
  }
  return withData(result, result.data && createDetail(result.data));
}
