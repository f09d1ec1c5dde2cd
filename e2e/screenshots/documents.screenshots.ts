import { buildBlankImage, buildScan } from '@lanyard/dev/testing/documents/buildImage';
import { buildSwmsPdf, buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { generateDraft } from '@lanyard/domain/api/ai';
import { extractDocumentText } from '@lanyard/domain/api/documents';
import { finaliseMediaUpload } from '@lanyard/domain/api/media';
import type { Page } from '@playwright/test';

import { captureScreen, expect, failRequests, goOffline, goOnline, holdRequests, test } from '../support';
import { chooseDocument, openDocumentImport, uploadDocument } from '../support/documents';

async function captureState(
  page: Page,
  name: string,
  text: string | RegExp,
  options?: Parameters<typeof captureScreen>[2],
) {
  await expect(page.getByText(text).first()).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, `documents/${name}`, options);
}

test.beforeEach(async ({ page, backend }) => {
  await openDocumentImport(page, (await backend.fixtures.createOrganisation()).adminId);
});

test('choosing a file', async ({ page }) => {
  await captureState(page, 'choose', 'Start with a safety document', { variants: true });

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
    await captureState(page, `refused-${name}`, title);
  }
});

test('from upload to draft', async ({ page, backend }) => {
  await chooseDocument(page, 'Roofing SWMS v3.pdf', await buildSwmsPdf());
  await captureState(page, 'kind', 'What kind of document is it?', { variants: true });

  await backend.setFault('objectStore', 'down');
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await captureState(page, 'upload-queued', 'Upload queued');

  const releaseUpload = await holdRequests(page, finaliseMediaUpload);
  const restoreExtraction = await failRequests(page, extractDocumentText);
  await backend.setFault('objectStore', 'none');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureState(page, 'upload-progress', 'Checking the file');
  await releaseUpload();
  await captureState(page, 'read-failed', "Couldn't read this document");
  await restoreExtraction();
  await page.getByRole('button', { name: 'Retry' }).click();

  await page.getByRole('switch', { name: 'Include page 2' }).click();
  await captureState(page, 'review', '1 of 2 included', { variants: true });
  await page.getByRole('button', { name: 'Read text of page 1' }).click();
  await captureState(page, 'page-text', 'Include this page');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await goOffline(page);
  await captureState(page, 'review-offline', 'Connect to generate the draft');
  await goOnline(page);

  await backend.setFault('ai', 'fail');
  const releaseGeneration = await holdRequests(page, generateDraft);
  await page.getByRole('button', { name: 'Generate draft' }).click();
  await captureState(page, 'generating', 'Writing your draft');
  await releaseGeneration();
  await captureState(page, 'generation-failed', "Couldn't generate", { variants: true });

  await backend.setFault('ai', 'none');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureState(page, 'generated', 'Lift the trusses');

  await page.getByRole('button', { name: /from a document/i }).click();
  await uploadDocument(page, 'Roofing SWMS v4.pdf', await buildSwmsPdf());
  await page.getByRole('button', { name: 'Generate draft' }).click();
  await captureState(page, 'replace', 'Replace your steps and quiz?');
});

test('scans', async ({ page }) => {
  await uploadDocument(
    page,
    'Site rules.jpg',
    await buildScan('Wear a hard hat at all times.\nKeep clear of moving plant.', { rotation: 90 }),
  );
  await captureState(page, 'ocr-progress', 'Reading scanned page 1 of 1');
  await captureState(page, 'review-scan', '1 of 1 included');

  await page.getByRole('button', { name: 'Remove this file' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await uploadDocument(page, 'IMG_2041.png', await buildBlankImage(600, 800).png().toBuffer());
  await captureState(page, 'no-text', 'No text could be read');
});
