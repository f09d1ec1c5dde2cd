import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';

import { captureScreen, expect, goOffline, signInAs, test } from '../support';

test("a worker's Profile", async ({ page, backend }) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  await signInAs(page, user.id);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(user.email!)).toBeVisible();
  await captureScreen(page, 'profile/profile', { variants: true, height: 1000 });

  await clickButton(/^Name/);
  await captureScreen(page, 'profile/name');
  await clickButton('Back');
  await clickButton('Privacy notice');
  await captureScreen(page, 'profile/privacy');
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
