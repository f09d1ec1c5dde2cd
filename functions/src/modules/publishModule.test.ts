import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildPhoto } from '@lanyard/dev/testing/documents/buildImage';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { uploadSourceDocument } from '@lanyard/dev/testing/documents/uploadSourceDocument';
import { createHandlerMediaStore, toBlob } from '@lanyard/dev/testing/media/createHandlerMediaStore';
import { createDraftModule } from '@lanyard/dev/testing/modules/createDraftModule';
import { deleteMedia } from '@lanyard/domain/api/media';
import { archiveModule, publishModule, type AssignmentPolicy } from '@lanyard/domain/api/modules';
import { calculateDraftHash, type DraftStep } from '@lanyard/domain/entities/moduleDraft';
import { calculateContentHash, moduleVersionSchema } from '@lanyard/domain/entities/moduleVersion';
import { addTranslation, buildDraftContent, buildDraftSteps } from '@lanyard/domain/testing/draftBuilders';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getDocument, listDocuments } from '../core/documents';

const backend = await useTestBackend();
const { collections, fixtures } = backend;

async function createDraft(content = buildDraftContent()) {
  const organisation = await fixtures.createOrganisation();
  return { organisation, ...(await createDraftModule(backend, organisation, content)) };
}

async function getVersion(id: string) {
  return moduleVersionSchema.parse(await getDocument(collections.moduleVersions.doc(id)));
}

async function uploadPhoto({ orgId, adminId }: { orgId: string; adminId: string }) {
  const key = `${orgId}/${randomUUID()}`;
  await createHandlerMediaStore(backend, adminId).put(key, toBlob(await buildPhoto()), 'image/jpeg');
  return key;
}

function buildContentWithMedia(media: DraftStep['media']) {
  return buildDraftContent({ steps: buildDraftSteps(1).map((step) => ({ ...step, media })) });
}

describe('publishModule', () => {
  it('stores a version whose content hash a phone can reproduce', async () => {
    const { publish } = await createDraft(addTranslation(buildDraftContent(), 'vi'));

    const version = await getVersion((await publish()).moduleVersionId);

    expect(version).toMatchObject({
      version: 1,
      languages: ['en', 'vi'],
      contentHash: calculateContentHash(version),
    });
  });

  it('updates the list entry', async () => {
    const { publish, moduleId } = await createDraft(addTranslation(buildDraftContent(), 'vi'));

    await publish();

    expect(await getDocument(collections.modules.doc(moduleId))).toMatchObject({
      status: 'published',
      currentVersion: 1,
      languageCount: 2,
    });
  });

  it('writes an audit event that holds the content hash', async () => {
    const { moduleVersionId } = await (await createDraft()).publish();

    const events = await listDocuments(collections.auditEvents.where('entityId', '==', moduleVersionId));

    expect(events).toMatchObject([
      { type: 'module.published', payloadHash: (await getVersion(moduleVersionId)).contentHash },
    ]);
  });

  it('creates one version for a double tap', async () => {
    const { publish } = await createDraft();

    const results = await Promise.all([publish(), publish()]);

    expect(results.map(({ version }) => version)).toEqual([1, 1]);
  });

  it('leaves the earlier version unchanged', async () => {
    const { publish, saveContent } = await createDraft();
    const first = await getVersion((await publish()).moduleVersionId);
    await saveContent(buildDraftContent({ title: 'Ladders' }));

    expect(await publish()).toMatchObject({ version: 2 });
    expect(await getVersion(first.id)).toEqual(first);
  });

  it.each<[AssignmentPolicy, object]>([
    ['keep', { version: 1, minVersion: 1 }],
    ['move', { version: 2, minVersion: 1 }],
    ['retrain', { version: 2, minVersion: 2 }],
  ])('applies the assignment policy %s', async (policy, expected) => {
    const { publish, saveContent, organisation } = await createDraft();
    const { id } = await fixtures.assignModule(
      await getVersion((await publish()).moduleVersionId),
      organisation.siteId,
    );
    await saveContent(buildDraftContent({ title: 'Ladders' }));

    await publish(policy);

    expect(await getDocument(collections.assignments.doc(id))).toMatchObject(expected);
  });

  it('lists the hash of each media file', async () => {
    const { publish, saveContent, organisation } = await createDraft();
    const key = await uploadPhoto(organisation);
    await saveContent(buildContentWithMedia({ type: 'image', key }));

    const { media } = await getVersion((await publish()).moduleVersionId);

    expect(media).toMatchObject([
      { key, mime: 'image/jpeg', sha256: expect.stringMatching(/^[0-9a-f]{64}$/) },
    ]);
  });

  it('protects each media file from deletion', async () => {
    const { publish, saveContent, organisation } = await createDraft();
    const key = await uploadPhoto(organisation);
    await saveContent(buildContentWithMedia({ type: 'image', key }));

    await publish();

    await expect(backend.callAs(organisation.adminId, deleteMedia, { key })).rejects.toMatchObject({
      code: 'media-published',
    });
  });

  it("refuses another organisation's media", async () => {
    const key = await uploadPhoto(await fixtures.createOrganisation());
    const { publish } = await createDraft(buildContentWithMedia({ type: 'image', key }));

    await expect(publish()).rejects.toMatchObject({
      code: 'media-missing',
      parameters: { stage: 'steps', itemId: 'step1' },
    });
  });

  it('refuses a photo that is declared as a video', async () => {
    const { publish, saveContent, organisation } = await createDraft();
    await saveContent(buildContentWithMedia({ type: 'video', key: await uploadPhoto(organisation) }));

    await expect(publish()).rejects.toMatchObject({ code: 'media-missing' });
  });

  it("refuses another organisation's source document", async () => {
    const { orgId } = await fixtures.createOrganisation();
    const { id } = await fixtures.saveDocument('sourceDocuments', { id: randomUUID(), orgId });
    const { publish } = await createDraft(buildDraftContent({ sourceDocIds: [id] }));

    await expect(publish()).rejects.toMatchObject({ code: 'not-found' });
  });

  it('lists its source documents', async () => {
    const { publish, saveContent, organisation } = await createDraft();
    const { sourceDocumentId } = await uploadSourceDocument(backend, organisation, await buildTextPdf(1));
    await saveContent(buildDraftContent({ sourceDocIds: [sourceDocumentId] }));

    const { sourceDocuments } = await getVersion((await publish()).moduleVersionId);

    expect(sourceDocuments).toMatchObject([{ id: sourceDocumentId, fileName: 'Roofing SWMS' }]);
  });

  it('refuses a draft that has not finished saving', async () => {
    const { request, organisation } = await createDraft();
    const draftHash = calculateDraftHash(buildDraftContent({ title: 'Not saved yet' }));

    await expect(
      backend.callAs(organisation.adminId, publishModule, {
        ...request,
        draftHash,
        assignmentPolicy: 'keep',
      }),
    ).rejects.toMatchObject({ code: 'draft-not-saved' });
  });

  it('refuses an outdated translation', async () => {
    const { publish } = await createDraft({ ...addTranslation(buildDraftContent(), 'vi'), title: 'Ladders' });

    await expect(publish()).rejects.toMatchObject({ code: 'draft-incomplete' });
  });

  it('refuses content that a client saved in another shape', async () => {
    const { publish, reference } = await createDraft();
    await reference.update({ 'content.passMark': 0 });

    await expect(publish()).rejects.toMatchObject({ code: 'draft-invalid' });
  });

  it('refuses an archived module', async () => {
    const { publish, request, organisation } = await createDraft();
    await backend.callAs(organisation.adminId, archiveModule, request);

    await expect(publish()).rejects.toMatchObject({ code: 'module-archived' });
  });

  it('refuses an admin who does not own the draft', async () => {
    const { request, getDraftHash } = await createDraft();
    const { userId } = await fixtures.createMember(request.orgId, { role: 'admin' });

    await expect(
      backend.callAs(userId, publishModule, {
        ...request,
        draftHash: getDraftHash(),
        assignmentPolicy: 'keep',
      }),
    ).rejects.toMatchObject({ code: 'not-draft-owner' });
  });
});
