import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { SessionPendingScreen } from '../session/SessionPendingScreen';
import { useUserId } from '../session/UserScope';
import { createSync } from './createSync';
import { SyncContext } from './SyncContext';
import { MyTrainingProvider } from './training/MyTrainingProvider';
import { useLocalFirstQuery } from './useLocalFirstQuery';

/** Runs the signed-in user's outbox and downloads. Mount it inside the session, once for each user. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const userId = useUserId();
  const [sync] = useState(() => createSync(userId, services));
  const loading = useLocalFirstQuery(['sync'], () => sync.load().then(() => true));
  const isLoaded = loading.status === 'success';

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

  if (!isLoaded) return <SessionPendingScreen result={loading} />;
  return (
    <SyncContext value={sync}>
      <MyTrainingProvider>{children}</MyTrainingProvider>
    </SyncContext>
  );
}
