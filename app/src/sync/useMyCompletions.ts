import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type Completion, completionSchema } from '@lanyard/domain/entities/completion';

import { type QueryResult, withData } from '../data/queryResult';
import { useDocuments } from '../data/useDocuments';
import { useSession } from '../session/SessionContext';
import { useSync } from './SyncContext';

/**
 * Returns the user's verified and revoked completions at every employer, newest first, saved for offline
 * use. Unsent ones are `useOutbox().pendingCompletions`; each moves here in the same render that it leaves there.
 */
export function useMyCompletions(): QueryResult<Completion[]> {
  const { userId, workspace } = useSession();
  const acknowledged = useStore(useSync().outbox.store, (state) => state.acknowledgedCompletions);
  const result = useDocuments(
    { collection: 'completions', where: [['userId', '==', userId]] },
    completionSchema,
    // No admin screen shows the user's own records.
    { isLive: workspace.type !== 'admin' },
  );
  const listed = result.data;

  const completions = useMemo(() => {
    if (!listed) return undefined;
    const unlisted = acknowledged.filter(({ id }) => !listed.some((completion) => completion.id === id));
    return [...listed, ...unlisted].sort((first, second) =>
      second.receivedAt.localeCompare(first.receivedAt),
    );
  }, [listed, acknowledged]);
  return withData(result, completions);
}
