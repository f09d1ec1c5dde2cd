import { ApiError } from '@lanyard/domain/api/callable';
import type { AttemptSubmission } from '@lanyard/domain/api/records';
import type { Attempt } from '@lanyard/domain/entities/attempt';
import { type Membership } from '@lanyard/domain/entities/membership';
import { getLocalisedText, type ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { hashAttempt, hashAttemptPersonalFields } from '@lanyard/domain/records/recordHashes';
import { gradeAnswers } from '@lanyard/domain/training/scoring';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireActiveUser } from '../core/access';
import type { UserContext } from '../core/context';
import { createToken } from '../core/random';
import { getRecordCollections } from './collections';

/**
 * A removed member is accepted: they may have trained offline before their removal. One who deleted their
 * account is not, because the membership no longer holds the name that a record needs.
 */
export async function requirePastOrPresentMember(
  context: UserContext,
  transaction: Transaction,
  membership: Membership | undefined,
  orgId: string,
): Promise<Membership> {
  if (!membership) throw new ApiError('never-a-member', `caller was never a member of orgId "${orgId}"`);
  if (membership.status === 'removed') await requireActiveUser(context, transaction);
  return membership;
}

/** The version's module may be archived: that does not undo the training. */
export function requireSubmittedVersion(
  version: ModuleVersion | undefined,
  { orgId, moduleVersionId, contentHash, language }: AttemptSubmission,
): ModuleVersion {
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

export function checkStoredAttempt(context: UserContext, attempt: Attempt, version: ModuleVersion): void {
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

export function getModuleTitle(version: ModuleVersion, language = version.sourceLanguage): string {
  return getLocalisedText(version.title, language, version.sourceLanguage);
}

/** Grades the submission. The query is outside any transaction, because its range lock would cover other workers. */
export async function createAttempt(
  context: UserContext,
  submission: AttemptSubmission,
  version: ModuleVersion,
): Promise<Attempt> {
  const earlierAttempts = await getRecordCollections(context)
    .attempts.where('userId', '==', context.userId)
    .where('moduleVersionId', '==', version.id)
    .select()
    .limit(1)
    .get();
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
    isFirstAttempt: earlierAttempts.empty,
    ...personalFields,
    personalHash: hashAttemptPersonalFields(personalFields),
  };
}

export function writeAttempt(
  context: UserContext,
  transaction: Transaction,
  { attempt, version, membership }: { attempt: Attempt; version: ModuleVersion; membership: Membership },
): void {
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
}
