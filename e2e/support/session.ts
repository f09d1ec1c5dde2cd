import type {} from '@lanyard/dev/preview/DevTools';
import type { Page } from '@playwright/test';

const LOAD_TIMEOUT_MS = 280_000;

/** Loads the app, as a cold start does. `url` may be a link from `toAppLink`. */
export async function openApp(page: Page, url = '/'): Promise<void> {
  // Without this, a change of only the fragment would not load the page again.
  if (url.includes('#')) await page.goto('about:blank');
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => globalThis.devTools !== undefined);
}

/** Signs in without the sign-in screens. Opens the app first on a new page. */
export async function signInAs(page: Page, userId: string): Promise<void> {
  if (!(await page.evaluate(() => globalThis.devTools !== undefined))) await openApp(page);
  await page.evaluate((id) => globalThis.devTools!.signInAs(id), userId);
}
