import { useTestBackend } from '@lanyard/dev/testing/backend/useTestBackend';
import { buildPhoto } from '@lanyard/dev/testing/documents/buildImage';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import { buildMp4 } from '@lanyard/dev/testing/media/buildMp4';
import { createMediaUpload, deleteMedia, finaliseMediaUpload, getMediaUrls } from '@lanyard/domain/api/media';
import { createMediaKey, createSourceDocumentKey } from '@lanyard/domain/media/mediaKey';
import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { findMediaFiles, markMediaPublished } from './mediaFiles';

const backend = await useTestBackend();
const { orgId, adminId, supervisorId, workerId } = await backend.fixtures.createOrganisation();
const other = await backend.fixtures.createOrganisation();
const VIDEO = buildMp4(['avc1', 'mp4a']);

/** Declares one byte of an unspecific type, so that only the content decides. */
async function stage(bytes: Uint8Array, key: string): Promise<string> {
  const { uploadUrl } = await backend.callAs(adminId, createMediaUpload, {
    key,
    mime: 'application/octet-stream',
    sizeBytes: 1,
  });
  await fetch(uploadUrl!, { method: 'PUT', body: new Uint8Array(bytes) });
  return uploadUrl!;
}

async function upload(bytes: Uint8Array, key = createMediaKey(orgId, randomUUID())) {
  await stage(bytes, key);
  return backend.callAs(adminId, finaliseMediaUpload, { key });
}

async function uploadPublished(bytes: Uint8Array, key?: string): Promise<string> {
  const reference = await upload(bytes, key);
  await backend.firestore.runTransaction(async (transaction) => {
    markMediaPublished(
      backend.context,
      transaction,
      await findMediaFiles(backend.context, orgId, [reference.key], transaction),
    );
  });
  return reference.key;
}

async function getUrl(userId: string, key: string): Promise<string | undefined> {
  return (await backend.callAs(userId, getMediaUrls, { orgId, keys: [key] })).urls[key];
}

async function download(key: string): Promise<Buffer> {
  return Buffer.from(await (await fetch((await getUrl(adminId, key))!)).arrayBuffer());
}

describe('a 12-megapixel photo', async () => {
  const reference = await upload(await buildPhoto());
  const stored = await download(reference.key);
  const metadata = await sharp(stored).metadata();

  it('is stored in under 150 KB', () => {
    expect(stored.length).toBeLessThan(150_000);
  });

  it('is turned upright', () => {
    expect(metadata.width / metadata.height).toBe(0.75);
  });

  it('loses its metadata', () => {
    expect(metadata.exif).toBeUndefined();
  });

  it('is described by the hashes of the stored bytes', () => {
    const hash = (algorithm: string) => createHash(algorithm).update(stored).digest('hex');

    expect(reference).toMatchObject({
      mime: 'image/jpeg',
      sizeBytes: stored.length,
      sha256: hash('sha256'),
      md5: hash('md5'),
    });
  });
});

describe('finaliseMediaUpload', () => {
  it.each([
    ['H.264 video', VIDEO, 'video/mp4'],
    ['AAC narration', buildMp4(['mp4a'], { brand: 'M4A ' }), 'audio/mp4'],
    ['WAV narration', Buffer.from('RIFF\0\0\0\0WAVEfmt '), 'audio/wav'],
  ])('accepts %s', async (_, bytes, mime) => {
    expect((await upload(bytes)).mime).toBe(mime);
  });

  it.each([
    ['HEVC video', buildMp4(['hvc1', 'mp4a']), 'video-unsupported'],
    ['10-bit H.264 video', buildMp4(['avc1'], { profile: 110 }), 'video-unsupported'],
    ['a QuickTime container', buildMp4(['avc1'], { brand: 'qt  ' }), 'video-unsupported'],
    ['a truncated video', VIDEO.subarray(0, 60), 'media-unsupported'],
    ['Opus narration', buildMp4(['Opus']), 'media-unsupported'],
    ['narration over 5 MB', buildMp4(['mp4a'], { sampleBytes: 5_300_000 }), 'media-too-large'],
    ['a web page', Buffer.from('<html></html>'), 'media-unsupported'],
  ])('refuses %s', async (_, bytes, code) => {
    await expect(upload(bytes)).rejects.toMatchObject({ code });
  });

  it('erases the location of a video', async () => {
    const { key } = await upload(buildMp4(['avc1'], { userData: '-33.8688+151.2093/' }));

    expect((await download(key)).includes('151.2093')).toBe(false);
  });

  it('checks a source document again', async () => {
    const result = upload(await buildTextPdf(41), createSourceDocumentKey(orgId, randomUUID()));

    await expect(result).rejects.toMatchObject({
      code: 'document-refused',
      parameters: { reason: 'too-many-pages', pageCount: 41 },
    });
  });

  it('ignores a second upload to the same signed URL', async () => {
    const key = createMediaKey(orgId, randomUUID());
    const uploadUrl = await stage(VIDEO, key);
    await backend.callAs(adminId, finaliseMediaUpload, { key });

    await fetch(uploadUrl, { method: 'PUT', body: new Uint8Array(buildMp4(['avc1'])) });
    await backend.callAs(adminId, finaliseMediaUpload, { key });

    expect(await download(key)).toEqual(VIDEO);
  });

  it('writes one audit event for an upload', async () => {
    const { key, sha256 } = await upload(buildMp4(['avc1'], { sampleBytes: 7 }));
    await backend.callAs(adminId, finaliseMediaUpload, { key });

    const events = await backend.collections.auditEvents.where('payloadHash', '==', sha256).get();

    expect(events.docs.map((event) => event.data().type)).toEqual(['media.uploaded']);
  });
});

describe('createMediaUpload', () => {
  it('refuses a video over 100 MB before it is sent', async () => {
    const request = { key: createMediaKey(orgId, 'large'), mime: 'video/mp4', sizeBytes: 104_857_601 };

    await expect(backend.callAs(adminId, createMediaUpload, request)).rejects.toMatchObject({
      code: 'media-too-large',
    });
  });
});

describe('getMediaUrls', () => {
  it('gives a worker published media', async () => {
    expect(await getUrl(workerId, await uploadPublished(VIDEO))).toContain('X-Amz-Signature');
  });

  it('gives a removed member published media', async () => {
    const { userId } = await backend.fixtures.createMember(orgId, { status: 'removed' });

    expect(await getUrl(userId, await uploadPublished(VIDEO))).toBeDefined();
  });

  it("withholds a draft's media from a worker", async () => {
    expect(await getUrl(workerId, (await upload(VIDEO)).key)).toBeUndefined();
  });

  it('withholds a published source document from a worker', async () => {
    const key = await uploadPublished(await buildTextPdf(1), createSourceDocumentKey(orgId, randomUUID()));

    expect(await getUrl(workerId, key)).toBeUndefined();
  });

  it("withholds another organisation's key from an admin", async () => {
    const keys = [await uploadPublished(VIDEO)];

    expect(await backend.callAs(other.adminId, getMediaUrls, { orgId: other.orgId, keys })).toEqual({
      urls: {},
    });
  });

  it('refuses a caller who was never a member', async () => {
    await expect(getUrl(other.adminId, `${orgId}/any`)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('deleteMedia', () => {
  it('keeps the media of a published version', async () => {
    const key = await uploadPublished(VIDEO);

    await expect(backend.callAs(adminId, deleteMedia, { key })).rejects.toMatchObject({
      code: 'media-published',
    });
    expect(await download(key)).toEqual(VIDEO);
  });

  it('removes the object from the store', async () => {
    const { key } = await upload(VIDEO);
    const url = await getUrl(adminId, key);

    await backend.callAs(adminId, deleteMedia, { key });

    expect((await fetch(url!)).status).toBe(404);
  });
});

describe.each([createMediaUpload, finaliseMediaUpload, deleteMedia])('$name', (callable) => {
  it.each([
    ['a worker', workerId],
    ['a supervisor', supervisorId],
    ["another organisation's admin", other.adminId],
  ])('refuses %s', async (_, userId) => {
    const request = { key: `${orgId}/any`, mime: 'video/mp4', sizeBytes: 1 };

    await expect(backend.callAs(userId, callable, request)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
