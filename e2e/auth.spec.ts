import { redeemMagicLink, requestMagicLink } from '@lanyard/domain/api/auth';
import { createEmail, enterName, requestSignIn, signUp } from './authActions';
import { expect, openApp, test, toAppLink } from './support';

test('a person who signed in by the emailed link is still signed in after a restart', async ({ page }) => {
  await openApp(page);
  const { link } = await requestSignIn(page, createEmail());
  await openApp(page, toAppLink(link));
  await enterName(page, 'Sione');
  await expect(page.getByRole('heading', { name: /Hi Sione/ })).toBeVisible();

  await openApp(page);

  await expect(page.getByRole('button', { name: /Join a site/ })).toBeVisible();
});

test('a used link is refused', async ({ page, backend }) => {
  await openApp(page);
  const { link } = await requestSignIn(page, createEmail());
  await backend.callAs(null, redeemMagicLink, { token: link.split('#')[1]! });

  await openApp(page, toAppLink(link));

  await expect(page.getByText(/expired or was already used/)).toBeVisible();
});

test('a join link survives sign-in', async ({ page, backend }) => {
  const { siteCode } = await backend.fixtures.createOrganisationWithTraining();
  await openApp(page, `/join/${siteCode}`);

  await signUp(page, 'Sione');

  await expect(page.getByText('Harbour Tower').first()).toBeVisible();
});

test('the sign-in page hands the token of an emailed link to the app', async ({ page, backend }) => {
  const { email } = await backend.fixtures.createUser();
  await backend.callAs(null, requestMagicLink, { email: email!, language: 'en' });
  const link = (await backend.waitForMessage(email!)).links[0]!;

  await page.goto(link);

  await expect(page.getByRole('link', { name: 'Open Lanyard' })).toHaveAttribute(
    'href',
    new RegExp(`/sign-in${new URL(link).hash}$`),
  );
});
