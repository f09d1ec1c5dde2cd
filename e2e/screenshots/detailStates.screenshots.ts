import type { Page } from '@playwright/test';
import { createSignedRecords } from '../reportActions';
import { captureScreen, expect, failRequests, goOffline, holdRequests, signInAs, test } from '../support';
import { backend } from '../support/backend';
import { closeScreen, openScreen } from './adminNavigation';

const MODULE_BUTTON = /^Working at heights/;

/** The screens that make a request of their own, after their tab has loaded. */
const SCREENS = [
  { name: 'records/detail', tab: 'Reports', buttons: [/^Ana Souza/] },
  { name: 'dashboard/quiz-results', tab: 'Dashboard', buttons: [/^Working at heights Version/] },
  { name: 'modules/detail', tab: 'Modules', buttons: [MODULE_BUTTON] },
  { name: 'modules/editor', tab: 'Modules', buttons: [MODULE_BUTTON, /^Edit/] },
  { name: 'modules/preview', tab: 'Modules', buttons: [MODULE_BUTTON, /^Version 1/] },
  { name: 'people/member', tab: 'Organisation', buttons: [/^People/, /Ana Souza/] },
];

/** Firestore retries a failed request without reporting it, so malformed documents cause its errors. */
async function injectErrors(page: Page, orgId: string): Promise<void> {
  await failRequests(page, 'callables');
  for (const collection of ['moduleDrafts', 'moduleVersions', 'completions']) {
    const { docs } = await backend.firestore.collection(collection).where('orgId', '==', orgId).get();
    await Promise.all(docs.map(({ ref }) => ref.update({ schemaVersion: null })));
  }
}

const FAULTS = {
  loading: (page: Page) => holdRequests(page),
  error: injectErrors,
  offline: goOffline,
};

for (const [stateName, injectFault] of Object.entries(FAULTS)) {
  test(`detail screens: ${stateName}`, async ({ page }) => {
    const { adminId, orgId } = await createSignedRecords(['Ana Souza']);
    await signInAs(page, adminId);
    for (const { tab, buttons } of SCREENS) {
      await openScreen(page, { tab });
      await expect(page.getByRole('button', { name: buttons[0] }).first()).toBeVisible();
    }
    await injectFault(page, orgId);

    for (const { name, ...path } of SCREENS) {
      await openScreen(page, path);
      if (stateName !== 'loading')
        await expect.poll(() => page.locator('body').ariaSnapshot(), name).not.toContain('Loading');
      await captureScreen(page, `${name}-${stateName}`);
      await closeScreen(page, path);
    }
  });
}
