import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Context } from '../core/context';
import { listWhereIn } from '../records/batchedReads';

/** A tampered record can hold any value, and must fail its own check rather than the query. */
function listDistinctIds(ids: (string | null)[]): string[] {
  return [...new Set(ids.filter((id) => id !== null).map(String))];
}

/** Returns the assignments that `resolveTerms` needs, without reading those of every site of an employer. */
export async function listTermAssignments(
  { collections: { assignments } }: Context,
  completions: Completion[],
  memberships: Membership[],
): Promise<Assignment[]> {
  const siteIds = [
    ...completions.map(({ siteId }) => siteId),
    ...memberships.flatMap((member) => member.siteIds),
  ];
  const [siteAssignments, roleAssignments] = await Promise.all([
    listWhereIn(assignments, 'siteId', listDistinctIds(siteIds)),
    listWhereIn(
      assignments.where('siteId', '==', null),
      'orgId',
      listDistinctIds(completions.map(({ orgId }) => orgId)),
    ),
  ]);
  const localAssignments = [...siteAssignments, ...roleAssignments];

  // A module that was never assigned at its record's site takes its terms from the other sites.
  const unmatchedCompletions = completions.filter(
    (completion) =>
      !localAssignments.some(
        ({ moduleId, siteId }) =>
          moduleId === completion.moduleId && (siteId === null || siteId === completion.siteId),
      ),
  );
  const unmatchedModuleIds = listDistinctIds(unmatchedCompletions.map(({ moduleId }) => moduleId));
  return [...localAssignments, ...(await listWhereIn(assignments, 'moduleId', unmatchedModuleIds))];
}
