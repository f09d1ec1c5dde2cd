import type { AuditEvent, PersonReference } from '@lanyard/domain/entities/auditEvent';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashJson } from '@lanyard/domain/hash';
import type { AuditEventType } from '@lanyard/domain/records/auditEventTypes';
import { getRecordEventId, hashPerson, isRecordEventType } from '@lanyard/domain/records/recordHashes';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { createId, createToken } from '../core/random';

/** A membership is one. */
export interface Person {
  userId: string;
  displayName: string;
}

export interface AuditEventInput {
  orgId: string;
  type: AuditEventType;
  entityId: string;
  actor: Person | null;
  subject?: Person;
  siteIds?: string[];
  details?: AuditEvent['details'];
  /** The hash of the record that the event creates. Defaults to the hash of `details`. */
  payloadHash?: string;
}

/** A transaction or a write batch. */
interface AuditWriter {
  create(reference: DocumentReference<AuditEvent, AuditEvent>, event: AuditEvent): unknown;
}

function createPersonReference({ userId, displayName }: Person): PersonReference {
  const fields = { userId, displayName, salt: createToken() };
  return { ...fields, hash: hashPerson(fields) };
}

export function writeAuditEvent(context: Context, writer: AuditWriter, input: AuditEventInput): void {
  const { orgId, type, entityId, actor, subject, siteIds = [], details = {} } = input;
  const id = isRecordEventType(type) ? getRecordEventId(type, entityId) : createId();
  writer.create(context.collections.auditEvents.doc(id), {
    id,
    schemaVersion: SCHEMA_VERSION,
    orgId,
    type,
    entityId,
    at: context.getNow().toISOString(),
    actor: actor && createPersonReference(actor),
    subject: subject ? createPersonReference(subject) : null,
    siteIds,
    details,
    payloadHash: input.payloadHash ?? hashJson(details),
    checkpointId: null,
  });
}
