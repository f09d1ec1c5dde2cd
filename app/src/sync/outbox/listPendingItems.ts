import type { OutboxState } from './OutboxQueue';
import { findAttemptItem, isCompletionItem, type OutboxItem } from './outboxItem';

export type PendingItem = OutboxItem & { isSending: boolean };

/** To the worker, a signed module and its passed quiz are one item. The attempt is sent first, so its failure is the item's. */
export function listPendingItems({ items, sendingKeys }: OutboxState): PendingItem[] {
  const signedAttemptIds = items.filter(isCompletionItem).map((item) => item.request.attempt.id);
  return items
    .filter((item) => !signedAttemptIds.includes(item.request.id))
    .map((item) => {
      const attemptItem = findAttemptItem(items, item);
      return {
        ...item,
        errorCode: item.errorCode ?? attemptItem?.errorCode ?? null,
        isSending: sendingKeys.some((key) => key === item.key || key === attemptItem?.key),
      };
    });
}
