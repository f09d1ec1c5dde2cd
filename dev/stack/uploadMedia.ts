import { createMediaUpload, finaliseMediaUpload } from '@lanyard/domain/api/media';

import type { CallAs } from './callFunction';

/** Uploads `file` to `key` as the app does: a signed URL, a PUT, then the server's check. */
export async function uploadMedia(callAs: CallAs, userId: string, key: string, file: Blob) {
  const { uploadUrl } = await callAs(userId, createMediaUpload, {
    key,
    mime: file.type,
    sizeBytes: file.size,
  });
  if (uploadUrl) await fetch(uploadUrl, { method: 'PUT', body: file });
  return callAs(userId, finaliseMediaUpload, { key });
}
