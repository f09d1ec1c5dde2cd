import { ApiError } from '@lanyard/domain/api/callable';
import type { RecordSubmission } from '@lanyard/domain/api/records';
import { indexById } from '@lanyard/domain/collections';
import type { Attempt } from '@lanyard/domain/entities/attempt';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { Organisation } from '@lanyard/domain/entities/organisation';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from '../../core/access';
import type { UserContext } from '../../core/context';
import { getMembershipReference } from '../../people/memberships';
import { getRecordCollections } from '../collections';
import { readDocumentGroups } from './readDocumentGroups';
import type { Workplace } from './createCompletion';

/**
 * The documents that the submissions name. A transaction cannot read its own writes, so each accepted
 * record is added here, where the later submissions find it.
 */
export interface SubmissionScope {
  context: UserContext;
  transaction: Transaction;
  membershipsByOrgId: Map<string, Membership>;
  attempts: Map<string, Attempt>;
  /** The attempts that existed before the transaction. */
  storedAttemptIds: ReadonlySet<string>;
  /** Those of `versions` that the caller has attempted. Null until first use. */
  attemptedVersionIds: Set<string> | null;
  completions: Map<string, Completion>;
  versions: Map<string, ModuleVersion>;
  organisations: Map<string, Organisation>;
  /** Filled on first use. The key holds the membership id and the submitted `siteId`. */
  workplaces: Map<string, Workplace>;
}

function listDistinct(ids: string[]): string[] {
  return [...new Set(ids)];
}

/** Locks only the caller's own documents. Shared ones are read outside the transaction, so workers never wait for each other. */
async function readScope(
  context: UserContext,
  transaction: Transaction,
  records: RecordSubmission[],
): Promise<SubmissionScope> {
  const { firestore, collections, userId } = context;
  const recordCollections = getRecordCollections(context);
  const submittedAttempts = records.map((record) =>
    record.kind === 'attempt' ? record.request : record.request.attempt,
  );
  const orgIds = listDistinct(submittedAttempts.map(({ orgId }) => orgId));
  const versionIds = listDistinct(submittedAttempts.map(({ moduleVersionId }) => moduleVersionId));
  const attemptIds = listDistinct(submittedAttempts.map(({ id }) => id));
  const completionIds = records.filter(({ kind }) => kind === 'completion').map(({ request }) => request.id);

  const [own, shared] = await Promise.all([
    readDocumentGroups(transaction, {
      memberships: orgIds.map((orgId) => getMembershipReference(context, orgId, userId)),
      attempts: attemptIds.map((id) => recordCollections.attempts.doc(id)),
      completions: completionIds.map((id) => recordCollections.completions.doc(id)),
    }),
    readDocumentGroups(firestore, {
      versions: versionIds.map((id) => collections.moduleVersions.doc(id)),
      organisations: orgIds.map((id) => collections.organisations.doc(id)),
    }),
  ]);
  // A removed member is accepted: they may have trained offline before their removal. One who deleted their
  // account is not, because the membership no longer holds the name that a record needs.
  if (own.memberships.some(({ status }) => status === 'removed'))
    await requireActiveUser(context, transaction);

  return {
    context,
    transaction,
    membershipsByOrgId: new Map(own.memberships.map((membership) => [membership.orgId, membership])),
    attempts: indexById(own.attempts),
    storedAttemptIds: new Set(own.attempts.map(({ id }) => id)),
    attemptedVersionIds: null,
    completions: indexById(own.completions),
    versions: indexById(shared.versions),
    organisations: indexById(shared.organisations),
    workplaces: new Map(),
  };
}

export function requireMembership({ membershipsByOrgId }: SubmissionScope, orgId: string): Membership {
  const membership = membershipsByOrgId.get(orgId);
  if (!membership) throw new ApiError('never-a-member', `caller was never a member of orgId "${orgId}"`);
  return membership;
}

/** Runs `accept` in one transaction, and then writes each membership that it replaced in the scope. */
export function runSubmissionTransaction<Result>(
  context: UserContext,
  records: RecordSubmission[],
  accept: (scope: SubmissionScope) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(async (transaction) => {
    const scope = await readScope(context, transaction, records);
    const storedMemberships = new Set(scope.membershipsByOrgId.values());
    const result = await accept(scope);
    for (const membership of scope.membershipsByOrgId.values()) {
      if (!storedMemberships.has(membership))
        transaction.set(context.collections.memberships.doc(membership.id), membership);
    }
    return result;
  });
}
