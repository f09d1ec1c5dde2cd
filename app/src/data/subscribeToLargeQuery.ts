import type { ApiError } from '@lanyard/domain/api/callable';
import { MINUTE_MS } from '@lanyard/domain/dates';
import { z } from 'zod';
import type { BulkQuery, Database, DocumentChange, QuerySnapshot } from '../services/database/Database';

/** A function sets `updatedAt` before it commits, so a write can follow one with a later time. */
const COMMIT_DELAY_MS = 5 * MINUTE_MS;

export type QueryChanges = Pick<QuerySnapshot, 'changes' | 'isFromCache'>;

const versionedDocumentSchema = z.object({ id: z.string(), updatedAt: z.string() });

/**
 * Reports the changes of a query with thousands of documents, whose first snapshot a listener would take many
 * seconds to build. It reads them once, and listens only for those written since. Every write must set
 * `updatedAt`, and the removal of a document that has not changed since the read goes unreported.
 */
export function subscribeToLargeQuery(
  database: Database,
  query: BulkQuery,
  onChanges: (snapshot: QueryChanges) => void,
  onError: (error: ApiError) => void,
): () => void {
  let unsubscribe = () => {};
  let isStopped = false;

  function listenAfter(documents: unknown[]): void {
    if (isStopped) return;
    // Only the server's times are compared: the phone's clock can be wrong.
    let latestTime = 0;
    const changes = documents.map((document): DocumentChange => {
      const { id, updatedAt } = versionedDocumentSchema.parse(document);
      latestTime = Math.max(latestTime, Date.parse(updatedAt));
      return { type: 'added', id, document };
    });
    const since = new Date(latestTime - COMMIT_DELAY_MS).toISOString();
    unsubscribe = database.subscribeToQuery(
      {
        ...query,
        where: [...(query.where ?? []), ['updatedAt', '>=', since]],
        orderBy: [['updatedAt', 'desc']],
      },
      onChanges,
      onError,
    );
    onChanges({ changes, isFromCache: false });
  }

  database
    .listDocumentsInBulk(query)
    .then(listenAfter)
    .catch((error: ApiError) => {
      if (!isStopped) onError(error);
    });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
