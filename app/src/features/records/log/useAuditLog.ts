import { auditEventSchema, type AuditEvent } from '@lanyard/domain/entities/auditEvent';
import { onlineManager, useInfiniteQuery } from '@tanstack/react-query';
import { OFFLINE_ERROR, withData } from '../../../data/queryResult';
import { useFilters } from '../../../data/useFilters';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';
import { createAuditLogQuery, PAGE_SIZE, type AuditLogFilters } from './auditLogQuery';

const pageSchema = auditEventSchema.array();

function useAuditLogFilters() {
  const { isAdmin, membership } = useManagedOrganisation();
  // The rules admit a supervisor's query only when it names one of their sites.
  const siteId = isAdmin ? null : (membership.supervisedSiteIds[0] ?? null);
  return useFilters<AuditLogFilters>({ category: null, siteId, userId: null, fromDate: null, toDate: null });
}

export function useAuditLog() {
  const { database } = useServices();
  const { orgId } = useManagedOrganisation();
  const filterState = useAuditLogFilters();
  const { filters } = filterState;

  const query = useInfiniteQuery({
    queryKey: ['auditLog', orgId, filters],
    queryFn: async ({ pageParam }) =>
      pageSchema.parse(await database.listDocuments(createAuditLogQuery(orgId, filters, pageParam))),
    initialPageParam: null as AuditEvent | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
    // A kept result would refetch each of its pages when the screen next opens.
    gcTime: 0,
  });

  const error = query.isPaused ? OFFLINE_ERROR : query.error;
  const refetch = async () => (onlineManager.isOnline() ? query.refetch() : undefined);
  return {
    ...filterState,
    events: withData({ status: error ? 'error' : 'loading', data: undefined, error, refetch }, query.data),
    hasNextPage: query.hasNextPage,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

export type AuditLog = ReturnType<typeof useAuditLog>;
