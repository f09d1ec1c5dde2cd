import { ApiError } from '@lanyard/domain/api/callable';
import { AwsClient } from 'aws4fetch';
import type { Context } from './context';

const RESPONSE_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 120_000;

interface SignedUrlOptions {
  method: 'GET' | 'PUT';
  expiresInSeconds: number;
  /** Signed query parameters, such as `response-content-disposition`. */
  query?: Record<string, string>;
}

/** Rejects with `unavailable` when `operation` fails, or is aborted through `controller` after `timeoutMs`. */
function awaitStore<T>(
  operation: Promise<T>,
  controller: AbortController,
  timeoutMs: number,
  requestLabel: string,
): Promise<T> {
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  return operation
    .catch(() => {
      throw new ApiError('unavailable', `object store did not answer ${requestLabel}`);
    })
    .finally(() => clearTimeout(timer));
}

/** Returns the response with a body that fails as `unavailable` when it stalls or is cut off. */
function guardBody(response: Response, controller: AbortController, requestLabel: string): Response {
  const reader = response.body?.getReader();
  if (!reader) return response;
  const body = new ReadableStream<Uint8Array>({
    async pull(stream) {
      const { done, value } = await awaitStore(reader.read(), controller, RESPONSE_TIMEOUT_MS, requestLabel);
      if (done) stream.close();
      else stream.enqueue(value);
    },
    cancel: (reason) => reader.cancel(reason),
  });
  return new Response(body, { status: response.status, headers: response.headers });
}

/** Returns a client for the deployment's S3-protocol bucket. Needs the secret `OBJECT_STORE_SECRET_ACCESS_KEY`. */
export function getObjectStore(context: Context) {
  const { bucketUrl, region, accessKeyId } = context.settings.objectStore;
  const secretAccessKey = context.getSecret('OBJECT_STORE_SECRET_ACCESS_KEY');
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 0 });

  /** Resolves with a successful or a 404 response. */
  async function sendRequest(method: string, path: string, init: RequestInit = {}): Promise<Response> {
    const requestLabel = `${method} "${path}"`;
    const controller = new AbortController();
    const response = await awaitStore(
      client.fetch(`${bucketUrl}/${path}`, { ...init, method, signal: controller.signal }),
      controller,
      init.body ? TRANSFER_TIMEOUT_MS : RESPONSE_TIMEOUT_MS,
      requestLabel,
    );

    const isMissing = response.status === 404 && method !== 'PUT';
    if (response.ok || isMissing) return guardBody(response, controller, requestLabel);
    throw new ApiError('unavailable', `object store answered ${requestLabel} with status ${response.status}`);
  }

  return {
    sendRequest,

    async putObject(key: string, body: Uint8Array | Blob | string, mime: string): Promise<void> {
      await sendRequest('PUT', key, { body: body as BodyInit, headers: { 'content-type': mime } });
    },

    /** Resolves with null when `key` does not exist. */
    async getObject(key: string): Promise<Response | null> {
      const response = await sendRequest('GET', key);
      return response.ok ? response : null;
    },

    async deleteObject(key: string): Promise<void> {
      await sendRequest('DELETE', key);
    },

    async createSignedUrl(
      key: string,
      { method, expiresInSeconds, query }: SignedUrlOptions,
    ): Promise<string> {
      const parameters = new URLSearchParams({ ...query, 'X-Amz-Expires': String(expiresInSeconds) });
      const request = await client.sign(`${bucketUrl}/${key}?${parameters}`, {
        method,
        aws: { signQuery: true },
      });
      return request.url;
    },
  };
}

export type ObjectStore = ReturnType<typeof getObjectStore>;
