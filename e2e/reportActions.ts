import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';
import { buildDrawnSignature } from '@lanyard/domain/testing/recordBuilders';
import type { Page } from '@playwright/test';
import { publishVersion, signVersion } from './recordsSetup';
import { backend } from './support/backend';
import { signInAs } from './support/session';

/** Each of `workerNames` signs each of two modules, which are published through the handlers. */
export async function createSignedRecords(workerNames: string[]) {
  const organisation = await backend.fixtures.createOrganisation();
  const { orgId, siteId } = organisation;
  const members = await Promise.all(
    workerNames.map((displayName) =>
      backend.fixtures.createMember(orgId, { displayName, siteIds: [siteId] }),
    ),
  );

  for (const [title, pictureId] of [
    ['Working at heights', 'ladder'],
    ['Fire and evacuation', 'fire-extinguisher'],
  ] as const) {
    const version = await publishVersion(organisation, buildDraftContent({ title, pictureId }));
    await Promise.all(
      members.map(({ userId }, index) =>
        signVersion(userId, version, { signature: buildDrawnSignature(index) }),
      ),
    );
  }
  return organisation;
}

export async function openReports(page: Page, adminId: string): Promise<void> {
  await signInAs(page, adminId);
  await page.getByRole('tab', { name: 'Reports' }).click();
}

/** The preview's share sheet hands the file to the browser as a download. */
export async function exportFile(page: Page, formatName: RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: formatName }).click();
  return (await download).path();
}
