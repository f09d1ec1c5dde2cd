export interface NetworkState {
  /** True when the device has a network interface; the server may still be unreachable. */
  isConnected: boolean;
  /** True on an unmetered connection: Wi-Fi or Ethernet. */
  isWifi: boolean;
}

export interface Network {
  /** Returns the same object until the state changes, as `useSyncExternalStore` requires. */
  getState(): NetworkState;
  /** Calls `listener` on every change. Returns the function that unsubscribes. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}
