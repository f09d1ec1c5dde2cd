import { createStore } from 'zustand/vanilla';

import type { AttemptSubmission, CompletionSubmission, RecordSubmission } from '@lanyard/domain/api/records';
import { DAY_MS } from '@lanyard/domain/dates';
import type { Completion } from '@lanyard/domain/entities/completion';

import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { StoredCollection } from '../StoredCollection';
import {
  type Acknowledgement,
  acknowledgementSchema,
  createItemKey,
  findAttemptItem,
  getSequenceNumber,
  isCompletionItem,
  type ModuleLabel,
  type OutboxItem,
  type StoredItem,
  storedItemSchema,
} from './outboxItem';

const ACKNOWLEDGEMENT_LIFETIME_MS = 30 * DAY_MS;

export interface OutboxState {
  /** Oldest first. */
  items: OutboxItem[];
  /** Entries that this release cannot read. They stay in storage. */
  unreadableCount: number;
  acknowledgedCompletions: Completion[];
  /** The keys of the items in the request that is under way. */
  sendingKeys: string[];
}

export interface OutboxQueueDependencies {
  storage: KeyValueStorage;
  keyPrefix: string;
  getNow: () => Date;
}

function mergeCompletions(completions: Completion[], newCompletions: Completion[]): Completion[] {
  if (newCompletions.length === 0) return completions;
  const entries = [...completions, ...newCompletions].map(
    (completion) => [completion.id, completion] as const,
  );
  return [...new Map(entries).values()];
}

/** The outbox's items and the server's acknowledgements, in state and on the device. It sends nothing. */
export class OutboxQueue {
  readonly store = createStore<OutboxState>(() => ({
    items: [],
    unreadableCount: 0,
    acknowledgedCompletions: [],
    sendingKeys: [],
  }));
  private readonly items: StoredCollection<StoredItem>;
  private readonly acknowledgements: StoredCollection<Acknowledgement>;
  private lastEnqueue: Promise<unknown> = Promise.resolve();
  private lastSequenceNumber = 0;

  constructor(private readonly dependencies: OutboxQueueDependencies) {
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

  /** Removes `sentItems` in one state update, with the `completions` that the server returned for them. */
  async acknowledge(sentItems: OutboxItem[], completions: Completion[]): Promise<void> {
    const acknowledgedAt = this.dependencies.getNow().toISOString();
    // The server has the records, so a full phone must not hold up the queue.
    await Promise.allSettled(
      completions.map((completion) =>
        this.acknowledgements.write(completion.id, { schemaVersion: 1, acknowledgedAt, completion }),
      ),
    );
    await this.removeItems(sentItems, completions);
  }

  /** Discards a refused item, and its attempt if that is refused too. Any other item stays. */
  async removeRefusedItem(key: string): Promise<void> {
    const { items } = this.store.getState();
    const item = items.find((other) => other.key === key);
    if (!item?.isRefused) return;
    const attemptItem = findAttemptItem(items, item);
    await this.removeItems(attemptItem?.isRefused ? [attemptItem, item] : [item], []);
  }

  /** Changes the item in state only. */
  replaceItem(item: OutboxItem): void {
    this.store.setState(({ items }) => ({
      items: items.map((other) => (other.key === item.key ? item : other)),
    }));
  }

  writeItem({ key, ...storedItem }: OutboxItem): Promise<void> {
    return this.items.write(key, storedItem);
  }

  private serialise<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastEnqueue.then(task, task);
    this.lastEnqueue = result;
    return result;
  }

  private async enqueue(moduleVersion: ModuleLabel, submission: RecordSubmission): Promise<void> {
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
  }

  private async removeItems(removedItems: OutboxItem[], completions: Completion[]): Promise<void> {
    const keys = removedItems.map(({ key }) => key);
    await Promise.all(keys.map((key) => this.items.remove(key)));
    this.store.setState(({ items, acknowledgedCompletions }) => ({
      items: items.filter(({ key }) => !keys.includes(key)),
      acknowledgedCompletions: mergeCompletions(acknowledgedCompletions, completions),
    }));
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
