import { buildPhoto } from '@lanyard/dev/testing/documents/buildImage';
import type { Page } from '@playwright/test';
import { getButton } from './locators';
import { signInAs } from './support';

export async function openModules(page: Page, adminId: string): Promise<void> {
  await signInAs(page, adminId);
  await page.getByRole('tab', { name: 'Modules' }).click();
}

export async function openModule(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${title}`)).click();
}

export async function openStage(page: Page, name: 'Steps' | 'Quiz' | 'Translate' | 'Publish'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses the button that opens the file picker, and chooses a file. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(file);
}

export async function buildPhotoFile() {
  return { name: 'ladder.jpg', mimeType: 'image/jpeg', buffer: await buildPhoto() };
}
