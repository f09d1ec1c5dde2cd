import { readFile } from 'node:fs/promises';
import { createSite } from '@lanyard/domain/api/organisation';
import { invitePeople, removeMember } from '@lanyard/domain/api/people';
import type { Page } from '@playwright/test';

import { createEmail, enterName, requestSignIn, signUp } from './authActions';
import { dropResponses, expect, openApp, signInAs, test, toAppLink } from './support';

async function readSiteCode(page: Page): Promise<string> {
  return (await page.getByRole('img', { name: /^Site code/ }).textContent()) ?? '';
}

async function openOrganisationTab(page: Page, adminId: string) {
  await signInAs(page, adminId);
  await page.getByRole('tab', { name: 'Organisation' }).click();
}

test('acceptance 1: a new account creates an organisation and a site with a code and a QR code', async ({
  page,
}) => {
  await openApp(page);
  await signUp(page, 'Dana Reid');

  await page.getByRole('button', { name: /Create organisation/ }).click();
  await page.getByLabel('Organisation name').fill('Ridge Civil');
  await page.getByLabel('ABN').fill('51 824 753 556');
  await page.getByRole('button', { name: 'Create organisation', exact: true }).last().click();
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByLabel('Site name').fill('Penrith Stage 2');
  await page.getByRole('button', { name: 'Create site' }).click();

  await expect(page.getByRole('img', { name: 'QR code to join Penrith Stage 2' })).toBeVisible();
  expect(await readSiteCode(page)).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
});

test('acceptance 12: the old code is not recognised after it is regenerated', async ({
  page,
  backend,
  openDevice,
}) => {
  const { adminId, workerId, siteCode } = await backend.fixtures.createOrganisation();
  await openOrganisationTab(page, adminId);
  await page.getByRole('button', { name: /Harbour Tower/ }).click();

  await page.getByRole('button', { name: 'Regenerate code' }).click();
  await page.getByRole('button', { name: 'Regenerate', exact: true }).click();
  await expect.poll(() => readSiteCode(page)).not.toBe(siteCode);

  const workerPage = await openDevice();
  await signInAs(workerPage, workerId);
  await workerPage.getByRole('tab', { name: 'Scan' }).click();
  await workerPage.getByLabel('Site code').fill(siteCode);
  await workerPage.getByLabel('Site code').press('Enter');
  await expect(workerPage.getByText('Code not recognised')).toBeVisible();
});

test('saving a site again after a lost response creates one site', async ({ page, backend }) => {
  const { orgId, adminId } = await backend.fixtures.createOrganisation();
  await openOrganisationTab(page, adminId);
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByLabel('Site name').fill('Parramatta Depot');
  const restoreResponses = await dropResponses(page, createSite);
  await page.getByRole('button', { name: 'Create site' }).click();
  await expect(page.getByText(/No signal/)).toBeVisible();

  await restoreResponses();
  await page.getByRole('button', { name: 'Create site' }).click();

  await expect(page.getByRole('img', { name: 'QR code to join Parramatta Depot' })).toBeVisible();
  expect((await backend.firestore.collection('sites').where('orgId', '==', orgId).get()).size).toBe(2);
});

test('the gate poster reaches the share sheet as a PDF', async ({ page, backend }) => {
  const { adminId, siteCode } = await backend.fixtures.createOrganisation();
  await openOrganisationTab(page, adminId);
  await page.getByRole('button', { name: /Harbour Tower/ }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Print gate poster' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe(`Gate poster ${siteCode}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('an invited supervisor signs in and manages the site', async ({ page, backend, openDevice }) => {
  const { adminId } = await backend.fixtures.createOrganisation();
  const email = createEmail();
  await openOrganisationTab(page, adminId);
  await page.getByRole('button', { name: /^People/ }).click();
  await page.getByRole('button', { name: 'Invite people' }).click();
  await page.getByLabel('Email addresses').fill(`Dana Reid <${email.toUpperCase()}>;`);
  await page.getByRole('radio', { name: /^Supervisor/ }).click();
  await page.getByRole('button', { name: /Sites they supervise/ }).click();
  await page.getByRole('checkbox', { name: 'Harbour Tower' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();

  const inviteePage = await openDevice();
  await openApp(inviteePage);
  const { link } = await requestSignIn(inviteePage, email, 2);
  await openApp(inviteePage, toAppLink(link));
  await enterName(inviteePage, 'Dana Reid');

  await expect(inviteePage.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(inviteePage.getByRole('tab', { name: 'Organisation' })).toBeHidden();
  await expect(page.getByText('No pending invitations')).toBeVisible();
});

test('a signed-in person gains and loses admin access without signing in again', async ({
  page,
  backend,
}) => {
  const { orgId, adminId } = await backend.fixtures.createOrganisation();
  const { id: userId, email } = await backend.fixtures.createUser();
  await signInAs(page, userId);
  await expect(page.getByRole('button', { name: /Join a site/ })).toBeVisible();

  await backend.callAs(adminId, invitePeople, { orgId, emails: [email!], role: 'admin', siteIds: [] });
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Organisation' })).toBeVisible();

  await backend.callAs(adminId, removeMember, { orgId, userId });
  await expect(page.getByRole('tab', { name: 'Organisation' })).toBeHidden();
});
