import type { ReportFilters } from '@lanyard/domain/api/reports';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Attempt } from '@lanyard/domain/entities/attempt';
import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import type { Completion } from '@lanyard/domain/entities/completion';
import { getMembershipId, type Membership } from '@lanyard/domain/entities/membership';
import { AUDIT_EVENT_TYPES } from '@lanyard/domain/records/auditEventTypes';
import { getRecordEventId, type RecordEventType } from '@lanyard/domain/records/recordHashes';
import type { RecordSet } from '@lanyard/domain/records/verifyRecordSet';
import type { Context } from '../../core/context';
import { getRecordCollections } from '../../records/collections';
import { createCheckpoint } from '../../records/createCheckpoint';
import { listRecords } from '../../records/readDocuments';
import { listWhereIn, readByIds } from '../../records/batchedReads';
import { createCheckedQueries, type ReportJob } from '../reportJob';
import { listCompletions } from '../reportQueries';

export interface ArchiveRecords extends RecordSet {
  memberships: Omit<Membership, 'completionSummary'>[];
  assignments: Assignment[];
}

/** Returns each worker's attempts at the versions that they signed. A pseudonymised record has its signed attempt only. */
async function listAttempts(
  context: Context,
  orgId: string,
  completions: Completion[],
  userIds: string[],
): Promise<Attempt[]> {
  const { attempts } = getRecordCollections(context);
  const getKey = ({ userId, moduleVersionId }: Attempt | Completion) => `${userId} ${moduleVersionId}`;
  const signedKeys = new Set(completions.map(getKey));
  const userAttempts = (await listWhereIn(attempts.where('orgId', '==', orgId), 'userId', userIds)).filter(
    (attempt) => signedKeys.has(getKey(attempt)),
  );

  const foundIds = new Set(userAttempts.map(({ id }) => id));
  const otherIds = completions.map(({ attemptId }) => attemptId).filter((id) => !foundIds.has(id));
  return [...userAttempts, ...(await readByIds(attempts, otherIds))];
}

/** A role's assignments are all included, because a worker may have held any role in the past. */
async function listAssignments(
  context: Context,
  orgId: string,
  members: Membership[],
  { moduleId }: ReportFilters,
): Promise<Assignment[]> {
  const siteIds = new Set(members.flatMap((member) => [...member.siteIds, ...member.pastSiteIds]));
  const assignments = await listRecords(context.collections.assignments.where('orgId', '==', orgId));
  return assignments.filter(
    (item) =>
      (item.siteId === null || siteIds.has(item.siteId)) && (moduleId ?? item.moduleId) === item.moduleId,
  );
}

async function listRecordEvents(
  { context, createdAt }: ReportJob,
  records: Pick<RecordSet, 'completions' | 'attempts' | 'moduleVersions'>,
): Promise<AuditEvent[]> {
  const getIds = (type: RecordEventType, items: { id: string }[]) =>
    items.map(({ id }) => getRecordEventId(type, id));
  const events = await readByIds(context.collections.auditEvents, [
    ...getIds('module.published', records.moduleVersions),
    ...getIds('attempt.submitted', records.attempts),
    ...getIds('completion.signed', records.completions),
    ...getIds('completion.revoked', records.completions),
  ]);
  // A revocation during the export is left out unless its completion was read after it.
  const revokedIds = new Set(
    records.completions.filter(({ status }) => status === 'revoked').map(({ id }) => id),
  );
  return events.filter(
    ({ type, at, entityId }) =>
      type !== 'completion.revoked' || at <= createdAt.toISOString() || revokedIds.has(entityId),
  );
}

async function listHistoryEvents(
  context: Context,
  orgId: string,
  userIds: string[],
  assignments: Assignment[],
): Promise<AuditEvent[]> {
  const events = context.collections.auditEvents.where('orgId', '==', orgId);
  const [personEvents, assignmentEvents] = await Promise.all([
    listWhereIn(events, 'subject.userId', userIds),
    listWhereIn(
      events,
      'entityId',
      assignments.map(({ id }) => id),
    ),
  ]);
  const types = new Set<string>([...AUDIT_EVENT_TYPES.people, ...AUDIT_EVENT_TYPES.assignments]);
  return [...personEvents, ...assignmentEvents].filter(({ type }) => types.has(type));
}

/** Reads the filtered completions and all that accounts for them, and nothing about any other worker. */
export async function readArchiveRecords(job: ReportJob): Promise<ArchiveRecords> {
  const { context, filters } = job;
  const orgId = job.organisation.id;
  const recordCollections = getRecordCollections(context);
  const completions = await listCompletions(await createCheckedQueries(job));
  const userIds = [...new Set(completions.flatMap(({ userId }) => userId ?? []))];

  const [signatures, attempts, moduleVersions, members] = await Promise.all([
    readByIds(
      recordCollections.signatures,
      completions.map(({ id }) => id),
    ),
    listAttempts(context, orgId, completions, userIds),
    readByIds(
      context.collections.moduleVersions,
      completions.map(({ moduleVersionId }) => moduleVersionId),
    ),
    readByIds(
      context.collections.memberships,
      userIds.map((userId) => getMembershipId(orgId, userId)),
    ),
  ]);
  const assignments = await listAssignments(context, orgId, members, filters);
  const eventLists = await Promise.all([
    listRecordEvents(job, { completions, attempts, moduleVersions }),
    listHistoryEvents(context, orgId, userIds, assignments),
  ]);

  // The chain is extended and read last, so that it covers every event above.
  await createCheckpoint(context, orgId);
  const checkpoints = await listRecords(recordCollections.checkpoints.where('orgId', '==', orgId));
  return {
    completions,
    signatures,
    attempts,
    moduleVersions,
    auditEvents: eventLists.flat().sort((first, second) => (first.at < second.at ? -1 : 1)),
    checkpoints: checkpoints.sort((first, second) => first.sequence - second.sequence),
    memberships: members.map(({ completionSummary: _summary, ...member }) => member),
    assignments,
  };
}
