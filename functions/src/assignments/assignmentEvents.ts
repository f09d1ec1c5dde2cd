import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent, type Person } from '../audit/writeAuditEvent';
import type { Context } from '../core/context';
import { getDocument } from '../core/documents';
import { getTarget } from './getTarget';

/** Reads the names that the event needs, so call it before the transaction's other writes. */
export async function writeAssignmentEvent(
  context: Context,
  transaction: Transaction,
  type: 'assignment.created' | 'assignment.updated' | 'assignment.ended',
  assignment: Assignment,
  actor: Person,
): Promise<void> {
  const { id, orgId, siteId, moduleId, version, minVersion, targetType, targetId, dueDate, validityMonths } =
    assignment;
  const [module, target] = await Promise.all([
    getDocument(context.collections.modules.doc(moduleId), transaction),
    getTarget(context, transaction, assignment),
  ]);
  writeAuditEvent(context, transaction, {
    orgId,
    type,
    entityId: id,
    actor,
    siteIds: siteId === null ? [] : [siteId],
    details: {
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
    },
  });
}
