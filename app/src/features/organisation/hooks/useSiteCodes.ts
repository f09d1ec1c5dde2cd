import { siteCodeSchema } from '@lanyard/domain/entities/site';
import { useDocuments } from '../../../data/useDocuments';
import type { QueryFilter } from '../../../services/database/Database';
import { useManagedOrganisation } from '../../../session/SessionContext';

/** Returns the active code of one site, or of every site, which only an admin may read. */
export function useSiteCodes(siteId?: string) {
  const { orgId } = useManagedOrganisation();
  const where: QueryFilter[] = [
    ['orgId', '==', orgId],
    ['isActive', '==', true],
  ];
  if (siteId) where.push(['siteId', '==', siteId]);
  return useDocuments({ collection: 'siteCodes', where }, siteCodeSchema, { isLive: true });
}
