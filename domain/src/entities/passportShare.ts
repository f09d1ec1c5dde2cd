import { z } from 'zod';
import { documentSchema, idSchema, timestampSchema } from '../fields';

export const SHARE_LIFETIME_DAYS = 30;
export const MAX_SHARED_RECORD_COUNT = 200;

export const passportShareSchema = documentSchema.extend({
  userId: idSchema,
  /** Stored as it is, because its owner shows the QR code again. Only the owner can read the document. */
  token: z.string(),
  /** Fixed at creation, so that an old link never reveals a later employer. */
  completionIds: z.array(idSchema),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  revoked: z.boolean(),
});

export type PassportShare = z.infer<typeof passportShareSchema>;

export function isShareActive(share: PassportShare, now: Date): boolean {
  return !share.revoked && now.toISOString() < share.expiresAt;
}
