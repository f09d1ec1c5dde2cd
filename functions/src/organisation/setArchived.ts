import { setArchived } from '@lanyard/domain/api/organisation';
import { endAssignments } from '../assignments/saveAssignments';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { getCollection } from '../core/collections';
import { getOrganisationDocument, listDocuments } from '../core/documents';
import { defineHandler } from '../core/feature';
import type { Group } from './groups';

/** An assignment's `siteId` covers both the site's own assignments and those of its crews. */
const ENTITY_TYPES = {
  site: { collectionName: 'sites', assignmentField: 'siteId' },
  crew: { collectionName: 'crews', assignmentField: 'targetId' },
  jobRole: { collectionName: 'jobRoles', assignmentField: 'targetId' },
};

export const setArchivedHandler = defineHandler(
  setArchived,
  ({ orgId, entityType, entityId, archived }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const { assignments } = context.collections;
      const { collectionName, assignmentField } = ENTITY_TYPES[entityType];
      const admin = await requireAdmin(context, orgId, transaction);
      const reference = getCollection<Group & { siteId?: string }>(context.firestore, collectionName).doc(
        entityId,
      );
      const group = await getOrganisationDocument(reference, orgId, transaction);
      if (group.archived === archived) return {};

      const activeAssignments = assignments
        .where('orgId', '==', orgId)
        .where(assignmentField, '==', entityId)
        .where('status', '==', 'active');
      const endedAssignments = archived ? await listDocuments(activeAssignments, transaction) : [];
      const siteId = entityType === 'site' ? entityId : group.siteId;

      await endAssignments(context, transaction, endedAssignments, admin);
      transaction.update(reference, { archived });
      writeAuditEvent(context, transaction, {
        orgId,
        type: `${entityType}.${archived ? 'archived' : 'restored'}`,
        entityId,
        actor: admin,
        siteIds: siteId ? [siteId] : [],
        details: { [`${entityType}Name`]: group.name, endedAssignmentCount: endedAssignments.length },
      });
      return {};
    }),
);
