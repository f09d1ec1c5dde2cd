import { z } from 'zod';
import { documentSchema, languageCodeSchema, timestampSchema } from '../fields';

export const organisationSchema = documentSchema.extend({
  name: z.string(),
  /** Eleven digits, as declared. */
  abn: z.string().nullable(),
  defaultLanguage: languageCodeSchema,
  /** Shown to verifiers, because anyone can create an organisation under any name. */
  creatorEmailDomain: z.string(),
  createdAt: timestampSchema,
});

export type Organisation = z.infer<typeof organisationSchema>;
