import { FUNCTIONS_REGION, type Callable } from '@lanyard/domain/api/callable';
import type { Page, Route } from '@playwright/test';

import { ports, previewOrigin } from './addresses';

// No route is ever removed: that would settle its requests in flight, and their handlers would then throw.

const PREVIEW_PATTERN = `${previewOrigin}/**`;

/** A phone holds its bundle and fonts, so the preview's own files still load while offline. */
async function serveBundledFile(route: Route) {
  const response = await fetch(route.request().url(), {
    headers: { Accept: route.request().headers().accept ?? '*/*' },
  });
  await route.fulfill({
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? undefined,
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Cuts the browser's network, as airplane mode does. `page.reload()` still works, as an app restart. */
export async function goOffline(page: Page): Promise<void> {
  // A page that a route served has no loopback address, so it needs this to reach the back end again.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().route(PREVIEW_PATTERN, serveBundledFile);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** One callable, all callables, Firestore reads, or both of the last two (`backend`). */
export type RequestTarget = Callable | 'callables' | 'firestore' | 'backend';

/** Ends the interception. */
type Restore = () => Promise<void>;

function matchesTarget(url: URL, target: RequestTarget): boolean {
  const isFirestore = url.port === String(ports.firestore);
  const isCallable = url.pathname.includes(`/${FUNCTIONS_REGION}/`);
  if (target === 'backend') return isFirestore || isCallable;
  if (target === 'firestore') return isFirestore;
  if (target === 'callables') return isCallable;
  return isCallable && url.pathname.endsWith(`/${target.name}`);
}

async function interceptRequests(
  page: Page,
  target: RequestTarget,
  handler: (route: Route) => Promise<void>,
) {
  let isActive = true;
  await page.route(
    (url) => matchesTarget(url, target),
    (route) => (isActive ? handler(route) : route.fallback()),
  );
  return async () => {
    isActive = false;
  };
}

/** Holds this page's requests, for a loading state. They continue when the returned function is called. */
export async function holdRequests(page: Page, target: RequestTarget = 'backend'): Promise<Restore> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await interceptRequests(page, target, (route) => released.then(() => route.fallback()));
  return async () => release();
}

/** Fails this page's requests while the device stays online, for an error state. */
export function failRequests(page: Page, target: RequestTarget = 'backend'): Promise<Restore> {
  return interceptRequests(page, target, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': previewOrigin, 'Access-Control-Allow-Credentials': 'true' },
      json: { error: { status: 'INTERNAL', message: 'Fault injection is enabled.' } },
    }),
  );
}

/** Lets the server process each call, and drops its response. */
export function dropResponses(page: Page, callable: Callable): Promise<Restore> {
  return interceptRequests(page, callable, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}
