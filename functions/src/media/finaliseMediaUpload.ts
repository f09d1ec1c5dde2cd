import { finaliseMediaUpload } from '@lanyard/domain/api/media';
import type { MediaFile } from '@lanyard/domain/entities/mediaFile';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import {
  checkMediaSize,
  getKeyOrgId,
  getMediaFileId,
  isSourceDocumentKey,
} from '@lanyard/domain/media/mediaKey';
import { createHash } from 'node:crypto';
import { writeAuditEvent, type Person } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import type { Context } from '../core/context';
import { findDocument, getDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getObjectStore, type ObjectStore } from '../core/objectStore';
import { getMediaFileReference, getStagingKey, toMediaReference } from './mediaFiles';
import { processUpload } from './processUpload';

/** A signed URL cannot limit the size of an upload, so the size is checked before the download. */
async function readStagedUpload(store: ObjectStore, key: string): Promise<Buffer> {
  const response = await store.getObject(getStagingKey(key));
  if (!response) throw createRefusal(finaliseMediaUpload, 'not-found', `key "${key}" has no staged upload`);
  try {
    checkMediaSize(
      isSourceDocumentKey(key) ? 'document' : 'video',
      Number(response.headers.get('content-length')),
    );
  } catch (error) {
    await response.body?.cancel();
    throw error;
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Object stores disagree on conditional writes, so Firestore decides which content a key gets. */
async function reserveKey(context: Context, file: MediaFile): Promise<void> {
  const reference = getMediaFileReference(context, file.key);
  await context.firestore.runTransaction(async (transaction) => {
    const existing = await findDocument(reference, transaction);
    if (!existing) transaction.create(reference, file);
    else if (existing.sha256 !== file.sha256) {
      throw createRefusal(finaliseMediaUpload, 'media-exists', `key "${file.key}" holds other content`);
    }
  });
}

async function markStored(
  context: Context,
  { key, orgId, id, kind, sha256 }: MediaFile,
  actor: Person,
): Promise<void> {
  const reference = getMediaFileReference(context, key);
  await context.firestore.runTransaction(async (transaction) => {
    if ((await getDocument(reference, transaction)).isStored) return;
    transaction.update(reference, { isStored: true });
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'media.uploaded',
      entityId: id,
      actor,
      details: { kind },
      payloadHash: sha256,
    });
  });
}

export const finaliseMediaUploadHandler = defineHandler(
  finaliseMediaUpload,
  async ({ key }, context) => {
    const admin = await requireAdmin(context, getKeyOrgId(key));
    const existing = await findDocument(getMediaFileReference(context, key));
    if (existing?.isStored) return toMediaReference(existing);

    const store = getObjectStore(context);
    try {
      const uploadedBytes = await readStagedUpload(store, key);
      const { kind, mime, bytes } = await processUpload(key, uploadedBytes);
      const file: MediaFile = {
        id: getMediaFileId(key),
        schemaVersion: SCHEMA_VERSION,
        orgId: admin.orgId,
        key,
        kind,
        mime,
        sizeBytes: bytes.length,
        uploadedSizeBytes: uploadedBytes.length,
        sha256: createHash('sha256').update(bytes).digest('hex'),
        md5: createHash('md5').update(bytes).digest('hex'),
        isStored: false,
        isPublished: false,
        createdAt: context.getNow().toISOString(),
      };
      await reserveKey(context, file);
      await store.putObject(key, bytes, mime);
      await markStored(context, file, admin);
      return toMediaReference(file);
    } finally {
      // A retry uploads again, and the staged original of a photo still holds its location.
      await store.deleteObject(getStagingKey(key));
    }
  },
  { secrets: ['OBJECT_STORE_SECRET_ACCESS_KEY'], memory: '2GiB', concurrency: 4, timeoutSeconds: 140 },
);
