import { z } from 'zod';
import { dateSchema, documentSchema, idSchema, timestampSchema } from '../fields';

export const targetTypeSchema = z.enum(['site', 'crew', 'role']);

export const assignmentSchema = documentSchema.extend({
  orgId: idSchema,
  moduleId: idSchema,
  /** The version that workers take. */
  moduleVersionId: idSchema,
  version: z.int(),
  /** The oldest version whose completion counts. */
  minVersion: z.int(),
  targetType: targetTypeSchema,
  targetId: idSchema,
  /** The target site or the target crew's site. Null for a role, which applies at every site. */
  siteId: idSchema.nullable(),
  dueDate: dateSchema.nullable(),
  validityMonths: z.int().nullable(),
  status: z.enum(['active', 'ended']),
  createdAt: timestampSchema,
});

export type TargetType = z.infer<typeof targetTypeSchema>;
export type Assignment = z.infer<typeof assignmentSchema>;
