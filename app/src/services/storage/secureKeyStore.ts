import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from './KeyStore';

// The outbox may still be sending after the screen locks, and the key must stay out of backups.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureKeyStore: KeyStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
