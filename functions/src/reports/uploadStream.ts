import { ApiError } from '@lanyard/domain/api/callable';
import type { ObjectStore } from '../core/objectStore';

/** S3 needs every part but the last to be at least 5 MB. */
const PART_SIZE_BYTES = 8 * 1024 * 1024;

async function* groupIntoParts(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Buffer<ArrayBuffer>> {
  let pendingChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    pendingChunks.push(chunk);
    sizeBytes += chunk.length;
    if (sizeBytes < PART_SIZE_BYTES) continue;
    yield Buffer.concat(pendingChunks);
    pendingChunks = [];
    sizeBytes = 0;
  }
  if (sizeBytes > 0) yield Buffer.concat(pendingChunks);
}

/** S3 can report a failure in the body of a 200 response, so success is the presence of `elementName`. */
async function readXmlElement(response: Response, elementName: string): Promise<string> {
  const value = new RegExp(`<${elementName}>([^<]+)</`).exec(await response.text())?.[1];
  if (value === undefined) throw new ApiError('unavailable', `object store response has no ${elementName}`);
  return value;
}

/** Stores content of unknown length by multipart upload, with one part in memory at a time. */
export async function uploadStream(
  store: ObjectStore,
  key: string,
  chunks: AsyncIterable<Uint8Array>,
  mime: string,
): Promise<void> {
  const startResponse = await store.sendRequest('POST', `${key}?uploads`, {
    headers: { 'content-type': mime },
  });
  const uploadPath = `${key}?uploadId=${encodeURIComponent(await readXmlElement(startResponse, 'UploadId'))}`;

  try {
    const partElements: string[] = [];
    for await (const body of groupIntoParts(chunks)) {
      const partNumber = partElements.length + 1;
      const { headers } = await store.sendRequest('PUT', `${uploadPath}&partNumber=${partNumber}`, { body });
      partElements.push(
        `<Part><PartNumber>${partNumber}</PartNumber><ETag>${headers.get('etag')}</ETag></Part>`,
      );
    }
    const body = `<CompleteMultipartUpload>${partElements.join('')}</CompleteMultipartUpload>`;
    const endResponse = await store.sendRequest('POST', uploadPath, {
      body,
      headers: { 'content-type': 'application/xml' },
    });
    await readXmlElement(endResponse, 'ETag');
  } catch (error) {
    // The parts hold personal data. If this fails too, the bucket's lifecycle rule removes them.
    await store.sendRequest('DELETE', uploadPath).catch(() => undefined);
    throw error;
  }
}
