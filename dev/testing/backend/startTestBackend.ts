import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext } from '@lanyard/functions/src/core/context';
import { findByName } from '@lanyard/functions/src/createCloudFunctions';
import { createHandlers, type Handlers } from '@lanyard/functions/src/createHandlers';
import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createInProcessCaller } from '../../functionHost/createInProcessCaller';
import { createLocalDependencies } from '../../functionHost/createLocalDependencies';
import { startHttpServer } from '../../servers/localServer';
import { startLocalServers } from '../../servers/startLocalServers';
import { clearFirestore } from '../../stack/clearFirestore';
import { LOOPBACK_HOST } from '../../stack/constants';
import type { Ports } from '../../stack/derivePorts';
import { getEmulatorEnvironment } from '../../stack/environment';
import { getLocalSettings } from '../../stack/localSettings';
import { generateSigningKey } from '../../stack/signingKey';
import { createFixtures, createUniqueId } from './fixtures';
import { createTestClock } from './testClock';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** Runs the handlers in this process, with a project id and local servers of their own, on running emulators. */
export async function startTestBackend(emulatorPorts: Ports) {
  Object.assign(process.env, getEmulatorEnvironment(emulatorPorts));
  const projectId = createUniqueId('demo');
  const app = initializeApp({ projectId }, projectId);
  const clock = createTestClock();

  let handlers: Handlers;
  const objectDirectory = await mkdtemp(path.join(tmpdir(), 'lanyard-objects-'));
  const servers = await startLocalServers({ host: LOOPBACK_HOST, objectDirectory });
  const webServer = await startHttpServer({ host: LOOPBACK_HOST, port: 0 }, (request, response) => {
    handlers.webApp(request, response);
  });

  const environment = getLocalSettings({
    servers,
    signingKey: generateSigningKey(),
    publicOrigin: webServer.url,
  });
  const dependencies = createLocalDependencies(app, environment, clock.getNow);
  handlers = createHandlers(dependencies);
  const context = { ...createContext(dependencies, 'test', []), getSecret: dependencies.getSecret };

  return {
    projectId,
    /** The deployment settings and secrets. */
    environment,
    callAs: createInProcessCaller(() => handlers),
    runSchedule: (name: string) => findByName(handlers.schedules, name).run(),
    /** The origin of the public pages. */
    origin: webServer.url,
    firestore: dependencies.firestore,
    collections: context.collections,
    /** A handler's context with every secret, for calling a server module directly. */
    context,
    fixtures: createFixtures(() => dependencies.firestore),
    clock,
    servers,
    inbox: servers.inbox,
    setFault: servers.setFault,
    clearFirestore: () => clearFirestore(projectId),
    /** Rebuilds the handlers with other settings or secrets. Without `overrides`, restores the local ones. */
    setSettings(overrides: Record<string, string> = {}) {
      handlers = createHandlers(createLocalDependencies(app, { ...environment, ...overrides }, clock.getNow));
    },
    async stop() {
      await Promise.all([webServer.stop(), servers.stop(), clearFirestore(projectId)]);
      await Promise.all([deleteApp(app), rm(objectDirectory, { recursive: true, force: true })]);
    },
  };
}
