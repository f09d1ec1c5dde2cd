import { z } from 'zod';
import { documentSchema, idSchema, timestampSchema } from '../fields';
import { mediaReferenceSchema } from './moduleVersion';

export const mediaFileSchema = documentSchema.extend({
  ...mediaReferenceSchema.shape,
  orgId: idSchema,
  kind: z.enum(['document', 'photo', 'video', 'narration']),
  /** The size before the server processed the file. It identifies a repeat of the same upload. */
  uploadedSizeBytes: z.int(),
  /** False between reserving the key for this content and writing the object. */
  isStored: z.boolean(),
  /** True once a published version refers to the file, which then is never deleted. */
  isPublished: z.boolean(),
  createdAt: timestampSchema,
});

export type MediaFile = z.infer<typeof mediaFileSchema>;
