import type { Attempt } from '@lanyard/domain/entities/attempt';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { RecordSet } from '@lanyard/domain/records/verifyRecordSet';
import type { Context } from '../core/context';
import { readRecordEvents } from './checkCompletions';
import { getRecordCollections } from './collections';
import { listRecords, readDocuments } from './readDocuments';

/** A pseudonymised completion keeps its link to the signed attempt only. */
async function listAttempts(context: Context, completion: Completion): Promise<Attempt[]> {
  const { attempts } = getRecordCollections(context);
  const { userId, moduleVersionId, attemptId } = completion;
  const [[signedAttempt], userAttempts] = await Promise.all([
    readDocuments(context.firestore, [attempts.doc(attemptId)]),
    userId === null
      ? []
      : listRecords(attempts.where('userId', '==', userId).where('moduleVersionId', '==', moduleVersionId)),
  ]);
  return [...userAttempts.filter(({ id }) => id !== attemptId), signedAttempt]
    .filter((attempt) => attempt !== undefined)
    .sort((first, second) => Date.parse(first.receivedAt) - Date.parse(second.receivedAt));
}

/** Reads everything that accounts for one completion. `checkpoints` holds only those that cover its events. */
export async function readRecordSet(context: Context, completion: Completion): Promise<RecordSet> {
  const { checkpoints, signatures } = getRecordCollections(context);
  const [attempts, [signature, version]] = await Promise.all([
    listAttempts(context, completion),
    readDocuments(context.firestore, [
      signatures.doc(completion.id),
      context.collections.moduleVersions.doc(completion.moduleVersionId),
    ]),
  ]);
  const eventLists = await Promise.all([
    readRecordEvents(context, 'completion.signed', [completion]),
    readRecordEvents(context, 'completion.revoked', [completion]),
    readRecordEvents(context, 'module.published', [{ id: completion.moduleVersionId }]),
    readRecordEvents(context, 'attempt.submitted', attempts),
  ]);
  const auditEvents = eventLists.flat().filter((event) => event !== undefined);
  const checkpointIds = new Set(auditEvents.flatMap(({ checkpointId }) => checkpointId ?? []));
  const coveringCheckpoints = await readDocuments(
    context.firestore,
    [...checkpointIds].map((id) => checkpoints.doc(id)),
  );
  return {
    completions: [completion],
    signatures: signature ? [signature] : [],
    attempts,
    moduleVersions: version ? [version] : [],
    auditEvents,
    checkpoints: coveringCheckpoints.filter((checkpoint) => checkpoint !== undefined),
  };
}
