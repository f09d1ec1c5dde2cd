import { useMemo } from 'react';
import { z } from 'zod';
import type { DatabaseQuery } from '../services/database/Database';
import { useServices } from '../services/ServicesContext';
import type { QueryResult } from './queryResult';
import { useLiveUpdates } from './useLiveUpdates';
import { useSavedQuery, type QueryOptions } from './useSavedQuery';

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
  const listSchema = useMemo(() => z.array(schema), [schema]);
  const queryKey = ['documents', query];
  const isListening = options.isLive === true && options.isEnabled !== false;
  useLiveUpdates({ query, queryKey, listSchema, isEnabled: isListening });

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
