import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  var axe: typeof import('axe-core');
}

/** Fails the test, without stopping it, on each serious or critical axe-core finding. */
export async function expectAccessible(page: Page, screenName: string): Promise<void> {
  // `evaluate` is not subject to the public pages' Content-Security-Policy, as a script tag would be.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run({ resultTypes: ['violations'] }));
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );

  expect.soft(findings, `axe-core findings on "${screenName}"`).toEqual([]);
}
