import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AESEncryptionKey } from 'expo-crypto';

import type { KeyStore } from './KeyStore';
import type { KeyValueStorage } from './KeyValueStorage';
import { mapWriteError } from './mapWriteError';
import { decryptValue, encryptValue, loadOrCreateEncryptionKey } from './valueEncryption';

/**
 * Android writes a row of any size but cannot read back one over 2 MiB. This length holds 1.5 MB
 * of UTF-8, which is more than the largest Firestore document.
 */
const MAX_STORED_LENGTH = 2_000_000;

export function createEncryptedStorage(keyStore: KeyStore): KeyValueStorage {
  let encryptionKey: AESEncryptionKey | undefined;
  let previousOperation: Promise<unknown> = Promise.resolve();

  /** Encryption time varies with size, so without a queue an older write could finish last. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  }

  async function getEncryptionKey() {
    encryptionKey ??= await loadOrCreateEncryptionKey(keyStore);
    return encryptionKey;
  }

  async function readItems(keys: readonly string[]) {
    if (keys.length === 0) return [];
    const currentKey = await getEncryptionKey();
    const storedValues = new Map(await AsyncStorage.multiGet(keys));
    return Promise.all(
      keys.map((key) => {
        const storedValue = storedValues.get(key);
        return storedValue ? decryptValue(storedValue, key, currentKey) : null;
      }),
    );
  }

  async function writeItem(key: string, value: string) {
    const storedValue = await encryptValue(value, key, await getEncryptionKey());
    if (storedValue.length > MAX_STORED_LENGTH) {
      throw new RangeError(
        `Encrypted length ${storedValue.length} of key "${key}" exceeds ${MAX_STORED_LENGTH}`,
      );
    }
    try {
      await AsyncStorage.setItem(key, storedValue);
    } catch (error) {
      throw mapWriteError(error, key);
    }
  }

  return {
    getItem: (key) => enqueueOperation(async () => (await readItems([key]))[0] ?? null),
    getItems: (keys) => enqueueOperation(() => readItems(keys)),
    setItem: (key, value) => enqueueOperation(() => writeItem(key, value)),
    removeItem: (key) => enqueueOperation(() => AsyncStorage.removeItem(key)),
    listKeys: (prefix) =>
      enqueueOperation(async () => {
        const keys = await AsyncStorage.getAllKeys();
        return keys.filter((key) => key.startsWith(prefix)).sort();
      }),
  };
}
