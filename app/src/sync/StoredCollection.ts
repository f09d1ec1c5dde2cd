import type { z } from 'zod';

import type { KeyValueStorage } from '../services/storage/KeyValueStorage';

/** Schema-checked JSON values under one key prefix, with one storage entry for each id. */
export class StoredCollection<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  /** Resolves with the ids in sorted order. */
  async listIds(): Promise<string[]> {
    const keys = await this.storage.listKeys(this.keyPrefix);
    return keys.map((key) => key.slice(this.keyPrefix.length));
  }

  /** Resolves with null when the entry is absent or unreadable. */
  async read(id: string): Promise<Value | null> {
    return this.parse(await this.storage.getItem(this.keyPrefix + id));
  }

  /** Resolves with the entries in id order. An unreadable entry has the value null. */
  async readEntries(): Promise<{ id: string; value: Value | null }[]> {
    const ids = await this.listIds();
    const texts = await this.storage.getItems(ids.map((id) => this.keyPrefix + id));
    return ids.map((id, index) => ({ id, value: this.parse(texts[index] ?? null) }));
  }

  /** Resolves with the readable values by id. */
  async readAll(): Promise<Record<string, Value>> {
    const entries = await this.readEntries();
    return Object.fromEntries(entries.flatMap(({ id, value }) => (value === null ? [] : [[id, value]])));
  }

  write(id: string, value: Value): Promise<void> {
    return this.storage.setItem(this.keyPrefix + id, JSON.stringify(value));
  }

  remove(id: string): Promise<void> {
    return this.storage.removeItem(this.keyPrefix + id);
  }

  private parse(text: string | null): Value | null {
    if (text === null) return null;
    try {
      return this.schema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  }
}
