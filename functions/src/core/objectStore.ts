import { ApiError } from '@lanyard/domain/api/callable';
import { AwsClient } from 'aws4fetch';
import type { Context } from './context';

const RESPONSE_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 120_000;

export interface SignedUrlOptions {
  method: 'GET' | 'PUT';
  expiresInSeconds: number;
  /** Signed query parameters, such as `response-content-disposition`. */
  query?: Record<string, string>;
}

/** Returns a client for the deployment's S3-protocol bucket. Needs the secret `OBJECT_STORE_SECRET_ACCESS_KEY`. */
export function getObjectStore(context: Context) {
  const { bucketUrl, region, accessKeyId } = context.settings.objectStore;
  const secretAccessKey = context.getSecret('OBJECT_STORE_SECRET_ACCESS_KEY');
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 0 });

  /** Resolves with a successful or a 404 response. The timeout ends when the response headers arrive. */
  async function sendRequest(method: string, path: string, init: RequestInit = {}): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), init.body ? TRANSFER_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    const response = await client
      .fetch(`${bucketUrl}/${path}`, { ...init, method, signal: controller.signal })
      .catch(() => {
        throw new ApiError('unavailable', `object store did not answer ${method} "${path}"`);
      })
      .finally(() => clearTimeout(timer));

    const isMissing = response.status === 404 && method !== 'PUT';
    if (response.ok || isMissing) return response;
    throw new ApiError(
      'unavailable',
      `object store answered ${method} "${path}" with status ${response.status}`,
    );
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
