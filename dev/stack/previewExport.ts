import express from 'express';

import { startHttpServer } from '../servers/localServer';
import { writeBrowserAssets } from '../services/writeBrowserAssets';
import { LOOPBACK_HOST } from './constants';
import { DEV_DIRECTORY } from './paths';
import { runExpo } from './runExpo';

/** Writes a production-mode export of the browser preview. */
export async function exportPreview(outputDirectory: string, cliArguments: string[] = []): Promise<void> {
  await writeBrowserAssets();
  await runExpo(DEV_DIRECTORY, [
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
    ...cliArguments,
  ]);
}

export function servePreview(exportDirectory: string, port: number) {
  const app = express().use(express.static(exportDirectory, { dotfiles: 'allow' }));
  app.use((_request, response) => response.sendFile('index.html', { root: exportDirectory }));
  return startHttpServer({ host: LOOPBACK_HOST, port }, app);
}
