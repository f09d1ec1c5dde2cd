import { onlineManager, replaceEqualDeep, useQuery, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { useUserStorage } from '../session/UserScope';
import { getCacheKey } from './createQueryClient';
import { OFFLINE_ERROR, type QueryResult } from './queryResult';

export interface QueryOptions {
  /** False keeps the result in memory only: for searches, pages and other people's records. Default true. */
  isSaved?: boolean;
  /** False leaves the status at `loading` and reads nothing. */
  isEnabled?: boolean;
  /** True fetches once for each start of the app, whatever is written later. */
  isImmutable?: boolean;
}

interface SavedQueryOptions<T> extends QueryOptions {
  queryKey: QueryKey;
  schema: z.ZodType<T>;
  queryFn(): Promise<unknown>;
}

/** Shows the copy on the device at once, and replaces it with the server's result. */
export function useSavedQuery<T>(options: SavedQueryOptions<T>): QueryResult<T> {
  const { queryKey, schema, queryFn, isSaved = true, isEnabled = true, isImmutable = false } = options;
  const storage = useUserStorage();

  const saved = useQuery({
    queryKey: ['saved', ...queryKey],
    queryFn: async () => ({ data: await storage.read(getCacheKey(queryKey), schema) }),
    enabled: isEnabled && isSaved,
    staleTime: 'static',
    networkMode: 'always',
  });
  const remote = useQuery({
    queryKey,
    queryFn: async () => schema.parse(await queryFn()),
    enabled: isEnabled,
    // A result equal to the saved copy keeps its identity, so nothing derived from it is computed again.
    structuralSharing: (previous, next) => replaceEqualDeep(previous ?? saved.data?.data, next),
    meta: { isSaved },
    ...(isImmutable && { staleTime: 'static' }),
  });

  const data = remote.data === undefined ? saved.data?.data : remote.data;
  const error = remote.isPaused ? OFFLINE_ERROR : remote.error;
  // Offline, `refetch` stays pending until the connection returns, which would hold a refresh spinner.
  const refetch = async () => (onlineManager.isOnline() ? remote.refetch() : undefined);

  // A disabled query still holds the result of an earlier observer, such as from before a role change.
  if (isEnabled && data !== undefined) return { status: 'success', data, error, refetch };
  return { status: error && !saved.isLoading ? 'error' : 'loading', data: undefined, error, refetch };
}
