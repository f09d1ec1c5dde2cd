import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildDocx, buildParagraphXml } from '@lanyard/dev/testing/documents/buildDocx';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { uploadSourceDocument } from '@lanyard/dev/testing/documents/uploadSourceDocument';
import { extractDocumentText } from '@lanyard/domain/api/documents';
import { deleteMedia } from '@lanyard/domain/api/media';
import { expect, it } from 'vitest';
import { getSourceDocuments } from './sourceDocuments';

const backend = await useTestBackend();
const organisation = await backend.fixtures.createOrganisation();
const { orgId, adminId, supervisorId, workerId } = organisation;
const other = await backend.fixtures.createOrganisation();
const pdf = await buildTextPdf(2);

async function findSourceDocument(id: string) {
  return (await getSourceDocuments(backend.context).doc(id).get()).data();
}

it('records the document with the type of its content', async () => {
  const { sourceDocumentId } = await uploadSourceDocument(backend, organisation, pdf);

  expect(await findSourceDocument(sourceDocumentId)).toMatchObject({
    orgId,
    kind: 'swms',
    mime: 'application/pdf',
    status: 'extracted',
    uploadedBy: adminId,
  });
});

it('returns the same result for a repeated call', async () => {
  const { request, ...result } = await uploadSourceDocument(backend, organisation, pdf);

  expect(await backend.callAs(adminId, extractDocumentText, request)).toEqual(result);
});

it('keeps the text out of Firestore, whose documents are limited to 1 MiB', async () => {
  const docx = buildDocx(buildParagraphXml('安全第一'.repeat(79_000)));
  const { sourceDocumentId, pages } = await uploadSourceDocument(backend, organisation, docx);

  expect(pages[0]?.text).toHaveLength(316_000);
  expect(JSON.stringify(await findSourceDocument(sourceDocumentId))).not.toContain('安全');
});

it('is deleted with its file', async () => {
  const { sourceDocumentId, request } = await uploadSourceDocument(backend, organisation, pdf);

  await backend.callAs(adminId, deleteMedia, { key: request.fileKey });

  expect(await findSourceDocument(sourceDocumentId)).toBeUndefined();
});

it('refuses a key that was never uploaded', async () => {
  const request = { fileKey: `${orgId}/document-missing`, fileName: 'a.pdf', kind: 'sop' } as const;

  await expect(backend.callAs(adminId, extractDocumentText, request)).rejects.toMatchObject({
    code: 'not-found',
  });
});

it.each([
  ['a worker', workerId],
  ['a supervisor', supervisorId],
  ["another organisation's admin", other.adminId],
])('refuses %s', async (_, userId) => {
  const { request } = await uploadSourceDocument(backend, organisation, pdf);

  await expect(backend.callAs(userId, extractDocumentText, request)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
