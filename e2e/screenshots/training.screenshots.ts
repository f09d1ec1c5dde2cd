import { workingAtHeightsModule } from '@lanyard/dev/demo/modules';
import { getMediaUrls } from '@lanyard/domain/api/media';
import { revokeCompletion, submitCompletion } from '@lanyard/domain/api/records';
import { addDaysToDate, DAY_MS, getLocalDate } from '@lanyard/domain/dates';
import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import { buildQuestions, buildSteps } from '@lanyard/domain/testing/builders';
import { buildCompletionSubmission } from '@lanyard/domain/testing/recordBuilders';

import { getButton } from '../locators';
import { answerQuiz, completeModule, readSteps } from '../playerActions';
import { createDemoTraining } from '../playerSetup';
import {
  captureScreen,
  expect,
  failRequests,
  goOffline,
  goOnline,
  holdRequests,
  openApp,
  signInAs,
  test,
} from '../support';
import { backend } from '../support/backend';

const { fixtures } = backend;

/** Creates a carpenter in the formwork crew, with functions that give them training. */
async function createWorker() {
  const { orgId, site, adminId } = await fixtures.createOrganisation();
  const [crew, jobRole] = await Promise.all([fixtures.createCrew(site), fixtures.createJobRole(orgId)]);
  const membership = await fixtures.createMember(orgId, {
    siteIds: [site.id],
    crewIds: [crew.id],
    jobRoleId: jobRole.id,
  });
  const { userId } = membership;

  return {
    orgId,
    adminId,
    userId,
    membership,
    getDate: (dayCount: number) => addDaysToDate(getLocalDate(new Date(), site.timeZone), dayCount),
    async assign(
      title: string,
      pictureId: string,
      terms: Partial<Assignment> = {},
      fields: Partial<ModuleVersion> = {},
    ) {
      const version = await fixtures.publishModule(orgId, {
        title: { en: title },
        pictureId,
        steps: buildSteps(7),
        ...fields,
      });
      await fixtures.assignModule(version, site.id, terms);
      return version;
    },
    async complete(version: ModuleVersion, ageDayCount = 3) {
      const signedAt = new Date(Date.now() - ageDayCount * DAY_MS).toISOString();
      return (
        await backend.callAs(userId, submitCompletion, buildCompletionSubmission(version, { signedAt }))
      ).completion;
    },
  };
}

test('My Training when empty', async ({ page }) => {
  const { orgId } = await fixtures.createOrganisation();
  await signInAs(page, (await fixtures.createMember(orgId)).userId);
  await expect(page.getByText('Join your first site')).toBeVisible();
  await captureScreen(page, 'training/no-site', { variants: true });

  await signInAs(page, (await createWorker()).userId);
  await expect(page.getByText('Nothing to do yet')).toBeVisible();
  await captureScreen(page, 'training/no-training');
});

test('My Training after a failure, and while loading', async ({ page }) => {
  const { orgId } = await fixtures.createOrganisation();
  // The rules deny a read of a missing document.
  await signInAs(page, (await fixtures.createMember(orgId, { siteIds: ['missing-site'] })).userId);
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'training/error');

  await holdRequests(page, 'firestore');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'training/loading');
});

test('My Training when all is done, and the crash screen', async ({ page }) => {
  const { userId, assign, complete } = await createWorker();
  await complete(await assign('Site induction', 'hard-hat'));
  await signInAs(page, userId);
  await expect(page.getByText('Read again')).toBeVisible();
  await captureScreen(page, 'training/all-done');

  // The pass card calls toLocaleString while it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- Causes a render error with no test code in the app.
    Number.prototype.toLocaleString = () => {
      throw new Error('Fault injection is enabled');
    };
  });
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(getButton(page, 'Restart Lanyard')).toBeVisible();
  await captureScreen(page, 'training/crash', { variants: true });
});

test('My Training with every status that the server sets', async ({ page }) => {
  const { orgId, adminId, userId, membership, getDate, assign, complete } = await createWorker();
  await assign('Working at heights', 'ladder', { dueDate: getDate(-2) });
  await assign('Fire and evacuation', 'fire-extinguisher', { dueDate: getDate(4) });
  await complete(await assign('Site induction', 'hard-hat', { validityMonths: 24 }));
  await complete(await assign('Silica dust', 'respirator', { validityMonths: 1 }), 20);
  const { id: completionId } = await complete(await assign('Electrical safety', 'electricity'));
  await backend.callAs(adminId, revokeCompletion, { orgId, completionId, reason: 'Signed by someone else' });
  await signInAs(page, userId);
  await expect(page.getByRole('switch', { name: /^Available offline/ })).toHaveCount(5);
  await page.getByRole('switch', { name: /Fire and evacuation/ }).click();
  await captureScreen(page, 'training/list', { variants: true });

  await backend.firestore
    .doc(`memberships/${membership.id}`)
    .update({ remindedAt: new Date().toISOString() });
  await expect(page.getByText(/Reminder from/)).toBeVisible();
  await captureScreen(page, 'training/statuses', { height: 1500 });

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await goOffline(page);
  await page.getByRole('switch', { name: /Fire and evacuation/ }).click();
  await captureScreen(page, 'training/offline');
});

test('My Training at two employers', async ({ page }) => {
  const { userId, assign, complete } = await createWorker();
  await complete(await assign('Site induction', 'hard-hat'));
  const { orgId } = await fixtures.createOrganisation({ name: 'Westline Logistics' });
  const { site } = await fixtures.createSite(orgId, { name: 'Parramatta Road Distribution Centre' });
  await fixtures.createMember(orgId, { userId, siteIds: [site.id] });
  const title = { en: 'Forklifts, pedestrians and loading dock exclusion zones' };
  await fixtures.assignModule(await fixtures.publishModule(orgId, { title, pictureId: 'forklift' }), site.id);
  await signInAs(page, userId);
  await expect(page.getByRole('switch', { name: /^Available offline/ })).toHaveCount(2);
  await captureScreen(page, 'training/two-employers', { variants: true });
});

test('My Training with work on the phone, and Pending items', async ({ page }) => {
  const { userId, getDate, assign } = await createWorker();
  const content = { steps: buildSteps(2), questions: buildQuestions(1) };
  await assign('Working at heights', 'ladder', { dueDate: getDate(-2) });
  await assign('Fire and evacuation', 'fire-extinguisher', { dueDate: getDate(4) }, content);
  const signedVersion = await assign('Site induction', 'hard-hat', {}, content);
  await assign('Silica dust', 'respirator', {}, content);
  const openModule = (title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await signInAs(page, userId);
  await expect(page.getByRole('switch', { name: /^Available offline/ })).toHaveCount(4);
  await goOffline(page);

  await openModule('Working at heights');
  await getButton(page, 'Next').click();
  await expect(page.getByRole('progressbar', { name: 'Step 2 of 7' })).toBeVisible();
  await getButton(page, 'Close').click();
  await openModule('Site induction');
  await completeModule(page, content);
  await getButton(page, 'Done').click();
  await page.reload();
  await expect(page.getByText('1 item pending sync')).toBeVisible();
  await captureScreen(page, 'training/pending-sync', { variants: true });

  await openModule('Silica dust');
  await getButton(page, 'Next').click();
  await getButton(page, 'Close').click();
  await openModule('Fire and evacuation');
  await readSteps(page);
  await answerQuiz(page, content);
  await expect(page.getByText('You passed')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Ready to sign')).toBeVisible();
  await captureScreen(page, 'training/local-statuses', { height: 1250 });

  await page.getByRole('tab', { name: 'Passport' }).click();
  await captureScreen(page, 'passport/passport-pending');
  await page.getByRole('tab', { name: 'My Training' }).click();

  await getButton(page, 'View').click();
  await captureScreen(page, 'training/pending-items-offline', { variants: true });

  const restoreRequests = await failRequests(page, 'callables');
  await goOnline(page);
  await expect(page.getByText('Will try again').first()).toBeVisible();
  await captureScreen(page, 'training/pending-items-retrying');

  const storedVersion = backend.firestore.doc(`moduleVersions/${signedVersion.id}`);
  await storedVersion.update({ contentHash: '0'.repeat(64) });
  await restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Remove')).toBeVisible();
  await captureScreen(page, 'training/pending-items-refused', { variants: true });
  await getButton(page, 'Remove').click();
  await captureScreen(page, 'training/pending-item-remove', { variants: true });
  await getButton(page, 'Cancel').click();

  await storedVersion.update({ contentHash: signedVersion.contentHash });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'training/pending-items-empty');
});

test('My Training while downloading', async ({ page }) => {
  const { workerId } = await createDemoTraining(workingAtHeightsModule);
  await openApp(page);
  await page.evaluate(() => globalThis.devTools!.setMobileData(true));
  await signInAs(page, workerId);
  await expect(page.getByText(/Video waits for Wi-Fi/)).toBeVisible();
  await captureScreen(page, 'training/waiting-for-wifi', { variants: true });

  const restoreRequests = await failRequests(page, getMediaUrls);
  await getButton(page, 'Download now').click();
  await expect(page.getByText(/Download stopped/)).toBeVisible();
  await captureScreen(page, 'training/download-failed');

  await restoreRequests();
  await page.getByRole('switch').click();
  const releaseRequests = await holdRequests(page, getMediaUrls);
  await page.evaluate(() => globalThis.devTools!.setMobileData(false));
  await page.getByRole('switch').click();
  await expect(page.getByText(/^Downloading/)).toBeVisible();
  await captureScreen(page, 'training/downloading');

  await releaseRequests();
  await expect(page.getByRole('switch', { name: /^Available offline/ })).toBeChecked();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Free space').click();
  await captureScreen(page, 'training/free-space');
});

test('My Training on a full phone', async ({ page }) => {
  const { workerId } = await createDemoTraining(workingAtHeightsModule);
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 1000, usage: 1000 });
  });
  await signInAs(page, workerId);
  await expect(page.getByText('This phone is full.')).toBeVisible();
  await captureScreen(page, 'training/storage-full');
});
