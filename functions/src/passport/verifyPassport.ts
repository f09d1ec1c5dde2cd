import { verifyPassport } from '@lanyard/domain/api/passport';
import { isShareActive } from '@lanyard/domain/entities/passportShare';
import { buildVerification, type Verification } from '@lanyard/domain/passport/verification';
import type { Context } from '../core/context';
import { listDocuments } from '../core/documents';
import { definePublicHandler } from '../core/feature';
import { getRecordCollections } from '../records/collections';
import { readDocuments } from '../records/readDocuments';
import { checkRecords } from './checkRecords';
import { getPassportShares } from './shares';

/** Resolves with null for an expired, revoked or unknown token alike. */
export async function findVerification(context: Context, token: string): Promise<Verification | null> {
  if (!verifyPassport.request.safeParse({ token }).success) return null;
  const now = context.getNow();
  const [share] = await listDocuments(getPassportShares(context).where('token', '==', token).limit(1));
  if (!share || !isShareActive(share, now)) return null;

  const { completions } = getRecordCollections(context);
  const [user, ...storedCompletions] = await readDocuments(context.firestore, [
    context.collections.users.doc(share.userId),
    ...share.completionIds.map((id) => completions.doc(id)),
  ]);
  if (!user || user.deletionRequestedAt !== null) return null;

  const ownCompletions = storedCompletions.flatMap((completion) =>
    completion?.userId === user.id ? [completion] : [],
  );
  const records = await checkRecords(context, user.id, ownCompletions);
  return buildVerification({
    intactRecords: records.filter(({ isIntact }) => isIntact),
    sharedCount: share.completionIds.length,
    profileName: user.displayName,
    expiresAt: share.expiresAt,
    now,
  });
}

export const verifyPassportHandler = definePublicHandler(verifyPassport, async ({ token }, context) => ({
  verification: await findVerification(context, token),
}));
