import { HOUR_MS } from '@lanyard/domain/dates';
import type { Membership } from '@lanyard/domain/entities/membership';
import { writeAuditEvent } from '../../audit/writeAuditEvent';
import type { Context } from '../../core/context';
import { listDocuments } from '../../core/documents';
import { logError } from '../../core/errors';
import type { ScheduleHandler } from '../../core/feature';
import { getRecordCollections } from '../collections';
import { eraseUserReferences } from './eraseUserReferences';
import { listPersonalRecordSources, type PersonalRecord, type PersonalRecordSource } from './personalRecords';

const BATCH_RECORD_COUNT = 100;
/** Less than the schedule's interval, so that the next run picks up an interrupted or failed person. */
const RETRY_DELAY_MS = 12 * HOUR_MS;

async function eraseBatch(context: Context, records: PersonalRecord[]): Promise<void> {
  const batch = context.firestore.batch();
  for (const record of records) record.erase(batch);
  for (const orgId of new Set(records.map((record) => record.orgId))) {
    const recordCount = records.filter((record) => record.orgId === orgId).length;
    writeAuditEvent(context, batch, {
      orgId,
      type: 'records.pseudonymised',
      entityId: orgId,
      actor: null,
      details: { recordCount },
    });
  }
  await batch.commit();
}

/** Erases every record whose retention has ended, and returns the earliest `retainUntil` that remains. */
async function eraseExpiredRecords(
  context: Context,
  source: PersonalRecordSource,
): Promise<string | undefined> {
  for (;;) {
    const records = await source.listOldest(BATCH_RECORD_COUNT);
    const expiredRecords = records.filter(({ isRetained }) => !isRetained);
    if (expiredRecords.length === 0) return records[0]?.retainUntil;
    await eraseBatch(context, expiredRecords);
  }
}

/** A membership's id holds the user id, so it is deleted once no record of its organisation names the person. */
async function deleteUnreferencedMembership(
  context: Context,
  membership: Membership,
  sources: PersonalRecordSource[],
): Promise<void> {
  const snapshots = await Promise.all(
    sources.map(({ query }) => query.where('orgId', '==', membership.orgId).select().limit(1).get()),
  );
  if (snapshots.every(({ empty }) => empty))
    await context.collections.memberships.doc(membership.id).delete();
}

/** Returns the earliest `retainUntil` of the records that still name the person. */
async function pseudonymisePerson(context: Context, userId: string): Promise<string | undefined> {
  await eraseUserReferences(context, userId);
  const memberships = await listDocuments(context.collections.memberships.where('userId', '==', userId));
  const sources = listPersonalRecordSources(context, userId, memberships);

  const remainingDates: string[] = [];
  for (const source of sources) {
    const retainUntil = await eraseExpiredRecords(context, source);
    if (retainUntil !== undefined) remainingDates.push(retainUntil);
  }
  for (const membership of memberships) await deleteUnreferencedMembership(context, membership, sources);
  return remainingDates.sort()[0];
}

async function processDeletionRequest(context: Context, userId: string, retryAt: string): Promise<void> {
  const reference = getRecordCollections(context).deletionRequests.doc(userId);
  const retainUntil = await pseudonymisePerson(context, userId);
  if (retainUntil === undefined) {
    await reference.delete();
    return;
  }
  const retentionEndsAt = new Date(retainUntil).toISOString();
  if (retentionEndsAt > retryAt) await reference.update({ nextRunAt: retentionEndsAt });
}

/** The stored records are the job's only progress marker, so it can stop at any point and resume. */
export const pseudonymiseRecordsSchedule: ScheduleHandler = {
  name: 'pseudonymiseRecords',
  intervalMinutes: 24 * 60,
  options: { timeoutSeconds: 540 },
  async run(context) {
    const { deletionRequests } = getRecordCollections(context);
    const now = context.getNow();
    const retryAt = new Date(now.getTime() + RETRY_DELAY_MS).toISOString();
    const nextDueRequest = deletionRequests.where('nextRunAt', '<=', now.toISOString()).limit(1);

    for (;;) {
      const [request] = await listDocuments(nextDueRequest);
      if (!request) return;
      await deletionRequests.doc(request.id).update({ nextRunAt: retryAt });
      await processDeletionRequest(context, request.id, retryAt).catch((error: unknown) =>
        logError('pseudonymiseRecords', error),
      );
    }
  },
};
