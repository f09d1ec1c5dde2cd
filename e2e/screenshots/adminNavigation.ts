import type { Page } from '@playwright/test';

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
  for (let depth = buttons.length; depth > 0; depth--) await pressButton(page, /^Back$/);
}
