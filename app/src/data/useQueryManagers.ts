import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';
import type { Network } from '../services/network/Network';

/** Tells TanStack Query when the phone reconnects or the app returns to the foreground. */
export function useQueryManagers(network: Network): void {
  useLayoutEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(network.getState().isConnected);
      return network.subscribe((state) => setOnline(state.isConnected));
    });
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [network]);
}
