import { z } from 'zod';
import { ApiError, hasErrorCode } from '../api/callable';

/** Why a file cannot be a source document. A refusal for a limit carries the measured value. */
const documentRefusalSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('too-large'), sizeBytes: z.number() }),
  z.object({ reason: z.literal('too-many-pages'), pageCount: z.number() }),
  z.object({ reason: z.literal('too-many-pixels'), megapixels: z.number() }),
  z.object({ reason: z.literal('too-large-unzipped') }),
  z.object({ reason: z.literal('too-much-text') }),
  z.object({ reason: z.literal('password-protected') }),
  z.object({ reason: z.literal('unsupported-type'), format: z.enum(['legacy-word', 'heic', 'other']) }),
  z.object({ reason: z.literal('empty') }),
  z.object({ reason: z.literal('damaged') }),
]);
export type DocumentRefusal = z.infer<typeof documentRefusalSchema>;

export class DocumentRefusedError extends ApiError<'document-refused'> {
  constructor(refusal: DocumentRefusal, options?: ErrorOptions) {
    super('document-refused', `document refused: ${JSON.stringify(refusal)}`, refusal);
    this.cause = options?.cause;
  }
}

/** Returns the refusal of the phone's check or of the server's, or null for any other error. */
export function findDocumentRefusal(error: unknown): DocumentRefusal | null {
  return hasErrorCode(error, 'document-refused') ? documentRefusalSchema.parse(error.parameters) : null;
}
