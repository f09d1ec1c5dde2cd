import type { KeyStore } from '@lanyard/app/src/services/storage/KeyStore';

export const fakeKeyStore: KeyStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
