import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.screenshots.ts',
  timeout: 300_000,
  use: {
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    contextOptions: { reducedMotion: 'reduce' },
  },
});
