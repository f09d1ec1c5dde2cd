import type { Completion } from '@lanyard/domain/entities/completion';
import type { Finding } from '@lanyard/domain/records/findings';
import { getRecordEventId, type RecordEventType } from '@lanyard/domain/records/recordHashes';
import { createPublicKeys } from '@lanyard/domain/records/seals';
import { verifyCompletion, type VerificationOptions } from '@lanyard/domain/records/verifyRecords';
import type { Context } from '../core/context';
import { getRecordCollections } from './collections';
import { readDocuments } from './readDocuments';

export function getVerificationOptions(context: Context): VerificationOptions {
  return { publicKeys: createPublicKeys(context.settings.signingPublicKeys), now: context.getNow() };
}

/** Returns each record's event of `type`, in the order of `records`. */
export function readRecordEvents(context: Context, type: RecordEventType, records: { id: string }[]) {
  return readDocuments(
    context.firestore,
    records.map(({ id }) => context.collections.auditEvents.doc(getRecordEventId(type, id))),
  );
}

/** Checks each completion against its receipt, its signature and its audit events. */
export async function checkCompletions(context: Context, completions: Completion[]): Promise<Finding[]> {
  const { signatures } = getRecordCollections(context);
  const [storedSignatures, signedEvents, revokedEvents] = await Promise.all([
    readDocuments(
      context.firestore,
      completions.map(({ id }) => signatures.doc(id)),
    ),
    readRecordEvents(context, 'completion.signed', completions),
    readRecordEvents(context, 'completion.revoked', completions),
  ]);
  const options = getVerificationOptions(context);
  const findings = await Promise.all(
    completions.map((completion, index) => {
      const evidence = {
        signature: storedSignatures[index],
        signedEvent: signedEvents[index],
        revokedEvent: revokedEvents[index],
      };
      return verifyCompletion(completion, evidence, options);
    }),
  );
  return findings.flat();
}

/** Returns the ids of the completions that pass `checkCompletions`. A revoked completion can be intact. */
export async function findIntactCompletionIds(
  context: Context,
  completions: Completion[],
): Promise<Set<string>> {
  const failedIds = new Set((await checkCompletions(context, completions)).map(({ recordId }) => recordId));
  return new Set(completions.map(({ id }) => id).filter((id) => !failedIds.has(id)));
}
