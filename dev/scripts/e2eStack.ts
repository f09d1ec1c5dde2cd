import { rm } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST } from '../stack/constants';
import { DATA_DIRECTORY } from '../stack/paths';
import { getPorts } from '../stack/ports';
import { assertPortsFree } from '../stack/prerequisites';
import { exportPreview, servePreview } from '../stack/previewExport';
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
    exportPreview(exportDirectory, ['--no-minify']),
  ]);

  // Playwright waits for this port, so it opens last.
  shutdown.add(await servePreview(exportDirectory, ports.preview));
});
