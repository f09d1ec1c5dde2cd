import { ApiError } from '@lanyard/domain/api/callable';

import { mapWriteError } from '../storage/mapWriteError';
import { StorageFullError } from '../storage/StorageFullError';

/** Keeps an abort and a full disk distinct; any other failed transfer is worth a retry. */
export function mapTransferError(error: unknown, target: string): unknown {
  if (error instanceof Error && error.name === 'AbortError') return error;
  const writeError = mapWriteError(error, target);
  if (writeError instanceof StorageFullError) return writeError;
  // The original message is dropped because it can contain the signed URL.
  return new ApiError('network', `Transfer of "${target}" failed`);
}
