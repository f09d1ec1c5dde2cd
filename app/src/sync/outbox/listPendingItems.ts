import type { OutboxState } from './Outbox';
import { isCompletionItem, type OutboxItem } from './outboxItem';

export type PendingItem = OutboxItem & { isSending: boolean };

/** To the worker, a signed module and its passed quiz are one item. The attempt is sent first, so its failure is the item's. */
export function listPendingItems({ items, sendingKey }: OutboxState): PendingItem[] {
  const signedAttemptIds = items.filter(isCompletionItem).map((item) => item.request.attempt.id);
  return items
    .filter((item) => !signedAttemptIds.includes(item.request.id))
    .map((item) => {
      const attemptItem = isCompletionItem(item)
        ? items.find(({ request }) => request.id === item.request.attempt.id)
        : undefined;
      return {
        ...item,
        errorCode: item.errorCode ?? attemptItem?.errorCode ?? null,
        isSending: item.key === sendingKey || attemptItem?.key === sendingKey,
      };
    });
}
