import { useEffect } from 'react';
import { useIsOnline } from '../../../data/useIsOnline';
import { useUserStorage } from '../../../session/UserScope';
import { listUnsentModuleIds } from './draftStorage';
import { useDraftSessionGetter } from './useDraftSession';

const RETRY_INTERVAL_MS = 30_000;

/** Sends drafts that only this phone has: at start, on reconnection and at intervals. */
export function useDraftSync(): void {
  const storage = useUserStorage();
  const getSession = useDraftSessionGetter();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function syncUnsentDrafts() {
      for (const moduleId of await listUnsentModuleIds(storage)) await getSession(moduleId).sync();
    }
    void syncUnsentDrafts();
    const timer = isOnline ? setInterval(() => void syncUnsentDrafts(), RETRY_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [storage, getSession, isOnline]);
}
