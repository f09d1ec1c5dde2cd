import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DevSwitchState {
  /** Makes the network state, callables, database reads and transfers behave as with no signal. */
  isOffline: boolean;
  isOnMobileData: boolean;
}

export type DevSwitches = StoreApi<DevSwitchState>;

export function createDevSwitches(initialState: Partial<DevSwitchState> = {}): DevSwitches {
  return createStore(() => ({ isOffline: false, isOnMobileData: false, ...initialState }));
}
