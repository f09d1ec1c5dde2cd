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
import { writeAuditEvent } from '../../audit/writeAuditEvent';
import { listDocuments } from '../../core/documents';
import { createRefusal } from '../../core/feature';
import { getRecordCollections } from '../collections';
import { acceptAttempt, requireSubmittedVersion } from './acceptAttempt';
import { createCompletion, readWorkplace } from './createCompletion';
import { requireMembership, type SubmissionScope } from './runSubmissionTransaction';

function checkSignature(signature: SignatureContent): void {
  if (!isWithinSizeLimit(signature)) {
    const message = `signature exceeds ${LIMITS.signatureSizeBytes} bytes`;
    throw createRefusal(submitCompletion, 'signature-too-large', message);
  }
  if (!isSignatureValid(signature)) {
    throw createRefusal(submitCompletion, 'signature-empty', 'signature is empty or only a dot');
  }
}

async function getWorkplace(
  { context, workplaces }: SubmissionScope,
  membership: Membership,
  siteId: string | null,
) {
  const key = `${membership.id}/${siteId}`;
  const workplace = workplaces.get(key) ?? (await readWorkplace(context, membership, siteId));
  workplaces.set(key, workplace);
  return workplace;
}

async function findCompletionOfAttempt(scope: SubmissionScope, attemptId: string) {
  const completionInScope = [...scope.completions.values()].find((other) => other.attemptId === attemptId);
  if (completionInScope || !scope.storedAttemptIds.has(attemptId)) return completionInScope;
  const { completions } = getRecordCollections(scope.context);
  return (await listDocuments(completions.where('attemptId', '==', attemptId).limit(1)))[0];
}

function writeCompletion(
  scope: SubmissionScope,
  records: { completion: Completion; signature: SignatureContent; membership: Membership },
): void {
  const { context, transaction } = scope;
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
  scope.completions.set(id, completion);
  scope.membershipsByOrgId.set(orgId, {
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

/** Stores the completion, and its attempt if that is new. A repeat returns the stored completion. */
export async function acceptCompletion(
  scope: SubmissionScope,
  submission: CompletionSubmission,
): Promise<Completion> {
  checkSignature(submission.signature);
  const { context } = scope;
  const { orgId, id: attemptId } = submission.attempt;
  const membership = requireMembership(scope, orgId);
  const organisation = scope.organisations.get(orgId);
  if (!organisation) throw createRefusal(submitCompletion, 'not-found', `orgId "${orgId}" not found`);

  const storedCompletion = scope.completions.get(submission.id);
  if (storedCompletion) {
    if (storedCompletion.userId === context.userId) return storedCompletion;
    const message = `id "${submission.id}" belongs to another user`;
    throw createRefusal(submitCompletion, 'completion-of-another-user', message);
  }

  const version = requireSubmittedVersion(scope, submission.attempt);
  const [attempt, workplace, completionOfAttempt] = await Promise.all([
    acceptAttempt(scope, submission.attempt),
    getWorkplace(scope, membership, submission.siteId),
    findCompletionOfAttempt(scope, attemptId),
  ]);
  if (completionOfAttempt) return completionOfAttempt;
  if (!attempt.passed) {
    const message = `scorePct ${attempt.scorePct} is below passMark ${version.passMark}`;
    throw createRefusal(submitCompletion, 'attempt-not-passed', message);
  }

  const sources = { submission, attempt, version, organisation, membership, workplace };
  const completion = await createCompletion(context, sources);
  writeCompletion(scope, { completion, signature: submission.signature, membership });
  return completion;
}
