import { z } from 'zod';
import { documentSchema, idSchema, languageCodeSchema, timestampSchema } from '../fields';

export const roleSchema = z.enum(['admin', 'supervisor', 'worker']);

const completionSummaryEntrySchema = z.object({
  completionId: idSchema,
  moduleId: idSchema,
  version: z.int(),
  completedAt: timestampSchema,
});

export const membershipSchema = documentSchema.extend({
  orgId: idSchema,
  userId: idSchema,
  role: roleSchema,
  status: z.enum(['active', 'removed']),
  displayName: z.string(),
  preferredLanguage: languageCodeSchema,
  companyName: z.string().nullable(),
  /** The sites where the member works, and so takes training. */
  siteIds: z.array(idSchema),
  pastSiteIds: z.array(idSchema),
  /** Empty unless `role` is `supervisor`. */
  supervisedSiteIds: z.array(idSchema),
  /** The latest join time by site id. */
  siteJoinedAt: z.record(z.string(), timestampSchema),
  /** At most one crew for each site. */
  crewIds: z.array(idSchema),
  jobRoleId: idSchema.nullable(),
  /** The latest unrevoked completion by module version id. */
  completionSummary: z.record(z.string(), completionSummaryEntrySchema),
  remindedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  /** Set by every write: the Dashboard polls it to detect a stalled listener. */
  updatedAt: timestampSchema,
});

export type Role = z.infer<typeof roleSchema>;
export type CompletionSummaryEntry = z.infer<typeof completionSummaryEntrySchema>;
export type Membership = z.infer<typeof membershipSchema>;

export function getMembershipId(orgId: string, userId: string): string {
  return `${orgId}_${userId}`;
}

export function canManageSite(membership: Membership, siteId: string): boolean {
  return (
    membership.role === 'admin' ||
    (membership.role === 'supervisor' && membership.supervisedSiteIds.includes(siteId))
  );
}
