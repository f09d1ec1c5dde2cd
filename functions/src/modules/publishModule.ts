import { publishModule, type AssignmentPolicy } from '@lanyard/domain/api/modules';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { Module } from '@lanyard/domain/entities/module';
import { calculateDraftHash, type ModuleDraft } from '@lanyard/domain/entities/moduleDraft';
import {
  calculateContentHash,
  getModuleVersionId,
  type ModuleVersion,
} from '@lanyard/domain/entities/moduleVersion';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { createVersionContent } from '@lanyard/domain/modules/createVersionContent';
import { summariseDraft } from '@lanyard/domain/modules/draftContent';
import { listPublishBlockers } from '@lanyard/domain/modules/publishChecks';
import type { Transaction } from 'firebase-admin/firestore';
import { saveAssignments } from '../assignments/saveAssignments';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import type { Context, UserContext } from '../core/context';
import { createRefusal, defineHandler } from '../core/feature';
import { findMediaFiles, markMediaPublished, toMediaReference } from '../media/mediaFiles';
import { listActiveAssignments } from './activeAssignments';
import { checkModuleSize, getDraft, getDraftReference, getManagedModule } from './drafts';
import { getUsedMediaFiles, getUsedSourceDocuments } from './versionFiles';

function checkPublishable(context: UserContext, module: Module, draft: ModuleDraft, draftHash: string): void {
  const subject = `moduleId "${module.id}"`;
  if (module.status === 'archived')
    throw createRefusal(publishModule, 'module-archived', `${subject} is archived`);
  if (draft.ownerId !== context.userId) {
    throw createRefusal(publishModule, 'not-draft-owner', `caller does not own the draft of ${subject}`);
  }
  if (calculateDraftHash(draft.content) !== draftHash) {
    throw createRefusal(
      publishModule,
      'draft-not-saved',
      `draftHash "${draftHash}" is not the saved content of ${subject}`,
    );
  }
  const blockerCodes = new Set(listPublishBlockers(draft.content).map(({ code }) => code));
  if (blockerCodes.size > 0) {
    throw createRefusal(
      publishModule,
      'draft-incomplete',
      `${subject} is blocked by ${[...blockerCodes].join(', ')}`,
    );
  }
}

/** Returns the module's next version, with every stored file that it refers to. */
async function createNextVersion(
  context: Context,
  transaction: Transaction,
  module: Module,
  { content }: ModuleDraft,
) {
  const { orgId } = module;
  const mediaFiles = await getUsedMediaFiles(context, transaction, orgId, content);
  const sourceDocuments = await getUsedSourceDocuments(context, transaction, orgId, content);
  const sourceFiles = await findMediaFiles(
    context,
    orgId,
    sourceDocuments.map(({ fileKey }) => fileKey),
    transaction,
  );

  const fields: Omit<ModuleVersion, 'contentHash'> = {
    ...createVersionContent(content),
    id: getModuleVersionId(module.id, module.currentVersion + 1),
    schemaVersion: SCHEMA_VERSION,
    orgId,
    moduleId: module.id,
    version: module.currentVersion + 1,
    media: mediaFiles.map(toMediaReference),
    sourceDocuments: sourceDocuments.map(({ id, fileName, fileKey, sha256 }) => ({
      id,
      fileName,
      fileKey,
      sha256,
    })),
    publishedAt: context.getNow().toISOString(),
  };
  checkModuleSize(module.id, fields);
  return {
    version: { ...fields, contentHash: calculateContentHash(fields) },
    files: [...mediaFiles, ...sourceFiles],
  };
}

function moveAssignment(
  assignment: Assignment,
  { id, version }: ModuleVersion,
  policy: AssignmentPolicy,
): Assignment {
  const minVersion = policy === 'retrain' ? version : assignment.minVersion;
  return { ...assignment, moduleVersionId: id, version, minVersion };
}

export const publishModuleHandler = defineHandler(publishModule, (request, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { orgId, moduleId, draftHash, assignmentPolicy } = request;
    const { actor, module, reference } = await getManagedModule(context, transaction, request);
    const draft = await getDraft(context, transaction, request);
    if (draft.publishedDraftHash === draftHash) {
      return {
        moduleVersionId: getModuleVersionId(moduleId, module.currentVersion),
        version: module.currentVersion,
      };
    }

    checkPublishable(context, module, draft, draftHash);
    const { version, files } = await createNextVersion(context, transaction, module, draft);
    const assignments =
      assignmentPolicy === 'keep' ? [] : await listActiveAssignments(context, transaction, request);
    const movedAssignments = assignments.map((assignment) =>
      moveAssignment(assignment, version, assignmentPolicy),
    );
    const summary = summariseDraft(draft.content);

    await saveAssignments(context, transaction, 'assignment.updated', movedAssignments, actor);
    transaction.create(context.collections.moduleVersions.doc(version.id), version);
    transaction.update(getDraftReference(context, moduleId), { publishedDraftHash: draftHash });
    transaction.update(reference, {
      ...summary,
      status: 'published',
      hasUnpublishedChanges: false,
      currentVersion: version.version,
      sourceDocIds: version.sourceDocuments.map(({ id }) => id),
      updatedAt: version.publishedAt,
    });
    markMediaPublished(context, transaction, files);
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'module.published',
      entityId: version.id,
      actor,
      details: {
        moduleTitle: summary.title,
        version: version.version,
        assignmentPolicy,
        movedAssignmentCount: movedAssignments.length,
      },
      payloadHash: version.contentHash,
    });
    return { moduleVersionId: version.id, version: version.version };
  }),
);
