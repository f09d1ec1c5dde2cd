import { hasErrorCode } from '@lanyard/domain/api/callable';
import type { Membership } from '@lanyard/domain/entities/membership';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import { useManagedOrganisation } from '../session/SessionContext';
import { OFFLINE_ERROR, type QueryResult } from './queryResult';
import { useIsOnline } from './useIsOnline';
import { startWorkforceListener, type WorkforceState } from './workforceListener';

type Workforce = QueryResult<Membership[]> & { isLive: boolean };

const WorkforceContext = createContext<Workforce | null>(null);

/** Holds the admin app's one listener on the memberships in scope. */
export function WorkforceProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { orgId, isAdmin, membership } = useManagedOrganisation();
  // A string, because the array is replaced when the saved session gives way to the server's.
  const joinedSiteIds = membership.supervisedSiteIds.join();
  const isOnline = useIsOnline();
  const hasScope = isAdmin || joinedSiteIds !== '';
  const [state, setState] = useState<WorkforceState>({ members: undefined, isLive: false, error: null });
  const listenerRef = useRef<ReturnType<typeof startWorkforceListener>>(null);

  useEffect(() => {
    if (!hasScope) return;
    const scope = { orgId, siteIds: isAdmin ? null : joinedSiteIds.split(',') };
    const listener = startWorkforceListener(services, scope, (change) =>
      setState((current) => ({ ...current, ...change })),
    );
    listenerRef.current = listener;
    return listener.stop;
  }, [services, orgId, isAdmin, joinedSiteIds, hasScope]);

  useEffect(() => {
    if (isOnline) listenerRef.current?.restartIfFailed();
  }, [isOnline]);

  // A refusal means that the person's role has changed, so the session is read again.
  const queryClient = useQueryClient();
  const isRefused = hasErrorCode(state.error, 'permission-denied');
  useEffect(() => {
    if (isRefused) void queryClient.invalidateQueries();
  }, [isRefused, queryClient]);

  const workforce = useMemo((): Workforce => {
    const refetch = async () => listenerRef.current?.poll();
    const error = isOnline ? state.error : OFFLINE_ERROR;
    const isLive = isOnline && (state.isLive || !hasScope);
    const data = hasScope ? state.members : [];
    if (data) return { status: 'success', data, error, isLive, refetch };
    return { status: error ? 'error' : 'loading', data, error, isLive, refetch };
  }, [state.members, state.isLive, state.error, isOnline, hasScope]);

  return <WorkforceContext value={workforce}>{children}</WorkforceContext>;
}

/** Returns every membership in scope, removed ones too. An unchanged membership keeps its identity. */
export function useWorkforce(): Workforce {
  const workforce = useContext(WorkforceContext);
  if (!workforce) throw new Error('useWorkforce was called outside a WorkforceProvider');
  return workforce;
}
