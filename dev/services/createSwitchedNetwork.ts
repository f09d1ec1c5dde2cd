import { createNetworkStore } from '@lanyard/app/src/services/network/createNetworkStore';
import type { Network } from '@lanyard/app/src/services/network/Network';

import type { DevSwitches } from './devSwitches';

/** Reports the state of `network` as overridden by the dev panel's switches. */
export function createSwitchedNetwork(network: Network, switches: DevSwitches): Network {
  function getSwitchedState() {
    const { isOffline, isOnMobileData } = switches.getState();
    const isConnected = network.getState().isConnected && !isOffline;
    return { isConnected, isWifi: isConnected && network.getState().isWifi && !isOnMobileData };
  }

  const store = createNetworkStore(getSwitchedState());
  network.subscribe(() => store.setState(getSwitchedState()));
  switches.subscribe(() => store.setState(getSwitchedState()));
  return store;
}
