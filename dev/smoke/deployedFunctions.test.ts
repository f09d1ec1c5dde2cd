import { extractDocumentText } from '@lanyard/domain/api/documents';
import { createJobRole, createSitePoster } from '@lanyard/domain/api/organisation';
import { submitCompletion } from '@lanyard/domain/api/records';
import { createSourceDocumentKey } from '@lanyard/domain/media/mediaKey';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { buildSubmission } from '../demo/takeTraining';
import { fetchIdToken } from '../stack/callFunction';
import { signUp } from '../stack/signUp';
import { uploadMedia } from '../stack/uploadMedia';
import { buildTextPdf } from '../testing/documents/buildPdf';
import { uploadSourceDocument } from '../testing/documents/uploadSourceDocument';
import { useFunctionsEmulator } from './useFunctionsEmulator';

// Each test covers something that bundling or deployment can break: a secret, an asset or a native library.

const { callAs, fixtures, inbox, ports, webUrl } = await useFunctionsEmulator();
const { orgId, siteId, adminId, workerId, moduleVersion } = await fixtures.createOrganisationWithTraining();

async function renderTextAsPng(text: string): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="400" style="background: white">
    <text x="60" y="220" font-size="56" font-family="sans-serif">${text}</text></svg>`;
  const bytes = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
  return new Blob([new Uint8Array(bytes)], { type: 'image/png' });
}

it('signs a person in by an emailed link', async () => {
  const { customToken } = await signUp(callAs, inbox, 'smoke@example.com');

  expect(await fetchIdToken(ports.auth, customToken)).toMatch(/^ey/);
});

it('sends a refusal with its error code', async () => {
  const request = { orgId, name: 'Rigger', requestId: 'request1' };

  await expect(callAs(workerId, createJobRole, request)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('refuses a request that the SDK cannot decode', async () => {
  const request = { orgId, name: { '@type': 'unknown' } };

  await expect(callAs(adminId, createJobRole, request)).rejects.toMatchObject({ code: 'invalid-request' });
});

it('signs a completion with the secret key', async () => {
  const session = { userId: workerId, siteId, language: 'en', version: moduleVersion, signedAt: new Date() };

  const { completion } = await callAs(workerId, submitCompletion, buildSubmission(session));

  expect(completion.receipt).toMatch(/^[\w-]+\.[\w-]+\.[\w-]+$/);
});

it('renders a PDF from the bundled template and fonts', async () => {
  const { pdfBase64 } = await callAs(adminId, createSitePoster, { orgId, siteId });

  expect(Buffer.from(pdfBase64, 'base64').toString('latin1', 0, 5)).toBe('%PDF-');
});

it('reads a photographed page with the bundled OCR data', async () => {
  const fileKey = createSourceDocumentKey(orgId, 'photo1');
  await uploadMedia(
    callAs,
    adminId,
    fileKey,
    await renderTextAsPng('Wear a hard hat at all times on this building site'),
  );

  const { pages } = await callAs(adminId, extractDocumentText, {
    fileKey,
    fileName: 'rules.png',
    kind: 'sop',
  });

  expect(pages[0]?.text).toContain('Wear a hard hat');
});

it('reads a PDF with the bundled reader', async () => {
  const { pages } = await uploadSourceDocument({ callAs }, { orgId, adminId }, await buildTextPdf(2));

  expect(pages.map(({ pageNumber, usedOcr }) => [pageNumber, usedOcr])).toEqual([
    [1, false],
    [2, false],
  ]);
});

it('serves the archive checker with its bundled script', async () => {
  const response = await fetch(`${webUrl}/check`);

  expect(await response.text()).toContain('Nothing in this archive was altered');
});

it('serves the privacy notice', async () => {
  const response = await fetch(`${webUrl}/privacy`);

  expect(await response.text()).toContain('privacy@lanyard.test');
});
