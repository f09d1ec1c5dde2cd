import { createSignedUrlMediaStore } from '@lanyard/app/src/services/media/createSignedUrlMediaStore';
import type { MediaStore } from '@lanyard/app/src/services/media/MediaStore';
import { ApiError } from '@lanyard/domain/api/callable';
import type { TestBackend } from '../backend/startTestBackend';

/** The production `MediaStore` of one user, with Node's `fetch` in place of the native upload task. */
export function createHandlerMediaStore(backend: Pick<TestBackend, 'callAs'>, userId: string): MediaStore {
  return createSignedUrlMediaStore({
    api: { call: (callable, request) => backend.callAs(userId, callable, request) },
    async upload(url, blob, { headers, onProgress }) {
      const response = await fetch(url, { method: 'PUT', body: blob, headers });
      if (!response.ok) throw new ApiError('network', `upload returned HTTP status ${response.status}`);
      onProgress?.({ transferredBytes: blob.size, totalBytes: blob.size });
    },
  });
}

export function toBlob(bytes: Uint8Array): Blob {
  return new Blob([new Uint8Array(bytes)]);
}
