import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEncryptedStorage } from './createEncryptedStorage';
import type { KeyStore } from './KeyStore';
import { StorageFullError } from './StorageFullError';

function createKeyStore(): KeyStore {
  const secrets = new Map<string, string>();
  return {
    getItem: async (key) => secrets.get(key) ?? null,
    setItem: async (key, value) => void secrets.set(key, value),
  };
}

beforeEach(() => AsyncStorage.clear());

it.each(['', 'Đội mũ bảo hộ', 'ارتدِ الخوذة', '戴安全帽 👷'])(
  'reads back "%s" after a restart',
  async (value) => {
    const keyStore = createKeyStore();
    await createEncryptedStorage(keyStore).setItem('step', value);

    expect(await createEncryptedStorage(keyStore).getItem('step')).toBe(value);
  },
);

it('stores no plaintext', async () => {
  await createEncryptedStorage(createKeyStore()).setItem('name', 'Minh Nguyen');

  const storedValue = await AsyncStorage.getItem('name');
  expect(atob(storedValue!.slice(2))).not.toContain('Minh');
});

it('keeps 1 MiB of three-byte characters below the Android row limit', async () => {
  await createEncryptedStorage(createKeyStore()).setItem('module', '安'.repeat(349_525));

  expect((await AsyncStorage.getItem('module'))?.length).toBe(1_398_142);
});

it('refuses a value that Android could not read back', async () => {
  const storage = createEncryptedStorage(createKeyStore());

  await expect(storage.setItem('module', 'a'.repeat(1_600_000))).rejects.toThrow(RangeError);
});

it('reads a value encrypted with another key as absent', async () => {
  await createEncryptedStorage(createKeyStore()).setItem('name', 'Minh');

  expect(await createEncryptedStorage(createKeyStore()).getItem('name')).toBeNull();
});

it('reads a value copied from another entry as absent', async () => {
  const storage = createEncryptedStorage(createKeyStore());
  await storage.setItem('first', 'Minh');
  await AsyncStorage.setItem('second', (await AsyncStorage.getItem('first'))!);

  expect(await storage.getItems(['first', 'second'])).toEqual(['Minh', null]);
});

it('applies concurrent operations in call order', async () => {
  const storage = createEncryptedStorage(createKeyStore());

  await Promise.all([storage.setItem('draft', 'text'), storage.removeItem('draft')]);

  expect(await storage.getItem('draft')).toBeNull();
});

it('keeps its key when the key store fails once', async () => {
  const keyStore = createKeyStore();
  await createEncryptedStorage(keyStore).setItem('name', 'Minh');
  jest.spyOn(keyStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  const storage = createEncryptedStorage(keyStore);

  await expect(storage.getItem('name')).rejects.toThrow('Keychain is locked');
  expect(await storage.getItem('name')).toBe('Minh');
});

it('reports a full database as StorageFullError', async () => {
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  const storage = createEncryptedStorage(createKeyStore());

  await expect(storage.setItem('name', 'Minh')).rejects.toThrow(StorageFullError);
});

it('lists the keys with a prefix in sorted order', async () => {
  const storage = createEncryptedStorage(createKeyStore());
  for (const key of ['outbox/2', 'cache/1', 'outbox/1']) await storage.setItem(key, '{}');

  expect(await storage.listKeys('outbox/')).toEqual(['outbox/1', 'outbox/2']);
});
