import path from 'node:path';
import type {} from '@lanyard/dev/preview/DevTools';
import { ROOT_DIRECTORY } from '@lanyard/dev/stack/paths';
import type { Page } from '@playwright/test';

import { expectAccessible } from './accessibility';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const SMALL_VIEWPORT = { width: 320, height: 568 };
/** React Native animations run in JavaScript, so the browser cannot report their end. */
const ANIMATION_DURATION_MS = 400;

interface CaptureOptions {
  /** Also captures `<name>.320pt.png` and `<name>.200pct.png`. */
  variants?: boolean;
  /** Captures a taller window, to show a whole scrolling screen. */
  height?: number;
}

/** Writes `screenshots/<name>.png` and checks the screen with axe-core. `name` may contain slashes. */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ width: viewport.width, height: options.height ?? viewport.height });
  await saveScreenshot(page, name);
  await expectAccessible(page, name);

  if (options.variants) {
    await page.setViewportSize(SMALL_VIEWPORT);
    await saveScreenshot(page, `${name}.320pt`);
    await page.setViewportSize(viewport);
    await setFontScale(page, 2);
    await saveScreenshot(page, `${name}.200pct`);
    await setFontScale(page, 1);
  }
  await page.setViewportSize(viewport);
}

/** Simulates the phone's text size setting in the app, and the browser's on a public page. */
async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    if (globalThis.devTools) globalThis.devTools.setFontScale(scale);
    else document.documentElement.style.fontSize = `${scale * 100}%`;
  }, fontScale);
}

async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`) });
}
