import type { z } from 'zod';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';

const STORAGE_SCHEMA_VERSION = 1;

/** Entries under this prefix are copies of server data, and can be evicted. */
export const CACHE_PREFIX = 'cache/';

/** Stores JSON values under `prefix`, each with the version of its format. */
export function createJsonStorage(storage: KeyValueStorage, prefix: string) {
  return {
    /** Resolves with undefined when the entry is absent or does not match `schema`. */
    async read<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
      const text = await storage.getItem(prefix + key);
      if (text === null) return undefined;
      return schema.safeParse((JSON.parse(text) as { value: unknown }).value).data;
    },

    write(key: string, value: unknown): Promise<void> {
      return storage.setItem(prefix + key, JSON.stringify({ schemaVersion: STORAGE_SCHEMA_VERSION, value }));
    },

    remove(key: string): Promise<void> {
      return storage.removeItem(prefix + key);
    },

    async listKeys(keyPrefix: string): Promise<string[]> {
      const keys = await storage.listKeys(prefix + keyPrefix);
      return keys.map((key) => key.slice(prefix.length));
    },

    async removeAll(keyPrefix: string): Promise<void> {
      const keys = await storage.listKeys(prefix + keyPrefix);
      await Promise.all(keys.map((key) => storage.removeItem(key)));
    },
  };
}

export type JsonStorage = ReturnType<typeof createJsonStorage>;

export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function createUserStorage(storage: KeyValueStorage, userId: string): JsonStorage {
  return createJsonStorage(storage, getUserPrefix(userId));
}

/** For what belongs to the phone and not to a person, such as the language before sign-in. */
export function createDeviceStorage(storage: KeyValueStorage): JsonStorage {
  return createJsonStorage(storage, 'device/');
}
