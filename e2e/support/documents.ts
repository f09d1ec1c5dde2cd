import type { Page } from '@playwright/test';

import { signInAs } from './session';

/** Signs in as `adminId` and opens "New module" from a document. */
export async function openDocumentImport(page: Page, adminId: string): Promise<void> {
  await signInAs(page, adminId);
  await page.getByRole('tab', { name: 'Modules' }).click();
  await page.getByRole('button', { name: 'New module' }).click();
  await page.getByRole('button', { name: /^From a document/ }).click();
}

export async function chooseDocument(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

export async function uploadDocument(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  await chooseDocument(page, name, bytes);
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
}
