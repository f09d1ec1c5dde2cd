import { readFile } from 'node:fs/promises';
import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { createPassportShare } from '@lanyard/domain/api/passport';
import type { Page } from '@playwright/test';

import { getButton } from './locators';
import { dropResponses, expect, goOffline, signInAs, test } from './support';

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
  await getButton(page, 'Share').click();
  await getButton(page, 'Create link').click();
  await getButton(page, 'Copy link').click();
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

  await getButton(page, 'Revoke link').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByText('Link revoked')).toBeVisible();

  await verifier.reload();
  await expect(verifier.getByRole('heading', { level: 1 })).toHaveText('This link doesn’t work');
  await expect(verifier.locator('body')).not.toContainText(/Minh|Southbank|Riverina/);
});

test('a link whose response was lost is made once', async ({ page, backend }) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  await openTab(page, user.id, 'Passport');
  await getButton(page, 'Share').click();

  const restoreResponses = await dropResponses(page, createPassportShare);
  await getButton(page, 'Create link').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await restoreResponses();
  await getButton(page, 'Create link').click();

  await expect(page.getByRole('heading', { name: 'Show this code' })).toBeVisible();
  const shares = await backend.firestore.collection('passportShares').where('userId', '==', user.id).get();
  expect(shares.size).toBe(1);
});

test("a link's QR code shows offline after a restart", async ({ page, backend }) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  await openTab(page, user.id, 'Passport');
  await getButton(page, 'Share').click();
  await getButton(page, 'Create link').click();
  await expect(page.getByRole('heading', { name: 'Show this code' })).toBeVisible();

  await goOffline(page);
  await page.reload();
  await page.getByRole('tab', { name: 'Passport' }).click();
  await expect(page.getByRole('button', { name: /Working at heights.*Verified/ })).toBeVisible();
  await getButton(page, 'Active links').click();
  await getButton(page, /^1 induction/).click();
  await expect(page.getByRole('img', { name: 'QR code of your Passport link' })).toBeVisible();
});

test('an entry gives a PDF certificate', async ({ page, backend }) => {
  const { user } = await createPassportFixtures(backend).createTrainedWorker();
  await openTab(page, user.id, 'Passport');
  await getButton(page, /^Working at heights.*Verified$/).click();
  await expect(page.getByRole('img', { name: /Minh Nguyễn/ })).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'PDF certificate').click();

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

  await getButton(page, 'Request data deletion').click();
  await expect(page.getByText(/^1 signed induction, until/)).toBeVisible();
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your data was deleted')).toBeVisible();
  await expect.poll(listUserKeys).toEqual([]);
  expect((await backend.firestore.doc(`users/${user.id}`).get()).exists).toBe(false);
});
