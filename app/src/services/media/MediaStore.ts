import type { TransferOptions } from '../files/Files';

/** Keys are `<orgId>/<mediaId>`. Each method rejects with an `ApiError`. */
export interface MediaStore {
  put(key: string, bytes: Blob, mime: string, options?: TransferOptions): Promise<void>;
  /** Resolves with a short-lived URL, which media components and `files.download` accept. */
  getUrl(key: string): Promise<string>;
  delete(key: string): Promise<void>;
}
