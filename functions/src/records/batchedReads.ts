import type { CollectionReference, DocumentData, Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { listRecords, readDocuments } from './readDocuments';

/** Firestore allows 30 values in an `in` filter. */
export const IN_FILTER_SIZE = 30;

const READ_CONCURRENCY = 8;
const READ_BATCH_SIZE = 500;

export function splitIntoChunks<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Runs a few reads at a time, and joins their results in order. Absent documents are left out. */
export async function readAll<Input, Output>(
  inputs: Input[],
  read: (input: Input) => Promise<(Output | undefined)[]>,
): Promise<Output[]> {
  const results = await pLimit(READ_CONCURRENCY).map(inputs, read);
  return results.flat().filter((result) => result !== undefined);
}

export function readByIds<T extends DocumentData>(
  collection: CollectionReference<T, T>,
  ids: string[],
): Promise<T[]> {
  return readAll(splitIntoChunks([...new Set(ids)], READ_BATCH_SIZE), async (batchIds) => {
    const references = batchIds.map((id) => collection.doc(id));
    return (await readDocuments(collection.firestore, references)) as (T | undefined)[];
  });
}

export function listWhereIn<T extends DocumentData>(
  query: Query<T, T>,
  field: string,
  values: string[],
): Promise<T[]> {
  return readAll(splitIntoChunks(values, IN_FILTER_SIZE), (chunk) =>
    listRecords(query.where(field, 'in', chunk)),
  );
}
