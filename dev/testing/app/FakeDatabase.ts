import type {
  Database,
  DatabaseQuery,
  DocumentChange,
  QuerySnapshot,
} from '@lanyard/app/src/services/database/Database';
import type { Network } from '@lanyard/app/src/services/network/Network';
import { ApiError } from '@lanyard/domain/api/callable';

import { requireConnection } from '../../services/requireConnection';
import { evaluateQuery, type StoredDocument } from './evaluateQuery';

/** Lists of documents by collection name. */
export type DocumentsByCollection = Record<string, readonly StoredDocument[]>;

/** Evaluates queries in memory and notifies listeners. It applies no security rules. */
export class FakeDatabase implements Database {
  private readonly collections = new Map<string, Map<string, StoredDocument>>();
  private readonly errors = new Map<string, ApiError>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly network: Network) {
    network.subscribe(() => this.notifyListeners());
  }

  /** Adds or replaces documents by id. */
  setDocuments(documentsByCollection: DocumentsByCollection) {
    for (const [collection, documents] of Object.entries(documentsByCollection)) {
      for (const document of documents) this.getCollection(collection).set(document.id, document);
    }
    this.notifyListeners();
  }

  hasDocument(collection: string, id: string) {
    return this.getCollection(collection).has(id);
  }

  deleteDocument(collection: string, id: string) {
    this.getCollection(collection).delete(id);
    this.notifyListeners();
  }

  /** Makes every request and listener on `collection` fail with `code`; null restores it. */
  setError(collection: string, code: string | null) {
    if (code === null) this.errors.delete(collection);
    else this.errors.set(collection, new ApiError(code, `Collection "${collection}" failed`));
    this.notifyListeners();
  }

  getDocument = async (collection: string, id: string) => {
    this.requireAccess(collection);
    return this.getCollection(collection).get(id) ?? null;
  };

  listDocuments = async (query: DatabaseQuery) => {
    this.requireAccess(query.collection);
    return this.runQuery(query);
  };

  saveDraft = async (moduleId: string, fields: Record<string, unknown>) => {
    this.requireAccess('moduleDrafts');
    const draft = this.getCollection('moduleDrafts').get(moduleId);
    if (!draft) throw new ApiError('not-found', `No draft with moduleId "${moduleId}"`);
    this.setDocuments({ moduleDrafts: [{ ...draft, ...fields }] });
  };

  subscribeToQuery = (
    query: DatabaseQuery,
    onSnapshot: (snapshot: QuerySnapshot) => void,
    onError: (error: ApiError) => void,
  ) => {
    let documents: StoredDocument[] = [];
    let wasFromCache: boolean | undefined;

    const unsubscribe = () => void this.listeners.delete(listener);
    const listener = () => {
      if (!this.listeners.has(listener)) return;
      const error = this.errors.get(query.collection);
      if (error) {
        unsubscribe();
        onError(error);
        return;
      }
      const isFromCache = !this.network.getState().isConnected;
      const currentDocuments = isFromCache ? documents : this.runQuery(query);
      const changes = listChanges(documents, currentDocuments);
      if (changes.length === 0 && isFromCache === wasFromCache) return;
      documents = currentDocuments;
      wasFromCache = isFromCache;
      onSnapshot({ documents, changes, isFromCache });
    };

    this.listeners.add(listener);
    // As in Firestore, the first snapshot arrives after the call has returned.
    void Promise.resolve().then(listener);
    return unsubscribe;
  };

  private getCollection(name: string) {
    const collection = this.collections.get(name) ?? new Map<string, StoredDocument>();
    this.collections.set(name, collection);
    return collection;
  }

  private runQuery(query: DatabaseQuery) {
    return evaluateQuery([...this.getCollection(query.collection).values()], query);
  }

  private requireAccess(collection: string) {
    requireConnection(this.network);
    const error = this.errors.get(collection);
    if (error) throw error;
  }

  private notifyListeners() {
    for (const listener of [...this.listeners]) listener();
  }
}

function listChanges(previous: StoredDocument[], current: StoredDocument[]): DocumentChange[] {
  const previousById = new Map(previous.map((document) => [document.id, document]));
  const currentIds = new Set(current.map(({ id }) => id));
  const removals = previous
    .filter(({ id }) => !currentIds.has(id))
    .map((document): DocumentChange => ({ type: 'removed', id: document.id, document }));
  const updates = current
    .filter((document) => previousById.get(document.id) !== document)
    .map((document): DocumentChange => ({
      type: previousById.has(document.id) ? 'modified' : 'added',
      id: document.id,
      document,
    }));
  return [...removals, ...updates];
}
