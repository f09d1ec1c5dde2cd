import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { RecordCheck } from '@lanyard/domain/passport/passport';
import { resolveTerms } from '@lanyard/domain/passport/standing';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import { findIntactCompletionIds } from '../records/checkCompletions';

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

async function listAssignments(context: Context, completions: Completion[]): Promise<Assignment[]> {
  // A tampered record can hold any value, and must fail its own check rather than the query.
  const moduleIds = [...new Set(completions.map(({ moduleId }) => String(moduleId)))];
  const pages: Promise<Assignment[]>[] = [];
  for (let index = 0; index < moduleIds.length; index += MAX_FILTER_VALUE_COUNT) {
    const pageIds = moduleIds.slice(index, index + MAX_FILTER_VALUE_COUNT);
    pages.push(listDocuments(context.collections.assignments.where('moduleId', 'in', pageIds)));
  }
  return (await Promise.all(pages)).flat();
}

/** Verifies each of one user's completions against its receipt now, and finds the terms that it is held to. */
export async function checkRecords(
  context: Context,
  userId: string,
  completions: Completion[],
): Promise<(RecordCheck & { completion: Completion })[]> {
  const [intactIds, assignments, memberships] = await Promise.all([
    findIntactCompletionIds(context, completions),
    listAssignments(context, completions),
    listDocuments(context.collections.memberships.where('userId', '==', userId)),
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
