import { ApiError } from '@lanyard/domain/api/callable';
import type { AttemptSubmission } from '@lanyard/domain/api/records';
import type { Attempt } from '@lanyard/domain/entities/attempt';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashAttempt, hashAttemptPersonalFields } from '@lanyard/domain/records/recordHashes';
import { gradeAnswers } from '@lanyard/domain/training/scoring';
import { writeAuditEvent } from '../../audit/writeAuditEvent';
import type { UserContext } from '../../core/context';
import { createToken } from '../../core/random';
import { getRecordCollections } from '../collections';
import { getModuleTitle } from './getModuleTitle';
import { requireMembership, type SubmissionScope } from './runSubmissionTransaction';

/** The version's module may be archived: that does not undo the training. */
export function requireSubmittedVersion(
  { versions }: SubmissionScope,
  { orgId, moduleVersionId, contentHash, language }: AttemptSubmission,
): ModuleVersion {
  const version = versions.get(moduleVersionId);
  if (version?.orgId !== orgId) {
    throw new ApiError('not-found', `moduleVersionId "${moduleVersionId}" not found in orgId "${orgId}"`);
  }
  if (version.contentHash !== contentHash) {
    throw new ApiError('content-hash-mismatch', `contentHash is not that of moduleVersionId "${version.id}"`);
  }
  if (!version.languages.includes(language)) {
    throw new ApiError('invalid-request', `language "${language}" is not in moduleVersionId "${version.id}"`);
  }
  return version;
}

function checkStoredAttempt(context: UserContext, attempt: Attempt, version: ModuleVersion): void {
  if (attempt.userId !== context.userId) {
    throw new ApiError('attempt-of-another-user', `attempt id "${attempt.id}" belongs to another user`);
  }
  if (attempt.moduleVersionId !== version.id) {
    throw new ApiError(
      'invalid-request',
      `attempt id "${attempt.id}" is not of moduleVersionId "${version.id}"`,
    );
  }
}

/** The query is outside the transaction, because its range lock would cover other workers. */
async function readAttemptedVersionIds({ context, versions }: SubmissionScope): Promise<Set<string>> {
  const snapshot = await getRecordCollections(context)
    .attempts.where('userId', '==', context.userId)
    .where('moduleVersionId', 'in', [...versions.keys()])
    .select('moduleVersionId')
    .get();
  return new Set(snapshot.docs.map((document) => document.get('moduleVersionId') as string));
}

async function createAttempt(
  scope: SubmissionScope,
  submission: AttemptSubmission,
  version: ModuleVersion,
): Promise<Attempt> {
  const { context } = scope;
  scope.attemptedVersionIds ??= await readAttemptedVersionIds(scope);
  const isFirstAttempt = !scope.attemptedVersionIds.has(version.id);
  scope.attemptedVersionIds.add(version.id);
  const personalFields = { userId: context.userId, salt: createToken() };
  return {
    id: submission.id,
    schemaVersion: SCHEMA_VERSION,
    orgId: version.orgId,
    moduleId: version.moduleId,
    moduleVersionId: version.id,
    language: submission.language,
    startedAt: submission.startedAt,
    finishedAt: submission.finishedAt,
    receivedAt: context.getNow().toISOString(),
    deviceOffline: submission.deviceOffline,
    answers: submission.answers,
    ...gradeAnswers(version, submission.answers),
    isFirstAttempt,
    ...personalFields,
    personalHash: hashAttemptPersonalFields(personalFields),
  };
}

/** Grades and stores the submission. A repeat returns the stored attempt. */
export async function acceptAttempt(scope: SubmissionScope, submission: AttemptSubmission): Promise<Attempt> {
  const { context, transaction, attempts } = scope;
  const membership = requireMembership(scope, submission.orgId);
  const version = requireSubmittedVersion(scope, submission);
  const storedAttempt = attempts.get(submission.id);
  if (storedAttempt) {
    checkStoredAttempt(context, storedAttempt, version);
    return storedAttempt;
  }

  const attempt = await createAttempt(scope, submission, version);
  attempts.set(attempt.id, attempt);
  transaction.create(getRecordCollections(context).attempts.doc(attempt.id), attempt);
  // No `siteIds`: supervisors do not read attempts.
  writeAuditEvent(context, transaction, {
    orgId: attempt.orgId,
    type: 'attempt.submitted',
    entityId: attempt.id,
    actor: membership,
    subject: membership,
    details: { moduleTitle: getModuleTitle(version), scorePct: attempt.scorePct, passed: attempt.passed },
    payloadHash: hashAttempt(attempt),
  });
  return attempt;
}
