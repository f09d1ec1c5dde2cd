import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

type DocumentsOf<References> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer T> | null
    ? T | undefined
    : never;
};

/** Takes `id` from the path, so that a record copied under another id fails verification. */
function toRecord<T extends DocumentData>(snapshot: DocumentSnapshot<T>): T | undefined {
  const data = snapshot.data();
  return data && { ...data, id: snapshot.id };
}

/** Reads documents of different types in one round trip. A null reference gives undefined. */
export async function readDocuments<const References extends readonly (DocumentReference | null)[]>(
  reader: Firestore | Transaction,
  references: References,
): Promise<DocumentsOf<References>> {
  const presentReferences = references.filter((reference) => reference !== null);
  const snapshots = presentReferences.length > 0 ? await reader.getAll(...presentReferences) : [];
  const documentsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, toRecord(snapshot)]));
  return references.map((reference) =>
    reference ? documentsByPath.get(reference.path) : undefined,
  ) as DocumentsOf<References>;
}

export async function listRecords<T extends DocumentData>(query: Query<T, T>): Promise<T[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
}
