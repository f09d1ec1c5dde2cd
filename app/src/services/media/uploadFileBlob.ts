import { File } from 'expo-file-system';

import { ApiError } from '@lanyard/domain/api/callable';

import { mapTransferError } from '../files/mapTransferError';
import type { UploadBlob } from './UploadBlob';

/** Streams from disk, so `blob` must come from `files.openBlob` or from a picker. */
export const uploadFileBlob: UploadBlob = async (url, blob, { headers, onProgress, signal }) => {
  if (!(blob instanceof File)) throw new TypeError('blob is not an expo-file-system File');

  const { status } = await blob
    .upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // A background session waits for a connection without limit instead of reporting a failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.({ transferredBytes: bytesSent, totalBytes }),
    })
    .catch((error: unknown) => {
      throw mapTransferError(error, 'upload');
    });
  if (status < 200 || status >= 300) {
    throw new ApiError('network', `Upload returned HTTP status ${status}`);
  }
};
