import { ApiError } from '@lanyard/domain/api/callable';
import { createModule, duplicateModule } from '@lanyard/domain/api/modules';
import type { Membership } from '@lanyard/domain/entities/membership';
import { calculateDraftHash, type DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { createEmptyContent, summariseDraft } from '@lanyard/domain/modules/draftContent';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import type { Context } from '../core/context';
import { findDocument, getDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { checkModuleSize, getDraft, getDraftReference } from './drafts';

/** Does nothing if the actor's organisation has `moduleId` already, so that a request can be repeated. */
async function insertModule(
  context: Context,
  transaction: Transaction,
  actor: Membership,
  moduleId: string,
  content: DraftContent,
) {
  checkModuleSize(moduleId, content);
  const { orgId } = actor;
  const reference = context.collections.modules.doc(moduleId);
  const existingModule = await findDocument(reference, transaction);
  if (existingModule?.orgId === orgId) return;
  if (existingModule) throw new ApiError('invalid-request', `moduleId "${moduleId}" is not available`);

  const summary = summariseDraft(content);
  const fields = {
    id: moduleId,
    schemaVersion: SCHEMA_VERSION,
    orgId,
    updatedAt: context.getNow().toISOString(),
  } as const;
  transaction.create(reference, {
    ...fields,
    ...summary,
    status: 'draft',
    currentVersion: 0,
    sourceDocIds: [],
  });
  transaction.create(getDraftReference(context, moduleId), {
    ...fields,
    ownerId: actor.userId,
    content,
    publishedDraftHash: null,
  });
  writeAuditEvent(context, transaction, {
    orgId,
    type: 'module.created',
    entityId: moduleId,
    actor,
    details: { moduleTitle: summary.title },
  });
}

export const createModuleHandler = defineHandler(createModule, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { orgId, moduleId } = request;
    const actor = await requireAdmin(context, orgId, transaction);
    const { defaultLanguage } = await getDocument(context.collections.organisations.doc(orgId), transaction);
    const content = request.content ?? createEmptyContent(defaultLanguage);
    await insertModule(context, transaction, actor, moduleId, content);
    return { moduleId, draftHash: calculateDraftHash(content) };
  }),
);

export const duplicateModuleHandler = defineHandler(duplicateModule, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const actor = await requireAdmin(context, request.orgId, transaction);
    const { content } = await getDraft(context, transaction, request);
    await insertModule(context, transaction, actor, request.newModuleId, {
      ...content,
      title: request.title,
    });
    return { moduleId: request.newModuleId };
  }),
);
