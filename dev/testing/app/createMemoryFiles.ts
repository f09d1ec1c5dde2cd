import type { Files } from '@lanyard/app/src/services/files/Files';
import type { Network } from '@lanyard/app/src/services/network/Network';
import { StorageFullError } from '@lanyard/app/src/services/storage/StorageFullError';
import { ApiError } from '@lanyard/domain/api/callable';

import { createFakeFiles } from '../../services/createFakeFiles';
import { requireConnection } from '../../services/requireConnection';

const URI_PREFIX = 'file:///lanyard/';

export interface FakeFiles extends Files {
  /** Stored files by path. */
  blobs: Map<string, Blob>;
  /** What `download` and `copyFromUri` find at each URL, besides the stored files' own URIs. */
  sources: Map<string, Blob>;
  /** A larger write rejects with `StorageFullError`. */
  freeSpaceBytes: number;
}

export function createMemoryFiles(network: Network): FakeFiles {
  const blobs = new Map<string, Blob>();
  const sources = new Map<string, Blob>();

  const baseFiles = createFakeFiles({
    getBlob: async (path) => blobs.get(path),
    deleteBlob: async (path) => void blobs.delete(path),
    listPaths: async () => [...blobs.keys()],
    getUri: async (path) => URI_PREFIX + path,
    getFreeSpace: async () => files.freeSpaceBytes,

    async setBlob(path, blob) {
      if (blob.size > files.freeSpaceBytes) throw new StorageFullError(path);
      blobs.set(path, blob);
    },

    async fetchBlob(url, { onProgress, signal } = {}) {
      if (signal?.aborted) throw Object.assign(new Error('Aborted'), { name: 'AbortError' });
      const blob = sources.get(url) ?? blobs.get(url.replace(URI_PREFIX, ''));
      if (!blob) throw new ApiError('network', `No source at url "${url}"`);
      onProgress?.({ transferredBytes: blob.size, totalBytes: blob.size });
      return blob;
    },
  });

  const files: FakeFiles = {
    ...baseFiles,
    blobs,
    sources,
    freeSpaceBytes: 10_000_000_000,
    async download(...parameters) {
      requireConnection(network);
      return baseFiles.download(...parameters);
    },
  };
  return files;
}
