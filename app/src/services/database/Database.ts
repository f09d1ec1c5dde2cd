import type { ApiError } from '@lanyard/domain/api/callable';

export type FilterOperator =
  '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

export type QueryFilter = readonly [field: string, operator: FilterOperator, value: unknown];
export type QueryOrder = readonly [field: string, direction: 'asc' | 'desc'];

/** Plain data, so that a query can be part of a cache key. */
export interface DatabaseQuery {
  collection: string;
  where?: readonly QueryFilter[];
  orderBy?: readonly QueryOrder[];
  /** The previous page's last values of the `orderBy` fields. */
  startAfter?: readonly unknown[];
  limit?: number;
}

export interface DocumentChange {
  type: 'added' | 'modified' | 'removed';
  id: string;
  document: unknown;
}

export interface QuerySnapshot {
  /** Every matching document in query order. An unchanged document keeps its object identity. */
  documents: unknown[];
  /** Changes since the previous snapshot. Empty when only `isFromCache` changed. */
  changes: DocumentChange[];
  /** True while the listener is not in sync with the server: `documents` may then be incomplete. */
  isFromCache: boolean;
}

/**
 * Documents are returned unparsed, and each contains its own `id`. Reads come from the server only:
 * offline they reject with the `ApiError` code `network` or `timeout`.
 */
export interface Database {
  /** Resolves with null when the document does not exist. */
  getDocument(collection: string, id: string): Promise<unknown>;
  listDocuments(query: DatabaseQuery): Promise<unknown[]>;
  /** Returns the function that unsubscribes. No snapshot follows an error. */
  subscribeToQuery(
    query: DatabaseQuery,
    onSnapshot: (snapshot: QuerySnapshot) => void,
    onError: (error: ApiError) => void,
  ): () => void;
  /** Replaces the given fields of `moduleDrafts/<moduleId>`; resolves on the server's acknowledgement. */
  saveDraft(moduleId: string, fields: Record<string, unknown>): Promise<void>;
}
