import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { redeemMagicLink, requestMagicLink } from '@lanyard/domain/api/auth';
import { error as writeErrorLog } from 'firebase-functions/logger';
import { expect, it, vi } from 'vitest';

vi.mock('firebase-functions/logger', () => ({ error: vi.fn() }));

const backend = await useTestBackend();

async function fetchPath(path: string, headers: Record<string, string> = {}) {
  const response = await fetch(backend.origin + path, { headers });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

it.each(['/', '/sign-in', '/join/K7M4XP', '/privacy', '/missing'])(
  'sends %s with the strict headers',
  async (path) => {
    const { headers } = await fetchPath(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  },
);

it('leaves a sign-in link usable after a mail scanner has opened it', async () => {
  await backend.callAs(null, requestMagicLink, { email: 'scanned@example.com', language: 'en' });
  const link = new URL(backend.inbox.listMessages('scanned@example.com')[0]!.links[0]!);
  await fetch(link);

  expect(await backend.callAs(null, redeemMagicLink, { token: link.hash.slice(1) })).toHaveProperty(
    'customToken',
  );
});

it('hands a site code to the app in its clean form', async () => {
  backend.setSettings({ APP_LINK_PREFIX: 'lanyard://' });

  expect((await fetchPath('/join/k7m%204xp')).text).toContain('href="lanyard://join/K7M4XP"');
});

it.each([
  ['vi-VN,vi;q=0.9,en;q=0.8', 'Tham gia công trường của bạn'],
  ['en;q=0.5,zh-TW', '工地代碼'],
  ['sm', 'Join your site'],
  ['', 'Join your site'],
])('writes the join page for Accept-Language "%s"', async (acceptLanguage, expected) => {
  expect((await fetchPath('/join/K7M4XP', { 'Accept-Language': acceptLanguage })).text).toContain(expected);
});

it.each(['/missing', '/join/K7M4X0', '/join/%3Cb%3E', '/verify/%E0%A4%A'])(
  'answers %s with the not-found page',
  async (path) => {
    expect(await fetchPath(path)).toMatchObject({
      status: 404,
      text: expect.stringContaining('Page not found'),
    });
  },
);

async function fetchWithDatabaseFailure(token: string) {
  const collectionSpy = vi.spyOn(backend.firestore, 'collection').mockImplementationOnce(() => {
    throw new Error(`query for ${token} failed`);
  });
  return fetchPath(`/verify/${token}`).finally(() => collectionSpy.mockRestore());
}

it('answers a database failure with the error page', async () => {
  expect(await fetchWithDatabaseFailure('TOKEN')).toMatchObject({
    status: 500,
    text: expect.stringContaining('Try again'),
  });
});

it('logs a database failure without the token', async () => {
  vi.mocked(writeErrorLog).mockClear();

  await fetchWithDatabaseFailure('SECRETTOKEN');

  expect(writeErrorLog).toHaveBeenCalledOnce();
  expect(JSON.stringify(vi.mocked(writeErrorLog).mock.calls)).not.toContain('SECRETTOKEN');
});

it('names the privacy contact in the notice', async () => {
  expect((await fetchPath('/privacy')).text).toContain('mailto:privacy@lanyard.test');
});

it('serves the font that the pages use', async () => {
  expect((await fetchPath('/fonts/lexend-600.ttf')).status).toBe(200);
});

it('associates only the sign-in and join paths with the iOS app', async () => {
  expect(JSON.parse((await fetchPath('/.well-known/apple-app-site-association')).text)).toEqual({
    applinks: {
      details: [
        { appIDs: ['ABCDE12345.au.com.lanyard.app'], components: [{ '/': '/sign-in' }, { '/': '/join/*' }] },
      ],
    },
  });
});

it('associates the origin with the Android app', async () => {
  expect(JSON.parse((await fetchPath('/.well-known/assetlinks.json')).text)).toMatchObject([
    { target: { namespace: 'android_app', package_name: 'au.com.lanyard.app' } },
  ]);
});
