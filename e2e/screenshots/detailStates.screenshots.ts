import type { Page } from '@playwright/test';
import { createSignedRecords } from '../reportActions';
import { captureScreen, expect, failRequests, goOffline, holdRequests, signInAs, test } from '../support';

/** `link` names the button on the tab that opens the screen. */
const SCREENS = [
  { name: 'records/detail', tab: 'Reports', link: /^Ana Souza/ },
  { name: 'dashboard/quiz-results', tab: 'Dashboard', link: /^Working at heights Version/ },
  { name: 'modules/detail', tab: 'Modules', link: /^Working at heights/ },
  { name: 'organisation/site', tab: 'Organisation', link: /^Harbour Tower/ },
];

const FAULTS = {
  loading: (page: Page) => holdRequests(page),
  error: (page: Page) => failRequests(page, 'callables'),
  offline: goOffline,
};

for (const [stateName, injectFault] of Object.entries(FAULTS)) {
  test(`detail screens: ${stateName}`, async ({ page }) => {
    await signInAs(page, (await createSignedRecords(['Ana Souza'])).adminId);
    for (const { tab, link } of SCREENS) {
      await page.getByRole('tab', { name: tab }).click();
      await expect(page.getByRole('button', { name: link }).first()).toBeVisible();
    }
    await injectFault(page);

    for (const { name, tab, link } of SCREENS) {
      await page.getByRole('tab', { name: tab }).click();
      await page.getByRole('button', { name: link }).first().click();
      if (stateName === 'error')
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await captureScreen(page, `${name}-${stateName}`);
      await page.getByRole('button', { name: 'Back' }).click();
    }
  });
}
