import { createStore, del, get, keys, set } from 'idb-keyval';

import { StorageFullError } from '@lanyard/app/src/services/storage/StorageFullError';

import type { FileBackend } from '../createFakeFiles';
import { convertToWav } from './convertToWav';
import { transferBlob } from './transferBlob';

/** Files survive a reload, and their blob URLs load with no connection. */
export function createIndexedDbBackend(): FileBackend {
  const store = createStore('lanyard-files', 'files');
  const blobUrls = new Map<string, string>();

  return {
    getBlob: (path) => get<Blob>(path, store),
    listPaths: () => keys<string>(store),

    async fetchBlob(url, options) {
      const blob = await transferBlob(url, options);
      // A phone records AAC. Chromium records WebM, which the server refuses.
      return blob.type.startsWith('audio/webm') ? convertToWav(blob) : blob;
    },

    async setBlob(path, blob) {
      try {
        await set(path, blob, store);
      } catch (error) {
        const isFull = error instanceof Error && error.name === 'QuotaExceededError';
        throw isFull ? new StorageFullError(path) : error;
      }
      blobUrls.delete(path);
    },

    async deleteBlob(path) {
      await del(path, store);
      blobUrls.delete(path);
    },

    async getUri(path) {
      const blob = await get<Blob>(path, store);
      // As on a phone, a missing file has a URI that fails to load.
      if (!blob) return URL.createObjectURL(new Blob());
      const blobUrl = blobUrls.get(path) ?? URL.createObjectURL(blob);
      blobUrls.set(path, blobUrl);
      return blobUrl;
    },

    async getFreeSpace() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
