import type { Page } from '@playwright/test';
import { expect, failRequests, goOffline, holdRequests, signInAs, test } from '../support';
import { ports } from '../support/addresses';
import { backend } from '../support/backend';
import { captureScreens } from './adminNavigation';

const SCREENS = [
  { name: 'dashboard/tab', tab: 'Dashboard' },
  { name: 'modules/list', tab: 'Modules' },
  { name: 'assignments/list', tab: 'Assignments' },
  { name: 'assignments/form', tab: 'Assignments', buttons: ['Assign training'] },
  { name: 'reports/tab', tab: 'Reports' },
  { name: 'organisation/tab', tab: 'Organisation' },
  { name: 'organisation/edit', tab: 'Organisation', buttons: [/^Organisation details/] },
  { name: 'people/list', tab: 'Organisation', buttons: [/^People/] },
  { name: 'people/invite', tab: 'Organisation', buttons: [/^People/, 'Invite people'] },
  { name: 'records/log', tab: 'Organisation', buttons: [/^Audit log/] },
  { name: 'sso/settings', tab: 'Organisation', buttons: [/^Single sign-on/] },
];

/** Lets the session load, and holds the organisation's queries and every callable. */
async function signInWithHeldQueries(page: Page): Promise<void> {
  const { adminId, orgId } = await backend.fixtures.createOrganisation();
  await holdRequests(page, 'callables');
  await page.route(
    (url) => url.port === String(ports.firestore),
    (route) => (route.request().postData()?.includes(orgId) ? undefined : route.fallback()),
  );
  await signInAs(page, adminId);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

test('admin screens while loading', async ({ page }) => {
  await signInWithHeldQueries(page);
  await captureScreens(page, SCREENS, 'loading', /progressbar "Loading"/);
});

test('admin screens offline, with nothing saved', async ({ page }) => {
  await signInWithHeldQueries(page);
  await goOffline(page);
  await captureScreens(page, SCREENS, 'offline-unsaved', /You're offline/);
});

test('admin screens after an error', async ({ page }) => {
  const { adminId, orgId } = await backend.fixtures.createOrganisation();
  // Firestore retries a failed request without reporting it, so malformed documents cause the error.
  const documents = ['organisations', 'sites', 'modules', 'auditEvents'].map((name) =>
    backend.firestore.doc(`${name}/${orgId}`),
  );
  await Promise.all(documents.map((document) => document.set({ orgId, id: orgId, at: '', name: '' })));
  await failRequests(page, 'callables');
  await signInAs(page, adminId);
  try {
    await captureScreens(page, SCREENS, 'error', /Something went wrong/);
  } finally {
    await Promise.all(documents.map((document) => document.delete()));
  }
});
