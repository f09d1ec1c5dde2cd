import type { Membership } from '@lanyard/domain/entities/membership';
import type { User } from '@lanyard/domain/entities/user';
import { createContext, useContext } from 'react';
import type { AdminTabName, WorkerTabName } from '../navigation/types';

/** `welcome` is for a person who has no membership and has not yet chosen what to do. */
export type Workspace =
  | { type: 'welcome' }
  | { type: 'worker'; initialTab?: WorkerTabName }
  | { type: 'admin'; membership: Membership; initialTab?: AdminTabName };

export type WorkspaceChoice =
  | { type: 'worker'; initialTab?: WorkerTabName }
  | { type: 'admin'; orgId: string; initialTab?: AdminTabName };

export interface Session {
  userId: string;
  profile: User;
  /** Every membership of the user, removed ones too. */
  memberships: Membership[];
  workspace: Workspace;
  /** Switches between the worker's tabs and one organisation's admin tabs, and resets navigation. */
  selectWorkspace(choice: WorkspaceChoice): void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside a SessionProvider');
  return session;
}

/** Returns the organisation whose admin tabs are open. */
export function useManagedOrganisation() {
  const { workspace } = useSession();
  if (workspace.type !== 'admin') {
    throw new Error(`useManagedOrganisation was called in workspace type "${workspace.type}"`);
  }
  const { membership } = workspace;
  return { orgId: membership.orgId, membership, isAdmin: membership.role === 'admin' };
}
