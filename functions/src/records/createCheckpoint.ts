import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import {
  getCheckpointId,
  MAX_CHECKPOINT_EVENT_COUNT,
  type Checkpoint,
} from '@lanyard/domain/entities/checkpoint';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashAuditEvent, hashCheckpoint } from '@lanyard/domain/records/recordHashes';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import { logError } from '../core/errors';
import type { ScheduleHandler } from '../core/feature';
import type { SecretName } from '../core/settings';
import { copyCheckpoints, findCheckpointCopy } from './checkpointCopies';
import { getRecordCollections } from './collections';
import { listRecords } from './readDocuments';
import { signHash } from './signing';

/** A function that calls `createCheckpoint` declares these. */
export const CHECKPOINT_SECRETS: SecretName[] = ['SIGNING_PRIVATE_KEY', 'OBJECT_STORE_SECRET_ACCESS_KEY'];

/** Follows the copies past the last stored checkpoint, so that a deleted one leaves a gap and is never replaced. */
async function findChainEnd(context: Context, orgId: string): Promise<Checkpoint | null> {
  const { checkpoints } = getRecordCollections(context);
  let [latest] = await listDocuments(
    checkpoints.where('orgId', '==', orgId).orderBy('sequence', 'desc').limit(1),
  );
  for (;;) {
    const next = await findCheckpointCopy(context, getCheckpointId(orgId, (latest?.sequence ?? 0) + 1));
    if (next === null) return latest ?? null;
    latest = next;
  }
}

async function signCheckpoint(
  context: Context,
  orgId: string,
  previous: Checkpoint | null,
  events: AuditEvent[],
): Promise<Checkpoint> {
  const sequence = (previous?.sequence ?? 0) + 1;
  const fields: Omit<Checkpoint, 'hash' | 'signature' | 'isCopied'> = {
    id: getCheckpointId(orgId, sequence),
    schemaVersion: SCHEMA_VERSION,
    orgId,
    sequence,
    createdAt: context.getNow().toISOString(),
    entries: events.map((event) => ({ eventId: event.id, eventHash: hashAuditEvent(event) })),
    previousHash: previous?.hash ?? null,
  };
  const hash = hashCheckpoint(fields);
  return { ...fields, hash, signature: await signHash(context, 'lanyard-checkpoint', hash), isCopied: false };
}

/** Does nothing when a concurrent run has taken the sequence number: that run covered the same events or earlier ones. */
async function writeCheckpoint(context: Context, checkpoint: Checkpoint): Promise<void> {
  const batch = context.firestore.batch();
  batch.create(getRecordCollections(context).checkpoints.doc(checkpoint.id), checkpoint);
  for (const { eventId } of checkpoint.entries) {
    batch.update(context.collections.auditEvents.doc(eventId), { checkpointId: checkpoint.id });
  }
  await batch.commit().catch((error: { code?: unknown }) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  });
}

/**
 * Covers every event of the organisation written before the call, and returns the latest checkpoint, or null
 * for an empty log. It takes no lock, so it never delays a submission.
 */
export async function createCheckpoint(context: Context, orgId: string): Promise<Checkpoint | null> {
  const uncoveredEvents = context.collections.auditEvents
    .where('checkpointId', '==', null)
    .where('orgId', '==', orgId)
    .orderBy('at')
    .limit(MAX_CHECKPOINT_EVENT_COUNT);
  const startedAt = context.getNow().toISOString();

  for (let writeCount = 0; ; writeCount += 1) {
    // The chain is read before the events, so that no event can be covered twice.
    const latest = await findChainEnd(context, orgId);
    const events = await listRecords(uncoveredEvents);
    // A busy organisation always has newer events. They are left for the next run.
    if (!events[0] || (writeCount > 0 && events[0].at > startedAt)) {
      await copyCheckpoints(context, orgId);
      return findChainEnd(context, orgId);
    }
    await writeCheckpoint(context, await signCheckpoint(context, orgId, latest, events));
  }
}

/** Returns the first organisation after `afterOrgId` that has an uncovered event. */
async function findNextOrgId(context: Context, afterOrgId: string): Promise<string | undefined> {
  const [event] = await listDocuments(
    context.collections.auditEvents
      .where('checkpointId', '==', null)
      .where('orgId', '>', afterOrgId)
      .orderBy('orgId')
      .orderBy('at')
      .limit(1),
  );
  return event?.orgId;
}

export const createCheckpointSchedule: ScheduleHandler = {
  name: 'createCheckpoint',
  intervalMinutes: 15,
  options: { secrets: CHECKPOINT_SECRETS, timeoutSeconds: 540 },
  async run(context) {
    let orgId = await findNextOrgId(context, '');
    while (orgId !== undefined) {
      // One organisation's failure must not leave the others uncovered.
      await createCheckpoint(context, orgId).catch((error: unknown) => logError('createCheckpoint', error));
      orgId = await findNextOrgId(context, orgId);
    }
  },
};
