import { readFile } from 'node:fs/promises';
import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { requestMagicLink } from '@lanyard/domain/api/auth';
import { createPassportShare } from '@lanyard/domain/api/passport';
import type { Page } from '@playwright/test';

import { dropResponses, expect, goOffline, signInAs, test } from './support';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openTab(page: Page, userId: string, name: string) {
  await signInAs(page, userId);
  await page.getByRole('tab', { name }).click();
}

test('acceptance 9: a shared Passport lists both organisations until the link is revoked', async ({
  page,
  backend,
  openDevice,
}) => {
  const { createTrainedWorker, createEmployer } = createPassportFixtures(backend);
  const { user } = await createTrainedWorker();
  const secondEmployer = await createEmployer(user, { name: 'Riverina Fresh Packing' });
  await secondEmployer.completeTraining({ title: 'Manual handling' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await openTab(page, user.id, 'Passport');
  await clickButton(page, 'Share');
  await clickButton(page, 'Create link');
  await clickButton(page, 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();

  const verifier = await openDevice();
  const requestedUrls: string[] = [];
  verifier.on('request', (request) => requestedUrls.push(request.url()));
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await verifier.goto(link);
  await expect(verifier.getByRole('heading')).toHaveText([
    'Minh Nguyễn',
    'Riverina Fresh Packing',
    'Southbank Constructions',
  ]);
  await expect(verifier.getByRole('img', { name: 'Verified' })).toHaveCount(2);
  expect(requestedUrls).toEqual([link]);

  await clickButton(page, 'Revoke link');
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByText('Link revoked')).toBeVisible();

  await verifier.reload();
  await expect(verifier.getByRole('heading', { level: 1 })).toHaveText('This link doesn’t work');
  await expect(verifier.locator('body')).not.toContainText(/Minh|Southbank|Riverina/);
});

test('a link whose response was lost is made once, and its QR code shows offline', async ({
  page,
  backend,
}) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  await openTab(page, user.id, 'Passport');
  await clickButton(page, 'Share');

  const restore = await dropResponses(page, createPassportShare);
  await clickButton(page, 'Create link');
  await expect(page.getByRole('alert')).toBeVisible();
  await restore();
  await clickButton(page, 'Create link');
  await expect(page.getByRole('heading', { name: 'Show this code' })).toBeVisible();

  await goOffline(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(page.getByRole('button', { name: /Working at heights.*Verified/ })).toBeVisible();
  await clickButton(page, 'Active links');
  await clickButton(page, /^1 induction/);
  await expect(page.getByRole('img', { name: 'QR code of your Passport link' })).toBeVisible();
});

test('an entry gives a PDF certificate', async ({ page, backend }) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  await openTab(page, user.id, 'Passport');
  await clickButton(page, /^Working at heights.*Verified$/);
  await expect(page.getByRole('img', { name: /Minh Nguyễn/ })).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'PDF certificate');

  expect(await readFile(await (await downloadPromise).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a deletion signs the worker out and leaves nothing of theirs on the phone', async ({
  page,
  backend,
}) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  const listUserKeys = () =>
    page.evaluate((id) => Object.keys(localStorage).filter((key) => key.includes(id)), user.id);
  await openTab(page, user.id, 'Profile');
  await expect.poll(listUserKeys).not.toEqual([]);

  await clickButton(page, 'Request data deletion');
  await expect(page.getByText(/^1 signed induction, until/)).toBeVisible();
  await clickButton(page, 'Delete my data');
  await clickButton(page, 'Delete for good');

  await expect(page.getByText('Your data was deleted')).toBeVisible();
  await expect.poll(listUserKeys).toEqual([]);
  expect((await backend.firestore.doc(`users/${user.id}`).get()).exists).toBe(false);
});

test('the sign-in page hands the token of an emailed link to the app', async ({ page, backend }) => {
  const { email } = await backend.fixtures.createUser();
  await backend.callAs(null, requestMagicLink, { email: email!, language: 'en' });
  const link = (await backend.waitForMessage(email!)).links[0]!;

  await page.goto(link);

  await expect(page.getByRole('link', { name: 'Open Lanyard' })).toHaveAttribute(
    'href',
    new RegExp(`/sign-in${new URL(link).hash}$`),
  );
});
