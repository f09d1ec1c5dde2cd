import { submitCompletion, type CompletionSubmission } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Membership } from '@lanyard/domain/entities/membership';
import {
  isSignatureValid,
  isWithinSizeLimit,
  type SignatureContent,
} from '@lanyard/domain/entities/signature';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { LIMITS } from '@lanyard/domain/limits';
import { addToSummary } from '@lanyard/domain/records/completionSummary';
import { hashCompletion } from '@lanyard/domain/records/recordHashes';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import type { UserContext } from '../core/context';
import { listDocuments } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getMembershipReference } from '../people/memberships';
import {
  checkStoredAttempt,
  createAttempt,
  requirePastOrPresentMember,
  requireSubmittedVersion,
  writeAttempt,
} from './attempts';
import { getRecordCollections } from './collections';
import { createCompletion, readWorkplace } from './createCompletion';
import { readDocuments } from './readDocuments';

function checkSignature(signature: SignatureContent): void {
  if (!isWithinSizeLimit(signature)) {
    const message = `signature exceeds ${LIMITS.signatureSizeBytes} bytes`;
    throw createRefusal(submitCompletion, 'signature-too-large', message);
  }
  if (!isSignatureValid(signature)) {
    throw createRefusal(submitCompletion, 'signature-empty', 'signature is empty or only a dot');
  }
}

function writeCompletion(
  context: UserContext,
  transaction: Transaction,
  records: { completion: Completion; signature: SignatureContent; membership: Membership },
): void {
  const { completion, signature, membership } = records;
  const { id, orgId, siteId, moduleTitle, pictureId, scorePct } = completion;
  const { completions, signatures } = getRecordCollections(context);

  transaction.create(completions.doc(id), completion);
  transaction.create(signatures.doc(id), {
    id,
    schemaVersion: SCHEMA_VERSION,
    orgId,
    userId: context.userId,
    content: signature,
  });
  transaction.set(context.collections.memberships.doc(membership.id), {
    ...membership,
    completionSummary: addToSummary(membership.completionSummary, completion),
    updatedAt: completion.receivedAt,
  });
  writeAuditEvent(context, transaction, {
    orgId,
    type: 'completion.signed',
    entityId: id,
    actor: membership,
    subject: membership,
    siteIds: siteId === null ? [] : [siteId],
    details: { moduleTitle, pictureId, scorePct },
    payloadHash: hashCompletion(completion),
  });
}

/** Locks only the caller's own documents. Shared ones are read outside the transaction, so workers never wait for each other. */
async function acceptCompletion(
  context: UserContext,
  transaction: Transaction,
  submission: CompletionSubmission,
): Promise<Completion> {
  const { orgId, moduleVersionId, id: attemptId } = submission.attempt;
  const { attempts, completions } = getRecordCollections(context);
  const [[storedMembership, storedCompletion, storedAttempt], [storedVersion, organisation]] =
    await Promise.all([
      readDocuments(transaction, [
        getMembershipReference(context, orgId, context.userId),
        completions.doc(submission.id),
        attempts.doc(attemptId),
      ]),
      readDocuments(context.firestore, [
        context.collections.moduleVersions.doc(moduleVersionId),
        context.collections.organisations.doc(orgId),
      ]),
    ]);
  const membership = await requirePastOrPresentMember(context, transaction, storedMembership, orgId);
  if (!organisation) throw createRefusal(submitCompletion, 'not-found', `orgId "${orgId}" not found`);

  if (storedCompletion) {
    if (storedCompletion.userId === context.userId) return storedCompletion;
    const message = `id "${submission.id}" belongs to another user`;
    throw createRefusal(submitCompletion, 'completion-of-another-user', message);
  }
  const version = requireSubmittedVersion(storedVersion, submission.attempt);
  if (storedAttempt) checkStoredAttempt(context, storedAttempt, version);

  const [workplace, attempt, [completionOfAttempt]] = await Promise.all([
    readWorkplace(context, membership, submission.siteId),
    storedAttempt ?? createAttempt(context, submission.attempt, version),
    storedAttempt ? listDocuments(completions.where('attemptId', '==', attemptId).limit(1)) : [],
  ]);
  if (completionOfAttempt) return completionOfAttempt;
  if (!attempt.passed) {
    const message = `scorePct ${attempt.scorePct} is below passMark ${version.passMark}`;
    throw createRefusal(submitCompletion, 'attempt-not-passed', message);
  }

  const sources = { submission, attempt, version, organisation, membership, workplace };
  const completion = await createCompletion(context, sources);
  if (!storedAttempt) writeAttempt(context, transaction, { attempt, version, membership });
  writeCompletion(context, transaction, { completion, signature: submission.signature, membership });
  return completion;
}

export const submitCompletionHandler = defineHandler(
  submitCompletion,
  async (submission, context) => {
    checkSignature(submission.signature);
    const completion = await context.firestore.runTransaction((transaction) =>
      acceptCompletion(context, transaction, submission),
    );
    return { completion };
  },
  { secrets: ['SIGNING_PRIVATE_KEY'] },
);
