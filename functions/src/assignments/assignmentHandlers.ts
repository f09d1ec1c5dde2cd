import { createAssignment, endAssignment, updateAssignment } from '@lanyard/domain/api/assignments';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { requireAdmin } from '../core/access';
import { findDocument, getOrganisationDocument, listDocuments } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { resolveTerms } from './assignmentTerms';
import { getTarget } from './getTarget';
import { endAssignments, saveAssignments } from './saveAssignments';

export const createAssignmentHandler = defineHandler(createAssignment, async (request, context) => {
  const { orgId, assignmentId, targetType, targetId } = request;
  const { assignments } = context.collections;

  await context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const [existing, terms, target] = await Promise.all([
      findDocument(assignments.doc(assignmentId), transaction),
      resolveTerms(context, transaction, request),
      getTarget(context, transaction, request),
    ]);
    if (existing?.orgId === orgId && existing.moduleId === terms.moduleId && existing.targetId === targetId)
      return;
    if (existing)
      throw createRefusal(createAssignment, 'invalid-request', `assignmentId "${assignmentId}" is in use`);
    if (target.archived)
      throw createRefusal(createAssignment, 'target-archived', `targetId "${targetId}" is archived`);

    const duplicates = await listDocuments(
      assignments
        .where('moduleId', '==', terms.moduleId)
        .where('targetId', '==', targetId)
        .where('status', '==', 'active'),
      transaction,
    );
    if (duplicates.length > 0) {
      throw createRefusal(
        createAssignment,
        'already-assigned',
        `targetId "${targetId}" has moduleId "${terms.moduleId}"`,
      );
    }

    const assignment: Assignment = {
      id: assignmentId,
      schemaVersion: SCHEMA_VERSION,
      orgId,
      ...terms,
      targetType,
      targetId,
      siteId: target.siteId,
      status: 'active',
      createdAt: context.getNow().toISOString(),
    };
    await saveAssignments(context, transaction, 'assignment.created', [assignment], admin);
  });
  return {};
});

export const updateAssignmentHandler = defineHandler(updateAssignment, async (request, context) => {
  const reference = context.collections.assignments.doc(request.assignmentId);

  await context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, request.orgId, transaction);
    const assignment = await getOrganisationDocument(reference, request.orgId, transaction);
    if (assignment.status === 'ended') {
      throw createRefusal(updateAssignment, 'assignment-ended', `assignmentId "${assignment.id}" has ended`);
    }
    const terms = await resolveTerms(context, transaction, request);
    if (terms.moduleId !== assignment.moduleId) {
      throw createRefusal(
        updateAssignment,
        'invalid-request',
        `moduleVersionId "${terms.moduleVersionId}" is of another module`,
      );
    }
    await saveAssignments(context, transaction, 'assignment.updated', [{ ...assignment, ...terms }], admin);
  });
  return {};
});

export const endAssignmentHandler = defineHandler(endAssignment, async ({ orgId, assignmentId }, context) => {
  const reference = context.collections.assignments.doc(assignmentId);

  await context.firestore.runTransaction(async (transaction) => {
    const admin = await requireAdmin(context, orgId, transaction);
    const assignment = await getOrganisationDocument(reference, orgId, transaction);
    if (assignment.status === 'ended') return;
    await endAssignments(context, transaction, [assignment], admin);
  });
  return {};
});
