import { deleteMedia } from '@lanyard/domain/api/media';
import { getKeyOrgId, isSourceDocumentKey } from '@lanyard/domain/media/mediaKey';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import { findDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getObjectStore } from '../core/objectStore';
import { getPagesKey, getSourceDocuments } from '../documents/sourceDocuments';
import { getMediaFileReference } from './mediaFiles';

export const deleteMediaHandler = defineHandler(
  deleteMedia,
  async ({ key }, context) => {
    const orgId = getKeyOrgId(key);
    const reference = getMediaFileReference(context, key);
    await context.firestore.runTransaction(async (transaction) => {
      const actor = await requireAdmin(context, orgId, transaction);
      const file = await findDocument(reference, transaction);
      if (!file) return;
      if (file.isPublished)
        throw createRefusal(deleteMedia, 'media-published', `key "${key}" belongs to a published version`);
      transaction.delete(reference);
      transaction.delete(getSourceDocuments(context).doc(file.id));
      writeAuditEvent(context, transaction, {
        orgId,
        type: 'media.deleted',
        entityId: file.id,
        actor,
        details: { kind: file.kind },
      });
    });

    // Also without a document, so that a retry finishes a deletion that the object store interrupted.
    const store = getObjectStore(context);
    await store.deleteObject(key);
    if (isSourceDocumentKey(key)) await store.deleteObject(getPagesKey(key));
    return {};
  },
  { secrets: ['OBJECT_STORE_SECRET_ACCESS_KEY'] },
);
