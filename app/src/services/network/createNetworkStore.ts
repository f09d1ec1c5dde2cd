import { createStore } from 'zustand/vanilla';

import type { Network, NetworkState } from './Network';

export interface NetworkStore extends Network {
  /** Notifies subscribers only when a value differs. */
  setState(state: NetworkState): void;
}

export function createNetworkStore(initialState: NetworkState): NetworkStore {
  const store = createStore(() => initialState);
  return {
    getState: store.getState,
    subscribe: (listener) => store.subscribe((state) => listener(state)),
    setState(state) {
      const { isConnected, isWifi } = store.getState();
      if (state.isConnected !== isConnected || state.isWifi !== isWifi) store.setState(state);
    },
  };
}
