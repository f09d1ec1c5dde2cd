import { extractDocumentText } from '@lanyard/domain/api/documents';
import type { ParsedRequestOf } from '@lanyard/domain/api/callable';
import type { SourceDocument } from '@lanyard/domain/entities/sourceDocument';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { getKeyOrgId } from '@lanyard/domain/media/mediaKey';
import { writeAuditEvent } from '../audit/writeAuditEvent';
import { requireAdmin } from '../core/access';
import type { UserContext } from '../core/context';
import { findDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { getObjectStore } from '../core/objectStore';
import { findMediaFiles } from '../media/mediaFiles';
import { extractDocument } from './extraction/extractDocument';
import { getSourceDocuments, loadPages, savePages } from './sourceDocuments';

function registerDocument(
  context: UserContext,
  { fileKey, fileName, kind }: ParsedRequestOf<typeof extractDocumentText>,
): Promise<SourceDocument> {
  const orgId = getKeyOrgId(fileKey);
  return context.firestore.runTransaction(async (transaction) => {
    const actor = await requireAdmin(context, orgId, transaction);
    const [file] = await findMediaFiles(context, orgId, [fileKey], transaction);
    if (file?.kind !== 'document')
      throw createRefusal(
        extractDocumentText,
        'not-found',
        `fileKey "${fileKey}" is not an uploaded document`,
      );

    const { id, mime, sizeBytes, sha256 } = file;
    const reference = getSourceDocuments(context).doc(id);
    const existing = await findDocument(reference, transaction);
    if (existing) return existing;

    const document: SourceDocument = {
      id,
      schemaVersion: SCHEMA_VERSION,
      orgId,
      fileKey,
      fileName,
      kind,
      mime,
      sizeBytes,
      sha256,
      status: 'extracting',
      ocrProgress: null,
      uploadedBy: context.userId,
      uploadedAt: file.createdAt,
    };
    transaction.create(reference, document);
    writeAuditEvent(context, transaction, {
      orgId,
      type: 'sourceDocument.created',
      entityId: id,
      actor,
      details: { kind },
      payloadHash: sha256,
    });
    return document;
  });
}

export const extractDocumentTextHandler = defineHandler(
  extractDocumentText,
  async (request, context) => {
    const { id, fileKey, status } = await registerDocument(context, request);
    if (status === 'extracted') return { sourceDocumentId: id, pages: await loadPages(context, fileKey) };

    const response = await getObjectStore(context).getObject(fileKey);
    if (!response)
      throw createRefusal(
        extractDocumentText,
        'not-found',
        `fileKey "${fileKey}" is not in the object store`,
      );

    const reference = getSourceDocuments(context).doc(id);
    const pages = await extractDocument(new Uint8Array(await response.arrayBuffer()), async (ocrProgress) => {
      await reference.update({ ocrProgress });
    });
    await savePages(context, fileKey, pages);
    await reference.update({ status: 'extracted', ocrProgress: null });
    return { sourceDocumentId: id, pages };
  },
  { secrets: ['OBJECT_STORE_SECRET_ACCESS_KEY'], memory: '4GiB', concurrency: 2, timeoutSeconds: 890 },
);
