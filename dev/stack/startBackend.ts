import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { execa } from 'execa';

import { startControlServer } from '../servers/control/startControlServer';
import { startLocalServers } from '../servers/startLocalServers';
import { createHttpCaller } from './callFunction';
import { LOOPBACK_HOST } from './constants';
import type { Ports } from './derivePorts';
import { startEmulators } from './emulators';
import { getEmulatorEnvironment, type Environment } from './environment';
import { getLocalSettings } from './localSettings';
import { DEV_DIRECTORY } from './paths';
import type { Shutdown } from './shutdown';
import { loadSigningKey } from './signingKey';
import { signUp } from './signUp';
import { isResponding, waitUntil } from './waitUntil';

interface BackendOptions {
  ports: Ports;
  bindHost: string;
  /** The host in links and signed URLs. */
  publicHost: string;
  dataDirectory: string;
  shutdown: Shutdown;
  /** Keeps the emulators' data between runs, and restarts the functions when their source changes. */
  isDevStack: boolean;
  settingOverrides?: Environment;
}

/** Starts the emulators, the local servers and the function host, and adds each to `shutdown`. */
export async function startBackend(options: BackendOptions) {
  const { ports, bindHost: host, publicHost, dataDirectory, shutdown, isDevStack } = options;
  const loginsPath = path.join(dataDirectory, 'logins.json');
  await mkdir(dataDirectory, { recursive: true });

  const exportDirectory = isDevStack ? path.join(dataDirectory, 'emulators') : undefined;
  shutdown.add(await startEmulators({ ports, host, exportDirectory }));

  const servers = await startLocalServers({
    host,
    publicHost,
    ports,
    objectDirectory: path.join(dataDirectory, 'objects'),
  });
  shutdown.add(servers);
  shutdown.add(
    await startControlServer({
      host,
      port: ports.control,
      servers,
      listTestLogins: async () =>
        existsSync(loginsPath) ? JSON.parse(await readFile(loginsPath, 'utf8')) : [],
      createAccount: () => signUp(createHttpCaller(ports), servers.inbox, `new-${Date.now()}@example.com`),
    }),
  );

  const localSettings = getLocalSettings({
    servers,
    signingKey: loadSigningKey(path.join(dataDirectory, 'signingKey.json')),
    publicOrigin: `http://${publicHost}:${ports.functions}`,
  });
  // The landing pages open the browser preview, or Expo Go when the stack is on the network.
  const appLinkPrefix =
    publicHost === LOOPBACK_HOST
      ? `http://${publicHost}:${ports.preview}/`
      : `exp://${publicHost}:${ports.preview}/--/`;
  const environment = {
    ...localSettings,
    APP_LINK_PREFIX: appLinkPrefix,
    ...options.settingOverrides,
    ...getEmulatorEnvironment(ports),
  };
  const runTsx = execa({ cwd: DEV_DIRECTORY, preferLocal: true, env: environment });

  const watchArguments = isDevStack ? ['watch', '--clear-screen=false'] : [];
  shutdown.addProcess(
    runTsx('tsx', [...watchArguments, 'functionHost/main.ts'], {
      // firebase-functions writes a debug line to stdout for every call.
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { FUNCTIONS_HOST: host, FUNCTIONS_PORT: String(ports.functions) },
    }),
  );
  await waitUntil(() => isResponding(`http://${LOOPBACK_HOST}:${ports.functions}`), {
    description: 'the functions',
  });

  return {
    /** The functions' settings and secrets, and the emulators' addresses. */
    environment,
    /** Seeds once: the seed script writes `loginsPath` as its last step. */
    async seedDemoData() {
      if (existsSync(loginsPath)) return;
      console.log('Creating the demo data…');
      const { failed } = await runTsx('tsx', ['demo/main.ts', loginsPath], {
        stdio: 'inherit',
        reject: false,
      });
      if (failed) console.error('The demo data is incomplete. Start again with "npm run dev -- --reset".');
    },
  };
}
