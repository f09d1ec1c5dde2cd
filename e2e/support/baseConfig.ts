import { CHROMIUM_ARGUMENTS, findChromium } from '@lanyard/dev/stack/chromium';
import { ROOT_DIRECTORY } from '@lanyard/dev/stack/paths';
import { isUsingDevStack } from '@lanyard/dev/stack/ports';
import { defineConfig } from '@playwright/test';

import { previewOrigin } from './addresses';

const PHONE_VIEWPORT = { width: 390, height: 844 };

export const baseConfig = defineConfig({
  // Applies its path mappings to the files outside e2e/ too.
  tsconfig: `${ROOT_DIRECTORY}/e2e/tsconfig.json`,
  outputDir: `${ROOT_DIRECTORY}/test-results`,
  globalTeardown: `${ROOT_DIRECTORY}/e2e/support/globalTeardown.ts`,
  // The fault switches apply to the whole stack, so tests run one at a time.
  workers: 1,
  retries: 0,
  forbidOnly: true,
  // The dev stack's first page load waits for Metro.
  timeout: isUsingDevStack() ? 300_000 : 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewOrigin,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: isUsingDevStack()
    ? undefined
    : {
        command: 'node --import tsx dev/scripts/e2eStack.ts',
        cwd: ROOT_DIRECTORY,
        url: previewOrigin,
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
      },
});
