import { stop as stopEsbuild } from 'esbuild';

import { writeBrowserAssets } from '../services/writeBrowserAssets';
import { LOOPBACK_HOST } from './constants';
import { DEV_DIRECTORY } from './paths';
import { runExpo } from './runExpo';
import type { Shutdown } from './shutdown';
import { isResponding, waitUntil } from './waitUntil';

/** Starts Expo, and resolves once the browser bundle is built, so that the preview opens at once. */
export async function startPreview(port: number, publicHost: string, shutdown: Shutdown): Promise<void> {
  await writeBrowserAssets();
  // esbuild's process would otherwise hold about 700 MB until the stack stops.
  await stopEsbuild();

  const hostType = publicHost === LOOPBACK_HOST ? 'localhost' : 'lan';
  const cliArguments = ['start', '--port', String(port), '--host', hostType];
  shutdown.addProcess(runExpo(DEV_DIRECTORY, cliArguments, { REACT_NATIVE_PACKAGER_HOSTNAME: publicHost }));

  const origin = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntil(() => isResponding(`${origin}/status`), { description: 'Expo' });
  // Metro prints any bundling error itself, and the stack stays up while it is fixed.
  await requestBundle(origin).catch(() => undefined);
}

async function requestBundle(origin: string) {
  const html = await (await fetch(origin)).text();
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];
  await (await fetch(new URL(bundlePath, origin))).arrayBuffer();
}
