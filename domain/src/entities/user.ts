import { z } from 'zod';
import { documentSchema, languageCodeSchema, timestampSchema } from '../fields';

export const userSchema = documentSchema.extend({
  /** Empty until the person gives a name after their first sign-in. */
  displayName: z.string(),
  email: z.string().nullable(),
  preferredLanguage: languageCodeSchema,
  createdAt: timestampSchema,
  deletionRequestedAt: timestampSchema.nullable(),
});

export type User = z.infer<typeof userSchema>;
