import { EventEmitter, once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server, Socket } from 'node:net';

import type { FaultMode } from './faultMode';

export interface ListenOptions {
  host: string;
  /** The host in `url`, when clients cannot reach `host`, such as 0.0.0.0. */
  publicHost?: string;
  /** 0 selects a free port. */
  port: number;
}

export interface LocalServer {
  url: string;
  port: number;
  setFault(mode: FaultMode): Promise<void>;
  stop(): Promise<void>;
}

/** Holds a server's fault mode. A stalled request continues when the mode changes. */
export function createFaultSwitch() {
  const events = new EventEmitter().setMaxListeners(0);
  let currentMode: FaultMode = 'none';
  return {
    setMode(mode: FaultMode) {
      currentMode = mode;
      events.emit('change');
    },
    async waitUntilNotStalled(): Promise<FaultMode> {
      while (currentMode === 'stall') await once(events, 'change');
      return currentMode;
    },
  };
}

export type FaultSwitch = ReturnType<typeof createFaultSwitch>;

/** Binds `server`. After the `down` fault it binds the same port again. */
export async function listenLocally(
  server: Server,
  { host, publicHost = host, port, protocol }: ListenOptions & { protocol: string },
  faultSwitch: FaultSwitch,
): Promise<LocalServer> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  await once(server.listen(port, host), 'listening');
  const boundPort = (server.address() as AddressInfo).port;

  async function stop() {
    if (!server.listening) return;
    const closed = once(server.close(), 'close');
    sockets.forEach((socket) => socket.destroy());
    await closed;
  }

  async function setFault(mode: FaultMode) {
    faultSwitch.setMode(mode);
    if (mode === 'down') await stop();
    else if (!server.listening) await once(server.listen(boundPort, host), 'listening');
  }

  return { url: `${protocol}://${publicHost}:${boundPort}`, port: boundPort, setFault, stop };
}

/** Serves `listener` over HTTP. The `fail` fault answers 503. */
export function startHttpServer(options: ListenOptions, listener: RequestListener): Promise<LocalServer> {
  const faultSwitch = createFaultSwitch();
  const server = createServer(async (request, response) => {
    if ((await faultSwitch.waitUntilNotStalled()) === 'none') {
      listener(request, response);
      return;
    }
    response.writeHead(503, { 'Access-Control-Allow-Origin': '*' }).end('Fault injection is enabled.');
  });
  return listenLocally(server, { ...options, protocol: 'http' }, faultSwitch);
}
