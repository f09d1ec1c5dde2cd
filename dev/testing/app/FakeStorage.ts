import type { KeyValueStorage } from '@lanyard/app/src/services/storage/KeyValueStorage';
import { StorageFullError } from '@lanyard/app/src/services/storage/StorageFullError';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** A write that takes the values' total length past this rejects with `StorageFullError`. */
  capacity = Infinity;

  getItem = async (key: string) => this.items.get(key) ?? null;

  getItems = async (keys: readonly string[]) => keys.map((key) => this.items.get(key) ?? null);

  setItem = async (key: string, value: string) => {
    const otherValues = [...this.items].filter(([itemKey]) => itemKey !== key);
    const usedLength = otherValues.reduce((total, [, itemValue]) => total + itemValue.length, 0);
    if (usedLength + value.length > this.capacity) throw new StorageFullError(key);
    this.items.set(key, value);
  };

  removeItem = async (key: string) => void this.items.delete(key);

  listKeys = async (prefix: string) => [...this.items.keys()].filter((key) => key.startsWith(prefix)).sort();
}
