import { createStore } from 'zustand/vanilla';

import { ApiError, hasErrorCode, isTemporaryError } from '@lanyard/domain/api/callable';
import {
  type AttemptSubmission,
  type CompletionSubmission,
  submitAttempt,
  submitCompletion,
} from '@lanyard/domain/api/records';
import { DAY_MS } from '@lanyard/domain/dates';
import type { Completion } from '@lanyard/domain/entities/completion';

import type { ApiClient } from '../../services/api/ApiClient';
import type { Network } from '../../services/network/Network';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { Backoff } from '../Backoff';
import { createSerialRunner } from '../createSerialRunner';
import { StoredCollection } from '../StoredCollection';
import {
  type Acknowledgement,
  acknowledgementSchema,
  createItemKey,
  getSequenceNumber,
  isCompletionItem,
  MAX_BLOCKING_SERVER_ERROR_COUNT,
  type ModuleLabel,
  type OutboxItem,
  type StoredItem,
  storedItemSchema,
} from './outboxItem';

const ACKNOWLEDGEMENT_LIFETIME_MS = 30 * DAY_MS;

/** These say nothing about the item, so they never let a later item overtake it. */
const CONNECTION_ERROR_CODES = ['network', 'timeout', 'unauthenticated', 'rate-limited'];

export interface OutboxState {
  /** Oldest first. */
  items: OutboxItem[];
  /** Entries that this release cannot read. They stay in storage. */
  unreadableCount: number;
  acknowledgedCompletions: Completion[];
  sendingKey: string | null;
}

export interface OutboxDependencies {
  userId: string;
  storage: KeyValueStorage;
  keyPrefix: string;
  api: ApiClient;
  network: Pick<Network, 'getState'>;
  getNow: () => Date;
}

type Submission =
  { kind: 'attempt'; request: AttemptSubmission } | { kind: 'completion'; request: CompletionSubmission };

/** One user's queue of attempts and completions. An item leaves only on the server's acknowledgement. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({
    items: [],
    unreadableCount: 0,
    acknowledgedCompletions: [],
    sendingKey: null,
  }));
  private readonly items: StoredCollection<StoredItem>;
  private readonly acknowledgements: StoredCollection<Acknowledgement>;
  private readonly backoff = new Backoff(() => void this.run());
  private readonly run = createSerialRunner(() => this.sendItems());
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  private lastSequenceNumber = 0;
  private isStarted = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    const { storage, keyPrefix } = dependencies;
    this.items = new StoredCollection(storage, `${keyPrefix}outbox/`, storedItemSchema);
    this.acknowledgements = new StoredCollection(
      storage,
      `${keyPrefix}acknowledgements/`,
      acknowledgementSchema,
    );
  }

  /** Must resolve before any other method is called. */
  async load(): Promise<void> {
    const [entries, acknowledgedCompletions] = await Promise.all([
      this.items.readEntries(),
      this.loadAcknowledgements(),
    ]);
    const items = entries.flatMap(({ id, value }) => (value ? [{ ...value, key: id }] : []));
    this.lastSequenceNumber = Math.max(0, ...entries.map(({ id }) => getSequenceNumber(id)));
    this.store.setState({ items, unreadableCount: entries.length - items.length, acknowledgedCompletions });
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

  /** Resolves once the attempt is on the device. A repeat changes nothing. */
  addAttempt(moduleVersion: ModuleLabel, request: AttemptSubmission): Promise<void> {
    return this.serialise(async () => {
      const isQueued = this.store.getState().items.some((item) => item.request.id === request.id);
      if (!isQueued) await this.enqueue(moduleVersion, { kind: 'attempt', request });
    });
  }

  /** Resolves, once it is on the device, with the id of the attempt's one completion. */
  addCompletion(moduleVersion: ModuleLabel, request: CompletionSubmission): Promise<string> {
    return this.serialise(async () => {
      const existingId = this.findCompletionId(request.attempt.id);
      if (existingId) return existingId;
      await this.enqueue(moduleVersion, { kind: 'completion', request });
      return request.id;
    });
  }

  findCompletionId(attemptId: string): string | undefined {
    const { items, acknowledgedCompletions } = this.store.getState();
    return (
      items.filter(isCompletionItem).find((item) => item.request.attempt.id === attemptId)?.request.id ??
      acknowledgedCompletions.find((completion) => completion.attemptId === attemptId)?.id
    );
  }

  private serialise<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastEnqueue.then(task, task);
    this.lastEnqueue = result;
    return result;
  }

  private async enqueue(moduleVersion: ModuleLabel, submission: Submission): Promise<void> {
    // Parsing proves that the item can be read back, and drops the version's content.
    const item = storedItemSchema.parse({
      schemaVersion: 1,
      ...submission,
      moduleVersion,
      queuedAt: this.dependencies.getNow().toISOString(),
      serverErrorCount: 0,
      errorCode: null,
      isRefused: false,
    });
    this.lastSequenceNumber += 1;
    const key = createItemKey(this.lastSequenceNumber, item.request.id);
    await this.items.write(key, item);
    this.store.setState(({ items }) => ({ items: [...items, { ...item, key }] }));
    void this.send();
  }

  private async sendItems(): Promise<void> {
    let hasTemporaryFailure = false;
    for (const item of this.store.getState().items) {
      if (!this.isStarted || !this.dependencies.network.getState().isConnected) break;
      if (item.isRefused) continue;
      const failedItem = await this.sendItem(item);
      if (!failedItem || failedItem.isRefused) continue;
      hasTemporaryFailure = true;
      if (failedItem.serverErrorCount < MAX_BLOCKING_SERVER_ERROR_COUNT) break;
    }
    this.store.setState({ sendingKey: null });
    if (hasTemporaryFailure && this.isStarted) this.backoff.schedule();
  }

  /** Resolves with the updated item when the send failed. */
  private async sendItem(item: OutboxItem): Promise<OutboxItem | null> {
    const { api, userId } = this.dependencies;
    this.store.setState({ sendingKey: item.key });
    try {
      if (item.kind === 'attempt') {
        await api.call(submitAttempt, item.request, { expectedUserId: userId });
        await this.removeItem(item, null);
      } else {
        const { completion } = await api.call(submitCompletion, item.request, { expectedUserId: userId });
        await this.removeItem(item, completion);
      }
      return null;
    } catch (error) {
      return this.recordFailure(item, error);
    }
  }

  private async removeItem(item: OutboxItem, completion: Completion | null): Promise<void> {
    if (completion) {
      const acknowledgedAt = this.dependencies.getNow().toISOString();
      // The server has the record, so a full phone must not hold up the queue.
      await this.acknowledgements
        .write(completion.id, { schemaVersion: 1, acknowledgedAt, completion })
        .catch(() => undefined);
    }
    await this.items.remove(item.key);
    this.store.setState(({ items, acknowledgedCompletions }) => ({
      items: items.filter(({ key }) => key !== item.key),
      acknowledgedCompletions: completion
        ? [...acknowledgedCompletions.filter(({ id }) => id !== completion.id), completion]
        : acknowledgedCompletions,
    }));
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
      const { key, ...storedItem } = failedItem;
      // A failed write leaves the previous entry, which holds the same request.
      await this.items.write(key, storedItem).catch(() => undefined);
    }
    this.store.setState(({ items }) => ({
      items: items.map((other) => (other.key === item.key ? failedItem : other)),
    }));
    return failedItem;
  }

  private async loadAcknowledgements(): Promise<Completion[]> {
    const expiryTime = this.dependencies.getNow().getTime() - ACKNOWLEDGEMENT_LIFETIME_MS;
    const completions: Completion[] = [];
    for (const { id, value } of await this.acknowledgements.readEntries()) {
      if (value && Date.parse(value.acknowledgedAt) > expiryTime) completions.push(value.completion);
      else await this.acknowledgements.remove(id);
    }
    return completions;
  }
}
