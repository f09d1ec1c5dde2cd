import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';

import { getButton } from '../locators';
import { openModule } from '../playerSetup';
import { captureScreen, expect, goOffline, holdRequests, signInAs, test } from '../support';

// States that only damaged data or an interrupted request leads to.

test('Active links: error, loading and offline', async ({ page, backend }) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  const malformedShare = backend.firestore.doc(`passportShares/${user.id}`);
  await malformedShare.set({ userId: user.id });
  await signInAs(page, user.id);
  await page.getByRole('tab', { name: 'Passport' }).click();
  await getButton(page, 'Active links').click();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'passport/links-error', { variants: true });

  await holdRequests(page, 'firestore');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'passport/links-loading');

  await goOffline(page);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'passport/links-offline');
});

test('a module whose content does not match its hash', async ({ page, backend }) => {
  const { workerId, moduleVersion } = await backend.fixtures.createOrganisationWithTraining();
  await backend.firestore.doc(`moduleVersions/${moduleVersion.id}`).update({ passMark: 51 });
  await signInAs(page, workerId);
  await openModule(page);
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'player/error', { variants: true });
});

test('an unfinished deletion', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  await backend.firestore.doc(`users/${workerId}`).update({ deletionRequestedAt: new Date().toISOString() });
  await signInAs(page, workerId);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile/deletion-unfinished', { variants: true });
});

test('an outbox item that cannot be read', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisationWithTraining();
  await page.addInitScript((key) => localStorage.setItem(key, 'damaged'), `users/${workerId}/outbox/1`);
  await signInAs(page, workerId);
  await getButton(page, 'View').click();
  await expect(page.getByText(/^1 item can't be opened/)).toBeVisible();
  await captureScreen(page, 'training/pending-items-unreadable', { variants: true });
});
