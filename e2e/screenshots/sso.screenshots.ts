import { createUniqueId } from '@lanyard/dev/testing/backend/fixtures';
import { saveSsoForm } from '../ssoActions';
import { captureScreen, expect, signInAs, test } from '../support';

test('single sign-on settings', async ({ page, backend }) => {
  await signInAs(page, (await backend.fixtures.createOrganisation()).adminId);
  await page.getByRole('tab', { name: 'Organisation' }).click();
  await page.getByRole('button', { name: /Single sign-on/ }).click();
  await expect(page.getByText('In your provider')).toBeVisible();
  await captureScreen(page, 'sso/form');

  await saveSsoForm(page, 'southbank.test');
  await page.getByRole('button', { name: 'Check DNS record' }).click();
  await expect(page.getByText(/The record is not there yet/)).toBeVisible();
  await captureScreen(page, 'sso/pending');

  await page.getByRole('button', { name: 'Edit settings' }).click();
  await saveSsoForm(page, `${createUniqueId('southbank')}.example`);
  await page.getByRole('button', { name: 'Check DNS record' }).click();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await captureScreen(page, 'sso/active');
});
