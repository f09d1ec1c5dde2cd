import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LOCAL_CLIENT } from '../servers/identityProvider/localClient';
import { LOOPBACK_HOST } from '../stack/constants';
import type { Ports } from '../stack/derivePorts';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '../stack/paths';
import { getPorts } from '../stack/ports';
import { assertEmulatorPrerequisites, assertPortsFree } from '../stack/prerequisites';
import { SetupError } from '../stack/SetupError';
import { readEnvironmentFile } from '../stack/readEnvironmentFile';
import { createShutdown } from '../stack/shutdown';
import { startBackend } from '../stack/startBackend';
import { startPreview } from '../stack/startPreview';
import { runScript } from './runScript';

const dataDirectory = path.join(DATA_DIRECTORY, 'dev');

await runScript(async () => {
  const { values: flags } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      'no-demo-data': { type: 'boolean', default: false },
      'no-preview': { type: 'boolean', default: false },
    },
  });
  const ports = getPorts('dev');
  const bindHost = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;
  const publicHost = flags.lan ? findLanAddress() : LOOPBACK_HOST;

  await assertEmulatorPrerequisites();
  await assertPortsFree(bindHost, Object.values(ports));
  if (flags.reset) await rm(dataDirectory, { recursive: true, force: true });

  const shutdown = createShutdown();
  const previewReady = flags['no-preview'] ? undefined : startPreview(ports.preview, publicHost, shutdown);

  console.log('Starting the Firebase emulators and the local servers…');
  const backend = await startBackend({
    ports,
    bindHost,
    publicHost,
    dataDirectory,
    shutdown,
    isDevStack: true,
    settingOverrides: readEnvironmentFile(path.join(ROOT_DIRECTORY, '.env.local')),
  });
  if (!flags['no-demo-data']) await backend.seedDemoData();
  await previewReady;
  printAddresses(ports, publicHost, !flags['no-preview']);
});

function findLanAddress(): string {
  const entries = Object.values(networkInterfaces()).flat();
  const address = entries.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new SetupError('--lan needs a network connection with an IPv4 address.');
  return address;
}

function printAddresses(ports: Ports, publicHost: string, hasPreview: boolean) {
  const phoneHint =
    publicHost === LOOPBACK_HOST
      ? 'restart with "npm run dev -- --lan"'
      : `open exp://${publicHost}:${ports.preview} in Expo Go. Anyone on this network can reach the stack.`;

  console.log('\nLanyard is running. Ctrl-C stops it.\n');
  // Browsers give the camera and Web Crypto only to loopback or https pages.
  if (hasPreview) console.log(`  Browser preview  http://${LOOPBACK_HOST}:${ports.preview}`);
  console.log(`  Inbox            http://${publicHost}:${ports.control}`);
  console.log(`  Public pages     http://${publicHost}:${ports.functions}`);
  const { clientId, clientSecret } = LOCAL_CLIENT;
  const issuer = `http://${publicHost}:${ports.identityProvider}`;
  console.log(`  Single sign-on   ${issuer} (client ${clientId}, secret ${clientSecret})`);
  if (hasPreview) console.log(`  On a phone       ${phoneHint}\n`);
}
