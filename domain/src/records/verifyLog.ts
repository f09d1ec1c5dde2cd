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

function findEventProblem(event: AuditEvent, coveredHash: string | undefined, now: Date): Problem | null {
  if (coveredHash === undefined) return 'not-in-log';
  if (!auditEventSchema.safeParse(event).success || hashAuditEvent(event) !== coveredHash) return 'altered';
  const isRetained = isTimestampRetained(event.at, now);
  return findPersonProblem(event.actor, isRetained) ?? findPersonProblem(event.subject, isRetained);
}

/** Checks each event against the checkpoint that it names. `checkpoints` may cover other events too. */
export function verifyEvents(events: AuditEvent[], checkpoints: Checkpoint[], now: Date): Finding[] {
  const eventHashesByCheckpointId = new Map(
    checkpoints
      .filter(isWellFormedCheckpoint)
      .map(({ id, entries }) => [id, new Map(entries.map(({ eventId, eventHash }) => [eventId, eventHash]))]),
  );
  return events.flatMap((event) => {
    if (typeof event.checkpointId !== 'string') return createFindings('auditEvent', event.id, 'not-in-log');
    const eventHashes = eventHashesByCheckpointId.get(event.checkpointId);
    if (!eventHashes) return createFindings('checkpoint', event.checkpointId, 'missing');
    const problem = findEventProblem(event, eventHashes.get(event.id), now);
    return createFindings('auditEvent', event.id, problem, getEventLabelParts(event));
  });
}

/** Names the events that `checkpoints` cover and `events` lacks. It applies to a whole log, not to a subset. */
export function findMissingEvents(events: AuditEvent[], checkpoints: Checkpoint[]): Finding[] {
  const eventIds = new Set(events.map(({ id }) => id));
  return checkpoints
    .filter(isWellFormedCheckpoint)
    .flatMap(({ entries }) => entries)
    .flatMap(({ eventId }) =>
      createFindings('auditEvent', eventId, eventIds.has(eventId) ? null : 'missing'),
    );
}
