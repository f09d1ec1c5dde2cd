import type { Attempt } from '../entities/attempt';
import type { AuditEvent, PersonReference } from '../entities/auditEvent';
import type { Checkpoint } from '../entities/checkpoint';
import type { Completion } from '../entities/completion';
import { hashJson, hashText } from '../hash';

// docs/record-format.md specifies these hashes. Stored records depend on them for seven years.

export const ERASED_COMPLETION_FIELDS = {
  userId: null,
  workerName: null,
  companyName: null,
  location: null,
  signatureHash: null,
  salt: null,
};
export const ERASED_ATTEMPT_FIELDS = { userId: null, salt: null };
export const ERASED_PERSON_FIELDS = { userId: null, displayName: null, salt: null };

const COMPLETION_PERSONAL_KEYS = Object.keys(ERASED_COMPLETION_FIELDS);
const ATTEMPT_PERSONAL_KEYS = Object.keys(ERASED_ATTEMPT_FIELDS);

function hashOnly(record: object, keys: string[]): string {
  return hashJson(Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key))));
}

function hashWithout(record: object, keys: string[]): string {
  return hashJson(Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key))));
}

export function hashCompletionPersonalFields(
  completion: Pick<Completion, keyof typeof ERASED_COMPLETION_FIELDS>,
): string {
  return hashOnly(completion, COMPLETION_PERSONAL_KEYS);
}

export function hashAttemptPersonalFields(
  attempt: Pick<Attempt, keyof typeof ERASED_ATTEMPT_FIELDS>,
): string {
  return hashOnly(attempt, ATTEMPT_PERSONAL_KEYS);
}

export function hashPerson(person: Omit<PersonReference, 'hash'>): string {
  return hashOnly(person, Object.keys(ERASED_PERSON_FIELDS));
}

export function hashCompletion(completion: Omit<Completion, 'receipt' | 'status' | 'revocation'>): string {
  return hashWithout(completion, [...COMPLETION_PERSONAL_KEYS, 'receipt', 'status', 'revocation']);
}

export function hashRevocation({
  id,
  salt,
  revocation,
}: Pick<Completion, 'id' | 'salt' | 'revocation'>): string {
  return hashJson({ id, salt, revocation });
}

export function hashAttempt(attempt: Attempt): string {
  return hashWithout(attempt, ATTEMPT_PERSONAL_KEYS);
}

export function hashAuditEvent(event: AuditEvent): string {
  const withPersonHashes = {
    ...event,
    actor: event.actor?.hash ?? null,
    subject: event.subject?.hash ?? null,
  };
  return hashWithout(withPersonHashes, ['checkpointId']);
}

export function hashCheckpoint(checkpoint: Omit<Checkpoint, 'hash' | 'signature' | 'isCopied'>): string {
  return hashWithout(checkpoint, ['hash', 'signature', 'isCopied']);
}

/** The event types that happen at most once for a record and carry its hash as `payloadHash`. */
const RECORD_EVENT_TYPES = [
  'attempt.submitted',
  'completion.signed',
  'completion.revoked',
  'module.published',
] as const;

export type RecordEventType = (typeof RECORD_EVENT_TYPES)[number];

export function isRecordEventType(type: string): type is RecordEventType {
  return RECORD_EVENT_TYPES.some((recordEventType) => recordEventType === type);
}

/** The id is derived, so that a record's events are read without a query. */
export function getRecordEventId(type: RecordEventType, entityId: string): string {
  return hashText(`${type}:${entityId}`).slice(0, 32);
}
