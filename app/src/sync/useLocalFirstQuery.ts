import { type QueryKey, useQuery } from '@tanstack/react-query';

import type { QueryResult } from '../data/queryResult';

/** Runs `queryFn` offline too, keeps its result while mounted, and repeats a failure on reconnection. */
export function useLocalFirstQuery<T>(queryKey: QueryKey, queryFn: () => Promise<T>): QueryResult<T> {
  const { data, error, refetch, isFetching } = useQuery({
    queryKey,
    queryFn,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: (query) => (query.state.data === undefined ? 0 : 'static'),
    gcTime: 0,
  });
  if (data !== undefined) return { status: 'success', data, error, refetch };
  return { status: error && !isFetching ? 'error' : 'loading', data: undefined, error, refetch };
}
