import { membershipSchema } from '@lanyard/domain/entities/membership';
import { userSchema } from '@lanyard/domain/entities/user';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { combineResults } from '../data/queryResult';
import { useDocument, useDocuments } from '../data/useDocuments';
import { useClearDevice } from '../features/profile/useClearDevice';
import { useStoredValue } from '../storage/useStoredValue';
import { resolveWorkspace } from './resolveWorkspace';
import { SessionContext, type WorkspaceChoice } from './SessionContext';
import { SessionPendingScreen } from './SessionPendingScreen';
import { useUserId, useUserStorage } from './UserScope';

/** Drops `initialTab`, which applies to one switch only. */
const storedChoiceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('worker') }),
  z.object({ type: z.literal('admin'), orgId: z.string() }),
]);

/** Renders `children` once the profile and memberships are known, from the device or the server. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const userId = useUserId();
  const clearDevice = useClearDevice();
  const profileResult = useDocument('users', userId, userSchema);
  const membershipsResult = useDocuments(
    { collection: 'memberships', where: [['userId', '==', userId]] },
    membershipSchema,
    { isLive: true },
  );
  const {
    isLoaded,
    value: storedChoice,
    setValue: storeChoice,
  } = useStoredValue(useUserStorage(), 'workspace', storedChoiceSchema);
  const [latestChoice, setLatestChoice] = useState<WorkspaceChoice>();
  const choice = latestChoice ?? storedChoice;
  const profile = profileResult.data;
  const memberships = membershipsResult.data;

  // The account was deleted, here or on another phone.
  useEffect(() => {
    if (profile === null) void clearDevice();
  }, [profile, clearDevice]);

  const selectWorkspace = useCallback(
    (nextChoice: WorkspaceChoice) => {
      setLatestChoice(nextChoice);
      storeChoice(storedChoiceSchema.parse(nextChoice));
    },
    [storeChoice],
  );

  const session = useMemo(() => {
    if (!profile || !memberships || !isLoaded) return null;
    return {
      userId,
      profile,
      memberships,
      workspace: resolveWorkspace(memberships, choice),
      selectWorkspace,
    };
  }, [userId, profile, memberships, isLoaded, choice, selectWorkspace]);

  if (!session) return <SessionPendingScreen result={combineResults({ profileResult, membershipsResult })} />;
  return <SessionContext value={session}>{children}</SessionContext>;
}
