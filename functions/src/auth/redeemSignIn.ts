import { redeemMagicLink, redeemSignInCode } from '@lanyard/domain/api/auth';
import { ApiError, hasErrorCode } from '@lanyard/domain/api/callable';
import { DAY_MS } from '@lanyard/domain/dates';
import type { User } from '@lanyard/domain/entities/user';
import { hashText } from '@lanyard/domain/hash';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../core/context';
import { findDocument, listDocuments } from '../core/documents';
import { createRefusal, definePublicHandler } from '../core/feature';
import { checkRateLimit } from '../core/rateLimit';
import { createSession, createUser, findUserByEmail } from './accounts';
import { getSignInRequests, type SignInRequest } from './signInRequests';

const WRONG_CODE_LIMIT = { name: 'wrongSignInCode', maxCount: 20, windowMs: DAY_MS };

/** TTL deletion lags, so expiry is checked here. */
function assertOpen(context: Context, request: SignInRequest | undefined): asserts request is SignInRequest {
  if (!request || request.expiresAt <= context.getNow().toISOString()) {
    throw new ApiError('sign-in-expired', 'sign-in request is unknown, used or expired');
  }
}

async function consumeRequest(
  context: Context,
  transaction: Transaction,
  request: SignInRequest,
): Promise<User> {
  const existingUser = await findUserByEmail(context, request.email, transaction);
  transaction.delete(getSignInRequests(context).doc(request.id));
  return existingUser ?? createUser(context, transaction, request.email, request.language);
}

/** Resolves with null after counting a wrong code. The request stays open, so its link still works. */
async function consumeCode(
  context: Context,
  transaction: Transaction,
  requestToken: string,
  code: string,
): Promise<User | null> {
  const request = await findDocument(getSignInRequests(context).doc(hashText(requestToken)), transaction);
  assertOpen(context, request);
  const countWrongCode = await checkRateLimit(context, transaction, WRONG_CODE_LIMIT, request.email).catch(
    (error: unknown) => {
      if (!hasErrorCode(error, 'rate-limited')) throw error;
      throw createRefusal(redeemSignInCode, 'code-locked', error.message);
    },
  );

  if (hashText(requestToken + code) === request.codeHash)
    return consumeRequest(context, transaction, request);
  countWrongCode();
  return null;
}

export const redeemMagicLinkHandler = definePublicHandler(redeemMagicLink, async ({ token }, context) => {
  const query = getSignInRequests(context).where('linkTokenHash', '==', hashText(token)).limit(1);
  const user = await context.firestore.runTransaction(async (transaction) => {
    const [request] = await listDocuments(query, transaction);
    assertOpen(context, request);
    return consumeRequest(context, transaction, request);
  });
  return createSession(context, user);
});

export const redeemSignInCodeHandler = definePublicHandler(
  redeemSignInCode,
  async ({ requestToken, code }, context) => {
    const user = await context.firestore.runTransaction((transaction) =>
      consumeCode(context, transaction, requestToken, code),
    );
    if (!user) throw createRefusal(redeemSignInCode, 'code-incorrect', 'code does not match the request');
    return createSession(context, user);
  },
);
