import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';

import { previewDeletion } from '@lanyard/domain/api/profile';
import type { Locator } from '@playwright/test';
import { captureScreen, expect, failRequests, goOffline, holdRequests, signInAs, test } from '../support';

test("a worker's Profile", async ({ page, backend }) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await signInAs(page, user.id);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(user.email!)).toBeVisible();
  await captureScreen(page, 'profile/profile', { variants: true, height: 1000 });

  await clickButton(/^Name/);
  await captureScreen(page, 'profile/name', { variants: true });
  await page.getByRole('textbox').fill('Minh Trần');
  await clickButton('Back');
  await captureScreen(page, 'profile/name-discard');
  await clickButton('Keep editing');
  await clickButton('Save');
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await captureScreen(page, 'profile/name-saved');
  await clickButton('Privacy notice');
  await captureScreen(page, 'profile/privacy', { variants: true });
  await clickButton('Back');

  await clickButton('Request data deletion');
  await expect(page.getByText(/^1 signed induction/)).toBeVisible();
  await captureScreen(page, 'profile/deletion', { variants: true });
  await clickButton('Delete my data');
  await captureScreen(page, 'profile/deletion-confirm');
  await clickButton('Cancel');
  await clickButton('Back');

  await goOffline(page);
  await clickButton('Sign out');
  await captureScreen(page, 'profile/sign-out-offline');
});

test('deletion: loading, error and offline', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  await signInAs(page, workerId);
  await page.getByRole('tab', { name: 'Profile' }).click();

  async function captureDeletion(stateName: string, expectedState: Locator) {
    await page.getByRole('button', { name: 'Request data deletion' }).click();
    await expect(expectedState).toBeVisible();
    await captureScreen(page, `profile/deletion-${stateName}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  await holdRequests(page, previewDeletion);
  await captureDeletion('loading', page.getByRole('progressbar', { name: 'Loading' }));
  await failRequests(page, previewDeletion);
  await captureDeletion('error', page.getByText("That didn't load"));
  await goOffline(page);
  await captureDeletion('offline', page.getByText("You're offline"));
});

test("a sole admin's Account", async ({ page, backend }) => {
  const { adminId } = await backend.fixtures.createOrganisation();
  await signInAs(page, adminId);
  await page.getByRole('button', { name: /^Profile/ }).click();
  await expect(page.getByRole('radio', { name: /Southbank/ })).toBeVisible();
  await captureScreen(page, 'profile/account', { height: 1000 });

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await expect(page.getByText(/only admin/)).toBeVisible();
  await captureScreen(page, 'profile/deletion-sole-admin');
});
