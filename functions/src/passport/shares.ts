import { createPassportShare, revokePassportShare } from '@lanyard/domain/api/passport';
import { DAY_MS } from '@lanyard/domain/dates';
import { SHARE_LIFETIME_DAYS, type PassportShare } from '@lanyard/domain/entities/passportShare';
import { SCHEMA_VERSION } from '@lanyard/domain/fields';
import { requireActiveUser } from '../core/access';
import { getCollection } from '../core/collections';
import type { Context, UserContext } from '../core/context';
import { findDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { createCode } from '../core/random';
import { checkRateLimit, type RateLimit } from '../core/rateLimit';
import { deriveId } from '../organisation/requestIds';
import { getRecordCollections } from '../records/collections';
import { readDocuments } from '../records/readDocuments';

// A share writes no audit event: an employer must not learn that a worker shows their records elsewhere.

/** 140 random bits, in letters and digits only, because messaging apps cut a link at trailing punctuation. */
const TOKEN_LENGTH = 28;
const SHARE_LIMIT: RateLimit = { name: 'passportShares', maxCount: 50, windowMs: DAY_MS };

export function getPassportShares(context: Context) {
  return getCollection<PassportShare>(context.firestore, 'passportShares');
}

async function requireOwnCompletions(context: UserContext, completionIds: string[]): Promise<void> {
  const { completions } = getRecordCollections(context);
  const stored = await readDocuments(
    context.firestore,
    completionIds.map((id) => completions.doc(id)),
  );
  const unknownId = completionIds.find((_id, index) => stored[index]?.userId !== context.userId);
  if (unknownId !== undefined) {
    throw createRefusal(createPassportShare, 'not-found', `caller has no completionId "${unknownId}"`);
  }
}

export const createPassportShareHandler = defineHandler(createPassportShare, async (request, context) => {
  const completionIds = [...new Set(request.completionIds)];
  await requireOwnCompletions(context, completionIds);
  const reference = getPassportShares(context).doc(deriveId(context, 'passportShare', request.requestId));

  return context.firestore.runTransaction(async (transaction) => {
    const [storedShare] = await Promise.all([
      findDocument(reference, transaction),
      requireActiveUser(context, transaction),
    ]);
    if (storedShare) return { share: storedShare };

    const countShare = await checkRateLimit(context, transaction, SHARE_LIMIT, context.userId);
    const now = context.getNow();
    const share: PassportShare = {
      id: reference.id,
      schemaVersion: SCHEMA_VERSION,
      userId: context.userId,
      token: createCode(TOKEN_LENGTH),
      completionIds,
      createdAt: now.toISOString(),
      expiresAt: new Date(now.getTime() + SHARE_LIFETIME_DAYS * DAY_MS).toISOString(),
      revoked: false,
    };
    countShare();
    transaction.create(reference, share);
    return { share };
  });
});

export const revokePassportShareHandler = defineHandler(revokePassportShare, async ({ shareId }, context) => {
  const reference = getPassportShares(context).doc(shareId);
  const share = await findDocument(reference);
  if (share?.userId !== context.userId) {
    throw createRefusal(revokePassportShare, 'not-found', `caller has no shareId "${shareId}"`);
  }
  await reference.update({ revoked: true });
  return {};
});
