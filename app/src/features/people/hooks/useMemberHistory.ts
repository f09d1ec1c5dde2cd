import { completionSchema } from '@lanyard/domain/entities/completion';
import { withData } from '../../../data/queryResult';
import { useDocuments } from '../../../data/useDocuments';
import type { QueryFilter } from '../../../services/database/Database';
import { useManagedOrganisation } from '../../../session/SessionContext';

/** Returns a member's completions, newest first. A supervisor gets those made at supervised sites. */
export function useMemberHistory(userId: string) {
  const { orgId, isAdmin, membership } = useManagedOrganisation();
  const where: QueryFilter[] = [
    ['orgId', '==', orgId],
    ['userId', '==', userId],
  ];
  if (!isAdmin) where.push(['siteId', 'in', membership.supervisedSiteIds]);

  const result = useDocuments({ collection: 'completions', where }, completionSchema, {
    isLive: true,
    isSaved: false,
  });
  return withData(
    result,
    result.data &&
      [...result.data].sort((first, second) => second.completedAt.localeCompare(first.completedAt)),
  );
}
