import type { Page } from '@playwright/test';
import { captureScreen, expect } from '../support';

export interface ScreenPath {
  tab: string;
  /** The buttons to press in order, starting on the tab. */
  buttons?: (string | RegExp)[];
}

/** The last match is on the topmost sheet or dialog. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export async function openScreen(page: Page, { tab, buttons = [] }: ScreenPath): Promise<void> {
  await page.getByRole('tab', { name: tab }).click();
  for (const name of buttons) await pressButton(page, name);
}

/** Returns from `openScreen` to the tab. */
export async function closeScreen(page: Page, { buttons = [] }: ScreenPath): Promise<void> {
  for (let depth = buttons.length; depth > 0; depth--) await pressButton(page, /^(Back|Close)$/);
}

/** Captures the screen once it shows `text`. */
export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
  options?: Parameters<typeof captureScreen>[2],
): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, name, options);
}

/** Captures each of `screens` once its accessibility tree contains `marker`. */
export async function captureScreens(
  page: Page,
  screens: (ScreenPath & { name: string })[],
  stateName: string,
  marker: RegExp,
): Promise<void> {
  for (const { name, ...path } of screens) {
    await openScreen(page, path);
    await expect
      .configure({ soft: true })
      .poll(() => page.locator('body').ariaSnapshot(), name)
      .toMatch(marker);
    await captureScreen(page, `${name}-${stateName}`);
    await closeScreen(page, path);
  }
}

/** Chromium denies every permission that is not in the granted list. */
export function denyCamera(page: Page): Promise<void> {
  return page.context().grantPermissions([]);
}
