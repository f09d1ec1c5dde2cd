/** Encrypted device storage. Operations take effect in the order in which they are called. */
export interface KeyValueStorage {
  /** Resolves with null when `key` is absent or its value cannot be decrypted. */
  getItem(key: string): Promise<string | null>;
  /** Resolves with one value for each of `keys`, in the same order. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  /** Rejects when the write fails: with `StorageFullError` when there is no space left. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Resolves with the keys that start with `prefix`, sorted. */
  listKeys(prefix: string): Promise<string[]>;
}
