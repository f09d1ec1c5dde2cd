import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { requestMagicLink } from '@lanyard/domain/api/auth';
import { createSitePoster } from '@lanyard/domain/api/organisation';
import { invitePeople } from '@lanyard/domain/api/people';
import { updateProfile } from '@lanyard/domain/api/profile';
import { remindWorkers } from '@lanyard/domain/api/reminders';
import type { Page } from '@playwright/test';
import { createEmail } from '../authActions';
import { captureScreen, test } from '../support';
import { backend } from '../support/backend';
import { SCREENSHOT_DIRECTORY } from '../support/captureScreen';

const { callAs, fixtures } = backend;

async function captureMail(page: Page, name: string, recipient: string) {
  await page.setContent((await backend.waitForMessage(recipient)).html);
  await captureScreen(page, `mail/${name}`);
}

for (const language of ['en', 'ar']) {
  test(`emails in "${language}"`, async ({ page }) => {
    const email = createEmail();
    await callAs(null, requestMagicLink, { email, language });
    await captureMail(page, `sign-in-${language}`, email);

    const { orgId, siteId, adminId } = await fixtures.createOrganisation({ defaultLanguage: language });
    const invitee = createEmail();
    await callAs(adminId, invitePeople, { orgId, emails: [invitee], role: 'worker', siteIds: [siteId] });
    await captureMail(page, `invitation-${language}`, invitee);

    const worker = await fixtures.createUser();
    await fixtures.createMember(orgId, { userId: worker.id, siteIds: [siteId] });
    await callAs(worker.id, updateProfile, { preferredLanguage: language });
    await fixtures.assignModule(await fixtures.publishModule(orgId), siteId, { dueDate: '2099-09-15' });
    await callAs(adminId, remindWorkers, { orgId, userIds: [worker.id] });
    await captureMail(page, `reminder-${language}`, worker.email!);
  });
}

for (const defaultLanguage of ['en', 'ar', 'ne']) {
  test(`the gate poster in "${defaultLanguage}"`, async () => {
    const { orgId, siteId, adminId } = await fixtures.createOrganisation({ defaultLanguage });
    const { pdfBase64 } = await callAs(adminId, createSitePoster, { orgId, siteId });
    const outputDirectory = path.join(SCREENSHOT_DIRECTORY, 'poster');
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(path.join(outputDirectory, `${defaultLanguage}.pdf`), pdfBase64, 'base64');
  });
}
