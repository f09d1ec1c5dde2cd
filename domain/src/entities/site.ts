import { z } from 'zod';
import { documentSchema, idSchema, timestampSchema } from '../fields';

export const siteSchema = documentSchema.extend({
  orgId: idSchema,
  name: z.string(),
  /** `getNameKey(name)`, by which the server finds a duplicate. It adds the key to a site that has none. */
  nameKey: z.string().optional(),
  timeZone: z.string(),
  codeRotatedAt: timestampSchema,
  archived: z.boolean(),
});

/** The id is the code. A voided code keeps its document, so that it is never issued again. */
export const siteCodeSchema = documentSchema.extend({
  orgId: idSchema,
  siteId: idSchema,
  isActive: z.boolean(),
  createdAt: timestampSchema,
});

export type Site = z.infer<typeof siteSchema>;
export type SiteCode = z.infer<typeof siteCodeSchema>;
