import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { useServices } from '../services/ServicesContext';
import { useUserId } from '../session/UserScope';
import { createSync } from './createSync';
import { SyncContext } from './SyncContext';
import { MyTrainingProvider } from './training/MyTrainingProvider';

/** Runs the signed-in user's outbox and downloads. Mount it inside the session, once for each user. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const userId = useUserId();
  const [sync] = useState(() => createSync(userId, services));
  const loading = useQuery({
    queryKey: ['sync', userId],
    queryFn: () => sync.load().then(() => true),
    staleTime: 'static',
    gcTime: 0,
    networkMode: 'always',
  });
  const isLoaded = loading.isSuccess;

  useEffect(() => {
    if (!isLoaded) return;
    const stop = sync.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sync.resume();
    });
    return () => {
      subscription.remove();
      stop();
    };
  }, [sync, isLoaded]);

  if (loading.isError) {
    return (
      <Screen>
        <ErrorState onRetry={() => void loading.refetch()} />
      </Screen>
    );
  }
  if (!isLoaded) return null;
  return (
    <SyncContext value={sync}>
      <MyTrainingProvider>{children}</MyTrainingProvider>
    </SyncContext>
  );
}
