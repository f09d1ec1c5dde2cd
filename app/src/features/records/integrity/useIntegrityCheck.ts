import {
  continueIntegrityCheck,
  FIRST_INTEGRITY_CURSOR,
  startIntegrityCheck,
  type IntegrityCursor,
} from '@lanyard/domain/api/records';
import { deduplicateFindings } from '@lanyard/domain/records/findings';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { OFFLINE_ERROR } from '../../../data/queryResult';
import { useServices } from '../../../services/ServicesContext';
import { useManagedOrganisation } from '../../../session/SessionContext';

/** A check belongs to one visit of the screen, and no refresh of other queries restarts it. */
const RUN_OPTIONS = { staleTime: 'static', gcTime: 0 } as const;

/** Checks page after page while the component is mounted. After a failure it resumes at the failed page. */
export function useIntegrityCheck() {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const runId = useId();

  const start = useQuery({
    ...RUN_OPTIONS,
    queryKey: ['integrityCheck', runId, 'start'],
    queryFn: () => api.call(startIntegrityCheck, { orgId }),
  });
  const pages = useInfiniteQuery({
    ...RUN_OPTIONS,
    queryKey: ['integrityCheck', runId, 'pages'],
    queryFn: ({ pageParam }) => api.call(continueIntegrityCheck, { orgId, cursor: pageParam }),
    initialPageParam: FIRST_INTEGRITY_CURSOR,
    getNextPageParam: (page): IntegrityCursor | null => page.cursor,
    enabled: start.isSuccess,
  });

  const { fetchNextPage } = pages;
  const results = pages.data?.pages ?? [];
  const isNextPageDue = pages.hasNextPage && pages.fetchStatus === 'idle' && !pages.isError;
  useEffect(() => {
    if (isNextPageDue) void fetchNextPage();
  }, [isNextPageDue, results.length, fetchNextPage]);

  const activeQuery = start.isSuccess ? pages : start;
  const failure = activeQuery.isFetching ? null : activeQuery.error;
  const checkedCount = results.reduce((count, page) => count + page.checkedCount, 0);
  return {
    isFinished: pages.isSuccess && !pages.hasNextPage,
    error: activeQuery.isPaused ? OFFLINE_ERROR : failure,
    checkedCount,
    /** Null until the server has counted. Records signed during the check can add to it. */
    totalCount: start.data ? Math.max(start.data.totalCount, checkedCount) : null,
    findings: deduplicateFindings(results.flatMap((page) => page.findings)),
    latestCheckpoint: start.data?.latestCheckpoint ?? null,
    resume: () => void (pages.hasNextPage ? fetchNextPage() : activeQuery.refetch()),
  };
}

export type IntegrityCheck = ReturnType<typeof useIntegrityCheck>;
