import { z } from 'zod';
import { documentSchema, idSchema } from '../fields';

export const jobRoleSchema = documentSchema.extend({
  orgId: idSchema,
  name: z.string(),
  archived: z.boolean(),
});

export type JobRole = z.infer<typeof jobRoleSchema>;
