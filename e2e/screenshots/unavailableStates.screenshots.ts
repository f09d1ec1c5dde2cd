import { endAssignment } from '@lanyard/domain/api/assignments';
import type { Page } from '@playwright/test';
import { captureScreen, expect, goOffline, holdRequests, signInAs, test } from '../support';
import { backend } from '../support/backend';
import { captureScreens, captureWhenVisible, openScreen, pressButton } from './adminNavigation';

const ASSIGNMENT_PATH = { tab: 'Assignments', buttons: [/^Working at heights Harbour/] };
const SITE_PATH = { tab: 'Organisation', buttons: [/^Harbour Tower/] };

/** The screens that open from a saved tab, and need data that is not saved: names or a site code. */
const SCREENS = [
  { name: 'dashboard/workers', tab: 'Dashboard', buttons: [/% of workers/] },
  { name: 'assignments/detail', ...ASSIGNMENT_PATH },
  { name: 'organisation/site', ...SITE_PATH },
];

const FAULTS = [
  { stateName: 'loading', injectFault: (page: Page) => holdRequests(page), marker: /progressbar "Loading"/ },
  { stateName: 'offline-unsaved', injectFault: goOffline, marker: /heading "You're offline"/ },
];

for (const { stateName, injectFault, marker } of FAULTS) {
  test(`after a restart: ${stateName}`, async ({ page }) => {
    await signInAs(page, (await backend.fixtures.createOrganisationWithTraining()).adminId);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    await openScreen(page, { tab: 'Assignments' });
    await expect(page.getByText('0 of 1 done')).toBeVisible();
    await injectFault(page);
    await page.reload();
    await captureScreens(page, SCREENS, stateName, marker);
  });
}

test('invitations before their first read', async ({ page }) => {
  await signInAs(page, (await backend.fixtures.createOrganisation()).adminId);
  await expect(page.getByText('Set up Lanyard')).toBeVisible();
  await holdRequests(page, 'firestore');
  await openScreen(page, { tab: 'Organisation', buttons: [/^People/, 'Invite people'] });
  await page.getByLabel('Email addresses').fill('ana@example.com');
  await pressButton(page, 'Send invitation');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'people/invitations-loading');

  await goOffline(page);
  await captureWhenVisible(page, "You're offline", 'people/invitations-offline-unsaved');
});

test('a site that is no longer available', async ({ page }) => {
  const { adminId, siteId } = await backend.fixtures.createOrganisation();
  await signInAs(page, adminId);
  await openScreen(page, SITE_PATH);
  await backend.firestore.doc(`sites/${siteId}`).delete();
  await captureWhenVisible(page, 'Site not available', 'organisation/site-missing', { variants: true });
});

test('an assignment that ends while it is open', async ({ page }) => {
  const { adminId, supervisorId, orgId, assignment } =
    await backend.fixtures.createOrganisationWithTraining();
  await signInAs(page, supervisorId);
  await openScreen(page, ASSIGNMENT_PATH);
  await backend.callAs(adminId, endAssignment, { orgId, assignmentId: assignment.id });
  await captureWhenVisible(page, 'Assignment ended', 'assignments/detail-ended', { variants: true });

  await pressButton(page, 'View assignments');
  await captureWhenVisible(page, 'Training that an admin assigns', 'assignments/empty-supervisor');
});
