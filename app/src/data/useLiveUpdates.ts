import { hashKey, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';
import type { DatabaseQuery } from '../services/database/Database';
import { useServices } from '../services/ServicesContext';
import { subscribeWithRestart } from './subscribeWithRestart';

interface SharedListener {
  observerCount: number;
  unsubscribe(): void;
}

const listenersByClient = new WeakMap<QueryClient, Map<string, SharedListener>>();

/** Starts a listener for the first observer of `queryHash`. Returns the function that stops it after the last. */
function retainListener(queryClient: QueryClient, queryHash: string, subscribe: () => () => void) {
  const listeners = listenersByClient.get(queryClient) ?? new Map<string, SharedListener>();
  listenersByClient.set(queryClient, listeners);
  const listener = listeners.get(queryHash) ?? { observerCount: 0, unsubscribe: subscribe() };
  listeners.set(queryHash, listener);
  listener.observerCount += 1;

  return () => {
    listener.observerCount -= 1;
    if (listener.observerCount > 0) return;
    listeners.delete(queryHash);
    listener.unsubscribe();
  };
}

interface LiveUpdatesOptions {
  query: DatabaseQuery;
  queryKey: QueryKey;
  listSchema: z.ZodType;
  isEnabled: boolean;
}

/** Copies each snapshot of `query` to the cache. Components share one listener, so a snapshot is parsed once. */
export function useLiveUpdates({ query, queryKey, listSchema, isEnabled }: LiveUpdatesOptions): void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  // Not `useEffectEvent`: inside `memo`, React 19.2 keeps its first closure, and with it the first `query`.
  function subscribe() {
    return subscribeWithRestart(
      database,
      query,
      ({ documents, isFromCache }) => {
        // Firestore's own cache is empty after a restart, and must not replace the saved list.
        const result = isFromCache ? undefined : listSchema.safeParse(documents);
        if (result?.success) queryClient.setQueryData(queryKey, result.data);
      },
      () => void queryClient.invalidateQueries({ queryKey }),
    );
  }

  useEffect(() => {
    if (isEnabled) return retainListener(queryClient, queryHash, subscribe);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `queryHash` changes whenever `query` does.
  }, [isEnabled, queryClient, queryHash]);
}
