import { createNetworkStore } from '@lanyard/app/src/services/network/createNetworkStore';
import type { Network } from '@lanyard/app/src/services/network/Network';

/** A desktop browser does not report its connection type, so any connection counts as Wi-Fi. */
export function createBrowserNetwork(): Network {
  const getBrowserState = () => ({ isConnected: navigator.onLine, isWifi: navigator.onLine });
  const store = createNetworkStore(getBrowserState());
  window.addEventListener('online', () => store.setState(getBrowserState()));
  window.addEventListener('offline', () => store.setState(getBrowserState()));
  return store;
}
