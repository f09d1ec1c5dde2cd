import { archiveModule, deleteModule, restoreModule } from '@lanyard/domain/api/modules';
import type { Module } from '@lanyard/domain/entities/module';
import { endAssignments } from '../assignments/saveAssignments';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { createRefusal, defineHandler } from '../core/feature';
import { listActiveAssignments } from './activeAssignments';
import { getDraftReference, getManagedModule } from './drafts';

function describeModule({ orgId, id, title }: Module, details: Record<string, number> = {}) {
  return { orgId, entityId: id, details: { moduleTitle: title, ...details } };
}

export const archiveModuleHandler = defineHandler(archiveModule, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { actor, module, reference } = await getManagedModule(context, transaction, request);
    if (module.status === 'archived') return {};

    const assignments = await listActiveAssignments(context, transaction, request);
    await endAssignments(context, transaction, assignments, actor);
    transaction.update(reference, { status: 'archived' });
    writeAuditEvent(context, transaction, {
      type: 'module.archived',
      actor,
      ...describeModule(module, { endedAssignmentCount: assignments.length }),
    });
    return {};
  }),
);

export const restoreModuleHandler = defineHandler(restoreModule, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { actor, module, reference } = await getManagedModule(context, transaction, request);
    if (module.status !== 'archived') return {};

    transaction.update(reference, { status: module.currentVersion > 0 ? 'published' : 'draft' });
    writeAuditEvent(context, transaction, { type: 'module.restored', actor, ...describeModule(module) });
    return {};
  }),
);

/** Uploaded files stay, because a duplicate of the module can refer to them. */
export const deleteModuleHandler = defineHandler(deleteModule, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { actor, module, reference } = await getManagedModule(context, transaction, request);
    if (module.currentVersion > 0) {
      throw createRefusal(deleteModule, 'module-retained', `moduleId "${module.id}" has published versions`);
    }

    transaction.delete(reference);
    transaction.delete(getDraftReference(context, module.id));
    writeAuditEvent(context, transaction, { type: 'module.deleted', actor, ...describeModule(module) });
    return {};
  }),
);
