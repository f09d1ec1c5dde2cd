import { z } from 'zod';
import { documentSchema, idSchema, mediaKeySchema, sha256Schema, timestampSchema } from '../fields';

export const documentKindSchema = z.enum(['swms', 'sop', 'policy', 'other']);

/** `text` has the format of `documents/pageText`. It is empty where nothing could be read. */
export const documentPageSchema = z.object({ pageNumber: z.int(), text: z.string(), usedOcr: z.boolean() });

const ocrProgressSchema = z.object({ completedPageCount: z.int(), pageCount: z.int() });

/** The extracted pages are in the object store, because they can exceed Firestore's document size. */
export const sourceDocumentSchema = documentSchema.extend({
  orgId: idSchema,
  fileKey: mediaKeySchema,
  fileName: z.string(),
  kind: documentKindSchema,
  mime: z.string(),
  sizeBytes: z.int(),
  sha256: sha256Schema,
  status: z.enum(['extracting', 'extracted']),
  ocrProgress: ocrProgressSchema.nullable(),
  uploadedBy: idSchema,
  uploadedAt: timestampSchema,
});

export type DocumentKind = z.infer<typeof documentKindSchema>;
export type DocumentPage = z.infer<typeof documentPageSchema>;
export type OcrProgress = z.infer<typeof ocrProgressSchema>;
export type SourceDocument = z.infer<typeof sourceDocumentSchema>;
