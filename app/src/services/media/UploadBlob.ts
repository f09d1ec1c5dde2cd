import type { TransferOptions } from '../files/Files';

export interface UploadOptions extends TransferOptions {
  headers: Record<string, string>;
}

/**
 * Sends `blob` as the body of an HTTP PUT. Rejects with the `ApiError` code `network` unless the
 * status is 2xx, or with an error named `AbortError` once `signal` aborts.
 */
export type UploadBlob = (url: string, blob: Blob, options: UploadOptions) => Promise<void>;
