import type { Ports } from '../stack/derivePorts';
import { startFakeAiServer } from './ai/startFakeAiServer';
import type { Faults, ServerName } from './control/controlClient';
import type { FaultMode } from './faultMode';
import { startIdentityProvider } from './identityProvider/startIdentityProvider';
import { startMailServer } from './mail/startMailServer';
import { startObjectStore } from './objectStore/startObjectStore';

interface LocalServerOptions {
  host: string;
  publicHost?: string;
  /** Without it, each server takes a free port. */
  ports?: Ports;
  objectDirectory: string;
}

export type LocalServers = Awaited<ReturnType<typeof startLocalServers>>;

/** Starts a local server for each protocol that the functions speak. */
export async function startLocalServers({ host, publicHost, ports, objectDirectory }: LocalServerOptions) {
  const getListenOptions = (serverName: ServerName) => ({ host, publicHost, port: ports?.[serverName] ?? 0 });
  const servers = {
    mail: await startMailServer(getListenOptions('mail')),
    objectStore: await startObjectStore({ ...getListenOptions('objectStore'), directory: objectDirectory }),
    ai: await startFakeAiServer(getListenOptions('ai')),
    identityProvider: await startIdentityProvider(getListenOptions('identityProvider')),
  };
  const serverNames = Object.keys(servers) as (keyof typeof servers)[];
  const faults: Faults = {};

  async function setFault(serverName: keyof typeof servers, mode: FaultMode) {
    faults[serverName] = mode;
    await servers[serverName].setFault(mode);
  }

  return {
    ...servers,
    serverNames,
    inbox: servers.mail.inbox,
    getFaults: () => faults,
    setFault,
    clearFaults: () => Promise.all(serverNames.map((serverName) => setFault(serverName, 'none'))),
    stop: () => Promise.all(serverNames.map((serverName) => servers[serverName].stop())),
  };
}
