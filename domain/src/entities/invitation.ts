import { z } from 'zod';
import { documentSchema, idSchema, timestampSchema } from '../fields';
import { roleSchema, type Membership } from './membership';

/** It holds an address, so it is deleted once accepted, withdrawn or expired. */
export const invitationSchema = documentSchema.extend({
  orgId: idSchema,
  email: z.string(),
  role: roleSchema,
  /** The sites that a supervisor will supervise, or where a worker will work. */
  siteIds: z.array(idSchema),
  invitedByUserId: idSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

export type Invitation = z.infer<typeof invitationSchema>;

/** An invitation lapses with its sender's admin role, so that a removed admin leaves no way back in. */
export function isInvitationValid(
  invitation: Invitation,
  sender: Membership | undefined,
  now: Date,
): boolean {
  return invitation.expiresAt > now.toISOString() && sender?.status === 'active' && sender.role === 'admin';
}
