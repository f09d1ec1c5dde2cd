import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { StorageFullError } from '../services/storage/StorageFullError';

/** Returns a storage that calls `evictCaches` and writes once more when there is no space left. */
export function withEviction(storage: KeyValueStorage, evictCaches: () => Promise<void>): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    getItems: (keys) => storage.getItems(keys),
    listKeys: (prefix) => storage.listKeys(prefix),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch (error) {
        if (!(error instanceof StorageFullError)) throw error;
        await evictCaches();
        await storage.setItem(key, value);
      }
    },
  };
}
