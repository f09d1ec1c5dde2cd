import { redeemMagicLink, requestMagicLink } from '@lanyard/domain/api/auth';
import { updateProfile } from '@lanyard/domain/api/profile';
import { createJoinLink } from '@lanyard/domain/links';
import { createEmail, enterCode, enterName, requestSignIn } from '../authActions';
import {
  captureScreen,
  expect,
  failRequests,
  goOffline,
  holdRequests,
  openApp,
  signInAs,
  test,
  toAppLink,
} from '../support';

test('first launch', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Choose your language')).toBeVisible();
  await captureScreen(page, 'auth/language', { variants: true });
  await page.getByRole('button', { name: 'More languages' }).click();
  await captureScreen(page, 'auth/language-list');
  await page.getByRole('radio', { name: /^English/ }).click();

  const { code } = await requestSignIn(page, createEmail());
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'auth/code', { variants: true });
  await enterCode(page, 'AAAAAAAA');
  await expect(page.getByText(/That code is not right/)).toBeVisible();
  await captureScreen(page, 'auth/code-incorrect');

  await enterCode(page, code);
  await expect(page.getByText('What is your name?')).toBeVisible();
  await captureScreen(page, 'auth/name', { variants: true });
  const restoreRequests = await failRequests(page, updateProfile);
  await enterName(page, 'Minh Nguyễn');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/name-error');

  await restoreRequests();
  await enterName(page, 'Minh Nguyễn');
  await expect(page.getByText('What would you like to do?')).toBeVisible();
  await captureScreen(page, 'auth/welcome', { variants: true });
});

test('sign-in states', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'auth/email', { variants: true });

  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByText(/^Enter an email address/)).toBeVisible();
  await captureScreen(page, 'auth/email-invalid');

  await failRequests(page, requestMagicLink);
  await page.getByRole('textbox', { name: 'Email address' }).fill('minh@example.com');
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByText("Couldn't sign in, try again")).toBeVisible();
  await captureScreen(page, 'auth/email-error');

  await goOffline(page);
  await expect(page.getByText(/No signal/)).toBeVisible();
  await captureScreen(page, 'auth/email-offline');
});

test('link states', async ({ page }) => {
  const release = await holdRequests(page, redeemMagicLink);
  await openApp(page, '/sign-in#unknown');
  await expect(page.getByText('Signing you in')).toBeVisible();
  await captureScreen(page, 'auth/link-loading');

  await release();
  await expect(page.getByText(/expired or was already used/)).toBeVisible();
  await captureScreen(page, 'auth/link-expired');
});

test('sign-in from a gate poster', async ({ page, backend }) => {
  await openApp(page, toAppLink(createJoinLink(backend.origin, 'K7M4XP')));
  await requestSignIn(page, createEmail());
  await page.getByRole('button', { name: 'Send a new email' }).click();
  await expect(page.getByText(/^New email sent/)).toBeVisible();
  await captureScreen(page, 'auth/code-resent');

  await page.getByRole('button', { name: 'Use another account' }).click();
  await expect(page.getByText('Sign in to join your site.')).toBeVisible();
  await captureScreen(page, 'auth/email-pending-join');
});

test('the first load of a session', async ({ page, backend }) => {
  const { workerId } = await backend.fixtures.createOrganisation();
  await holdRequests(page, 'firestore');
  await signInAs(page, workerId);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'auth/session-loading');

  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'auth/session-offline');
});
