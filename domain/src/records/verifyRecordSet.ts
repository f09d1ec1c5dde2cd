import { indexById } from '../collections';
import type { Attempt } from '../entities/attempt';
import type { AuditEvent } from '../entities/auditEvent';
import type { Checkpoint } from '../entities/checkpoint';
import type { Completion } from '../entities/completion';
import type { ModuleVersion } from '../entities/moduleVersion';
import type { Signature } from '../entities/signature';
import { createFindings, deduplicateFindings, type Finding, type Problem } from './findings';
import { getRecordEventId, hashAttempt, type RecordEventType } from './recordHashes';
import { getCreatedRecordType, verifyChain, verifyCheckpoints, verifyEvents } from './verifyLog';
import {
  getEventLabelParts,
  verifyAttempt,
  verifyCompletion,
  verifyModuleVersion,
  type VerificationOptions,
} from './verifyRecords';

/** Some of one organisation's records, as stored, with the events and checkpoints that account for them. */
export interface RecordSet {
  completions: Completion[];
  signatures: Signature[];
  attempts: Attempt[];
  moduleVersions: ModuleVersion[];
  auditEvents: AuditEvent[];
  checkpoints: Checkpoint[];
}

function compareHash(actualHash: string | undefined, expectedHash: string): Problem | null {
  if (actualHash === undefined) return 'missing';
  return actualHash === expectedHash ? null : 'altered';
}

/** Checks that the set holds the attempt and the version that each receipt covers. */
function verifyReferences({ completions, attempts, moduleVersions }: RecordSet): Finding[] {
  const attemptHashesById = new Map(attempts.map((attempt) => [attempt.id, hashAttempt(attempt)]));
  const versionsById = indexById(moduleVersions);
  return completions.flatMap((completion) => {
    const { attemptId, attemptHash, moduleVersionId, contentHash, workerName, moduleTitle } = completion;
    const attemptProblem = compareHash(attemptHashesById.get(attemptId), attemptHash);
    const versionProblem = compareHash(versionsById.get(moduleVersionId)?.contentHash, contentHash);
    return [
      ...createFindings('attempt', attemptId, attemptProblem, [workerName, moduleTitle]),
      ...createFindings('moduleVersion', moduleVersionId, versionProblem, [moduleTitle]),
    ];
  });
}

/** Checks that the set holds the record that each of its events created. */
function findMissingRecords({ auditEvents, completions, attempts, moduleVersions }: RecordSet): Finding[] {
  const recordsByType = {
    completion: indexById(completions),
    attempt: indexById(attempts),
    moduleVersion: indexById(moduleVersions),
  };
  return auditEvents.flatMap((event) => {
    const recordType = getCreatedRecordType(event);
    if (!recordType || recordsByType[recordType].has(event.entityId)) return [];
    return createFindings(recordType, event.entityId, 'missing', getEventLabelParts(event));
  });
}

/** Checks the records against their receipts, their events and each other, without the checkpoints. */
export async function verifyRecordsAgainstEvents(
  records: RecordSet,
  options: VerificationOptions,
): Promise<Finding[]> {
  const eventsById = indexById(records.auditEvents);
  const signaturesById = indexById(records.signatures);
  const findEvent = (type: RecordEventType, id: string) => eventsById.get(getRecordEventId(type, id));

  const completionFindings = await Promise.all(
    records.completions.map((completion) => {
      const evidence = {
        signature: signaturesById.get(completion.id),
        signedEvent: findEvent('completion.signed', completion.id),
        revokedEvent: findEvent('completion.revoked', completion.id),
      };
      return verifyCompletion(completion, evidence, options);
    }),
  );
  return [
    ...completionFindings.flat(),
    ...records.attempts.flatMap((item) =>
      verifyAttempt(item, findEvent('attempt.submitted', item.id), options.now),
    ),
    ...records.moduleVersions.flatMap((item) =>
      verifyModuleVersion(item, findEvent('module.published', item.id)),
    ),
    ...verifyReferences(records),
    ...findMissingRecords(records),
  ];
}

/**
 * Verifies an exported subset, which needs nothing about other workers. `checkpoints` is the organisation's
 * whole chain in order, and it must cover every event of the set. An empty result means that nothing was altered.
 */
export async function verifyRecordSet(records: RecordSet, options: VerificationOptions): Promise<Finding[]> {
  return deduplicateFindings([
    ...(await verifyCheckpoints(records.checkpoints, options.publicKeys)),
    ...verifyChain(records.checkpoints),
    ...verifyEvents(records.auditEvents, records.checkpoints, options.now),
    ...(await verifyRecordsAgainstEvents(records, options)),
  ]);
}
