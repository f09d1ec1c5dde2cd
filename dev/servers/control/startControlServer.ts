import { fileURLToPath } from 'node:url';
import express from 'express';
import { z } from 'zod';

import { FAULT_MODES } from '../faultMode';
import { startHttpServer, type ListenOptions, type LocalServer } from '../localServer';
import type { LocalServers } from '../startLocalServers';
import type { TestLogin } from './controlClient';

const INBOX_PAGE_PATH = fileURLToPath(new URL('inbox.html', import.meta.url));
const faultRequestSchema = z.object({ mode: z.enum(FAULT_MODES) });

interface ControlServerOptions extends ListenOptions {
  servers: LocalServers;
  listTestLogins(): Promise<TestLogin[]>;
  createAccount(): Promise<{ userId: string }>;
}

/** Serves the inbox page, and the JSON API that `createControlClient` calls. */
export function startControlServer(options: ControlServerOptions): Promise<LocalServer> {
  const { servers } = options;
  const app = express();
  app.use(express.json(), (_request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Allow-Headers': '*',
    });
    next();
  });

  app.get('/', (_request, response) => response.sendFile(INBOX_PAGE_PATH, { dotfiles: 'allow' }));
  app.get('/api/messages', (request, response) => {
    response.json(servers.inbox.listMessages(String(request.query.to ?? '')));
  });
  app.get('/api/logins', async (_request, response) => response.json(await options.listTestLogins()));
  app.post('/api/accounts', async (_request, response) => response.json(await options.createAccount()));
  app.get('/api/faults', (_request, response) => response.json(servers.getFaults()));
  app.put('/api/faults/:serverName', async (request, response) => {
    const serverName = z.enum(servers.serverNames).parse(request.params.serverName);
    await servers.setFault(serverName, faultRequestSchema.parse(request.body).mode);
    response.json(servers.getFaults());
  });
  app.delete('/api/faults', async (_request, response) => {
    await servers.clearFaults();
    response.json(servers.getFaults());
  });

  return startHttpServer(options, app);
}
