import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSync } from '../../sync/SyncContext';
import { useMyCompletions } from '../../sync/useMyCompletions';
import { RECORD_CHECKS_QUERY_KEY, useRecordChecks, useShares } from './passportQueries';

/** Keeps the Passport's saved copy fresh, so that it opens offline even if its tab was never visited. */
export function usePreloadPassport(): void {
  const queryClient = useQueryClient();
  const completions = useMyCompletions().data ?? [];
  const checksById = useRecordChecks(completions.length > 0).data;
  useShares();

  const uncheckedCount = checksById ? completions.filter(({ id }) => !(id in checksById)).length : 0;
  // Each check reads the whole Passport, so one follows the outbox's last item.
  const isSending = useStore(useSync().outbox.store, (state) => state.sendingKeys.length > 0);
  useEffect(() => {
    if (uncheckedCount > 0 && !isSending)
      void queryClient.invalidateQueries({ queryKey: RECORD_CHECKS_QUERY_KEY });
  }, [uncheckedCount, isSending, queryClient]);
}
