import { reportRowSchema, type ReportFilters, type ReportRow } from '@lanyard/domain/api/reports';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { countDocuments } from '../core/documents';
import { getRecordCollections } from '../records/collections';
import { IN_FILTER_SIZE, readAll, splitIntoChunks } from '../records/batchedReads';

export type ReportQuery = Query<Completion, Completion>;

const ROW_FIELDS = Object.keys(reportRowSchema.shape);

/** Returns the user id of everyone who works or has worked at the site. */
async function listSiteUserIds(context: Context, orgId: string, siteId: string): Promise<string[]> {
  const members = context.collections.memberships.where('orgId', '==', orgId);
  const userIds = await readAll(['siteIds', 'pastSiteIds'], async (field) => {
    const snapshot = await members.where(field, 'array-contains', siteId).select('userId').get();
    return snapshot.docs.map((document) => document.get('userId') as string);
  });
  return [...new Set(userIds)];
}

/** Returns queries that together match each of the report's completions once. */
export async function createReportQueries(
  context: Context,
  orgId: string,
  filters: ReportFilters,
): Promise<ReportQuery[]> {
  const { siteId, fromDate, toDate, moduleId, userId } = filters;
  let query: ReportQuery = getRecordCollections(context)
    .completions.where('orgId', '==', orgId)
    .orderBy('completedDate', 'desc')
    .orderBy('completedAt', 'desc');
  if (moduleId !== null) query = query.where('moduleId', '==', moduleId);
  if (fromDate !== null) query = query.where('completedDate', '>=', fromDate);
  if (toDate !== null) query = query.where('completedDate', '<=', toDate);

  if (siteId === null) return [userId === null ? query : query.where('userId', '==', userId)];
  const siteUserIds = await listSiteUserIds(context, orgId, siteId);
  if (userId !== null) return siteUserIds.includes(userId) ? [query.where('userId', '==', userId)] : [];
  return [
    ...splitIntoChunks(siteUserIds, IN_FILTER_SIZE).map((userIds) => query.where('userId', 'in', userIds)),
    // A pseudonymised record has no person, so it belongs to the site where it was signed.
    query.where('userId', '==', null).where('siteId', '==', siteId),
  ];
}

export async function countRows(queries: ReportQuery[]): Promise<number> {
  const counts = await readAll(queries, async (query) => [await countDocuments(query)]);
  return counts.reduce((total, count) => total + count, 0);
}

/** Returns the newest first. Streaming keeps one snapshot in memory at a time. */
async function streamRecords<T extends ReportRow>(queries: Query[]): Promise<T[]> {
  const records = await readAll(queries, async (query) => {
    const queryRecords: T[] = [];
    for await (const snapshot of query.stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>) {
      queryRecords.push({ ...(snapshot.data() as T), id: snapshot.id });
    }
    return queryRecords;
  });
  const getSortKey = (record: T) => record.completedDate + record.completedAt;
  return queries.length === 1
    ? records
    : records.sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

/** Reads only the fields that a report shows. */
export function listRows(queries: ReportQuery[]): Promise<ReportRow[]> {
  return streamRecords(queries.map((query) => query.select(...ROW_FIELDS)));
}

export function listCompletions(queries: ReportQuery[]): Promise<Completion[]> {
  return streamRecords(queries);
}
