import type { TransferOptions } from '@lanyard/app/src/services/files/Files';
import { ApiError } from '@lanyard/domain/api/callable';

interface TransferRequest extends TransferOptions {
  /** Makes the request a PUT. */
  body?: Blob;
  headers?: Record<string, string>;
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. Resolves with the response body. */
export function transferBlob(url: string, options: TransferRequest = {}): Promise<Blob> {
  const { body, headers = {}, onProgress, signal } = options;
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    const rejectTransfer = () =>
      reject(new ApiError('network', `Transfer failed with HTTP status ${request.status}`));

    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded, total, lengthComputable }) =>
      onProgress?.({ transferredBytes: loaded, totalBytes: lengthComputable ? total : null });
    request.onload = () => (request.status < 300 ? resolve(request.response) : rejectTransfer());
    request.onerror = rejectTransfer;
    request.onabort = () => reject(new DOMException('The transfer was aborted', 'AbortError'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
