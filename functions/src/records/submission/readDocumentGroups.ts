import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocuments } from '../readDocuments';

type DocumentGroups<Groups> = {
  [Name in keyof Groups]: Groups[Name] extends DocumentReference<infer T>[] ? T[] : never;
};

/** Reads every group in one round trip, and leaves out the documents that do not exist. */
export async function readDocumentGroups<Groups extends Record<string, DocumentReference[]>>(
  reader: Firestore | Transaction,
  groups: Groups,
): Promise<DocumentGroups<Groups>> {
  const documents = await readDocuments(reader, Object.values(groups).flat());
  const entries = Object.entries(groups).map(([name, { length }]) => [
    name,
    documents.splice(0, length).filter((document) => document !== undefined),
  ]);
  return Object.fromEntries(entries) as DocumentGroups<Groups>;
}
