import { z } from 'zod';
import { documentSchema, idSchema, timestampSchema } from '../fields';

/** The list entry of a module. Its content is in its draft and its versions. */
export const moduleSchema = documentSchema.extend({
  orgId: idSchema,
  title: z.string(),
  pictureId: z.string().nullable(),
  status: z.enum(['draft', 'published', 'archived']),
  /** 0 until the first version is published. */
  currentVersion: z.int(),
  languageCount: z.int(),
  /** Set once the draft of a published module has been edited. */
  hasUnpublishedChanges: z.boolean().optional(),
  sourceDocIds: z.array(idSchema),
  updatedAt: timestampSchema,
});

export type Module = z.infer<typeof moduleSchema>;
