import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';
import { CACHE_PREFIX } from '../storage/jsonStorage';
import { useUserStorage } from './UserScope';

/** Signing out removes the saved copies of server data. Unsent work stays for the user's next sign-in. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useServices();
  const storage = useUserStorage();

  return useCallback(async () => {
    await auth.signOut();
    await storage.removeAll(CACHE_PREFIX);
  }, [auth, storage]);
}
