import { useStore } from 'zustand';

import type { AttemptSubmission, CompletionSubmission } from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';

import { isCompletionItem, type ModuleLabel } from './outbox/outboxItem';
import { listPendingItems } from './outbox/listPendingItems';
import { useSync } from './SyncContext';

/** `addAttempt` and `addCompletion` resolve once the record is on the device, and reject with `StorageFullError`. */
export function useOutbox() {
  const { outbox, progress } = useSync();
  const state = useStore(outbox.store);
  const pendingCompletions = state.items.filter(isCompletionItem);
  const items = listPendingItems(state);

  return {
    items,
    pendingCompletions,
    pendingCount: items.length + state.unreadableCount,
    unreadableCount: state.unreadableCount,
    retry: () => outbox.retry(),
    removeRefusedItem: (key: string) => outbox.queue.removeRefusedItem(key),
    addAttempt: (version: ModuleLabel, request: AttemptSubmission) => outbox.addAttempt(version, request),
    /** Also clears the version's progress. Resolves with the id of the attempt's one completion. */
    async addCompletion(version: ModuleLabel, request: CompletionSubmission): Promise<string> {
      const completionId = await outbox.addCompletion(version, request);
      // The next start removes the entry if this fails.
      progress.remove(version.id).catch(() => undefined);
      return completionId;
    },
  };
}

export type CompletionSyncState =
  | { status: 'pending' }
  | { status: 'refused'; errorCode: string | null }
  | { status: 'verified'; completion: Completion };

/** Follows a completion that `addCompletion` queued. */
export function useCompletionSyncState(completionId: string): CompletionSyncState {
  const { items, acknowledgedCompletions } = useStore(useSync().outbox.store);
  const completion = acknowledgedCompletions.find(({ id }) => id === completionId);
  if (completion) return { status: 'verified', completion };
  const item = items.find(({ request }) => request.id === completionId);
  return item?.isRefused ? { status: 'refused', errorCode: item.errorCode } : { status: 'pending' };
}
