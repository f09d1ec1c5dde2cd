import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import type { Callable } from '@lanyard/domain/api/callable';
import {
  archiveModule,
  createModule,
  deleteModule,
  duplicateModule,
  publishModule,
  refreshModuleSummary,
  restoreModule,
  transferDraftOwnership,
} from '@lanyard/domain/api/modules';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findDocument, getDocument } from '../core/documents';

const backend = await useTestBackend();
const { collections, fixtures } = backend;

async function createDraft() {
  const organisation = await fixtures.createOrganisation();
  return { ...organisation, ...(await createDraftModule(backend, organisation)) };
}

const findModule = (moduleId: string) => findDocument(collections.modules.doc(moduleId));
const findDraft = async (moduleId: string) =>
  (await backend.firestore.doc(`moduleDrafts/${moduleId}`).get()).data();

describe('createModule', () => {
  it("starts an empty draft in the organisation's language, owned by the caller", async () => {
    const { orgId, adminId } = await fixtures.createOrganisation({ defaultLanguage: 'vi' });

    const { moduleId } = await backend.callAs(adminId, createModule, { orgId, moduleId: randomUUID() });

    expect(await findDraft(moduleId)).toMatchObject({
      ownerId: adminId,
      content: { sourceLanguage: 'vi', passMark: 80, steps: [] },
    });
  });

  it('keeps the draft when the request is repeated', async () => {
    const { adminId, request, moduleId } = await createDraft();

    await backend.callAs(adminId, createModule, request);

    expect(await findDraft(moduleId)).toMatchObject({ content: { title: 'Working at heights' } });
  });

  it("refuses the id of another organisation's module", async () => {
    const { moduleId } = await createDraft();
    const { orgId, adminId } = await fixtures.createOrganisation();

    await expect(backend.callAs(adminId, createModule, { orgId, moduleId })).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });
});

describe('duplicateModule', () => {
  it('copies a published module into a new draft', async () => {
    const { adminId, request, publish } = await createDraft();
    await publish();

    const { moduleId } = await backend.callAs(adminId, duplicateModule, {
      ...request,
      newModuleId: randomUUID(),
      title: 'Copy',
    });

    expect(await findModule(moduleId)).toMatchObject({ title: 'Copy', status: 'draft', currentVersion: 0 });
    expect(await findDraft(moduleId)).toMatchObject({
      content: buildDraftContent({ title: 'Copy' }),
      publishedDraftHash: null,
    });
  });
});

describe('refreshModuleSummary', () => {
  it("copies a never-published draft's title", async () => {
    const { adminId, request, moduleId, saveContent } = await createDraft();
    await saveContent(buildDraftContent({ title: ' Ladders ' }));

    await backend.callAs(adminId, refreshModuleSummary, request);

    expect(await findModule(moduleId)).toMatchObject({ title: 'Ladders' });
  });

  it('keeps the published title, which workers can read', async () => {
    const { adminId, request, moduleId, saveContent, publish } = await createDraft();
    await publish();
    await saveContent(buildDraftContent({ title: 'Ladders' }));

    await backend.callAs(adminId, refreshModuleSummary, request);

    expect(await findModule(moduleId)).toMatchObject({
      title: 'Working at heights',
      hasUnpublishedChanges: true,
    });
  });
});

describe('archiveModule and restoreModule', () => {
  it("ends the module's assignments for good", async () => {
    const { orgId, adminId, moduleVersion, assignment } = await fixtures.createOrganisationWithTraining();
    const request = { orgId, moduleId: moduleVersion.moduleId };

    await backend.callAs(adminId, archiveModule, request);
    await backend.callAs(adminId, restoreModule, request);

    expect(await getDocument(collections.assignments.doc(assignment.id))).toMatchObject({ status: 'ended' });
  });

  it('restores a published module as published', async () => {
    const { adminId, request, moduleId, publish } = await createDraft();
    await publish();
    await backend.callAs(adminId, archiveModule, request);

    await backend.callAs(adminId, restoreModule, request);

    expect(await findModule(moduleId)).toMatchObject({ status: 'published' });
  });

  it('restores a never-published module as a draft', async () => {
    const { adminId, request, moduleId } = await createDraft();
    await backend.callAs(adminId, archiveModule, request);

    await backend.callAs(adminId, restoreModule, request);

    expect(await findModule(moduleId)).toMatchObject({ status: 'draft' });
  });
});

describe('deleteModule', () => {
  it('deletes a never-published module with its draft', async () => {
    const { adminId, request, moduleId } = await createDraft();

    await backend.callAs(adminId, deleteModule, request);

    expect([await findModule(moduleId), await findDraft(moduleId)]).toEqual([undefined, undefined]);
  });

  it('refuses a module that was ever published, also once it is archived', async () => {
    const { adminId, request, publish } = await createDraft();
    await publish();
    await backend.callAs(adminId, archiveModule, request);

    await expect(backend.callAs(adminId, deleteModule, request)).rejects.toMatchObject({
      code: 'module-retained',
    });
  });
});

describe('transferDraftOwnership', () => {
  it('lets another admin take the draft over', async () => {
    const { orgId, request, moduleId } = await createDraft();
    const { userId } = await fixtures.createMember(orgId, { role: 'admin' });

    await backend.callAs(userId, transferDraftOwnership, { ...request, ownerId: userId });

    expect(await findDraft(moduleId)).toMatchObject({ ownerId: userId });
  });

  it('refuses an owner who is not an admin', async () => {
    const { adminId, supervisorId, request } = await createDraft();

    await expect(
      backend.callAs(adminId, transferDraftOwnership, { ...request, ownerId: supervisorId }),
    ).rejects.toMatchObject({ code: 'owner-not-admin' });
  });
});

describe('access', () => {
  const existingModuleCallables: Callable[] = [
    archiveModule,
    deleteModule,
    duplicateModule,
    publishModule,
    refreshModuleSummary,
    restoreModule,
    transferDraftOwnership,
  ];

  /** Holds the fields of every callable's request. */
  async function createRequest() {
    const draft = await createDraft();
    const fields = {
      newModuleId: randomUUID(),
      title: 'Copy',
      draftHash: draft.getDraftHash(),
      assignmentPolicy: 'keep',
      ownerId: draft.adminId,
    };
    return { supervisorId: draft.supervisorId, request: { ...draft.request, ...fields } };
  }

  it.each([createModule, ...existingModuleCallables])('$name refuses a supervisor', async (callable) => {
    const { supervisorId, request } = await createRequest();

    await expect(backend.callAs(supervisorId, callable, request)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it.each(existingModuleCallables)("$name does not find another organisation's module", async (callable) => {
    const { request } = await createRequest();
    const { orgId, adminId } = await fixtures.createOrganisation();

    await expect(backend.callAs(adminId, callable, { ...request, orgId })).rejects.toMatchObject({
      code: 'not-found',
    });
  });
});
