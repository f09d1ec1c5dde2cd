import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { enterName } from './authActions';
import { saveSsoForm } from './ssoActions';
import { expect, openApp, signInAs, test } from './support';

test('an admin sets up single sign-on, and a new person signs in through the provider', async ({
  page,
  backend,
  openDevice,
}) => {
  const domain = `${createUniqueId('employer')}.example`;
  await signInAs(page, (await backend.fixtures.createOrganisation()).adminId);
  await page.getByRole('tab', { name: 'Organisation' }).click();
  await page.getByRole('button', { name: /Single sign-on/ }).click();
  await saveSsoForm(page, domain);
  await page.getByRole('button', { name: 'Check DNS record' }).click();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();

  const workerPage = await openDevice();
  await openApp(workerPage);
  await workerPage.getByRole('button', { name: 'Continue' }).click();
  await workerPage.getByRole('textbox', { name: 'Email address' }).fill(`sione@${domain}`);
  const providerPage = workerPage.waitForEvent('popup');
  await workerPage.getByRole('button', { name: 'Use single sign-on' }).click();
  await (await providerPage).getByRole('button', { name: 'Continue' }).click();
  await enterName(workerPage, 'Sione');

  await expect(workerPage.getByRole('heading', { name: /Hi Sione/ })).toBeVisible();
});
