import type { Page } from '@playwright/test';

import { workingAtHeightsModule } from '@lanyard/dev/demo/modules';
import { submitCompletion } from '@lanyard/domain/api/records';
import { buildQuestions } from '@lanyard/domain/testing/builders';

import { getButton } from './locators';
import { completeModule } from './playerActions';
import { createDemoTraining } from './playerSetup';
import { dropResponses, expect, goOffline, goOnline, signInAs, test } from './support';
import { backend } from './support/backend';

const { fixtures } = backend;
const questions = buildQuestions(1);

async function waitForDownload(page: Page) {
  await expect(page.getByRole('switch', { name: /^Available offline/ })).toBeChecked();
}

async function listCompletions(orgId: string) {
  const snapshot = await backend.firestore.collection('completions').where('orgId', '==', orgId).get();
  return snapshot.docs.map((document) => document.data());
}

test('acceptance 7: a video module signed in airplane mode is verified on reconnection', async ({
  page,
  openDevice,
}) => {
  const { adminId, workerId, moduleVersion } = await createDemoTraining(workingAtHeightsModule);
  const adminPage = await openDevice();
  await signInAs(adminPage, adminId);
  await expect(adminPage.getByRole('progressbar', { name: /^0% of workers/ })).toBeVisible();
  await signInAs(page, workerId);
  await waitForDownload(page);

  await goOffline(page);
  await page.reload();
  await getButton(page, 'Start').click();
  await getButton(page, 'Next').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.duration))
    .toBeGreaterThan(1);
  await completeModule(page, moduleVersion);
  await expect(page.getByText('Pending sync', { exact: true }).filter({ visible: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 item pending sync')).toBeVisible();
  await expect(page.getByText('Cleared, pending sync')).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await expect(adminPage.getByRole('progressbar', { name: /^100% of workers/ })).toBeVisible({
    timeout: 30_000,
  });
});

test('a completion whose response is lost is stored once', async ({ page }) => {
  const { orgId, workerId, moduleVersion } = await fixtures.createOrganisationWithTraining({ questions });
  await signInAs(page, workerId);
  const restoreResponses = await dropResponses(page, submitCompletion);
  await getButton(page, 'Start').click();
  await completeModule(page, moduleVersion);
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith(submitCompletion.name));
  expect(await listCompletions(orgId)).toHaveLength(1);

  await restoreResponses();

  await expect(page.getByText('It is now in your Passport.')).toBeVisible();
  expect(await listCompletions(orgId)).toHaveLength(1);
});

test('My Training opens with an expired token and no network', async ({ page }) => {
  const { workerId } = await fixtures.createOrganisationWithTraining({ questions });
  await signInAs(page, workerId);
  await waitForDownload(page);

  await goOffline(page);
  // An ID token lasts one hour.
  await page.clock.install({ time: Date.now() + 3 * 60 * 60 * 1000 });
  await page.reload();
  await getButton(page, 'Start').click();

  await expect(page.getByText('Step body 1.')).toBeVisible();
});

test("unsent work waits for its owner's next sign-in", async ({ page }) => {
  const { orgId, siteId, workerId, moduleVersion } = await fixtures.createOrganisationWithTraining({
    questions,
  });
  const otherWorker = await fixtures.createMember(orgId, { siteIds: [siteId], displayName: 'Sione Taufa' });
  await signInAs(page, workerId);
  await waitForDownload(page);
  await goOffline(page);
  await getButton(page, 'Start').click();
  await completeModule(page, moduleVersion);
  await page.evaluate(() => globalThis.devTools!.signOut());
  await goOnline(page);

  await signInAs(page, otherWorker.userId);
  await expect(page.getByRole('heading', { name: /Sione,\s1 to finish/ })).toBeVisible();
  expect(await listCompletions(orgId)).toEqual([]);
  await signInAs(page, workerId);

  await expect.poll(() => listCompletions(orgId)).toMatchObject([{ userId: workerId }]);
});
