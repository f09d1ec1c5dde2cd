import { submitAttempt } from '@lanyard/domain/api/records';
import { findDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { getMembershipReference } from '../people/memberships';
import {
  checkStoredAttempt,
  createAttempt,
  requirePastOrPresentMember,
  requireSubmittedVersion,
  writeAttempt,
} from './attempts';
import { getRecordCollections } from './collections';
import { readDocuments } from './readDocuments';

export const submitAttemptHandler = defineHandler(submitAttempt, (submission, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const [[storedMembership, storedAttempt], storedVersion] = await Promise.all([
      readDocuments(transaction, [
        getMembershipReference(context, submission.orgId, context.userId),
        getRecordCollections(context).attempts.doc(submission.id),
      ]),
      findDocument(context.collections.moduleVersions.doc(submission.moduleVersionId)),
    ]);
    const membership = await requirePastOrPresentMember(
      context,
      transaction,
      storedMembership,
      submission.orgId,
    );
    const version = requireSubmittedVersion(storedVersion, submission);

    if (storedAttempt) {
      checkStoredAttempt(context, storedAttempt, version);
      return { scorePct: storedAttempt.scorePct, passed: storedAttempt.passed };
    }
    const attempt = await createAttempt(context, submission, version);
    writeAttempt(context, transaction, { attempt, version, membership });
    return { scorePct: attempt.scorePct, passed: attempt.passed };
  }),
);
