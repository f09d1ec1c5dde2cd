import type { Finding } from '@lanyard/domain/records/findings';
import { FieldPath, type CollectionReference, type DocumentData } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { listRecords } from '../readDocuments';

export interface PageRequest {
  orgId: string;
  afterId: string | null;
}

export interface IntegrityPage {
  checkedCount: number;
  findings: Finding[];
  /** Null when the phase has no further page. */
  next: Pick<PageRequest, 'afterId'> | null;
}

export type PageChecker = (context: Context, request: PageRequest) => Promise<IntegrityPage>;

/** Orders by document id, the one field that no edit can remove. */
export function listRecordPage<T extends DocumentData>(
  collection: CollectionReference<T, T>,
  { orgId, afterId }: PageRequest,
  pageSize: number,
): Promise<T[]> {
  const query = collection.where('orgId', '==', orgId).orderBy(FieldPath.documentId()).limit(pageSize);
  return listRecords(afterId === null ? query : query.startAfter(afterId));
}
