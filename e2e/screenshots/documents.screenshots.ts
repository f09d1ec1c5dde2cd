import { buildBlankImage, buildScan } from '@lanyard/dev/testing/documents/buildImage';
import { buildSwmsPdf, buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { generateDraft } from '@lanyard/domain/api/ai';
import { extractDocumentText } from '@lanyard/domain/api/documents';
import { finaliseMediaUpload } from '@lanyard/domain/api/media';

import { failRequests, goOffline, goOnline, holdRequests, test } from '../support';
import { chooseDocument, openDocumentImport, uploadDocument } from '../support/documents';
import { captureWhenVisible, denyCamera, pressButton } from './adminNavigation';

test.beforeEach(async ({ page, backend }) => {
  await openDocumentImport(page, (await backend.fixtures.createOrganisation()).adminId);
});

test('choosing a file', async ({ page }) => {
  await captureWhenVisible(page, 'Start with a safety document', 'documents/choose', { variants: true });

  const refusals = [
    ['size', 'This file is too big', new Uint8Array(30 * 1024 * 1024)],
    ['pages', 'This document is too long', await buildTextPdf(88)],
    [
      'password',
      'This file needs a password',
      await buildTextPdf(1, { encryption: { algorithm: 'AES-128', userPassword: 'user' } }),
    ],
    [
      'legacy-word',
      'This is an old Word file',
      Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from('WordDocument', 'utf16le')]),
    ],
    ['empty', 'This file is empty', new Uint8Array()],
    ['damaged', 'This file is damaged', (await buildTextPdf(1)).subarray(0, 300)],
  ] as const;
  for (const [name, title, bytes] of refusals) {
    await chooseDocument(page, 'SWMS.pdf', bytes);
    await captureWhenVisible(page, title, `documents/refused-${name}`);
  }
});

test('camera denied for a document', async ({ page }) => {
  await denyCamera(page);
  await pressButton(page, 'Photograph a page');
  await captureWhenVisible(page, 'Lanyard needs the camera', 'documents/camera-denied', { variants: true });
});

test('from upload to draft', async ({ page, backend }) => {
  await chooseDocument(page, 'Roofing SWMS v3.pdf', await buildSwmsPdf());
  await captureWhenVisible(page, 'What kind of document is it?', 'documents/kind', { variants: true });

  await backend.setFault('objectStore', 'down');
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await captureWhenVisible(page, 'Upload queued', 'documents/upload-queued');

  const releaseUpload = await holdRequests(page, finaliseMediaUpload);
  const restoreExtraction = await failRequests(page, extractDocumentText);
  await backend.setFault('objectStore', 'none');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWhenVisible(page, 'Checking the file', 'documents/upload-progress');
  await releaseUpload();
  await captureWhenVisible(page, "Couldn't read this document", 'documents/read-failed');
  await restoreExtraction();
  await page.getByRole('button', { name: 'Retry' }).click();

  await page.getByRole('switch', { name: 'Include page 2' }).click();
  await captureWhenVisible(page, '1 of 2 included', 'documents/review', { variants: true });
  await page.getByRole('button', { name: 'Read text of page 1' }).click();
  await captureWhenVisible(page, 'Include this page', 'documents/page-text');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await goOffline(page);
  await captureWhenVisible(page, 'Connect to generate the draft', 'documents/review-offline');
  await goOnline(page);

  await backend.setFault('ai', 'fail');
  const releaseGeneration = await holdRequests(page, generateDraft);
  await page.getByRole('button', { name: 'Generate draft' }).click();
  await captureWhenVisible(page, 'Writing your draft', 'documents/generating');
  await releaseGeneration();
  await captureWhenVisible(page, "Couldn't generate", 'documents/generation-failed', { variants: true });

  await backend.setFault('ai', 'none');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureWhenVisible(page, 'Lift the trusses', 'documents/generated');

  await page.getByRole('button', { name: /from a document/i }).click();
  await uploadDocument(page, 'Roofing SWMS v4.pdf', await buildSwmsPdf());
  await page.getByRole('button', { name: 'Generate draft' }).click();
  await captureWhenVisible(page, 'Replace your steps and quiz?', 'documents/replace');
});

test('scans', async ({ page }) => {
  await uploadDocument(
    page,
    'Site rules.jpg',
    await buildScan('Wear a hard hat at all times.\nKeep clear of moving plant.', { rotation: 90 }),
  );
  await captureWhenVisible(page, 'Reading scanned page 1 of 1', 'documents/ocr-progress');
  await captureWhenVisible(page, '1 of 1 included', 'documents/review-scan');

  await page.getByRole('button', { name: 'Remove this file' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await uploadDocument(page, 'IMG_2041.png', await buildBlankImage(600, 800).png().toBuffer());
  await captureWhenVisible(page, 'No text could be read', 'documents/no-text');
});
