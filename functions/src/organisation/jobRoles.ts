import { createJobRole, renameJobRole } from '@lanyard/domain/api/organisation';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { findDocument, getOrganisationDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { requireUnusedName } from './groups';
import { deriveId } from './requestIds';

export const createJobRoleHandler = defineHandler(createJobRole, ({ orgId, requestId, name }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { jobRoles } = context.collections;
    const admin = await requireAdmin(context, orgId, transaction);
    const id = deriveId(context, orgId, requestId);
    if (await findDocument(jobRoles.doc(id), transaction)) return { jobRoleId: id };
    await requireUnusedName(jobRoles.where('orgId', '==', orgId), { id, name }, transaction);

    transaction.create(jobRoles.doc(id), { id, schemaVersion: SCHEMA_VERSION, orgId, name, archived: false });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'jobRole.created',
      entityId: id,
      actor: admin,
      details: { jobRoleName: name },
    });
    return { jobRoleId: id };
  }),
);

export const renameJobRoleHandler = defineHandler(renameJobRole, ({ orgId, jobRoleId, name }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { jobRoles } = context.collections;
    const admin = await requireAdmin(context, orgId, transaction);
    const jobRole = await getOrganisationDocument(jobRoles.doc(jobRoleId), orgId, transaction);
    if (jobRole.name === name) return {};
    await requireUnusedName(jobRoles.where('orgId', '==', orgId), { id: jobRoleId, name }, transaction);

    transaction.update(jobRoles.doc(jobRoleId), { name });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'jobRole.renamed',
      entityId: jobRoleId,
      actor: admin,
      details: { jobRoleName: name, previousName: jobRole.name },
    });
    return {};
  }),
);
