import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import { createNetworkStore } from './createNetworkStore';
import type { Network } from './Network';

export function createNetInfoNetwork(): Network {
  // Until the first event, requests are attempted and large downloads wait.
  const store = createNetworkStore({ isConnected: true, isWifi: false });

  // The default reachability probe contacts a third party. `configure` drops earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) => {
    store.setState({
      isConnected: isConnected !== false,
      isWifi: type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet,
    });
  });
  return store;
}
