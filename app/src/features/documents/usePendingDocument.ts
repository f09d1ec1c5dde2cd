import { documentKindSchema } from '@lanyard/domain/entities/sourceDocument';
import { mediaKeySchema } from '@lanyard/domain/fields';
import { createSourceDocumentKey } from '@lanyard/domain/media/mediaKey';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';
import { useUserStorage } from '../../session/UserScope';
import { useStoredValue } from '../../storage/useStoredValue';
import type { LocalFile } from '../media/UploadQueue';
import { useIsUploadQueueLoaded, useUploadQueue } from '../media/UploadQueueProvider';

const pendingDocumentSchema = z.object({
  fileKey: mediaKeySchema,
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  pageCount: z.number().nullable(),
  kind: documentKindSchema,
  excludedPageNumbers: z.array(z.number()),
});
const storedSchema = pendingDocumentSchema.nullable();

export type PendingDocument = z.infer<typeof pendingDocumentSchema>;
export type DocumentSummary = Pick<PendingDocument, 'fileName' | 'mime' | 'sizeBytes' | 'pageCount'>;
export type CheckedFile = DocumentSummary & LocalFile;

/** The document between its upload and its draft. It is stored, so the screen resumes after a restart. */
export function usePendingDocument() {
  const { mediaStore } = useServices();
  const { orgId } = useManagedOrganisation();
  const queue = useUploadQueue();
  const isQueueLoaded = useIsUploadQueueLoaded();
  const { isLoaded, value, setValue } = useStoredValue(
    useUserStorage(),
    `pendingDocument/${orgId}`,
    storedSchema,
  );
  const document = value ?? null;

  return {
    isLoaded: isLoaded && isQueueLoaded,
    document,

    async startUpload({ uri, ...summary }: CheckedFile, kind: PendingDocument['kind']): Promise<void> {
      const fileKey = createSourceDocumentKey(orgId, randomUUID());
      await queue.enqueue(fileKey, { uri, mime: summary.mime });
      setValue({ ...summary, fileKey, kind, excludedPageNumbers: [] });
    },

    togglePage(pageNumber: number): void {
      if (!document) return;
      const others = document.excludedPageNumbers.filter((excluded) => excluded !== pageNumber);
      const isExcluded = others.length < document.excludedPageNumbers.length;
      setValue({ ...document, excludedPageNumbers: isExcluded ? others : [...others, pageNumber] });
    },

    /** For a document that a draft now refers to. */
    release: () => setValue(null),

    /** Also deletes the file. Without a connection it stays on the server, where only admins can read it. */
    discard(): void {
      if (!document) return;
      setValue(null);
      void Promise.allSettled([queue.discard(document.fileKey), mediaStore.delete(document.fileKey)]);
    },
  };
}
