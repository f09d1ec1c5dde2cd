import { ApiError } from '@lanyard/domain/api/callable';
import type { DocumentData, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

export async function findDocument<T extends DocumentData>(
  reference: DocumentReference<T, T>,
  transaction?: Transaction,
): Promise<T | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

export async function getDocument<T extends DocumentData>(
  reference: DocumentReference<T, T>,
  transaction?: Transaction,
): Promise<T> {
  const document = await findDocument(reference, transaction);
  if (!document) throw new ApiError('not-found', `id "${reference.id}" not found in ${reference.parent.id}`);
  return document;
}

/** A document of another organisation fails as a missing one does, so that its existence stays private. */
export async function getOrganisationDocument<T extends { orgId: string }>(
  reference: DocumentReference<T, T>,
  orgId: string,
  transaction?: Transaction,
): Promise<T> {
  const document = await findDocument(reference, transaction);
  if (document?.orgId !== orgId) {
    throw new ApiError(
      'not-found',
      `id "${reference.id}" not found in ${reference.parent.id} of orgId "${orgId}"`,
    );
  }
  return document;
}

export async function listDocuments<T extends DocumentData>(
  query: Query<T, T>,
  transaction?: Transaction,
): Promise<T[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}
