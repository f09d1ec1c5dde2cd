import { createMediaUpload, SIGNED_URL_LIFETIME_SECONDS } from '@lanyard/domain/api/media';
import { checkMediaSize, getDeclaredKind, getKeyOrgId } from '@lanyard/domain/media/mediaKey';
import { requireAdmin } from '../core/access';
import { findDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getObjectStore } from '../core/objectStore';
import { getMediaFileReference, getStagingKey } from './mediaFiles';

export const createMediaUploadHandler = defineHandler(
  createMediaUpload,
  async ({ key, mime, sizeBytes }, context) => {
    await requireAdmin(context, getKeyOrgId(key));
    checkMediaSize(getDeclaredKind(key, mime), sizeBytes);

    const existing = await findDocument(getMediaFileReference(context, key));
    if (existing && existing.uploadedSizeBytes !== sizeBytes) {
      throw createRefusal(createMediaUpload, 'media-exists', `key "${key}" holds other content`);
    }
    if (existing?.isStored) return { uploadUrl: null };

    const options = { method: 'PUT', expiresInSeconds: SIGNED_URL_LIFETIME_SECONDS } as const;
    return { uploadUrl: await getObjectStore(context).createSignedUrl(getStagingKey(key), options) };
  },
  { secrets: ['OBJECT_STORE_SECRET_ACCESS_KEY'] },
);
