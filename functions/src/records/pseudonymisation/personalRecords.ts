import type { Membership } from '@lanyard/domain/entities/membership';
import {
  ERASED_ATTEMPT_FIELDS,
  ERASED_COMPLETION_FIELDS,
  ERASED_PERSON_FIELDS,
} from '@lanyard/domain/records/recordHashes';
import { getRetainUntil, isCompletionRetained, isTimestampRetained } from '@lanyard/domain/records/retention';
import { FieldPath, FieldValue, type Query, type WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { listDocuments } from '../../core/documents';
import { getRecordCollections } from '../collections';

/** A record that still names the person. */
export interface PersonalRecord {
  orgId: string;
  retainUntil: string;
  isRetained: boolean;
  erase(batch: WriteBatch): void;
}

/** One kind of record that can name the person. An erased record no longer matches `query`. */
export interface PersonalRecordSource {
  query: Query;
  listOldest(limit: number): Promise<PersonalRecord[]>;
}

function getServerTimeRetention(serverTime: string, now: Date) {
  return {
    retainUntil: getRetainUntil(serverTime.slice(0, 10)),
    isRetained: isTimestampRetained(serverTime, now),
  };
}

function createCompletionSource(
  context: Context,
  userId: string,
  memberships: Membership[],
): PersonalRecordSource {
  const { completions, signatures } = getRecordCollections(context);
  const query = completions.where('userId', '==', userId);
  return {
    query,
    listOldest: async (limit) =>
      (await listDocuments(query.orderBy('retainUntil').limit(limit))).map((completion) => ({
        orgId: completion.orgId,
        retainUntil: completion.retainUntil,
        isRetained: isCompletionRetained(completion, context.getNow()),
        erase(batch) {
          const { id, moduleVersionId } = completion;
          const revocation = completion.revocation && { ...completion.revocation, reason: null };
          batch.update(completions.doc(id), { ...ERASED_COMPLETION_FIELDS, revocation });
          batch.delete(signatures.doc(id));

          // The summary entry would link the erased completion back to the person.
          const membership = memberships.find(
            (item) => item.completionSummary[moduleVersionId]?.completionId === id,
          );
          if (!membership) return;
          batch.update(
            context.collections.memberships.doc(membership.id),
            new FieldPath('completionSummary', moduleVersionId),
            FieldValue.delete(),
            'updatedAt',
            context.getNow().toISOString(),
          );
        },
      })),
  };
}

function createAttemptSource(context: Context, userId: string): PersonalRecordSource {
  const { attempts } = getRecordCollections(context);
  const query = attempts.where('userId', '==', userId);
  return {
    query,
    listOldest: async (limit) =>
      (await listDocuments(query.orderBy('receivedAt').limit(limit))).map(({ id, orgId, receivedAt }) => ({
        orgId,
        ...getServerTimeRetention(receivedAt, context.getNow()),
        erase: (batch) => batch.update(attempts.doc(id), ERASED_ATTEMPT_FIELDS),
      })),
  };
}

/** Erases only the reference in `field`, because the event's other person may not have asked for deletion. */
function createEventSource(
  context: Context,
  userId: string,
  field: 'actor' | 'subject',
): PersonalRecordSource {
  const { auditEvents } = context.collections;
  const query = auditEvents.where(`${field}.userId`, '==', userId);
  return {
    query,
    listOldest: async (limit) =>
      (await listDocuments(query.orderBy('at').limit(limit))).map((event) => ({
        orgId: event.orgId,
        ...getServerTimeRetention(event.at, context.getNow()),
        erase: (batch) =>
          batch.update(auditEvents.doc(event.id), field, { ...event[field], ...ERASED_PERSON_FIELDS }),
      })),
  };
}

export function listPersonalRecordSources(
  context: Context,
  userId: string,
  memberships: Membership[],
): PersonalRecordSource[] {
  return [
    createCompletionSource(context, userId, memberships),
    createAttemptSource(context, userId),
    createEventSource(context, userId, 'actor'),
    createEventSource(context, userId, 'subject'),
  ];
}
