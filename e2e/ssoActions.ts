import { LOCAL_CLIENT } from '@lanyard/dev/servers/identityProvider/localClient';
import { LOOPBACK_HOST } from '@lanyard/dev/stack/constants';
import type { Page } from '@playwright/test';
import { ports } from './support/addresses';

export async function saveSsoForm(page: Page, domain: string): Promise<void> {
  await page.getByLabel('Email domain').fill(domain);
  await page.getByLabel('Issuer address').fill(`http://${LOOPBACK_HOST}:${ports.identityProvider}`);
  await page.getByLabel('Client ID').fill(LOCAL_CLIENT.clientId);
  await page.getByLabel('Client secret').fill(LOCAL_CLIENT.clientSecret);
  await page.getByRole('button', { name: 'Save' }).click();
}
