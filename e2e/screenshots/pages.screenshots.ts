import { createPassportFixtures } from '@lanyard/dev/testing/backend/passportFixtures';
import { createVerifyLink } from '@lanyard/domain/links';
import { captureScreen, expect, test } from '../support';

const PATHS_BY_NAME = {
  home: '/',
  'sign-in': '/sign-in#token',
  'sign-in-incomplete': '/sign-in',
  join: '/join/K7M4XP',
  privacy: '/privacy',
  'not-found': '/missing',
};

test('public pages', async ({ page, backend }) => {
  for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
    await page.goto(backend.origin + path);
    await captureScreen(page, `pages/${name}`, { variants: true });
  }
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(backend.origin);
  await captureScreen(page, 'pages/home-desktop');
});

test('the error page', async ({ page, backend }) => {
  const { createTrainedWorker, createShare } = createPassportFixtures(backend);
  const share = await createShare((await createTrainedWorker()).completion);
  await backend.firestore.doc(`passportShares/${share.id}`).update({ completionIds: null });
  await page.goto(createVerifyLink(backend.origin, share.token));
  await expect(page.getByRole('link', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'pages/error', { variants: true });
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('landing pages', async ({ page, backend }) => {
    for (const name of ['home', 'sign-in', 'join'] as const) {
      await page.goto(backend.origin + PATHS_BY_NAME[name]);
      await captureScreen(page, `pages/${name}-arabic`);
    }
  });
});
