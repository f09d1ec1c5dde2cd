import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { z } from 'zod';
import type { DatabaseQuery, QuerySnapshot } from '../services/database/Database';
import { useServices } from '../services/ServicesContext';
import type { QueryResult } from './queryResult';
import { useSavedQuery, type QueryOptions } from './useSavedQuery';

/** Firestore never restarts a listener that has failed. */
const LISTENER_RESTART_DELAY_MS = 30_000;

interface DocumentsOptions extends QueryOptions {
  /** True keeps a listener open while the component is mounted. */
  isLive?: boolean;
}

/** `schema` describes one document, and must keep its identity between renders. */
export function useDocuments<T>(
  query: DatabaseQuery,
  schema: z.ZodType<T>,
  options: DocumentsOptions = {},
): QueryResult<T[]> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const listSchema = useMemo(() => z.array(schema), [schema]);
  const queryKey = ['documents', query];
  const queryHash = hashKey(queryKey);
  const isListening = options.isLive === true && options.isEnabled !== false;

  const subscribe = useEffectEvent((onError: () => void) =>
    database.subscribeToQuery(
      query,
      ({ documents, isFromCache }: QuerySnapshot) => {
        // Firestore's own cache is empty after a restart, and must not replace the saved list.
        const result = isFromCache ? undefined : listSchema.safeParse(documents);
        if (result?.success) queryClient.setQueryData(queryKey, result.data);
      },
      () => {
        void queryClient.invalidateQueries({ queryKey });
        onError();
      },
    ),
  );
  useEffect(() => {
    if (!isListening) return;
    let unsubscribe: () => void;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;

    function startListener(): void {
      unsubscribe = subscribe(() => {
        restartTimer = setTimeout(startListener, LISTENER_RESTART_DELAY_MS);
      });
    }

    startListener();
    return () => {
      clearTimeout(restartTimer);
      unsubscribe();
    };
  }, [isListening, queryHash]);

  return useSavedQuery({
    ...options,
    queryKey,
    schema: listSchema,
    queryFn: () => database.listDocuments(query),
  });
}

/** The data is null when the document does not exist. */
export function useDocument<T>(
  collection: string,
  id: string,
  schema: z.ZodType<T>,
  options: QueryOptions = {},
): QueryResult<T | null> {
  const { database } = useServices();
  const nullableSchema = useMemo(() => schema.nullable(), [schema]);
  return useSavedQuery({
    ...options,
    queryKey: ['document', collection, id],
    schema: nullableSchema,
    queryFn: () => database.getDocument(collection, id),
  });
}
