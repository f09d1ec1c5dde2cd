import type { Network } from '@lanyard/app/src/services/network/Network';
import { ApiError } from '@lanyard/domain/api/callable';

/** Throws the error that a real request fails with when `network` is disconnected. */
export function requireConnection(network: Network): void {
  if (!network.getState().isConnected) throw new ApiError('network', 'The device is offline');
}
