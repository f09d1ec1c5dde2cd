import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FUNCTIONS_REGION } from '@lanyard/domain/api/callable';
import type { SecretName } from '@lanyard/functions/src/core/settings';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { afterAll } from 'vitest';

import { buildFunctions } from '../build/buildFunctions';
import { startLocalServers } from '../servers/startLocalServers';
import { createHttpCaller } from '../stack/callFunction';
import { LOOPBACK_HOST, PROJECT_ID } from '../stack/constants';
import { startEmulators } from '../stack/emulators';
import { getEmulatorEnvironment } from '../stack/environment';
import { getLocalSettings } from '../stack/localSettings';
import { ROOT_DIRECTORY } from '../stack/paths';
import { getPorts } from '../stack/ports';
import { generateSigningKey } from '../stack/signingKey';
import { createFixtures } from '../testing/backend/fixtures';

const SECRET_NAMES: string[] = [
  'SMTP_URL',
  'OBJECT_STORE_SECRET_ACCESS_KEY',
  'AI_API_KEY',
  'SIGNING_PRIVATE_KEY',
] satisfies SecretName[];

/** Inside functions/, so that the bundle resolves that workspace's dependencies. */
const functionsDirectory = path.join(ROOT_DIRECTORY, 'functions/.data/smoke');

function writeEnvironmentFile(fileName: string, entries: [string, string][]) {
  const lines = entries.map(([name, value]) => `${name}='${value}'\n`);
  return writeFile(path.join(functionsDirectory, fileName), lines.join(''));
}

/** Builds the deployable bundle and runs it on the real Functions emulator. */
export async function useFunctionsEmulator() {
  const ports = getPorts('smoke');
  const webUrl = `http://${LOOPBACK_HOST}:${ports.functionsEmulator}/${PROJECT_ID}/${FUNCTIONS_REGION}/web`;

  await buildFunctions(functionsDirectory);
  const servers = await startLocalServers({
    host: LOOPBACK_HOST,
    objectDirectory: path.join(functionsDirectory, 'objects'),
  });
  const settings = Object.entries(
    getLocalSettings({ servers, signingKey: generateSigningKey(), publicOrigin: webUrl }),
  );
  await writeEnvironmentFile(
    '.env.local',
    settings.filter(([name]) => !SECRET_NAMES.includes(name)),
  );
  await writeEnvironmentFile(
    '.secret.local',
    settings.filter(([name]) => SECRET_NAMES.includes(name)),
  );

  const emulators = await startEmulators({ ports, functionsDirectory });
  afterAll(() => Promise.all([emulators.stop(), servers.stop()]));

  Object.assign(process.env, getEmulatorEnvironment(ports));
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }));
  return {
    ports,
    webUrl,
    inbox: servers.inbox,
    fixtures: createFixtures(() => firestore),
    callAs: createHttpCaller({ auth: ports.auth, functions: ports.functionsEmulator }),
  };
}
