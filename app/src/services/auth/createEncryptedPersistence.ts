import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { StorageFullError } from '../storage/StorageFullError';

declare module 'firebase/auth' {
  /** Exported by the package's React Native build, but absent from its type declarations. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps Firebase's session in `storage`, because it is too large for the keychain. */
export function createEncryptedPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch (error) {
        // The SDK rewrites the session on every start and signs the user out if that write fails.
        if (!(error instanceof StorageFullError)) throw error;
      }
    },
  });
}
