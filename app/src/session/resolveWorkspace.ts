import type { Membership } from '@lanyard/domain/entities/membership';
import type { Workspace, WorkspaceChoice } from './SessionContext';

export function isManager(membership: Membership): boolean {
  return membership.status === 'active' && membership.role !== 'worker';
}

/** Honours `choice` while the person's memberships allow it. */
export function resolveWorkspace(memberships: Membership[], choice: WorkspaceChoice | undefined): Workspace {
  if (choice?.type === 'worker') return choice;

  const managedMemberships = memberships.filter(isManager);
  const chosenMembership = managedMemberships.find((membership) => membership.orgId === choice?.orgId);
  if (chosenMembership)
    return { type: 'admin', membership: chosenMembership, initialTab: choice?.initialTab };
  if (managedMemberships[0]) return { type: 'admin', membership: managedMemberships[0] };
  return memberships.length > 0 ? { type: 'worker' } : { type: 'welcome' };
}
