import { ApiError, hasErrorCode, isTemporaryError } from '@lanyard/domain/api/callable';
import {
  type AttemptSubmission,
  type CompletionSubmission,
  type RecordSubmission,
  submitAttempt,
  submitCompletion,
  submitRecords,
} from '@lanyard/domain/api/records';
import type { Completion } from '@lanyard/domain/entities/completion';
import { LIMITS } from '@lanyard/domain/limits';

import type { ApiClient } from '../../services/api/ApiClient';
import type { Network } from '../../services/network/Network';
import { Backoff } from '../Backoff';
import { createSerialRunner } from '../createSerialRunner';
import type { ModuleLabel, OutboxItem } from './outboxItem';
import { OutboxQueue, type OutboxQueueDependencies } from './OutboxQueue';

/** An item with this many server errors is still retried, but no longer blocks later items. */
const MAX_BLOCKING_SERVER_ERROR_COUNT = 5;

/** These say nothing about the item, so they never let a later item overtake it. */
const CONNECTION_ERROR_CODES = ['network', 'timeout', 'unauthenticated', 'rate-limited'];

interface OutboxDependencies extends OutboxQueueDependencies {
  userId: string;
  api: ApiClient;
  network: Pick<Network, 'getState'>;
}

/** Returns the leading items that have never failed. One that has is sent alone, so its next failure is its own. */
function selectBatch(items: OutboxItem[]): OutboxItem[] {
  const candidates = items.slice(0, LIMITS.batchRecordCount);
  const failedIndex = candidates.findIndex((item) => item.errorCode !== null);
  return failedIndex === -1 ? candidates : candidates.slice(0, failedIndex);
}

/** Sends one user's attempts and completions, oldest first, with one request under way at a time. */
export class Outbox {
  readonly queue: OutboxQueue;
  private readonly backoff = new Backoff(() => void this.run());
  private readonly run = createSerialRunner(() => this.sendItems());
  private isStarted = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.queue = new OutboxQueue(dependencies);
  }

  get store() {
    return this.queue.store;
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.backoff.reset();
  }

  /** Sends now, without waiting for the backoff. Resolves when nothing more can be sent. */
  send(): Promise<void> {
    this.backoff.reset();
    return this.run();
  }

  /** Like `send`, and includes the refused items. */
  retry(): Promise<void> {
    this.store.setState(({ items }) => ({ items: items.map((item) => ({ ...item, isRefused: false })) }));
    return this.send();
  }

  /** Queues the attempt and starts sending. Resolves once it is on the device. */
  async addAttempt(moduleVersion: ModuleLabel, request: AttemptSubmission): Promise<void> {
    await this.queue.addAttempt(moduleVersion, request);
    void this.send();
  }

  /** Like `addAttempt`, and resolves with the id of the attempt's one completion. */
  async addCompletion(moduleVersion: ModuleLabel, request: CompletionSubmission): Promise<string> {
    const completionId = await this.queue.addCompletion(moduleVersion, request);
    void this.send();
    return completionId;
  }

  private async sendItems(): Promise<void> {
    const unsentItems = this.store.getState().items.filter((item) => !item.isRefused);
    let hasBatchFailed = false;
    let hasTemporaryFailure = false;

    while (unsentItems.length > 0 && this.isStarted && this.dependencies.network.getState().isConnected) {
      const batch = hasBatchFailed ? [] : selectBatch(unsentItems);
      if (batch.length > 1) {
        if (await this.sendBatch(batch)) unsentItems.splice(0, batch.length);
        else hasBatchFailed = true;
        continue;
      }
      const failedItem = await this.sendItem(unsentItems.shift()!);
      if (!failedItem || failedItem.isRefused) continue;
      hasTemporaryFailure = true;
      if (failedItem.serverErrorCount < MAX_BLOCKING_SERVER_ERROR_COUNT) break;
    }
    if (this.store.getState().sendingKeys.length > 0) this.store.setState({ sendingKeys: [] });
    if (hasTemporaryFailure && this.isStarted) this.backoff.schedule();
  }

  /**
   * Resolves with false when the send failed. The error is recorded on no item: sending them one at a time
   * then finds the item that caused it, and a smaller request can pass a weak signal.
   */
  private async sendBatch(items: OutboxItem[]): Promise<boolean> {
    const { api, userId } = this.dependencies;
    const records = items.map(({ kind, request }) => ({ kind, request }) as RecordSubmission);
    this.store.setState({ sendingKeys: items.map(({ key }) => key) });
    try {
      const { completions } = await api.call(submitRecords, { records }, { expectedUserId: userId });
      await this.queue.acknowledge(items, completions);
      return true;
    } catch {
      return false;
    }
  }

  /** Resolves with the updated item when the send failed. */
  private async sendItem(item: OutboxItem): Promise<OutboxItem | null> {
    this.store.setState({ sendingKeys: [item.key] });
    try {
      await this.queue.acknowledge([item], await this.submitItem(item));
      return null;
    } catch (error) {
      return this.recordFailure(item, error);
    }
  }

  private async submitItem(item: OutboxItem): Promise<Completion[]> {
    const { api, userId } = this.dependencies;
    if (item.kind === 'attempt') {
      await api.call(submitAttempt, item.request, { expectedUserId: userId });
      return [];
    }
    const { completion } = await api.call(submitCompletion, item.request, { expectedUserId: userId });
    return [completion];
  }

  private async recordFailure(item: OutboxItem, error: unknown): Promise<OutboxItem> {
    const isRefused = !isTemporaryError(error);
    const isServerError = !isRefused && !hasErrorCode(error, ...CONNECTION_ERROR_CODES);
    const failedItem: OutboxItem = {
      ...item,
      isRefused,
      errorCode: error instanceof ApiError ? error.code : 'internal',
      serverErrorCount: item.serverErrorCount + (isServerError ? 1 : 0),
    };
    // Once stopped, the user's next session owns the entry and may already have removed it.
    if (this.isStarted && (isRefused || isServerError)) {
      // A failed write leaves the previous entry, which holds the same request.
      await this.queue.writeItem(failedItem).catch(() => undefined);
    }
    this.queue.replaceItem(failedItem);
    return failedItem;
  }
}
