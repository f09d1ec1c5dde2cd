import { StorageFullError } from './StorageFullError';

/** Neither library has an error code for a full disk, so this matches the SQLite, POSIX and Cocoa texts. */
const NO_SPACE_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;

/** Returns a `StorageFullError` when `error` reports a full disk, and otherwise `error` itself. */
export function mapWriteError(error: unknown, target: string): unknown {
  const isFull = error instanceof Error && NO_SPACE_PATTERN.test(error.message);
  return isFull ? new StorageFullError(target, { cause: error }) : error;
}
