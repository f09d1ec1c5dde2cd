import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import type { Page } from '@playwright/test';
import { backend } from './support/backend';

export function createEmail(): string {
  return `${createUniqueId('person')}@example.com`;
}

/**
 * Starts at the language screen of a fresh device, and resolves with the emailed link and code.
 * `messageCount` includes the messages that `email` received earlier.
 */
export async function requestSignIn(page: Page, email: string, messageCount = 1) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  const message = await backend.waitForMessage(email, messageCount);
  return { link: message.links[0]!, code: /^\w{4} \w{4}$/m.exec(message.text)![0] };
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code from the email' }).fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function enterName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Full name' }).fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function signUp(page: Page, name: string, email = createEmail()): Promise<void> {
  const { code } = await requestSignIn(page, email);
  await enterCode(page, code);
  await enterName(page, name);
}
