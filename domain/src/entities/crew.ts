import { z } from 'zod';
import { documentSchema, idSchema } from '../fields';

export const crewSchema = documentSchema.extend({
  orgId: idSchema,
  siteId: idSchema,
  name: z.string(),
  archived: z.boolean(),
});

export type Crew = z.infer<typeof crewSchema>;
