import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent, type Person } from '../audit/writeAuditEvent';
import type { Context } from '../core/context';
import { getDocument } from '../core/documents';
import { getTarget } from './getTarget';

async function describeAssignment(context: Context, transaction: Transaction, assignment: Assignment) {
  const { moduleId, version, minVersion, targetType, targetId, dueDate, validityMonths } = assignment;
  const [module, target] = await Promise.all([
    getDocument(context.collections.modules.doc(moduleId), transaction),
    getTarget(context, transaction, assignment),
  ]);
  return {
    moduleId,
    moduleTitle: module.title,
    pictureId: module.pictureId,
    version,
    minVersion,
    targetType,
    targetId,
    targetName: target.name,
    dueDate,
    validityMonths,
  };
}

/**
 * Writes each assignment with an audit event of its own, from which an audit archive takes its history.
 * It reads, then writes: call it after the transaction's other reads and before its other writes.
 */
export async function saveAssignments(
  context: Context,
  transaction: Transaction,
  type: 'assignment.created' | 'assignment.updated' | 'assignment.ended',
  assignments: Assignment[],
  actor: Person,
): Promise<void> {
  const detailsList = await Promise.all(
    assignments.map((assignment) => describeAssignment(context, transaction, assignment)),
  );
  for (const [index, assignment] of assignments.entries()) {
    const { id, orgId, siteId } = assignment;
    transaction.set(context.collections.assignments.doc(id), assignment);
    writeAuditEvent(context, transaction, {
      orgId,
      type,
      entityId: id,
      actor,
      siteIds: siteId === null ? [] : [siteId],
      details: detailsList[index],
    });
  }
}

export function endAssignments(
  context: Context,
  transaction: Transaction,
  assignments: Assignment[],
  actor: Person,
): Promise<void> {
  const endedAssignments = assignments.map((assignment): Assignment => ({ ...assignment, status: 'ended' }));
  return saveAssignments(context, transaction, 'assignment.ended', endedAssignments, actor);
}
