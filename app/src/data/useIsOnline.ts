import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(
    (onChange) => network.subscribe(onChange),
    () => network.getState().isConnected,
  );
}
