import { afterEach, beforeEach, expect, it } from 'vitest';

import { LOOPBACK_HOST } from '../stack/constants';
import { startHttpServer, type LocalServer } from './localServer';

let server: LocalServer;

beforeEach(async () => {
  server = await startHttpServer({ host: LOOPBACK_HOST, port: 0 }, (_request, response) =>
    response.end('ok'),
  );
});
afterEach(() => server.stop());

it('answers 503 while failing', async () => {
  await server.setFault('fail');

  expect((await fetch(server.url)).status).toBe(503);
});

it('withholds the response while stalled', async () => {
  await server.setFault('stall');

  await expect(fetch(server.url, { signal: AbortSignal.timeout(200) })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it('refuses connections while down', async () => {
  await server.setFault('down');

  await expect(fetch(server.url)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

it('listens on the same port after being down', async () => {
  await server.setFault('down');
  await server.setFault('none');

  expect(await (await fetch(server.url)).text()).toBe('ok');
});
