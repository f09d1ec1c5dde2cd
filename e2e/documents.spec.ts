import { buildSwmsPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { createModule } from '@lanyard/domain/api/modules';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { expect, signInAs, test } from './support';
import { backend } from './support/backend';
import { chooseDocument, openDocumentImport, uploadDocument } from './support/documents';

async function openImportForExistingDraft(page: Page) {
  const { orgId, adminId } = await backend.fixtures.createOrganisation();
  await backend.callAs(adminId, createModule, {
    orgId,
    moduleId: randomUUID(),
    content: buildDraftContent({ title: 'Roof work' }),
  });
  await signInAs(page, adminId);
  await page.getByRole('tab', { name: 'Modules' }).click();
  await page.getByRole('button', { name: /^Roof work/ }).click();
  await page.getByRole('button', { name: /from a document/i }).click();
}

test('acceptance 2: a 30 MB PDF is refused with its size, and nothing is uploaded', async ({ page }) => {
  await openImportForExistingDraft(page);
  const uploadUrls: string[] = [];
  page.on(
    'request',
    (request) => /MediaUpload|staging/.test(request.url()) && uploadUrls.push(request.url()),
  );
  const pdf = new Uint8Array(30 * 1024 * 1024);
  pdf.set(await buildSwmsPdf());

  await chooseDocument(page, 'Large SWMS.pdf', pdf);

  await expect(page.getByText('It is 30 MB and the limit is 25 MB.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upload', exact: true })).toBeHidden();
  expect(uploadUrls).toEqual([]);
});

test('acceptance 4: when the AI service fails, a blank step can still be added', async ({ page }) => {
  const { adminId } = await backend.fixtures.createOrganisation();
  await backend.setFault('ai', 'fail');
  await openDocumentImport(page, adminId);
  await uploadDocument(page, 'Roofing SWMS.pdf', await buildSwmsPdf());

  await page.getByRole('button', { name: 'Generate draft' }).click();

  await expect(page.getByText("Couldn't generate, write steps manually")).toBeVisible();
  await page.getByRole('button', { name: 'Write steps manually' }).click();
  await page.getByRole('button', { name: 'Add step' }).click();
  await expect(page.getByRole('textbox', { name: 'Step title' })).toHaveValue('');
});

test('an upload to an unreachable store stays queued across a restart', async ({ page }) => {
  const { adminId } = await backend.fixtures.createOrganisation();
  await backend.setFault('objectStore', 'down');
  await openDocumentImport(page, adminId);
  await uploadDocument(page, 'Roofing SWMS.pdf', await buildSwmsPdf());
  await expect(page.getByText('Upload queued')).toBeVisible();

  await page.reload();
  await openDocumentImport(page, adminId);
  await expect(page.getByText('Upload queued')).toBeVisible();
  await backend.setFault('objectStore', 'none');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('2 of 2 included')).toBeVisible();
});

test("generating replaces a draft's steps only after the admin agrees", async ({ page }) => {
  await openImportForExistingDraft(page);
  await uploadDocument(page, 'Roofing SWMS.pdf', await buildSwmsPdf());

  await page.getByRole('button', { name: 'Generate draft' }).click();
  await page.getByRole('button', { name: 'Replace', exact: true }).click();

  await expect(page.getByRole('button', { name: /Lift the trusses/ }).first()).toBeVisible();
});
