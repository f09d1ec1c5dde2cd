import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import {
  getCheckpointId,
  MAX_CHECKPOINT_EVENT_COUNT,
  type Checkpoint,
} from '@lanyard/domain/entities/checkpoint';
import { idSchema } from '@lanyard/domain/fields';
import { createFindings, type Finding } from '@lanyard/domain/records/findings';
import {
  findMissingEvents,
  getCreatedRecordType,
  isWellFormedCheckpoint,
  verifyChain,
  verifyCheckpoints,
  verifyEvents,
} from '@lanyard/domain/records/verifyLog';
import { getEventLabelParts } from '@lanyard/domain/records/verifyRecords';
import type { Context } from '../../core/context';
import { getVerificationOptions } from '../checkCompletions';
import { findCheckpointCopy } from '../checkpointCopies';
import { getRecordCollections } from '../collections';
import { listRecords, readDocuments } from '../readDocuments';
import { listRecordPage, type IntegrityPage, type PageChecker, type PageRequest } from './integrityPage';

const MAX_PAGE_CHECKPOINT_COUNT = 50;
const TARGET_PAGE_EVENT_COUNT = 1600;

/** Returns the first checkpoints that together cover about one page of events. */
function selectPageCheckpoints(checkpoints: Checkpoint[]): Checkpoint[] {
  let eventCount = 0;
  const lastIndex = checkpoints.findIndex((checkpoint) => {
    eventCount += isWellFormedCheckpoint(checkpoint) ? checkpoint.entries.length : 0;
    return eventCount >= TARGET_PAGE_EVENT_COUNT;
  });
  return lastIndex === -1 ? checkpoints : checkpoints.slice(0, lastIndex + 1);
}

/** Selects by range, so that an event which names a deleted or invented checkpoint is read too. */
function queryEventsAfter(context: Context, { orgId, afterId }: PageRequest) {
  return context.collections.auditEvents
    .where('orgId', '==', orgId)
    .where('checkpointId', '>', afterId ?? '');
}

async function compareCopies(context: Context, checkpoints: Checkpoint[]): Promise<Finding[]> {
  const copies = await Promise.all(checkpoints.map(({ id }) => findCheckpointCopy(context, id)));
  return checkpoints.flatMap(({ id, hash, isCopied }, index) => {
    const copy = copies[index];
    const isIntact = copy ? copy.hash === hash : !isCopied;
    return createFindings('checkpoint', id, isIntact ? null : 'copy-mismatch');
  });
}

async function findMissingRecords(context: Context, events: AuditEvent[]): Promise<Finding[]> {
  const { attempts, completions } = getRecordCollections(context);
  const collections = {
    attempt: attempts,
    completion: completions,
    moduleVersion: context.collections.moduleVersions,
  };
  const creations = events.flatMap((event) => {
    const recordType = getCreatedRecordType(event);
    return recordType && idSchema.safeParse(event.entityId).success ? [{ event, recordType }] : [];
  });
  if (creations.length === 0) return [];

  const references = creations.map(({ event, recordType }) => collections[recordType].doc(event.entityId));
  const snapshots = await context.firestore.getAll(...references, { fieldMask: ['orgId'] });
  return creations.flatMap(({ event, recordType }, index) => {
    const problem = snapshots[index]?.get('orgId') === event.orgId ? null : 'missing';
    return createFindings(recordType, event.entityId, problem, getEventLabelParts(event));
  });
}

/** Looks for checkpoints deleted from the end of the chain: their events and their copies remain. */
async function checkChainEnd(
  context: Context,
  request: PageRequest,
  last?: Checkpoint,
): Promise<IntegrityPage> {
  const nextId = getCheckpointId(request.orgId, (last?.sequence ?? 0) + 1);
  const [events, nextCopy] = await Promise.all([
    listRecords(queryEventsAfter(context, request).limit(MAX_CHECKPOINT_EVENT_COUNT)),
    findCheckpointCopy(context, nextId),
  ]);
  // Read last: the schedule may have added a checkpoint in the meantime.
  const [addedCheckpoint] = await listRecordPage(getRecordCollections(context).checkpoints, request, 1);
  if (addedCheckpoint) return { checkedCount: 0, findings: [], next: { afterId: request.afterId } };

  const findings = [
    ...createFindings('checkpoint', nextId, nextCopy ? 'missing' : null),
    ...verifyEvents(events, [], context.getNow()),
  ];
  return { checkedCount: events.length, findings, next: null };
}

export const checkLogPage: PageChecker = async (context, request) => {
  const collection = getRecordCollections(context).checkpoints;
  const [[previous], candidates] = await Promise.all([
    readDocuments(context.firestore, [request.afterId === null ? null : collection.doc(request.afterId)]),
    listRecordPage(collection, request, MAX_PAGE_CHECKPOINT_COUNT),
  ]);
  const checkpoints = selectPageCheckpoints(candidates);
  const last = checkpoints.at(-1);
  if (!last) return checkChainEnd(context, request, previous);

  const { publicKeys, now } = getVerificationOptions(context);
  const events = await listRecords(queryEventsAfter(context, request).where('checkpointId', '<=', last.id));
  const findings = await Promise.all([
    verifyCheckpoints(checkpoints, publicKeys),
    verifyChain(checkpoints, previous),
    compareCopies(context, checkpoints),
    verifyEvents(events, checkpoints, now),
    findMissingEvents(events, checkpoints),
    findMissingRecords(context, events),
  ]);
  return { checkedCount: events.length, findings: findings.flat(), next: { afterId: last.id } };
};
