import { canManageSite, type Membership } from '@lanyard/domain/entities/membership';
import type { Context } from '../core/context';
import { listWhereIn, readByIds } from '../records/batchedReads';

/** Returns the sites of `members` that `manager` manages, and the active assignments that can apply there. */
export async function readTraining({ collections }: Context, manager: Membership, members: Membership[]) {
  const siteIds = [...new Set(members.flatMap((member) => member.siteIds))].filter((siteId) =>
    canManageSite(manager, siteId),
  );
  const jobRoleIds = [...new Set(members.flatMap(({ jobRoleId }) => jobRoleId ?? []))];
  const activeAssignments = collections.assignments
    .where('orgId', '==', manager.orgId)
    .where('status', '==', 'active');

  const [sites, siteAssignments, roleAssignments] = await Promise.all([
    readByIds(collections.sites, siteIds),
    listWhereIn(activeAssignments, 'siteId', siteIds),
    listWhereIn(activeAssignments, 'targetId', jobRoleIds),
  ]);
  return { sites, assignments: [...siteAssignments, ...roleAssignments] };
}
