import { siteCodeSchema } from '@lanyard/domain/entities/site';
import { useDocuments } from '../../../data/useDocuments';
import type { QueryFilter } from '../../../services/database/Database';
import { useManagedOrganisation } from '../../../session/SessionContext';

/**
 * Returns active codes. An admin always reads those of every site, so one saved list serves each site's
 * screen offline. A supervisor may read only the code of `siteId`.
 */
export function useSiteCodes(siteId?: string) {
  const { orgId, isAdmin } = useManagedOrganisation();
  const where: QueryFilter[] = [
    ['orgId', '==', orgId],
    ['isActive', '==', true],
  ];
  if (!isAdmin && siteId) where.push(['siteId', '==', siteId]);
  return useDocuments({ collection: 'siteCodes', where }, siteCodeSchema, { isLive: true });
}
