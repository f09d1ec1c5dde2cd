import { auditEventSchema, type AuditEvent, type PersonReference } from '../entities/auditEvent';
import { checkpointSchema, getCheckpointId, type Checkpoint } from '../entities/checkpoint';
import { createFindings, type Finding, type Problem, type RecordType } from './findings';
import { findPersonalFieldsProblem } from './personalFields';
import { ERASED_PERSON_FIELDS, hashAuditEvent, hashCheckpoint, hashPerson } from './recordHashes';
import { isTimestampRetained } from './retention';
import { readSealedHash, type PublicKeys } from './seals';
import { getEventLabelParts } from './verifyRecords';

const RECORD_TYPE_BY_EVENT_TYPE: Record<string, 'attempt' | 'completion' | 'moduleVersion' | undefined> = {
  'attempt.submitted': 'attempt',
  'completion.signed': 'completion',
  'module.published': 'moduleVersion',
} satisfies Record<string, RecordType>;

/** Returns the type of the record that `event` created, whose id is the event's `entityId`. */
export function getCreatedRecordType(event: AuditEvent) {
  return RECORD_TYPE_BY_EVENT_TYPE[event.type];
}

export function isWellFormedCheckpoint(checkpoint: Checkpoint): boolean {
  return checkpointSchema.safeParse(checkpoint).success;
}

async function findCheckpointProblem(
  checkpoint: Checkpoint,
  publicKeys: PublicKeys,
): Promise<Problem | null> {
  if (!isWellFormedCheckpoint(checkpoint)) return 'altered';
  const sealedHash = await readSealedHash('lanyard-checkpoint', checkpoint.signature, publicKeys);
  if (sealedHash === null) return 'seal-invalid';
  return sealedHash === checkpoint.hash && sealedHash === hashCheckpoint(checkpoint) ? null : 'altered';
}

/** Checks each checkpoint's own hash and signature. */
export async function verifyCheckpoints(
  checkpoints: Checkpoint[],
  publicKeys: PublicKeys,
): Promise<Finding[]> {
  const problems = await Promise.all(checkpoints.map((item) => findCheckpointProblem(item, publicKeys)));
  return checkpoints.flatMap(({ id }, index) => createFindings('checkpoint', id, problems[index] ?? null));
}

/** Checks that `checkpoints`, in order, continue the chain from `start`, or from its beginning without one. */
export function verifyChain(checkpoints: Checkpoint[], start?: Checkpoint): Finding[] {
  return checkpoints.flatMap((checkpoint, index) => {
    const previous = index === 0 ? start : checkpoints[index - 1];
    const expectedId = getCheckpointId(checkpoint.orgId, (previous?.sequence ?? 0) + 1);
    if (checkpoint.id !== expectedId) return createFindings('checkpoint', expectedId, 'missing');
    const isLinked = checkpoint.previousHash === (previous?.hash ?? null);
    return createFindings('checkpoint', checkpoint.id, isLinked ? null : 'altered');
  });
}

function findPersonProblem(person: PersonReference | null, isRetained: boolean): Problem | null {
  if (person === null) return null;
  return findPersonalFieldsProblem(person, {
    erasedFields: ERASED_PERSON_FIELDS,
    matchesHash: hashPerson(person) === person.hash,
    isRetained,
  });
}

interface Coverage {
  checkpointId: string;
  eventId: string;
  eventHash: string;
}

function listCoverage(checkpoints: Checkpoint[]): Coverage[] {
  return checkpoints
    .filter(isWellFormedCheckpoint)
    .flatMap(({ id, entries }) => entries.map((entry) => ({ ...entry, checkpointId: id })));
}

function findEventProblem(event: AuditEvent, coverage: Coverage | undefined, now: Date): Problem | null {
  if (coverage === undefined) return 'not-in-log';
  if (!auditEventSchema.safeParse(event).success || hashAuditEvent(event) !== coverage.eventHash)
    return 'altered';
  const isRetained = isTimestampRetained(event.at, now);
  return findPersonProblem(event.actor, isRetained) ?? findPersonProblem(event.subject, isRetained);
}

/** Checks each event against the first checkpoint that covers it. `checkpoints` may cover other events too. */
export function verifyEvents(events: AuditEvent[], checkpoints: Checkpoint[], now: Date): Finding[] {
  const checkpointIds = new Set(checkpoints.map(({ id }) => id));
  // Reversed, so that the first wins: an edited event can be made to enter a second checkpoint.
  const coverageByEventId = new Map(
    listCoverage(checkpoints)
      .reverse()
      .map((item) => [item.eventId, item]),
  );

  return events.flatMap((event) => {
    if (typeof event.checkpointId === 'string' && !checkpointIds.has(event.checkpointId)) {
      return createFindings('checkpoint', event.checkpointId, 'missing');
    }
    const problem = findEventProblem(event, coverageByEventId.get(event.id), now);
    return createFindings('auditEvent', event.id, problem, getEventLabelParts(event));
  });
}

/** Names each covered event that is gone or now names another checkpoint. It needs all of the checkpoints' events. */
export function findMissingEvents(events: AuditEvent[], checkpoints: Checkpoint[]): Finding[] {
  const checkpointIdsByEventId = new Map(events.map(({ id, checkpointId }) => [id, checkpointId]));
  return listCoverage(checkpoints).flatMap(({ eventId, checkpointId }) =>
    createFindings(
      'auditEvent',
      eventId,
      checkpointIdsByEventId.get(eventId) === checkpointId ? null : 'missing',
    ),
  );
}
