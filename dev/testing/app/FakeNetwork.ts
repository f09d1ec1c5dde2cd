import { createNetworkStore } from '@lanyard/app/src/services/network/createNetworkStore';
import type { Network } from '@lanyard/app/src/services/network/Network';

/** Starts on Wi-Fi. The fake API client, database and files fail while it is disconnected. */
export class FakeNetwork implements Network {
  private readonly store = createNetworkStore({ isConnected: true, isWifi: true });

  getState = this.store.getState;
  subscribe = this.store.subscribe;

  connect({ isWifi = true } = {}) {
    this.store.setState({ isConnected: true, isWifi });
  }

  disconnect() {
    this.store.setState({ isConnected: false, isWifi: false });
  }
}
