import type { Completion } from '@lanyard/domain/entities/completion';
import type { RecordCheck } from '@lanyard/domain/passport/passport';
import { resolveTerms } from '@lanyard/domain/passport/standing';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import { findIntactCompletionIds } from '../records/checkCompletions';
import { listTermAssignments } from './listTermAssignments';

/** Verifies each of one user's completions against its receipt now, and finds the terms that it is held to. */
export async function checkRecords(
  context: Context,
  userId: string,
  completions: Completion[],
): Promise<(RecordCheck & { completion: Completion })[]> {
  const membershipsPromise = listDocuments(context.collections.memberships.where('userId', '==', userId));
  const [intactIds, memberships, assignments] = await Promise.all([
    findIntactCompletionIds(context, completions),
    membershipsPromise,
    membershipsPromise.then((memberships) => listTermAssignments(context, completions, memberships)),
  ]);
  return completions.map((completion) => {
    const membership = memberships.find(({ orgId }) => orgId === completion.orgId);
    return {
      completion,
      isIntact: intactIds.has(completion.id),
      terms: resolveTerms(completion, membership, assignments),
    };
  });
}
