import { rm } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';

import { startHttpServer } from '../servers/localServer';
import { writeBrowserAssets } from '../services/writeBrowserAssets';
import { LOOPBACK_HOST } from '../stack/constants';
import { DATA_DIRECTORY, DEV_DIRECTORY } from '../stack/paths';
import { getPorts } from '../stack/ports';
import { assertPortsFree } from '../stack/prerequisites';
import { runExpo } from '../stack/runExpo';
import { createShutdown } from '../stack/shutdown';
import { startBackend } from '../stack/startBackend';
import { runScript } from './runScript';

// Playwright's web server: an empty back end, and a production-mode export of the preview.

const dataDirectory = path.join(DATA_DIRECTORY, 'e2e');
const exportDirectory = path.join(dataDirectory, 'preview');

await runScript(async () => {
  const ports = getPorts('e2e');
  await assertPortsFree(LOOPBACK_HOST, Object.values(ports));
  await rm(dataDirectory, { recursive: true, force: true });

  await writeBrowserAssets();
  const shutdown = createShutdown();
  await Promise.all([
    startBackend({
      ports,
      bindHost: LOOPBACK_HOST,
      publicHost: LOOPBACK_HOST,
      dataDirectory,
      shutdown,
      isDevStack: false,
    }),
    runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify', '--output-dir', exportDirectory]),
  ]);

  // Playwright waits for this port, so it opens last.
  const app = express().use(express.static(exportDirectory, { dotfiles: 'allow' }));
  app.use((_request, response) => response.sendFile('index.html', { root: exportDirectory }));
  shutdown.add(await startHttpServer({ host: LOOPBACK_HOST, port: ports.preview }, app));
});
