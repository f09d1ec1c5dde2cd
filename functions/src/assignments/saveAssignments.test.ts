import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { archiveModule } from '@lanyard/domain/api/modules';
import { setArchived } from '@lanyard/domain/api/organisation';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { expect, it } from 'vitest';
import { getDocument, listDocuments } from '../core/documents';

const { callAs, collections, fixtures, firestore } = await useTestBackend();

function listEvents(assignmentId: string) {
  return listDocuments(collections.auditEvents.where('entityId', '==', assignmentId));
}

it('logs the end of an assignment whose site is archived', async () => {
  const { orgId, adminId, siteId, assignment } = await fixtures.createOrganisationWithTraining();

  await callAs(adminId, setArchived, { orgId, entityType: 'site', entityId: siteId, archived: true });

  expect(await listEvents(assignment.id)).toMatchObject([{ type: 'assignment.ended', siteIds: [siteId] }]);
});

it('logs the end of an assignment whose module is archived', async () => {
  const { orgId, adminId, assignment } = await fixtures.createOrganisationWithTraining();

  await callAs(adminId, archiveModule, { orgId, moduleId: assignment.moduleId });

  expect(await listEvents(assignment.id)).toMatchObject([{ type: 'assignment.ended' }]);
});

it('logs the new terms of an assignment when publishing requires retraining', async () => {
  const organisation = await fixtures.createOrganisation();
  const draft = await createDraftModule({ callAs, firestore }, organisation);
  const version = await getDocument(collections.moduleVersions.doc((await draft.publish()).moduleVersionId));
  const assignment = await fixtures.assignModule(version, organisation.siteId);
  await draft.saveContent(buildDraftContent({ title: 'Working at heights, revised' }));

  await draft.publish('retrain');

  expect(await listEvents(assignment.id)).toMatchObject([
    { type: 'assignment.updated', details: { version: 2, minVersion: 2 } },
  ]);
});
