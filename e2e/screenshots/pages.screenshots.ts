import { captureScreen, test } from '../support';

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
