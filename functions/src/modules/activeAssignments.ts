import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import type { ModuleRequest } from './drafts';

export function listActiveAssignments(
  context: Context,
  transaction: Transaction,
  { orgId, moduleId }: ModuleRequest,
) {
  const query = context.collections.assignments
    .where('orgId', '==', orgId)
    .where('moduleId', '==', moduleId)
    .where('status', '==', 'active');
  return listDocuments(query, transaction);
}
