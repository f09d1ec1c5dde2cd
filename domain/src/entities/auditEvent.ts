import { z } from 'zod';
import { documentSchema, idSchema, sha256Schema, timestampSchema } from '../fields';

/** `hash` commits to the other three fields, which pseudonymisation sets to null. */
const personReferenceSchema = z.object({
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
  salt: z.string().nullable(),
  hash: sha256Schema,
});

export const auditEventSchema = documentSchema.extend({
  orgId: idSchema,
  /** `<entity>.<past participle>`, such as `site.created`. */
  type: z.string(),
  /** Never a user id or membership id: a person is named only by `actor` and `subject`. */
  entityId: idSchema,
  at: timestampSchema,
  /** Null for a scheduled job. */
  actor: personReferenceSchema.nullable(),
  /** The person whom the event is about. */
  subject: personReferenceSchema.nullable(),
  /** The sites whose supervisors may read the event. */
  siteIds: z.array(idSchema),
  /** The values that the event's sentence needs. Nothing personal. */
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  payloadHash: sha256Schema,
  checkpointId: idSchema.nullable(),
});

export type PersonReference = z.infer<typeof personReferenceSchema>;
export type AuditEvent = z.infer<typeof auditEventSchema>;
