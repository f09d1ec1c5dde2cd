import { startHttpServer, type LocalServer } from '../../servers/localServer';
import { LOOPBACK_HOST } from '../../stack/constants';

/** Starts an object store that closes the connection in the middle of every download. */
export function startTruncatingStore(): Promise<LocalServer> {
  return startHttpServer({ host: LOOPBACK_HOST, port: 0 }, ({ method, socket }, response) => {
    if (method === 'GET')
      response.writeHead(200, { 'content-length': 100 }).write('part', () => socket.end());
    else response.writeHead(204).end();
  });
}
