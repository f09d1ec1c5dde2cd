import { isTemporaryError } from '@lanyard/domain/api/callable';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import { CACHE_PREFIX, type JsonStorage } from '../storage/jsonStorage';

const STALE_TIME_MS = 15_000;

export function getCacheKey(queryKey: QueryKey): string {
  return CACHE_PREFIX + hashKey(queryKey);
}

/** Each result of a query whose `meta.isSaved` is true is copied to `storage`. A failure writes nothing. */
export function createQueryClient(storage: JsonStorage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && isTemporaryError(error),
      },
      // A paused mutation would run later by surprise, so offline it fails at once.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.isSaved) return;
    // The result is still shown when storage is full, and the previous copy stays.
    storage.write(getCacheKey(event.query.queryKey), event.query.state.data).catch(() => undefined);
  });

  return queryClient;
}
