import { createContext, useContext } from 'react';

import type { Sync } from './createSync';

export const SyncContext = createContext<Sync | null>(null);

export function useSync(): Sync {
  const sync = useContext(SyncContext);
  if (!sync) throw new Error('useSync was called outside a SyncProvider');
  return sync;
}
