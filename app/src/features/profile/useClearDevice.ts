import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useUserId, useUserStorage } from '../../session/UserScope';
import { getMediaDirectory } from '../../sync/downloads/mediaPaths';

/** Signs out and erases the user's storage and downloads. Other users of the phone keep theirs. */
export function useClearDevice(): () => Promise<void> {
  const { auth, files } = useServices();
  const queryClient = useQueryClient();
  const storage = useUserStorage();
  const userId = useUserId();

  return useCallback(async () => {
    await auth.signOut();
    // A query that finished later would save its result again.
    await queryClient.cancelQueries();
    await Promise.all([storage.removeAll(''), files.delete(getMediaDirectory(userId))]);
  }, [auth, files, queryClient, storage, userId]);
}
