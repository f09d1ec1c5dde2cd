import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';

import { backend } from './backend';

interface TestFixtures {
  backend: typeof backend;
  /** Opens a page with storage and a network of its own, as a second person's phone. */
  openDevice(): Promise<Page>;
}

export const test = baseTest.extend<TestFixtures>({
  backend: [
    async ({}, use) => {
      await use(backend);
      await backend.clearFaults();
    },
    // A helper can set a fault in a test that does not name this fixture.
    { auto: true },
  ],

  page: async ({ page }, use, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await use(page);
    if (testInfo.status !== 'passed' && errors.length > 0) {
      console.error(`Browser errors:\n${[...new Set(errors)].map((text) => text.slice(0, 800)).join('\n')}`);
    }
  },

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
