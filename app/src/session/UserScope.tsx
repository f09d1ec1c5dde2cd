import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { createQueryClient } from '../data/createQueryClient';
import { useServices } from '../services/ServicesContext';
import { createUserStorage, type JsonStorage } from '../storage/jsonStorage';

const UserScopeContext = createContext<{ userId: string; storage: JsonStorage } | null>(null);

/** Gives one user their own storage and query cache. Mount it with `key={userId}`. */
export function UserScope({ userId, children }: { userId: string; children: ReactNode }) {
  const services = useServices();
  const [scope] = useState(() => ({ userId, storage: createUserStorage(services.storage, userId) }));
  const [queryClient] = useState(() => createQueryClient(scope.storage));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <UserScopeContext value={scope}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UserScopeContext>
  );
}

function useUserScope() {
  const scope = useContext(UserScopeContext);
  if (!scope) throw new Error('useUserScope was called outside a UserScope');
  return scope;
}

export function useUserId(): string {
  return useUserScope().userId;
}

export function useUserStorage(): JsonStorage {
  return useUserScope().storage;
}
