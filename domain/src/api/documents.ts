import { z } from 'zod';
import { documentKindSchema, documentPageSchema } from '../entities/sourceDocument';
import { idSchema, mediaKeySchema, normaliseLine } from '../fields';
import { defineCallable } from './callable';

export const MAX_FILE_NAME_LENGTH = 255;

/**
 * Extracts the text of an uploaded file, or returns the earlier result. OCR progress appears on the
 * `sourceDocuments` document. The parameters of `document-refused` are a `DocumentRefusal`.
 */
export const extractDocumentText = defineCallable({
  name: 'extractDocumentText',
  request: z.object({
    fileKey: mediaKeySchema,
    fileName: z.string().overwrite(normaliseLine).min(1).max(MAX_FILE_NAME_LENGTH),
    kind: documentKindSchema,
  }),
  response: z.object({ sourceDocumentId: idSchema, pages: z.array(documentPageSchema) }),
  errorCodes: ['document-refused'],
  timeoutMs: 900_000,
});
