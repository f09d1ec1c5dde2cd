import { getMediaUrls, SIGNED_URL_LIFETIME_SECONDS } from '@lanyard/domain/api/media';
import { findDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getObjectStore } from '../core/objectStore';
import { getMembershipReference } from '../people/memberships';
import { findMediaFiles } from './mediaFiles';

export const getMediaUrlsHandler = defineHandler(
  getMediaUrls,
  async ({ orgId, keys }, context) => {
    // A removed member counts, so that training that they began or completed still shows its media.
    const membership = await findDocument(getMembershipReference(context, orgId, context.userId));
    if (!membership)
      throw createRefusal(getMediaUrls, 'permission-denied', `caller was never a member of orgId "${orgId}"`);

    const isAdmin = membership.status === 'active' && membership.role === 'admin';
    const files = await findMediaFiles(context, orgId, keys);
    const readableFiles = files.filter((file) => isAdmin || (file.isPublished && file.kind !== 'document'));

    const store = getObjectStore(context);
    const options = { method: 'GET', expiresInSeconds: SIGNED_URL_LIFETIME_SECONDS } as const;
    const entries = await Promise.all(
      readableFiles.map(async ({ key }) => [key, await store.createSignedUrl(key, options)] as const),
    );
    return { urls: Object.fromEntries(entries) };
  },
  { secrets: ['OBJECT_STORE_SECRET_ACCESS_KEY'] },
);
