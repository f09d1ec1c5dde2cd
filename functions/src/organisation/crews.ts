import { createCrew, renameCrew } from '@lanyard/domain/api/organisation';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { findDocument, getOrganisationDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { getActiveGroup, requireUnusedName } from './groups';
import { deriveId } from './requestIds';

export const createCrewHandler = defineHandler(createCrew, ({ orgId, siteId, requestId, name }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { crews, sites } = context.collections;
    const admin = await requireAdmin(context, orgId, transaction);
    const id = deriveId(context, siteId, requestId);
    const site = await getActiveGroup(sites.doc(siteId), orgId, transaction);
    if (await findDocument(crews.doc(id), transaction)) return { crewId: id };
    await requireUnusedName(crews.where('siteId', '==', siteId), { id, name }, transaction);

    transaction.create(crews.doc(id), {
      id,
      schemaVersion: SCHEMA_VERSION,
      orgId,
      siteId,
      name,
      archived: false,
    });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'crew.created',
      entityId: id,
      actor: admin,
      siteIds: [siteId],
      details: { crewName: name, siteName: site.name },
    });
    return { crewId: id };
  }),
);

export const renameCrewHandler = defineHandler(renameCrew, ({ orgId, crewId, name }, context) =>
  context.firestore.runTransaction(async (transaction) => {
    const { crews } = context.collections;
    const admin = await requireAdmin(context, orgId, transaction);
    const crew = await getOrganisationDocument(crews.doc(crewId), orgId, transaction);
    if (crew.name === name) return {};
    await requireUnusedName(crews.where('siteId', '==', crew.siteId), { id: crewId, name }, transaction);

    transaction.update(crews.doc(crewId), { name });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'crew.renamed',
      entityId: crewId,
      actor: admin,
      siteIds: [crew.siteId],
      details: { crewName: name, previousName: crew.name },
    });
    return {};
  }),
);
