import type { MediaStore } from '@lanyard/app/src/services/media/MediaStore';
import { isTemporaryError } from '@lanyard/domain/api/callable';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildMp4 } from './buildMp4';
import { toBlob } from './createHandlerMediaStore';

export interface MediaStoreSubject {
  store: MediaStore;
  orgId: string;
  readUrl(url: string): Promise<ArrayBuffer>;
  makeUnreachable(): void | Promise<void>;
}

const MIME = 'video/mp4';
const VIDEO = buildMp4(['avc1']);
const OTHER_VIDEO = buildMp4(['avc1', 'mp4a']);

/** Declares the behaviour that every `MediaStore` has. */
export function describeMediaStoreContract(
  name: string,
  createSubject: () => Promise<MediaStoreSubject>,
): void {
  describe(`MediaStore contract: ${name}`, () => {
    let subject: MediaStoreSubject;
    let key: string;
    const put = (bytes: Buffer) => subject.store.put(key, toBlob(bytes), MIME);
    const read = async (mediaKey = key) =>
      Buffer.from(await subject.readUrl(await subject.store.getUrl(mediaKey)));

    beforeEach(async () => {
      subject = await createSubject();
      key = `${subject.orgId}/video`;
    });

    it('returns the bytes that were put', async () => {
      await put(VIDEO);

      expect(await read()).toEqual(VIDEO);
    });

    it('reports progress up to the whole size', async () => {
      const onProgress = vi.fn();

      await subject.store.put(key, toBlob(VIDEO), MIME, { onProgress });

      expect(onProgress).toHaveBeenLastCalledWith({
        transferredBytes: VIDEO.length,
        totalBytes: VIDEO.length,
      });
    });

    it('accepts a repeat of the same upload', async () => {
      await put(VIDEO);

      await expect(put(VIDEO)).resolves.toBeUndefined();
    });

    it('never replaces the content of a key', async () => {
      await put(VIDEO);

      await expect(put(OTHER_VIDEO)).rejects.toMatchObject({ code: 'media-exists' });
      expect(await read()).toEqual(VIDEO);
    });

    it('resolves concurrent URL requests independently', async () => {
      await put(VIDEO);

      const results = await Promise.allSettled([read(`${subject.orgId}/missing`), read()]);

      expect(results).toMatchObject([{ reason: { code: 'not-found' } }, { value: VIDEO }]);
    });

    it('has no URL for a deleted key', async () => {
      await put(VIDEO);
      await subject.store.delete(key);

      await expect(subject.store.getUrl(key)).rejects.toMatchObject({ code: 'not-found' });
    });

    it('deletes a missing key without an error', async () => {
      await expect(subject.store.delete(key)).resolves.toBeUndefined();
    });

    it('fails temporarily while it is unreachable', async () => {
      await subject.makeUnreachable();

      await expect(put(VIDEO)).rejects.toSatisfy(isTemporaryError);
    });
  });
}
