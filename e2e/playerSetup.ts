import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import type { DemoModule } from '@lanyard/dev/demo/demoModule';
import { uploadMedia } from '@lanyard/dev/stack/uploadMedia';
import { createMediaKey } from '@lanyard/domain/media/mediaKey';
import type { Page } from '@playwright/test';
import { publishVersion } from './recordsSetup';
import { backend } from './support/backend';

/** Creates an organisation that has published `demoModule` through the real handlers, for its site. */
export async function createDemoTraining(demoModule: DemoModule) {
  const fixture = await backend.fixtures.createOrganisation();
  const { orgId, adminId, siteId } = fixture;
  const content = await demoModule.buildContent(async (filePath, mime) => {
    const key = createMediaKey(orgId, randomUUID());
    await uploadMedia(backend.callAs, adminId, key, await openAsBlob(filePath, { type: mime }));
    return key;
  });
  const moduleVersion = await publishVersion(fixture, content);
  await backend.fixtures.assignModule(moduleVersion, siteId);
  return { ...fixture, moduleVersion };
}

/** Opens the first unfinished module of My Training. */
export async function openModule(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^(Start|Continue)\b/ })
    .first()
    .click();
}

export async function switchLanguage(page: Page, nativeName: string): Promise<void> {
  await page.getByRole('button', { name: /^Language: / }).click();
  await page.getByRole('radio', { name: nativeName }).click();
}
