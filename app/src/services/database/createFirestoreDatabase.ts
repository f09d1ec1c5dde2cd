import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  updateDoc,
  where,
} from 'firebase/firestore';

import { ApiError } from '@lanyard/domain/api/callable';

import type { FirebaseClients } from '../firebase/initialiseFirebase';
import { mapFirebaseError } from '../firebase/mapFirebaseError';
import { runWithTimeout } from '../firebase/runWithTimeout';
import type { Network } from '../network/Network';
import { applyDocumentChanges } from './applyDocumentChanges';
import type { Database, DatabaseQuery } from './Database';

const REQUEST_TIMEOUT_MS = 20_000;

export function createFirestoreDatabase({ firestore }: FirebaseClients, network: Network): Database {
  // On a phone the SDK gets no connectivity events, and would otherwise fail reads for up to a
  // minute of backoff after a reconnection.
  const updateConnection = () =>
    void (network.getState().isConnected ? enableNetwork(firestore) : disableNetwork(firestore));
  network.subscribe(updateConnection);
  if (!network.getState().isConnected) updateConnection();

  async function sendRequest<Result>(operationName: string, request: () => Promise<Result>) {
    if (!network.getState().isConnected) {
      throw new ApiError('network', `${operationName} needs a connection`);
    }
    try {
      return await runWithTimeout(operationName, REQUEST_TIMEOUT_MS, request);
    } catch (error) {
      throw mapFirebaseError(error);
    }
  }

  return {
    getDocument: (collectionName, id) =>
      sendRequest(`getDocument "${collectionName}"`, async () => {
        const snapshot = await getDocFromServer(doc(firestore, collectionName, id));
        return snapshot.data() ?? null;
      }),

    listDocuments: (databaseQuery) =>
      sendRequest(`listDocuments "${databaseQuery.collection}"`, async () => {
        const snapshot = await getDocsFromServer(buildQuery(firestore, databaseQuery));
        return snapshot.docs.map((document) => document.data());
      }),

    subscribeToQuery(databaseQuery, onQuerySnapshot, onError) {
      let documents: unknown[] = [];
      return onSnapshot(
        buildQuery(firestore, databaseQuery),
        { includeMetadataChanges: true },
        (snapshot) => {
          // `snapshot.docs` would convert every document again on each change.
          const changes = snapshot.docChanges().map((change) => ({
            type: change.type,
            id: change.doc.id,
            document: change.doc.data(),
            oldIndex: change.oldIndex,
            newIndex: change.newIndex,
          }));
          documents = applyDocumentChanges(documents, changes);
          onQuerySnapshot({ documents, changes, isFromCache: snapshot.metadata.fromCache });
        },
        (error) => onError(mapFirebaseError(error)),
      );
    },

    saveDraft: (moduleId, fields) =>
      sendRequest(`saveDraft "${moduleId}"`, () =>
        updateDoc(doc(firestore, 'moduleDrafts', moduleId), fields),
      ),
  };
}

function buildQuery(firestore: Firestore, databaseQuery: DatabaseQuery) {
  const constraints: QueryConstraint[] = [
    ...(databaseQuery.where ?? []).map((filter) => where(...filter)),
    ...(databaseQuery.orderBy ?? []).map((order) => orderBy(...order)),
  ];
  if (databaseQuery.startAfter) constraints.push(startAfter(...databaseQuery.startAfter));
  if (databaseQuery.limit !== undefined) constraints.push(limit(databaseQuery.limit));
  return query(collection(firestore, databaseQuery.collection), ...constraints);
}
