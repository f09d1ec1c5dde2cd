import type { DraftContent } from '@lanyard/domain/entities/moduleDraft';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../../services/ServicesContext';
import { useUserId, useUserStorage } from '../../../session/UserScope';
import type { JsonStorage } from '../../../storage/jsonStorage';
import { DraftSession } from './DraftSession';

/** A user's storage object lasts as long as their sign-in, and so do their sessions. */
const sessionsByStorage = new WeakMap<JsonStorage, Map<string, DraftSession>>();

/** Returns a function that gives every screen the same session for a module. */
export function useDraftSessionGetter(): (moduleId: string) => DraftSession {
  const { api, database } = useServices();
  const userId = useUserId();
  const storage = useUserStorage();

  return useCallback(
    (moduleId) => {
      const sessions = sessionsByStorage.get(storage) ?? new Map<string, DraftSession>();
      const session =
        sessions.get(moduleId) ?? new DraftSession(moduleId, { api, database, userId, storage });
      sessionsByStorage.set(storage, sessions.set(moduleId, session));
      return session;
    },
    [api, database, userId, storage],
  );
}

/** Loads the draft on mount, and saves it on unmount. */
export function useDraftSession(moduleId: string): DraftSession {
  const session = useDraftSessionGetter()(moduleId);

  useEffect(() => {
    void session.sync();
    return () => {
      if (session.store.getState().hasUnsentEdits) void session.storeOnDevice().then(() => session.sync());
    };
  }, [session]);

  return session;
}

/** Renders again only when the selected value, or one of its members, changes. The draft must be loaded. */
export function useDraftContent<T>(session: DraftSession, select: (content: DraftContent) => T): T {
  return useStore(
    session.store,
    useShallow(() => select(session.getDraft().content)),
  );
}
